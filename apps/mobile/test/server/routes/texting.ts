import { orderBy, uniq, uniqBy } from "es-toolkit";
import type { Handlers } from "../handlers";

const newestFirst = (db) => orderBy([...db.texts.values()], ["at"], ["desc"]);

export default {
  listTexts({ personId, runs }, { db }) {
    const theirs = newestFirst(db).filter(
      (it) => !personId || [it.parentId, ...it.kidIds].includes(personId),
    );
    const runIds = uniq(theirs.map((it) => it.runId));
    return { items: theirs.filter((it) => runIds.indexOf(it.runId) < runs), more: runIds.length > runs };
  },
  listLastTexts: (_input, { db }) => ({
    items: uniqBy(
      newestFirst(db).filter((it) => it.outcome !== "cancelled"),
      (it) => it.parentId,
    ),
  }),
  logText({ recipients, ...text }, { db, caller }) {
    for (const to of recipients.filter(({ id }) => !db.texts.has(id)))
      db.texts.set(to.id, { ...text, ...to, senderId: caller.member.id });
  },
  listTextTemplates: (_input, { db }) => ({ items: [...db.textTemplates.values()] }),
  saveTextTemplate: (template, { db }) => db.textTemplates.set(template.id, template),
  removeTextTemplate: ({ id }, { db }) => void db.textTemplates.delete(id),
} satisfies Handlers;
