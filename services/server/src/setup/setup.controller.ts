import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { SetupService } from "./setup.service";

@Controller()
export class SetupController {
  constructor(private readonly setup: SetupService) {}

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

  @Route("orderRooms")
  orderRooms(@Who() caller: MemberCaller, @Given() { ids }: Input<"orderRooms">): Promise<void> {
    return this.setup.orderRooms(caller, ids);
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
