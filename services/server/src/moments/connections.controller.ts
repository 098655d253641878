import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { ConnectionsService } from "./connections.service";

@Controller()
export class ConnectionsController {
  constructor(private readonly connections: ConnectionsService) {}

  @Route("listConnections")
  async list(@Who() caller: MemberCaller): Promise<Output<"listConnections">> {
    return { items: await this.connections.list(caller) };
  }

  @Route("saveConnection")
  save(@Who() caller: MemberCaller, @Given() input: Input<"saveConnection">): Promise<void> {
    return this.connections.save(caller, input);
  }

  @Route("removeConnection")
  remove(@Who() caller: MemberCaller, @Given() input: Input<"removeConnection">): Promise<void> {
    return this.connections.remove(caller, input);
  }
}
