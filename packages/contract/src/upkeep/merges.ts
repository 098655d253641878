import { mergeChoices } from "@lambkin/domain";
import { z } from "zod";
import { id, listOf, text } from "../fields";
import { route } from "../route";

const pair = z.object({ id, otherId: id });
const ofTwo = z.refine<z.infer<typeof pair>>((it) => it.id !== it.otherId, {
  path: ["otherId"],
  error: "Choose two different people.",
});
const forAdmins = { callers: ["admin"], topics: ["families"] } as const;

export const mergeRoutes = {
  /** `id` is kept, in its own family, and `otherId` becomes a pointer to it. */
  mergePeople: route("POST /people/:id/merges", {
    callers: ["admin"],
    input: pair
      .extend({
        /** Where the two differ, the details to take from the other. */
        take: z.array(z.enum(mergeChoices)).default([]),
        /** Brings the rest of the other's family along. */
        joinFamilies: z.boolean().default(false),
      })
      .check(ofTwo),
    topics: [
      ...(["families", "attendance", "groups", "checklists", "texts"] as const),
      ...(["moments", "connections", "announcements", "threads"] as const),
    ],
  }),
  listDistinctPairs: route("GET /distinct-pairs", {
    ...forAdmins,
    output: listOf(z.object({ id: text, otherId: text })),
  }),
  /** Says that two who look alike are not the same person. */
  markDistinct: route("POST /distinct-pairs", { ...forAdmins, input: pair.check(ofTwo) }),
  movePerson: route("PUT /people/:id/family", {
    ...forAdmins,
    input: z.object({ id, familyId: id, isNew: z.boolean().default(false) }),
  }),
};
