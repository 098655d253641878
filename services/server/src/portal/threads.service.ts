import type { Input, Output } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { subHours } from "date-fns";
import { and, count, desc, eq, gt, isNull, lte, notExists, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { keyBy, sumBy } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { Refusal } from "../http/refusal";
import { Changes } from "../live/changes";
import { members } from "../members/members.tables";
import { takeNewest } from "./newest";
import { Notices } from "./notices";
import { PortalParents } from "./portal-parents";
import { portalMessages as messages } from "./portal.tables";
import { StaffNotices } from "./staff-notices";

/** A caller at one end of one parent's thread. */
export interface ThreadEnd extends Scope {
  caller: MemberCaller;
  asParent: boolean;
  parent: { id: string; portalMemberId: string | null };
}

const { id, fromParent, body, sentAt, readAt } = messages;
const messageColumns = { id, fromParent, body, sentAt, readAt, senderName: members.name };
const bySender = eq(members.id, messages.senderId);
const later = alias(messages, "later");

const inThread = (end: ThreadEnd, ...conditions: SQL[]): SQL =>
  ownRows(end, messages, eq(messages.parentId, end.parent.id), ...conditions);

@Injectable()
export class ThreadsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
    private readonly parents: PortalParents,
    private readonly changes: Changes,
    private readonly notices: Notices,
    private readonly staffNotices: StaffNotices,
  ) {}

  async staffEnd(caller: MemberCaller, parentId: string): Promise<ThreadEnd> {
    const parent = await this.records.person(caller, parentId);
    return { ministry: caller.ministry, caller, asParent: false, parent };
  }

  async parentEnd(caller: MemberCaller): Promise<ThreadEnd> {
    const parent = { id: await this.parents.idOf(caller), portalMemberId: caller.member.id };
    return { ministry: caller.ministry, caller, asParent: true, parent };
  }

  async list(caller: MemberCaller, limit: number): Promise<Output<"listThreads">> {
    const { orm } = this.db;
    const followers = orm
      .select({ id: later.id })
      .from(later)
      .where(and(eq(later.parentId, messages.parentId), gt(later.position, messages.position)));
    const lastOfEach = orm
      .select({ parentId: messages.parentId, last: messageColumns })
      .from(messages)
      .innerJoin(members, bySender)
      .where(ownRows(caller, messages, notExists(followers)))
      .orderBy(desc(messages.position));
    const { items, more } = await takeNewest(lastOfEach, limit);

    const waiting = await orm
      .select({ parentId: messages.parentId, unread: count() })
      .from(messages)
      .where(ownRows(caller, messages, fromParent, isNull(readAt)))
      .groupBy(messages.parentId);
    const waitingIn = keyBy(waiting, (thread) => thread.parentId);
    return {
      items: items.map((thread) => ({ ...thread, unread: waitingIn[thread.parentId]?.unread ?? 0 })),
      more,
      unread: sumBy(waiting, (thread) => thread.unread),
    };
  }

  read(end: ThreadEnd, limit: number): Promise<Output<"getThread">> {
    const all = this.db.orm
      .select(messageColumns)
      .from(messages)
      .innerJoin(members, bySender)
      .where(inThread(end))
      .orderBy(desc(messages.position));
    return takeNewest(all, limit);
  }

  async write(end: ThreadEnd, message: Input<"messageStaff">): Promise<void> {
    const { caller, asParent, parent } = end;
    if (!parent.portalMemberId) {
      throw new Refusal("conflict", "This parent isn't on the portal. Invite them, or send a text.");
    }
    // Three short messages in a row are worth three pushes, but only one mail.
    const lastHour = gt(sentAt, subHours(new Date(), 1).toISOString());
    const unreadCount = await this.db.orm.$count(
      messages,
      inThread(end, eq(fromParent, asParent), isNull(readAt), lastHour),
    );
    if (!asParent) {
      await this.notices.add(caller, { kind: "message" }, [parent.id], { pushOnly: unreadCount > 0 });
    } else if (unreadCount === 0) {
      await this.staffNotices.scheduleNotice({ ministry: caller.ministry, parentId: parent.id });
    }
    await this.db.orm.insert(messages).values({
      ...message,
      ministryId: caller.ministry.id,
      parentId: parent.id,
      senderId: caller.member.id,
      fromParent: asParent,
    });
    await this.tellParent(end);
  }

  async markRead(end: ThreadEnd, throughId: string): Promise<void> {
    const { orm } = this.db;
    const seen = orm
      .select({ position: later.position })
      .from(later)
      .where(ownRow(end, later, throughId));
    await orm
      .update(messages)
      .set({ readAt: now() })
      .where(inThread(end, eq(fromParent, !end.asParent), isNull(readAt), lte(messages.position, seen)));
    await this.tellParent(end);
  }

  private async tellParent(end: ThreadEnd): Promise<void> {
    const { portalMemberId } = end.parent;
    if (portalMemberId) await this.changes.announce(end, { topics: ["threads"] }, [portalMemberId]);
  }
}
