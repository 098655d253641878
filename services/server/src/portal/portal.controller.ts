import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { AnnouncementsService } from "./announcements.service";
import { InvitesService } from "./invites.service";
import { ThreadsService } from "./threads.service";

/** The staff's side of the portal. */
@Controller()
export class PortalController {
  constructor(
    private readonly invites: InvitesService,
    private readonly announcements: AnnouncementsService,
    private readonly threads: ThreadsService,
  ) {}

  @Route("setPortalAccess")
  setAccess(@Who() caller: MemberCaller, @Given() input: Input<"setPortalAccess">): Promise<void> {
    return this.invites.setAccess(caller, input);
  }

  @Route("inviteToPortal")
  inviteAll(
    @Who() caller: MemberCaller,
    @Given() input: Input<"inviteToPortal">,
  ): Promise<Output<"inviteToPortal">> {
    return this.invites.inviteAll(caller, input.parentIds);
  }

  @Route("listAnnouncements")
  listAnnouncements(
    @Who() caller: MemberCaller,
    @Given() { limit }: Input<"listAnnouncements">,
  ): Promise<Output<"listAnnouncements">> {
    return this.announcements.list(caller, limit);
  }

  @Route("getAnnouncement")
  getAnnouncement(
    @Who() caller: MemberCaller,
    @Given() { id }: Input<"getAnnouncement">,
  ): Promise<Output<"getAnnouncement">> {
    return this.announcements.get(caller, id);
  }

  @Route("sendAnnouncement")
  send(@Who() caller: MemberCaller, @Given() input: Input<"sendAnnouncement">): Promise<void> {
    return this.announcements.send(caller, input);
  }

  @Route("withdrawAnnouncement")
  withdraw(@Who() caller: MemberCaller, @Given() { id }: Input<"withdrawAnnouncement">): Promise<void> {
    return this.announcements.withdraw(caller, id);
  }

  @Route("listThreads")
  listThreads(
    @Who() caller: MemberCaller,
    @Given() { limit }: Input<"listThreads">,
  ): Promise<Output<"listThreads">> {
    return this.threads.list(caller, limit);
  }

  @Route("getThread")
  async getThread(
    @Who() caller: MemberCaller,
    @Given() input: Input<"getThread">,
  ): Promise<Output<"getThread">> {
    return this.threads.read(await this.threads.staffEnd(caller, input.parentId), input.limit);
  }

  @Route("messageParent")
  async write(@Who() caller: MemberCaller, @Given() input: Input<"messageParent">): Promise<void> {
    return this.threads.write(await this.threads.staffEnd(caller, input.parentId), input);
  }

  @Route("markThreadRead")
  async markRead(@Who() caller: MemberCaller, @Given() input: Input<"markThreadRead">): Promise<void> {
    return this.threads.markRead(await this.threads.staffEnd(caller, input.parentId), input.throughId);
  }
}
