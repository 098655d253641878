import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { AttendanceRecord } from "./attendance-record";
import { AttendanceController } from "./attendance.controller";
import { CheckInStore } from "./check-in-store";
import { CheckInsService } from "./check-ins.service";
import { CheckOutsService } from "./check-outs.service";
import { Door } from "./door";
import { RollService } from "./roll.service";
import { Rosters } from "./rosters";
import { RostersController } from "./rosters.controller";
import { ServingService } from "./serving.service";

@Module({
  imports: [DirectoryModule],
  controllers: [AttendanceController, RostersController],
  providers: [
    AttendanceRecord,
    CheckInStore,
    CheckInsService,
    CheckOutsService,
    Door,
    RollService,
    Rosters,
    ServingService,
  ],
  exports: [AttendanceRecord, CheckInsService],
})
export class AttendanceModule {}
