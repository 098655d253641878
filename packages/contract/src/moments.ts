import { dateIn, limits, momentTypes, type Place } from "@lambkin/domain";
import { z } from "zod";
import {
  id,
  instant,
  listOf,
  localDate,
  maybeText,
  optionalText,
  requiredText,
  text,
  typedText,
} from "./fields";
import { route } from "./route";

const momentType = z.enum(momentTypes, "Choose a type.");

const moment = z.object({
  id: text,
  kidId: text,
  authorId: text,
  type: momentType,
  body: text,
  /** For the author and admins only. */
  sensitive: z.boolean(),
  happenedOn: text,
  createdAt: text,
});
export type Moment = z.infer<typeof moment>;

export const momentsPerPage = 50;
/** Counting stops here, so that a broad search costs the same however many moments there are. */
export const mostMomentsCounted = 1_000;

/** Newest first. `beyond` counts the matches after this page. */
const momentPage = listOf(moment).extend({ beyond: z.number(), nextCursor: maybeText });
export type MomentPage = z.infer<typeof momentPage>;

const cursorParts = z.tuple([localDate, instant, id]);
const cursor = text.refine(
  (it) => cursorParts.safeParse(it.split("_")).success,
  "Start from the first page.",
);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- a schema is its own type annotation
function momentFields({ timezone }: Place) {
  return z.object({
    kidId: id,
    type: momentType,
    body: requiredText(limits.longText, "Write down what happened."),
    happenedOn: localDate.refine(
      (date) => date <= dateIn(timezone, new Date()),
      "A moment can't be in the future.",
    ),
    sensitive: z.boolean().optional(),
  });
}

const staffConnection = z.object({
  kidId: text,
  memberId: text,
  note: maybeText,
  /** The kid's latest moment that the caller may read, with `body` truncated to an excerpt. */
  lastMoment: moment.pick({ type: true, happenedOn: true, sensitive: true, body: true }).nullable(),
});
export type StaffConnection = z.infer<typeof staffConnection>;

const connectedPair = z.object({ kidId: id, memberId: id });

const readsMoments = { callers: ["staff"], output: momentPage, topics: ["moments", "families"] } as const;
/** Volunteers change only their own moments and connections. Admins change anyone's. */
const editsMoments = { callers: ["staff"], topics: ["moments"] } as const;
const editsConnections = { callers: ["staff"], topics: ["connections"] } as const;

export const momentRoutes = {
  /** The first page, of everyone or of one kid, which devices keep for reading offline. */
  latestMoments: route("GET /moments/latest", { ...readsMoments, input: z.object({ kidId: id.optional() }) }),
  searchMoments: route("GET /moments", {
    ...readsMoments,
    input: z.object({
      search: typedText(limits.name).optional(),
      kidId: id.nullish(),
      authorId: id.nullish(),
      type: momentType.nullish(),
      from: localDate.nullish(),
      to: localDate.nullish(),
      cursor: cursor.optional(),
    }),
  }),
  addMoment: route("POST /moments", {
    ...editsMoments,
    input: (place) => momentFields(place).extend({ id }),
  }),
  updateMoment: route("PATCH /moments/:id", {
    ...editsMoments,
    input: (place) => momentFields(place).partial().extend({ id }),
  }),
  deleteMoment: route("DELETE /moments/:id", { ...editsMoments, input: z.object({ id }) }),
  /** Rises whenever a moment is deleted or marked sensitive, so that devices evict their copies. */
  countWithdrawnMoments: route("GET /moments/withdrawn-count", {
    callers: ["staff"],
    output: z.object({ count: z.number() }),
    topics: ["moments"],
  }),

  listConnections: route("GET /connections", {
    callers: ["staff"],
    output: listOf(staffConnection),
    topics: ["connections", "moments", "families"],
  }),
  /** An omitted `note` keeps the stored one, so a second device connecting the same pair erases nothing. */
  saveConnection: route("PUT /people/:kidId/connections/:memberId", {
    ...editsConnections,
    input: connectedPair.extend({ note: optionalText(limits.note).optional() }),
  }),
  removeConnection: route("DELETE /people/:kidId/connections/:memberId", {
    ...editsConnections,
    input: connectedPair,
  }),
};
