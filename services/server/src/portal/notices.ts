import type { Instant, PortalItem } from "@lambkin/domain";
import { Inject, Injectable } from "@nestjs/common";
import { differenceInMinutes } from "date-fns";
import { and, eq, exists, isNull, type SQL } from "drizzle-orm";
import { chunk, partition } from "es-toolkit";
import { Addresses } from "../addresses";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRows } from "../database/scope";
import { people } from "../families/families.tables";
import { Jobs } from "../jobs/jobs";
import { composeMail } from "../mail/letter";
import { Mailer } from "../mail/mailer";
import { members } from "../members/members.tables";
import { PushDevices } from "../push/push-devices";
import { mostPushesAtOnce, PushRelay, type PushFailure } from "../push/push-relay";
import { buildOptInFilter } from "./notice-settings.service";
import {
  announcementRecipients as recipients,
  announcements,
  portalMessages as messages,
} from "./portal.tables";
import { noticeLetter, pushAbout } from "./wording";

interface Notice {
  ministry: { id: string; name: string };
  item: PortalItem;
  parentIds: string[];
  since: Instant;
  pushOnly?: boolean;
}

interface Reader {
  id: string;
  memberId: string;
  email: string | null;
}

/** How long a push waits for a relay that is down, before it goes by mail. */
const relayPatienceMinutes = 30;

/**
 * Tells parents that something is waiting: by push, or by mail where no push reaches them. Each step is a
 * job of its own, so a dead relay holds up no mail, and one refused address repeats nobody else's.
 */
@Injectable()
export class Notices {
  private readonly queueSorting;
  private readonly queuePush;
  private readonly queueMail;

  constructor(
    private readonly db: Database,
    private readonly devices: PushDevices,
    private readonly mailer: Mailer,
    private readonly addresses: Addresses,
    @Inject(PushRelay) private readonly relay: PushRelay | null,
    jobs: Jobs,
  ) {
    this.queueSorting = jobs.define("notice", (notice: Notice) => this.sort(notice));
    this.queuePush = jobs.define("notice-push", (notice: Notice) => this.push(notice));
    // Thousands of these must not stand in front of a push or an invitation.
    this.queueMail = jobs.define("notice-mail", (notice: Notice) => this.mail(notice), { last: true });
  }

  /** Call it in the transaction that saves the item. */
  add(
    caller: MemberCaller,
    item: PortalItem,
    parentIds: string[],
    options?: Pick<Notice, "pushOnly">,
  ): Promise<void> {
    const notice = { ...options, ministry: caller.ministry, item, since: now() };
    return this.queueSorting(
      chunk(parentIds, mostPushesAtOnce).map((batch) => ({ ...notice, parentIds: batch })),
    );
  }

  private sort(notice: Notice): Promise<void> {
    return this.db.transaction(async () => {
      const readers = await this.yetToRead(notice);
      const phones = this.relay
        ? await this.devices.of(
            notice,
            readers.map((it) => it.memberId),
          )
        : [];
      const withPhone = new Set(phones.map((phone) => phone.memberId));
      const [byPush, byMail] = partition(readers, (reader) => withPhone.has(reader.memberId));
      if (byPush.length > 0)
        await this.queuePush({ ...notice, parentIds: byPush.map((reader) => reader.id) });
      await this.turnToMail(notice, byMail);
    });
  }

  private async push(notice: Notice): Promise<void> {
    const readers = await this.yetToRead(notice);
    if (!this.relay) return this.turnToMail(notice, readers);

    const phones = await this.devices.of(
      notice,
      readers.map((reader) => reader.memberId),
    );
    const failures = await this.relay
      .send(pushAbout(notice.item, notice.ministry.name), phones)
      .catch((error: unknown): PushFailure[] => {
        if (differenceInMinutes(new Date(), notice.since) < relayPatienceMinutes) throw error;
        return phones.map(({ token }) => ({ token, dead: false }));
      });

    const failed = new Set(failures.map((failure) => failure.token));
    const reached = new Set(
      phones.filter((phone) => !failed.has(phone.token)).map((phone) => phone.memberId),
    );
    await this.devices.forget(
      notice,
      failures.filter((failure) => failure.dead).map((failure) => failure.token),
    );
    await this.turnToMail(
      notice,
      readers.filter((reader) => !reached.has(reader.memberId)),
    );
  }

  private async turnToMail(notice: Notice, readers: Reader[]): Promise<void> {
    if (!notice.pushOnly) await this.queueMail(readers.map(({ id }) => ({ ...notice, parentIds: [id] })));
  }

  private async mail(notice: Notice): Promise<void> {
    const [reader] = await this.yetToRead(notice, buildOptInFilter("parent"));
    if (!reader?.email) return;
    const letter = noticeLetter(reader.email, notice.item, notice.ministry.name, this.addresses.publicUrl);
    await this.mailer.send(composeMail(letter));
  }

  /** Asked at each step, so that a late notice is dropped once the item is read or withdrawn, or access has ended. */
  private yetToRead({ ministry, item, parentIds }: Notice, only?: SQL): Promise<Reader[]> {
    const { orm } = this.db;
    const unread =
      item.kind === "message"
        ? orm
            .select({ id: messages.id })
            .from(messages)
            .where(
              and(eq(messages.parentId, people.id), eq(messages.fromParent, false), isNull(messages.readAt)),
            )
        : orm
            .select({ id: announcements.id })
            .from(recipients)
            .innerJoin(announcements, and(eq(announcements.id, item.id), isNull(announcements.withdrawnAt)))
            .where(
              and(
                eq(recipients.announcementId, item.id),
                eq(recipients.parentId, people.id),
                isNull(recipients.readAt),
              ),
            );
    return orm
      .select({ id: people.id, memberId: members.id, email: members.email })
      .from(people)
      .innerJoin(members, eq(members.id, people.portalMemberId))
      .where(ownRows({ ministry }, people, anyId(people.id, parentIds), exists(unread), only));
  }
}
