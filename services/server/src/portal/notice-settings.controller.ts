import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { PushDevices } from "../push/push-devices";
import { NoticeSettingsService } from "./notice-settings.service";

@Controller()
export class NoticeSettingsController {
  constructor(
    private readonly settings: NoticeSettingsService,
    private readonly devices: PushDevices,
  ) {}

  @Route("getNoticeSettings")
  getSettings(@Who() caller: MemberCaller): Promise<Output<"getNoticeSettings">> {
    return this.settings.get(caller);
  }

  @Route("setNoticeMails")
  setMails(@Who() caller: MemberCaller, @Given() input: Input<"setNoticeMails">): Promise<void> {
    return this.settings.setMails(caller, input);
  }

  @Route("setPushAddress")
  setPushAddress(@Who() caller: MemberCaller, @Given() { address }: Input<"setPushAddress">): Promise<void> {
    return this.devices.set(caller, address);
  }
}
