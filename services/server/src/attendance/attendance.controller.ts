import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { AttendanceService } from "./attendance.service";

@Controller()
export class AttendanceController {
  constructor(private readonly attendance: AttendanceService) {}

  @Route("checkIn")
  checkIn(@Who() caller: MemberCaller, @Given() input: Input<"checkIn">): Promise<Output<"checkIn">> {
    return this.attendance.checkIn(caller, input);
  }

  @Route("listAttendance")
  async list(
    @Who() caller: MemberCaller,
    @Given() { eventId }: Input<"listAttendance">,
  ): Promise<Output<"listAttendance">> {
    return { items: await this.attendance.list(caller, eventId) };
  }
}
