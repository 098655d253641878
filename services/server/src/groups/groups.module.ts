import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { StatsModule } from "../stats/stats.module";
import { AttendanceMatcher } from "./attendance-matcher";
import { ChecklistsController } from "./checklists.controller";
import { ChecklistsService } from "./checklists.service";
import { GroupMembership } from "./group-membership";
import { GroupsController } from "./groups.controller";
import { GroupsService } from "./groups.service";

@Module({
  imports: [DirectoryModule, StatsModule],
  controllers: [GroupsController, ChecklistsController],
  providers: [GroupsService, GroupMembership, AttendanceMatcher, ChecklistsService],
  exports: [GroupMembership],
})
export class GroupsModule {}
