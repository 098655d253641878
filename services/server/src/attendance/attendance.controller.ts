import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { CheckOutsService } from "./check-outs.service";
import { RollService } from "./roll.service";
import { ServingService } from "./serving.service";
import { UnlistedPickups } from "./unlisted-pickups";

@Controller()
export class AttendanceController {
  constructor(
    private readonly roll: RollService,
    private readonly checkOuts: CheckOutsService,
    private readonly serving: ServingService,
    private readonly unlistedPickups: UnlistedPickups,
  ) {}

  @Route("checkIn")
  checkIn(@Who() caller: MemberCaller, @Given() input: Input<"checkIn">): Promise<Output<"checkIn">> {
    return this.roll.checkIn(caller, input);
  }

  @Route("undoCheckIn")
  undo(@Who() caller: MemberCaller, @Given() input: Input<"undoCheckIn">): Promise<void> {
    return this.roll.undo(caller, input);
  }

  @Route("markArrived")
  markArrived(@Who() caller: MemberCaller, @Given() input: Input<"markArrived">): Promise<void> {
    return this.roll.markArrived(caller, input);
  }

  @Route("moveKid")
  move(@Who() caller: MemberCaller, @Given() input: Input<"moveKid">): Promise<void> {
    return this.roll.move(caller, input);
  }

  @Route("checkOut")
  async checkOut(
    @Who() caller: MemberCaller,
    @Given() input: Input<"checkOut">,
  ): Promise<Output<"checkOut">> {
    return { verdict: await this.checkOuts.release(caller, input) };
  }

  @Route("recordRefusedPickup")
  recordRefusal(@Who() caller: MemberCaller, @Given() input: Input<"recordRefusedPickup">): Promise<void> {
    return this.checkOuts.recordRefusal(caller, input);
  }

  @Route("recordUnlistedPickup")
  recordUnlistedPickup(
    @Who() caller: MemberCaller,
    @Given() input: Input<"recordUnlistedPickup">,
  ): Promise<void> {
    return this.unlistedPickups.recordPickup(caller, input);
  }

  @Route("startServing")
  startServing(@Who() caller: MemberCaller, @Given() input: Input<"startServing">): Promise<void> {
    return this.serving.start(caller, input);
  }

  @Route("stopServing")
  stopServing(@Who() caller: MemberCaller, @Given() input: Input<"stopServing">): Promise<void> {
    return this.serving.stop(caller, input);
  }
}
