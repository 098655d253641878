import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { Directory } from "./directory";
import { FamiliesService } from "./families.service";

@Controller()
export class FamiliesController {
  constructor(
    private readonly directory: Directory,
    private readonly families: FamiliesService,
  ) {}

  @Route("syncDirectory")
  sync(
    @Who() caller: MemberCaller,
    @Given() { since }: Input<"syncDirectory">,
  ): Promise<Output<"syncDirectory">> {
    return this.directory.changesSince(caller, since);
  }

  @Route("searchFamilies")
  search(
    @Who() caller: MemberCaller,
    @Given() input: Input<"searchFamilies">,
  ): Promise<Output<"searchFamilies">> {
    return this.families.search(caller, input);
  }

  @Route("getFamily")
  get(@Who() caller: MemberCaller, @Given() { id }: Input<"getFamily">): Promise<Output<"getFamily">> {
    return this.families.get(caller, id);
  }

  @Route("addFamily")
  add(@Who() caller: MemberCaller, @Given() family: Input<"addFamily">): Promise<void> {
    return this.families.add(caller, [family]);
  }

  @Route("updateFamily")
  update(@Who() caller: MemberCaller, @Given() changes: Input<"updateFamily">): Promise<void> {
    return this.families.update(caller, changes);
  }
}
