import { agingOutChoices, limits } from "@lambkin/domain";
import { z } from "zod";
import { grade, id, ids, text } from "../fields";
import { route } from "../route";

const promotion = z.object({
  id: text,
  ranAt: text,
  memberId: text,
  topGrade: z.number(),
  moved: z.number(),
  archived: z.number(),
  /** The kids whose grade nobody has changed since. */
  undoable: z.number(),
});
export type Promotion = z.infer<typeof promotion>;

const forAdmins = { callers: ["admin"], topics: ["families"], timeoutMs: 60_000 } as const;

export const promotionRoutes = {
  /** The latest that has not been undone. */
  getLastPromotion: route("GET /promotions/last", {
    ...forAdmins,
    output: z.object({ last: promotion.nullable() }),
  }),
  promoteGrades: route("POST /promotions", {
    ...forAdmins,
    input: z.object({
      id,
      topGrade: grade,
      agingOut: z.enum(agingOutChoices),
      stayingIds: ids(limits.importRows).default([]),
      /** Confirms a second run in one school year. */
      again: z.boolean().default(false),
    }),
  }),
  undoPromotion: route("DELETE /promotions/:id", {
    ...forAdmins,
    input: z.object({ id }),
    output: z.object({ restored: z.number() }),
  }),
};
