import { memberStatuses, roles } from "@lambkin/domain";
import { z } from "zod";
import { ministryFields } from "./auth";
import { id, listOf, maybeText, optionalEmail, optionalPhone, requiredName, text } from "./fields";
import { route } from "./route";

const staffMember = z.object({
  id: text,
  name: text,
  email: maybeText,
  phone: maybeText,
  role: z.enum(roles).exclude(["parent"]),
  status: z.enum(memberStatuses),
  canText: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMember>;

const staffFields = z.object({
  name: requiredName(),
  role: staffMember.shape.role,
  canText: z.boolean().optional(),
});

const forAdmins = { callers: ["admin"], topics: ["setup"] } as const;

export const memberRoutes = {
  listStaff: route("GET /members", { ...forAdmins, output: listOf(staffMember) }),
  /** With an email this sends an invitation. Without one it lists a helper, so that ratios count them. */
  addStaff: route("POST /members", { ...forAdmins, input: staffFields.extend({ id, email: optionalEmail }) }),
  /** Disabling someone who has yet to join cancels their invitation. */
  updateStaff: route("PATCH /members/:id", {
    ...forAdmins,
    input: staffFields.extend({ disabled: z.boolean() }).partial().extend({ id }),
  }),
  resendInvitation: route("POST /members/:id/invitation", { callers: ["admin"], input: z.object({ id }) }),

  updateProfile: route("PATCH /me", {
    callers: ["staff", "parent"],
    input: (place) => z.object({ name: requiredName(), phone: optionalPhone(place) }).partial(),
    topics: ["setup"],
  }),
  signOutEverywhere: route("POST /auth/sign-out-everywhere", { callers: ["account"] }),
  deleteAccount: route("DELETE /me", { callers: ["account"] }),

  updateMinistry: route("PATCH /ministry", {
    callers: ["admin"],
    input: ministryFields.partial(),
    topics: ["access", "setup", "events"],
  }),
  deleteMinistry: route("POST /ministry/deletion", {
    callers: ["admin"],
    input: z.object({ name: requiredName("Type the ministry's name.") }),
    topics: ["access"],
    timeoutMs: 120_000,
  }),
};
