import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { AccountCaller, MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { MinistriesService } from "./ministries.service";
import { SetupService } from "./setup.service";

@Controller()
export class SetupController {
  constructor(
    private readonly ministries: MinistriesService,
    private readonly setup: SetupService,
  ) {}

  @Route("createMinistry")
  createMinistry(
    @Who() caller: AccountCaller,
    @Given() input: Input<"createMinistry">,
  ): Promise<Output<"createMinistry">> {
    return this.ministries.create(caller, input);
  }

  @Route("getSetup")
  getSetup(@Who() caller: MemberCaller): Promise<Output<"getSetup">> {
    return this.setup.read(caller);
  }

  @Route("addRoom")
  addRoom(@Who() caller: MemberCaller, @Given() input: Input<"addRoom">): Promise<void> {
    return this.setup.addRoom(caller, input);
  }

  @Route("updateRoom")
  updateRoom(@Who() caller: MemberCaller, @Given() input: Input<"updateRoom">): Promise<void> {
    return this.setup.updateRoom(caller, input);
  }

  @Route("addEventType")
  addEventType(@Who() caller: MemberCaller, @Given() input: Input<"addEventType">): Promise<void> {
    return this.setup.addEventType(caller, input);
  }

  @Route("updateEventType")
  updateEventType(@Who() caller: MemberCaller, @Given() input: Input<"updateEventType">): Promise<void> {
    return this.setup.updateEventType(caller, input);
  }

  @Route("addTag")
  addTag(@Who() caller: MemberCaller, @Given() input: Input<"addTag">): Promise<void> {
    return this.setup.addTag(caller, input);
  }

  @Route("renameTag")
  renameTag(@Who() caller: MemberCaller, @Given() input: Input<"renameTag">): Promise<void> {
    return this.setup.renameTag(caller, input);
  }
}
