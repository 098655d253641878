import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { AttendanceRecord } from "./attendance-record";
import { Rosters } from "./rosters";

@Controller()
export class RostersController {
  constructor(
    private readonly rosters: Rosters,
    private readonly record: AttendanceRecord,
  ) {}

  @Route("listAttendance")
  async list(
    @Who() caller: MemberCaller,
    @Given() { eventId }: Input<"listAttendance">,
  ): Promise<Output<"listAttendance">> {
    return { items: await this.rosters.ofEvent(caller, eventId) };
  }

  @Route("listAttendanceNotes")
  async notes(
    @Who() caller: MemberCaller,
    @Given() { eventId }: Input<"listAttendanceNotes">,
  ): Promise<Output<"listAttendanceNotes">> {
    return { items: await this.record.about(caller, "eventId", eventId) };
  }

  @Route("getKidHistory")
  async history(
    @Who() caller: MemberCaller,
    @Given() { personId }: Input<"getKidHistory">,
  ): Promise<Output<"getKidHistory">> {
    const [visits, notes] = await Promise.all([
      this.rosters.visitsOf(caller, personId),
      this.record.about(caller, "personId", personId),
    ]);
    return { visits, notes };
  }
}
