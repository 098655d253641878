import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { KioskCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { KioskCheckIns } from "./kiosk-check-ins";
import { KioskFeed } from "./kiosk-feed";
import { KiosksService } from "./kiosks.service";

/** Every route that a kiosk's token is good for. */
@Controller()
export class LockedKioskController {
  constructor(
    private readonly feed: KioskFeed,
    private readonly checkIns: KioskCheckIns,
    private readonly kiosks: KiosksService,
  ) {}

  @Route("syncRoster")
  roster(@Who() caller: KioskCaller, @Given() { since }: Input<"syncRoster">): Promise<Output<"syncRoster">> {
    return this.feed.roster(caller, since);
  }

  @Route("getKioskPlan")
  plan(@Who() caller: KioskCaller): Promise<Output<"getKioskPlan">> {
    return this.feed.plan(caller);
  }

  @Route("getKioskTurnout")
  turnout(@Who() caller: KioskCaller): Promise<Output<"getKioskTurnout">> {
    return this.feed.turnout(caller);
  }

  @Route("kioskCheckIn")
  checkIn(
    @Who() caller: KioskCaller,
    @Given() input: Input<"kioskCheckIn">,
  ): Promise<Output<"kioskCheckIn">> {
    return this.checkIns.checkIn(caller, input);
  }

  @Route("kioskReprint")
  reprint(@Who() caller: KioskCaller, @Given() input: Input<"kioskReprint">): Promise<void> {
    return this.checkIns.recordReprint(caller, input);
  }

  @Route("unlockKiosk")
  unlock(@Who() caller: KioskCaller): Promise<void> {
    return this.kiosks.remove(caller, caller.kiosk.id);
  }
}
