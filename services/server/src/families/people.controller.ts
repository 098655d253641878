import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { PeopleService } from "./people.service";
import { PickupsService } from "./pickups.service";

@Controller()
export class PeopleController {
  constructor(
    private readonly people: PeopleService,
    private readonly pickups: PickupsService,
  ) {}

  @Route("addPerson")
  add(@Who() caller: MemberCaller, @Given() input: Input<"addPerson">): Promise<void> {
    return this.people.add(caller, input);
  }

  @Route("updatePerson")
  update(@Who() caller: MemberCaller, @Given() input: Input<"updatePerson">): Promise<void> {
    return this.people.update(caller, input);
  }

  @Route("listCareChanges")
  async careChanges(
    @Who() caller: MemberCaller,
    @Given() { id }: Input<"listCareChanges">,
  ): Promise<Output<"listCareChanges">> {
    return { items: await this.people.careHistory(caller, id) };
  }

  @Route("addPickupAdult")
  addPickupAdult(@Who() caller: MemberCaller, @Given() input: Input<"addPickupAdult">): Promise<void> {
    return this.pickups.add(caller, input);
  }

  @Route("removePickupAdult")
  removePickupAdult(@Who() caller: MemberCaller, @Given() input: Input<"removePickupAdult">): Promise<void> {
    return this.pickups.remove(caller, input);
  }
}
