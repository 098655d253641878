import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { PhotosModule } from "../photos/photos.module";
import { ArchiveService } from "./archive.service";
import { DeletionService } from "./deletion.service";
import { DirectoryModule } from "./directory.module";
import { FamiliesController } from "./families.controller";
import { FamiliesService } from "./families.service";
import { PeopleController } from "./people.controller";
import { PeopleService } from "./people.service";
import { PickupsService } from "./pickups.service";
import { PortalLinks } from "./portal-links";
import { RemovalController } from "./removal.controller";

@Module({
  imports: [AuthModule, DirectoryModule, PhotosModule],
  controllers: [FamiliesController, PeopleController, RemovalController],
  providers: [ArchiveService, DeletionService, FamiliesService, PeopleService, PickupsService, PortalLinks],
  exports: [DirectoryModule, FamiliesService, PeopleService, PickupsService, PortalLinks],
})
export class FamiliesModule {}
