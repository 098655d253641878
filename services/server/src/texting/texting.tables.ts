import { textOutcomes } from "@lambkin/domain";
import { index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry } from "../database/columns";
import { people } from "../families/families.tables";
import { members } from "../members/members.tables";
import { ministryId } from "../setup/ministries.tables";

export const textOutcome = pgEnum("text_outcome", textOutcomes);

/** The log: a row for each parent that a text was opened for. */
export const texts = pgTable(
  "texts",
  {
    id: primaryId(),
    ministryId: ministryId(),
    runId: uuid().notNull(),
    label: text().notNull(),
    senderId: uuid().notNull(),
    parentId: uuid().notNull(),
    body: text().notNull(),
    outcome: textOutcome().notNull(),
    at: instant().notNull(),
  },
  (t) => [
    referable(t),
    sameMinistry(t, t.senderId, members),
    sameMinistry(t, t.parentId, people).onDelete("cascade"),
    index("texts_by_parent").on(t.parentId, t.at),
    index("texts_by_run").on(t.ministryId, t.runId, t.at),
    index("texts_by_time").on(t.ministryId, t.at, t.runId),
  ],
);

/** The kids that a text was about. */
export const textKids = pgTable(
  "text_kids",
  { ministryId: ministryId(), textId: uuid().notNull(), kidId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.textId, t.kidId] }),
    sameMinistry(t, t.textId, texts).onDelete("cascade"),
    sameMinistry(t, t.kidId, people).onDelete("cascade"),
    index("text_kids_by_kid").on(t.kidId),
  ],
);

/** The id is a uuid, or the name of the starter that the row rewords. */
export const textTemplates = pgTable(
  "text_templates",
  { ministryId: ministryId(), id: text().notNull(), name: text().notNull(), body: text().notNull() },
  (t) => [primaryKey({ columns: [t.ministryId, t.id] })],
);
