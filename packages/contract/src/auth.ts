import { isCountry, isTimezone, roles, type Grant } from "@lambkin/domain";
import { z } from "zod";
import { email, id, maybeText, requiredName, text } from "./fields";
import { route } from "./route";

export const signInCodeLength = 6;

export const ministryFields = z.object({
  name: requiredName("Enter your ministry's name."),
  timezone: z.string().max(64).refine(isTimezone, "Choose a time zone."),
  country: z.string().toUpperCase().refine(isCountry, "Choose a country."),
});

export const ministry = z.object({ id: text, name: text, timezone: text, country: text });
export type Ministry = z.infer<typeof ministry>;

const membership = z.object({
  ministry,
  member: z.object({ id: text, name: text, phone: maybeText, role: z.enum(roles) }),
  grants: z.array(text as z.ZodType<Grant>),
});
export type Membership = z.infer<typeof membership>;

const account = z.object({
  email: text,
  /** The one that this session belongs to, once it is chosen. */
  current: membership.nullable(),
  memberships: z.array(membership),
});
export type Account = z.infer<typeof account>;

const signInStep = { callers: "anyone", ownTransactions: true, throttled: true } as const;

export const authRoutes = {
  health: route("GET /health", { callers: "anyone", output: z.object({ ok: z.literal(true) }) }),
  openApi: route("GET /openapi.json", { callers: "anyone", output: z.looseObject({}) }),
  requestCode: route("POST /auth/code", { ...signInStep, input: z.object({ email }), timeoutMs: 30_000 }),
  verifyCode: route("POST /auth/verify", {
    ...signInStep,
    input: z.object({
      email,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/, "Enter the 6 digits from the email."),
    }),
    output: z.object({ token: text }),
  }),
  getAccount: route("GET /me", { callers: ["account"], output: account, topics: ["access"] }),
  chooseMinistry: route("POST /auth/ministry", { callers: ["account"], input: z.object({ ministryId: id }) }),
  createMinistry: route("POST /ministries", {
    callers: ["account"],
    input: ministryFields.extend({ adminName: requiredName("Enter your name.") }),
    output: ministry,
  }),
  signOut: route("POST /auth/sign-out", { callers: ["account"] }),
};
