import type { Input, Output } from "@lambkin/contract";
import { Controller } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Given, Route, Who } from "../http/route";
import { MyAnnouncementsService } from "./my-announcements.service";
import { ThreadsService } from "./threads.service";

/** The parent's side of the portal. */
@Controller()
export class ParentController {
  constructor(
    private readonly announcements: MyAnnouncementsService,
    private readonly threads: ThreadsService,
  ) {}

  @Route("listMyAnnouncements")
  listAnnouncements(
    @Who() caller: MemberCaller,
    @Given() { limit }: Input<"listMyAnnouncements">,
  ): Promise<Output<"listMyAnnouncements">> {
    return this.announcements.list(caller, limit);
  }

  @Route("getMyAnnouncement")
  getAnnouncement(
    @Who() caller: MemberCaller,
    @Given() { id }: Input<"getMyAnnouncement">,
  ): Promise<Output<"getMyAnnouncement">> {
    return this.announcements.get(caller, id);
  }

  @Route("markAnnouncementRead")
  markRead(@Who() caller: MemberCaller, @Given() { id }: Input<"markAnnouncementRead">): Promise<void> {
    return this.announcements.markRead(caller, id);
  }

  @Route("getMyThread")
  async getThread(
    @Who() caller: MemberCaller,
    @Given() { limit }: Input<"getMyThread">,
  ): Promise<Output<"getMyThread">> {
    return this.threads.read(await this.threads.parentEnd(caller), limit);
  }

  @Route("messageStaff")
  async write(@Who() caller: MemberCaller, @Given() message: Input<"messageStaff">): Promise<void> {
    return this.threads.write(await this.threads.parentEnd(caller), message);
  }

  @Route("markMyThreadRead")
  async markThreadRead(@Who() caller: MemberCaller, @Given() mark: Input<"markMyThreadRead">): Promise<void> {
    return this.threads.markRead(await this.threads.parentEnd(caller), mark.throughId);
  }
}
