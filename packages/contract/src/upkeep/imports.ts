import { limits } from "@lambkin/domain";
import { z } from "zod";
import { person, pickupAdult } from "../families";
import { bytes, flag, maybeText, text } from "../fields";
import { route } from "../route";
import { importFields, unpackColumnChoices } from "./import-fields";

const dateOrder = z.enum(["month-first", "day-first"], "Choose month-first or day-first.");
export type DateOrder = z.infer<typeof dateOrder>;

export const fileTooLarge = `This file is over ${limits.importBytes / 2 ** 20} MB. Remove the columns that you don't need, or split it in two.`;

const importColumn = z.object({
  index: z.number(),
  header: text,
  samples: z.array(text),
  field: z.enum(importFields).nullable(),
});
export type ImportColumn = z.infer<typeof importColumn>;

/** What the file can't tell. Nothing is imported until each has an answer. */
const importQuestion = z.object({
  /** The input that answers it. */
  about: z.enum(["sheet", "columns", "dateOrder"]),
  message: text,
  column: z.number().optional(),
});
export type ImportQuestion = z.infer<typeof importQuestion>;

/** Rows are numbered as a spreadsheet shows them. */
const importWarning = z.object({ row: z.number(), message: text });
export type ImportWarning = z.infer<typeof importWarning>;

const previewPerson = person
  .pick({
    kind: true,
    first: true,
    last: true,
    birthdate: true,
    grade: true,
    allergies: true,
    specialNeeds: true,
    phone: true,
    email: true,
    archived: true,
  })
  .extend({
    row: z.number(),
    outcome: z.enum(["added", "filled", "unchanged"]),
    pickups: z.array(pickupAdult.pick({ kind: true, name: true })).readonly(),
  });
export type PreviewPerson = z.infer<typeof previewPerson>;

const previewFamily = z.object({ isNew: z.boolean(), address: maybeText, people: z.array(previewPerson) });
export type PreviewFamily = z.infer<typeof previewFamily>;

const importReport = z.object({
  committed: z.boolean(),
  added: z.object({ families: z.number(), kids: z.number(), parents: z.number(), archived: z.number() }),
  /** Records that were here already, and had a blank filled in. */
  filled: z.object({ families: z.number(), people: z.number() }),
  unchangedPeople: z.number(),
  rowsLeftOut: z.number(),
  familiesInFile: z.number(),
  /** The workbook's sheets that hold people. */
  sheets: z.array(text),
  columns: z.array(importColumn),
  /** A date that reads two ways, where the file doesn't settle which. */
  doubtfulDate: maybeText,
  questions: z.array(importQuestion),
  warnings: z.array(importWarning),
  /** The file's first families, until it is committed. */
  preview: z.array(previewFamily),
});
export type ImportReport = z.infer<typeof importReport>;

export const importRoutes = {
  /** Without `commit` this only reports what would happen. */
  importPeople: route("POST /imports", {
    callers: ["admin"],
    input: z.object({
      bytes,
      commit: flag.default(false),
      dateOrder: dateOrder.optional(),
      /** A place in the report's `sheets`. */
      sheet: z.coerce.number<number>().int().min(0).optional(),
      columns: z
        .string()
        .refine(unpackColumnChoices, "Give columns like 3:allergies,7:skip, counting from 0.")
        .default(""),
    }),
    output: importReport,
    topics: ["families", "setup"],
    upload: {
      contentType: "application/octet-stream",
      maxBytes: limits.importBytes,
      whenTooLarge: fileTooLarge,
    },
    ownTransactions: true,
    timeoutMs: 180_000,
  }),
};
