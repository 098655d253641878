import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { AccountCaller, MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { MinistriesService } from "./ministries.service";

@Controller()
export class MinistriesController {
  constructor(private readonly ministries: MinistriesService) {}

  @Route("createMinistry")
  create(
    @Who() caller: AccountCaller,
    @Given() input: Input<"createMinistry">,
  ): Promise<Output<"createMinistry">> {
    return this.ministries.create(caller, input);
  }

  @Route("updateMinistry")
  update(@Who() caller: MemberCaller, @Given() input: Input<"updateMinistry">): Promise<void> {
    return this.ministries.update(caller, input);
  }

  @Route("deleteMinistry")
  delete(@Who() caller: MemberCaller, @Given() { name }: Input<"deleteMinistry">): Promise<void> {
    return this.ministries.delete(caller, name);
  }
}
