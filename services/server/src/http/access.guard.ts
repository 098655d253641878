import { deviceTimeHeader, mayCall } from "@lambkin/contract";
import { Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common";
import { Callers } from "../auth/callers";
import { Refusal } from "./refusal";
import { callOf } from "./route";

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly callers: Callers) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { request, spec } = callOf(context);
    if (spec.callers === "anyone") return true;

    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token ? await this.callers.identify(token) : undefined;
    if (!caller) throw new Refusal("signed_out", "Please sign in again.");
    if (!mayCall(spec, caller.grants)) {
      throw new Refusal("forbidden", "You don't have permission to do that. Ask an admin.");
    }
    const deviceTime = Date.parse(String(request.headers[deviceTimeHeader]));
    request.caller = { ...caller, deviceAheadMs: deviceTime - Date.now() || 0 };
    return true;
  }
}
