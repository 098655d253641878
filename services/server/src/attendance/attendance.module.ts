import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { AttendanceRecord } from "./attendance-record";
import { AttendanceStateLoader } from "./attendance-state";
import { AttendanceController } from "./attendance.controller";
import { CheckInStore } from "./check-in-store";
import { CheckInsService } from "./check-ins.service";
import { CheckOutsService } from "./check-outs.service";
import { RollService } from "./roll.service";
import { Rosters } from "./rosters";
import { RostersController } from "./rosters.controller";
import { ServingService } from "./serving.service";
import { UnlistedPickups } from "./unlisted-pickups";

@Module({
  imports: [DirectoryModule],
  controllers: [AttendanceController, RostersController],
  providers: [
    AttendanceRecord,
    AttendanceStateLoader,
    CheckInStore,
    CheckInsService,
    CheckOutsService,
    RollService,
    Rosters,
    ServingService,
    UnlistedPickups,
  ],
  exports: [AttendanceRecord, CheckInsService, CheckInStore, UnlistedPickups],
})
export class AttendanceModule {}
