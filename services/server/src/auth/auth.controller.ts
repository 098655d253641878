import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import { Given, Route, Who } from "../http/route";
import type { AccountCaller } from "./caller";
import { Sessions } from "./sessions";
import { SignInService } from "./sign-in.service";

@Controller()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: Sessions,
  ) {}

  @Route("requestCode")
  requestCode(@Given() { email }: Input<"requestCode">): Promise<void> {
    return this.signIn.sendCode(email);
  }

  @Route("verifyCode")
  async verifyCode(@Given() { email, code }: Input<"verifyCode">): Promise<Output<"verifyCode">> {
    return { token: await this.signIn.verify(email, code) };
  }

  @Route("getAccount")
  getAccount(@Who() caller: AccountCaller): Promise<Output<"getAccount">> {
    return this.sessions.account(caller);
  }

  @Route("chooseMinistry")
  chooseMinistry(
    @Who() caller: AccountCaller,
    @Given() { ministryId }: Input<"chooseMinistry">,
  ): Promise<void> {
    return this.sessions.enter(caller, ministryId);
  }

  @Route("signOut")
  signOut(@Who() caller: AccountCaller): Promise<void> {
    return this.sessions.close(caller);
  }
}
