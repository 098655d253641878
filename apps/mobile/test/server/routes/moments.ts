import { fullName, mayActFor, momentsMatching } from "@lambkin/domain";
import { rowOf, type Handlers } from "../handlers";

function search(filter, { db, caller }) {
  const people = [...db.families.values()].flatMap((family) => family.people);
  const readable = [...db.moments.values()].filter(
    (it) => !it.sensitive || mayActFor(caller.member, it.authorId),
  );
  const namesIn = ({ kidId, authorId }) =>
    `${fullName(people.find(({ id }) => id === kidId))} ${db.members.get(authorId).name}`;
  return { items: momentsMatching(readable, filter, namesIn), beyond: 0, nextCursor: null };
}

export default {
  latestMoments: search,
  searchMoments: search,
  addMoment: (moment, { db, caller, now }) =>
    db.moments.set(moment.id, { sensitive: false, ...moment, authorId: caller.member.id, createdAt: now }),
  updateMoment(changes, { db }) {
    const moment = rowOf(db.moments, changes.id);
    if (changes.sensitive && !moment.sensitive) db.withdrawnMoments.set(moment.id, moment);
    Object.assign(moment, changes);
  },
  deleteMoment({ id }, { db }) {
    const moment = db.moments.get(id);
    if (moment) db.withdrawnMoments.set(id, moment);
    db.moments.delete(id);
  },
  countWithdrawnMoments: (_input, { db }) => ({ count: db.withdrawnMoments.size }),
  listConnections: (_input, context) => ({
    items: [...context.db.connections.values()].map((it) => ({
      ...it,
      lastMoment: search({ kidId: it.kidId }, context).items[0] ?? null,
    })),
  }),
  saveConnection(connection, { db }) {
    const key = connection.kidId + connection.memberId;
    db.connections.set(key, { note: null, ...db.connections.get(key), ...connection });
  },
  removeConnection: ({ kidId, memberId }, { db }) => db.connections.delete(kidId + memberId),
} satisfies Handlers;
