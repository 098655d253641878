import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { AttendanceMatcher } from "./attendance-matcher";
import { GroupMembership } from "./group-membership";
import { GroupsService } from "./groups.service";

@Controller()
export class GroupsController {
  constructor(
    private readonly groups: GroupsService,
    private readonly membership: GroupMembership,
    private readonly matcher: AttendanceMatcher,
  ) {}

  @Route("listGroups")
  async list(@Who() caller: MemberCaller): Promise<Output<"listGroups">> {
    return { items: await this.membership.definitions(caller) };
  }

  @Route("matchAttendance")
  async matchAttendance(
    @Who() caller: MemberCaller,
    @Given() { rules }: Input<"matchAttendance">,
  ): Promise<Output<"matchAttendance">> {
    const kidsMeeting = await this.matcher.prepare(caller, rules);
    return { kidIds: kidsMeeting(rules) };
  }

  @Route("addGroup")
  add(@Who() caller: MemberCaller, @Given() input: Input<"addGroup">): Promise<void> {
    return this.groups.add(caller, input);
  }

  @Route("updateGroup")
  update(@Who() caller: MemberCaller, @Given() input: Input<"updateGroup">): Promise<void> {
    return this.groups.update(caller, input);
  }

  @Route("deleteGroup")
  delete(@Who() caller: MemberCaller, @Given() { id }: Input<"deleteGroup">): Promise<void> {
    return this.groups.delete(caller, id);
  }

  @Route("changeGroupMembers")
  changeMembers(@Who() caller: MemberCaller, @Given() input: Input<"changeGroupMembers">): Promise<void> {
    return this.groups.changeMembers(caller, input);
  }
}
