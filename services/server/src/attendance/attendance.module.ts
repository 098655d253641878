import { Module } from "@nestjs/common";
import { DirectoryModule } from "../families/directory.module";
import { AttendanceController } from "./attendance.controller";
import { AttendanceService } from "./attendance.service";
import { CheckInsService } from "./check-ins.service";

@Module({
  imports: [DirectoryModule],
  controllers: [AttendanceController],
  providers: [AttendanceService, CheckInsService],
  exports: [CheckInsService],
})
export class AttendanceModule {}
