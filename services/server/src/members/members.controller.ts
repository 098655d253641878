import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { AccountCaller, MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { AccountsService } from "./accounts.service";
import { MembersService } from "./members.service";

@Controller()
export class MembersController {
  constructor(
    private readonly members: MembersService,
    private readonly accounts: AccountsService,
  ) {}

  @Route("listStaff")
  async listStaff(@Who() caller: MemberCaller): Promise<Output<"listStaff">> {
    return { items: await this.members.listStaff(caller) };
  }

  @Route("addStaff")
  addStaff(@Who() caller: MemberCaller, @Given() input: Input<"addStaff">): Promise<void> {
    return this.members.addStaff(caller, input);
  }

  @Route("updateStaff")
  updateStaff(@Who() caller: MemberCaller, @Given() input: Input<"updateStaff">): Promise<void> {
    return this.members.updateStaff(caller, input);
  }

  @Route("resendInvitation")
  resendInvitation(@Who() caller: MemberCaller, @Given() { id }: Input<"resendInvitation">): Promise<void> {
    return this.members.resendInvitation(caller, id);
  }

  @Route("updateProfile")
  updateProfile(@Who() caller: MemberCaller, @Given() input: Input<"updateProfile">): Promise<void> {
    return this.accounts.updateProfile(caller, input);
  }

  @Route("signOutEverywhere")
  signOutEverywhere(@Who() caller: AccountCaller): Promise<void> {
    return this.accounts.signOutEverywhere(caller);
  }

  @Route("deleteAccount")
  deleteAccount(@Who() caller: AccountCaller): Promise<void> {
    return this.accounts.delete(caller);
  }
}
