import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../../auth/caller";
import { Given, Route, Who } from "../../http/route";
import { MergesService } from "./merges.service";
import { MovesService } from "./moves.service";

@Controller()
export class MergesController {
  constructor(
    private readonly merges: MergesService,
    private readonly moves: MovesService,
  ) {}

  @Route("mergePeople")
  merge(@Who() caller: MemberCaller, @Given() input: Input<"mergePeople">): Promise<void> {
    return this.merges.merge(caller, input);
  }

  @Route("listDistinctPairs")
  listDistinct(@Who() caller: MemberCaller): Promise<Output<"listDistinctPairs">> {
    return this.merges.listDistinct(caller);
  }

  @Route("markDistinct")
  markDistinct(@Who() caller: MemberCaller, @Given() pair: Input<"markDistinct">): Promise<void> {
    return this.merges.markDistinct(caller, pair);
  }

  @Route("movePerson")
  move(@Who() caller: MemberCaller, @Given() input: Input<"movePerson">): Promise<void> {
    return this.moves.move(caller, input);
  }
}
