import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { StreaksService } from "./streaks.service";
import { TrendsService } from "./trends.service";

@Controller()
export class StatsController {
  constructor(
    private readonly streaks: StreaksService,
    private readonly trends: TrendsService,
  ) {}

  @Route("listStreaks")
  list(@Who() caller: MemberCaller, @Given() input: Input<"listStreaks">): Promise<Output<"listStreaks">> {
    return this.streaks.report(caller, input);
  }

  @Route("listDrifting")
  async drifting(@Who() caller: MemberCaller): Promise<Output<"listDrifting">> {
    return { items: await this.streaks.drifting(caller) };
  }

  @Route("listPersonStreaks")
  async ofKid(
    @Who() caller: MemberCaller,
    @Given() { personId }: Input<"listPersonStreaks">,
  ): Promise<Output<"listPersonStreaks">> {
    return { items: await this.streaks.ofKid(caller, personId) };
  }

  @Route("getTrends")
  weekly(@Who() caller: MemberCaller, @Given() input: Input<"getTrends">): Promise<Output<"getTrends">> {
    return this.trends.report(caller, input);
  }
}
