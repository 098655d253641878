import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { KiosksService } from "./kiosks.service";
import { StrayCheckIns } from "./stray-check-ins";

/** What admins do about kiosks. */
@Controller()
export class KiosksController {
  constructor(
    private readonly kiosks: KiosksService,
    private readonly strays: StrayCheckIns,
  ) {}

  @Route("addKiosk")
  add(@Who() caller: MemberCaller, @Given() input: Input<"addKiosk">): Promise<Output<"addKiosk">> {
    return this.kiosks.add(caller, input);
  }

  @Route("listKiosks")
  async list(@Who() caller: MemberCaller): Promise<Output<"listKiosks">> {
    return { items: await this.kiosks.list(caller) };
  }

  @Route("revokeKiosk")
  revoke(@Who() caller: MemberCaller, @Given() { id }: Input<"revokeKiosk">): Promise<void> {
    return this.kiosks.remove(caller, id);
  }

  @Route("listStrayCheckIns")
  async listStrays(@Who() caller: MemberCaller): Promise<Output<"listStrayCheckIns">> {
    return { items: await this.strays.list(caller) };
  }

  @Route("dismissStrayCheckIn")
  dismissStray(@Who() caller: MemberCaller, @Given() { id }: Input<"dismissStrayCheckIn">): Promise<void> {
    return this.strays.dismiss(caller, id);
  }
}
