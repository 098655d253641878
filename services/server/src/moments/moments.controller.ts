import type { Input, MomentPage, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { MomentSearch } from "./moment-search";
import { MomentsService } from "./moments.service";

@Controller()
export class MomentsController {
  constructor(
    private readonly moments: MomentsService,
    private readonly search: MomentSearch,
  ) {}

  @Route("latestMoments")
  latest(@Who() caller: MemberCaller, @Given() input: Input<"latestMoments">): Promise<MomentPage> {
    return this.search.page(caller, input);
  }

  @Route("searchMoments")
  find(@Who() caller: MemberCaller, @Given() input: Input<"searchMoments">): Promise<MomentPage> {
    return this.search.page(caller, input);
  }

  @Route("addMoment")
  add(@Who() caller: MemberCaller, @Given() input: Input<"addMoment">): Promise<void> {
    return this.moments.add(caller, input);
  }

  @Route("updateMoment")
  update(@Who() caller: MemberCaller, @Given() input: Input<"updateMoment">): Promise<void> {
    return this.moments.update(caller, input);
  }

  @Route("deleteMoment")
  delete(@Who() caller: MemberCaller, @Given() { id }: Input<"deleteMoment">): Promise<void> {
    return this.moments.delete(caller, id);
  }

  @Route("countWithdrawnMoments")
  async countWithdrawn(@Who() caller: MemberCaller): Promise<Output<"countWithdrawnMoments">> {
    return { count: await this.moments.countWithdrawn(caller) };
  }
}
