import type { Input } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { MembersService } from "./members.service";

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Route("addStaff")
  addStaff(@Who() caller: MemberCaller, @Given() input: Input<"addStaff">): Promise<void> {
    return this.members.addStaff(caller, input);
  }
}
