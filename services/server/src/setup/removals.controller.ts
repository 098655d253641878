import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { RemovalsService } from "./removals.service";

@Controller()
export class RemovalsController {
  constructor(private readonly removals: RemovalsService) {}

  @Route("listUses")
  async listUses(
    @Who() caller: MemberCaller,
    @Given() { id }: Input<"listUses">,
  ): Promise<Output<"listUses">> {
    return { items: await this.removals.usesOf(caller, id) };
  }

  @Route("deleteRoom")
  deleteRoom(@Who() caller: MemberCaller, @Given() { id }: Input<"deleteRoom">): Promise<void> {
    return this.removals.deleteUnused(caller, "room", id);
  }

  @Route("deleteEventType")
  deleteEventType(@Who() caller: MemberCaller, @Given() { id }: Input<"deleteEventType">): Promise<void> {
    return this.removals.deleteUnused(caller, "eventType", id);
  }

  @Route("deleteTag")
  deleteTag(@Who() caller: MemberCaller, @Given() { id }: Input<"deleteTag">): Promise<void> {
    return this.removals.deleteTag(caller, id);
  }
}
