import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../../auth/caller";
import { Given, Route, Who } from "../../http/route";
import { PromotionsService } from "./promotions.service";

@Controller()
export class PromotionsController {
  constructor(private readonly promotions: PromotionsService) {}

  @Route("getLastPromotion")
  async last(@Who() caller: MemberCaller): Promise<Output<"getLastPromotion">> {
    return { last: (await this.promotions.last(caller)) ?? null };
  }

  @Route("promoteGrades")
  promote(@Who() caller: MemberCaller, @Given() input: Input<"promoteGrades">): Promise<void> {
    return this.promotions.promote(caller, input);
  }

  @Route("undoPromotion")
  undo(
    @Who() caller: MemberCaller,
    @Given() { id }: Input<"undoPromotion">,
  ): Promise<Output<"undoPromotion">> {
    return this.promotions.undo(caller, id);
  }
}
