import { Module } from "@nestjs/common";
import { AttendanceModule } from "../attendance/attendance.module";
import { EventsModule } from "../events/events.module";
import { FamiliesModule } from "../families/families.module";
import { SetupModule } from "../setup/setup.module";
import { KioskCheckIns } from "./kiosk-check-ins";
import { KioskFeed } from "./kiosk-feed";
import { KiosksController } from "./kiosks.controller";
import { KiosksService } from "./kiosks.service";
import { LockedKioskController } from "./locked-kiosk.controller";
import { StrayCheckIns } from "./stray-check-ins";

@Module({
  imports: [AttendanceModule, EventsModule, FamiliesModule, SetupModule],
  controllers: [KiosksController, LockedKioskController],
  providers: [KioskCheckIns, KioskFeed, KiosksService, StrayCheckIns],
})
export class KioskModule {}
