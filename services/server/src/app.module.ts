import { Module, type DynamicModule, type ValueProvider } from "@nestjs/common";
import { AttendanceModule } from "./attendance/attendance.module";
import { AuthModule } from "./auth/auth.module";
import { Database } from "./database/database";
import { EventsModule } from "./events/events.module";
import { FamiliesModule } from "./families/families.module";
import { GroupsModule } from "./groups/groups.module";
import { HttpModule } from "./http/http.module";
import { Jobs } from "./jobs/jobs";
import { Sweeper } from "./jobs/sweeper";
import { KioskModule } from "./kiosk/kiosk.module";
import { Changes } from "./live/changes";
import { LiveModule } from "./live/live.module";
import { Log } from "./log";
import { MailQueue } from "./mail/mail-queue";
import { MembersModule } from "./members/members.module";
import { MomentsModule } from "./moments/moments.module";
import { PortalModule } from "./portal/portal.module";
import { SetupModule } from "./setup/setup.module";
import { StatsModule } from "./stats/stats.module";
import { TextingModule } from "./texting/texting.module";
import { UpkeepModule } from "./upkeep/upkeep.module";

@Module({
  imports: [
    HttpModule,
    LiveModule,
    AuthModule,
    SetupModule,
    MembersModule,
    FamiliesModule,
    EventsModule,
    AttendanceModule,
    KioskModule,
    StatsModule,
    GroupsModule,
    TextingModule,
    MomentsModule,
    PortalModule,
    UpkeepModule,
  ],
  providers: [Sweeper],
})
export class AppModule {
  /** What the entry hands in, and the plumbing, are open to every feature without an import. */
  static given(handedIn: ValueProvider[]): DynamicModule {
    const shared = [...handedIn, Database, Changes, Jobs, Log, MailQueue];
    return { module: AppModule, global: true, providers: shared, exports: shared };
  }
}
