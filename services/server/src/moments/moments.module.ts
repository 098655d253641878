import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { ConnectionsController } from "./connections.controller";
import { ConnectionsService } from "./connections.service";
import { MomentSearch } from "./moment-search";
import { MomentsController } from "./moments.controller";
import { MomentsService } from "./moments.service";

@Module({
  imports: [DirectoryModule],
  controllers: [MomentsController, ConnectionsController],
  providers: [MomentsService, MomentSearch, ConnectionsService],
})
export class MomentsModule {}
