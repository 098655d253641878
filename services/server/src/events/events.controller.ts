import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { EventsService } from "./events.service";

@Controller()
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Route("listEvents")
  async list(
    @Who() caller: MemberCaller,
    @Given() range: Input<"listEvents">,
  ): Promise<Output<"listEvents">> {
    return { items: await this.events.list(caller, range) };
  }

  @Route("listLatestEvents")
  async latest(@Who() caller: MemberCaller): Promise<Output<"listLatestEvents">> {
    return { items: await this.events.latest(caller) };
  }

  @Route("getEvent")
  get(@Who() caller: MemberCaller, @Given() { eventId }: Input<"getEvent">): Promise<Output<"getEvent">> {
    return this.events.get(caller, eventId);
  }

  @Route("addEvent")
  add(@Who() caller: MemberCaller, @Given() input: Input<"addEvent">): Promise<void> {
    return this.events.add(caller, input);
  }

  @Route("updateEvent")
  update(@Who() caller: MemberCaller, @Given() input: Input<"updateEvent">): Promise<void> {
    return this.events.update(caller, input);
  }

  @Route("deleteEvent")
  remove(@Who() caller: MemberCaller, @Given() { eventId }: Input<"deleteEvent">): Promise<void> {
    return this.events.remove(caller, [eventId]);
  }
}
