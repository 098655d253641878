import { randomUUID as uuid } from "node:crypto";
import { fullName, instantIn, shiftDate } from "@lambkin/domain";
import { partition } from "es-toolkit";
import logins from "../../../logins.json";
import { chance } from "./chance";
import type { Demo } from "./demo";
import { announcements, conversations } from "./portal-wording";

async function announce({ admin, db, ministry, today }: Demo): Promise<void> {
  const groups = (await admin.listGroups()).items;
  for (const { daysAgo, to, ...wording } of announcements) {
    const id = uuid();
    await admin.sendAnnouncement({
      id,
      groupId: groups.find(({ name }) => to && name.includes(to))?.id,
      ...wording,
    });
    const sentAt = instantIn(ministry.timezone, shiftDate(today, { days: -daysAgo }), "10:15");
    await db.pool.query("update announcements set sent_at = $1 where id = $2", [sentAt, id]);
  }
}

/** Most parents joined long ago, so they are linked directly: their invitations would flood the mailbox. */
async function join({ admin, db, families, ministry }: Demo): Promise<void> {
  const parents = families.flatMap((family) => family.people).filter((person) => person.email);
  const [joined, others] = partition(
    parents,
    (it) => fullName(it) in conversations || chance(fullName(it), "portal") < 0.7,
  );
  await db.pool.query(
    `with added as (
       insert into members (ministry_id, email, name, role, status, joined_at)
       select ministry_id, email, first || ' ' || last, 'parent', 'active', now() from people where id = any($2)
       on conflict do nothing returning id, email)
     update people set portal_member_id = added.id from added where ministry_id = $1 and people.email = added.email`,
    [ministry.id, joined.map(({ id }) => id)],
  );
  await admin.inviteToPortal({ parentIds: others.slice(0, 2).map(({ id }) => id) });
}

/** The older an announcement, the more have read it. The demo parent has yet to see this week's. */
async function read({ db, ministry }: Demo): Promise<void> {
  await db.pool.query(
    `with marked as (
       update announcement_recipients r set read_at = a.sent_at
       from announcements a, people p join members m on m.id = p.portal_member_id,
         lateral (select hashtext(m.email) & 15 as slowness) habit
       where r.ministry_id = $1 and a.id = r.announcement_id and p.id = r.parent_id and m.joined_at is not null
         and extract(day from now() - a.sent_at) >= case when m.email = $2 then 5 else 3 * (slowness - 10) end
       returning a.id)
     update announcements a set read_count = (select count(*) from marked where id = a.id) where ministry_id = $1`,
    [ministry.id, logins.parent],
  );
}

async function converse({ admin, as, db, families, ministry, today }: Demo): Promise<void> {
  const people = families.flatMap((family) => family.people);
  for (const [name, lines] of Object.entries(conversations)) {
    const { id: parentId = "", email } = people.find((person) => fullName(person) === name) ?? {};
    const parent = await as(email ?? "");
    for (const [index, [writer, daysAgo, time, body]] of lines.entries()) {
      const id = uuid();
      await (writer === "parent"
        ? parent.messageStaff({ id, body })
        : admin.messageParent({ id, body, parentId }));
      const sentAt = instantIn(ministry.timezone, shiftDate(today, { days: -daysAgo }), time);
      const readAt = index === lines.length - 1 && daysAgo === 1 ? null : sentAt;
      await db.pool.query("update portal_messages set sent_at = $1, read_at = $2 where id = $3", [
        sentAt,
        readAt,
        id,
      ]);
    }
  }
}

/** The demo volunteer has a new baby, and so both sides of the app. */
async function addVolunteersFamily({ admin, today }: Demo): Promise<void> {
  const sam = {
    id: uuid(),
    first: "Sam",
    last: "Whitaker",
    email: logins.volunteer,
    phone: "(615) 555-0199",
  };
  const baby = { id: uuid(), first: "Posy", last: "Whitaker", birthdate: shiftDate(today, { months: -2 }) };
  await admin.addFamily({
    id: uuid(),
    address: "7 Quarry Lane, Franklin",
    people: [
      { ...sam, kind: "parent" },
      { ...baby, kind: "kid", gender: "f" },
    ],
  });
  await admin.setPortalAccess({ id: sam.id, on: true });
}

export async function addPortal(demo: Demo): Promise<void> {
  for (const step of [addVolunteersFamily, announce, join, read, converse]) await step(demo);
}
