import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { PhotosController } from "./photos.controller";
import { PhotosService } from "./photos.service";

@Module({ imports: [DirectoryModule], controllers: [PhotosController], providers: [PhotosService] })
export class PhotosModule {}
