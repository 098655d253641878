import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { SeriesService } from "./series.service";

@Controller()
export class SeriesController {
  constructor(private readonly series: SeriesService) {}

  @Route("planEvents")
  plan(@Who() caller: MemberCaller, @Given() plan: Input<"planEvents">): Promise<void> {
    return this.series.plan(caller, plan);
  }

  @Route("updateSeries")
  update(@Who() caller: MemberCaller, @Given() change: Input<"updateSeries">): Promise<void> {
    return this.series.update(caller, change);
  }

  @Route("deleteSeries")
  remove(@Who() caller: MemberCaller, @Given() part: Input<"deleteSeries">): Promise<void> {
    return this.series.remove(caller, part);
  }

  @Route("getEventLoss")
  loss(@Who() caller: MemberCaller, @Given() { id }: Input<"getEventLoss">): Promise<Output<"getEventLoss">> {
    return this.series.loss(caller, id);
  }
}
