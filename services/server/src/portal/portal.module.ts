import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { FamiliesModule } from "../families/families.module";
import { GroupsModule } from "../groups/groups.module";
import { PushDevices } from "../push/push-devices";
import { AnnouncementsService } from "./announcements.service";
import { InvitesService } from "./invites.service";
import { MyAnnouncementsService } from "./my-announcements.service";
import { NoticeSettingsController } from "./notice-settings.controller";
import { NoticeSettingsService } from "./notice-settings.service";
import { Notices } from "./notices";
import { ParentController } from "./parent.controller";
import { PortalParents } from "./portal-parents";
import { PortalController } from "./portal.controller";
import { StaffNotices } from "./staff-notices";
import { ThreadsService } from "./threads.service";

@Module({
  imports: [AuthModule, FamiliesModule, GroupsModule],
  controllers: [PortalController, ParentController, NoticeSettingsController],
  providers: [
    AnnouncementsService,
    InvitesService,
    MyAnnouncementsService,
    Notices,
    NoticeSettingsService,
    PortalParents,
    PushDevices,
    StaffNotices,
    ThreadsService,
  ],
})
export class PortalModule {}
