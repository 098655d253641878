import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { ChecklistsService } from "./checklists.service";

@Controller()
export class ChecklistsController {
  constructor(private readonly checklists: ChecklistsService) {}

  @Route("addChecklistItem")
  addItem(@Who() caller: MemberCaller, @Given() input: Input<"addChecklistItem">): Promise<void> {
    return this.checklists.addItem(caller, input);
  }

  @Route("renameChecklistItem")
  renameItem(@Who() caller: MemberCaller, @Given() input: Input<"renameChecklistItem">): Promise<void> {
    return this.checklists.renameItem(caller, input);
  }

  @Route("deleteChecklistItem")
  deleteItem(@Who() caller: MemberCaller, @Given() { id }: Input<"deleteChecklistItem">): Promise<void> {
    return this.checklists.deleteItem(caller, id);
  }

  @Route("listTicks")
  async listTicks(
    @Who() caller: MemberCaller,
    @Given() { groupId }: Input<"listTicks">,
  ): Promise<Output<"listTicks">> {
    return { items: await this.checklists.ticks(caller, groupId) };
  }

  @Route("setTick")
  setTick(@Who() caller: MemberCaller, @Given() input: Input<"setTick">): Promise<void> {
    return this.checklists.setTick(caller, input);
  }
}
