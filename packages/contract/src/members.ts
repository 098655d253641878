import { z } from "zod";
import { id, optionalEmail, requiredName } from "./fields";
import { route } from "./route";

export const memberRoutes = {
  /** With an email this sends an invitation. Without one it lists a helper, so that ratios count them. */
  addStaff: route("POST /members", {
    callers: ["admin"],
    input: z.object({
      id,
      name: requiredName(),
      email: optionalEmail,
      role: z.enum(["admin", "staff"]),
      canText: z.boolean().optional(),
    }),
    topics: ["setup", "access"],
  }),
};
