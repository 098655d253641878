import { noticeAudiences, pushPlatforms } from "@lambkin/domain";
import { z } from "zod";
import { route } from "../route";

const pushAddress = z.object({
  platform: z.enum(pushPlatforms),
  token: z.string().regex(/^[\w:.-]{1,1000}$/, "That isn't a push token."),
  bundleId: z
    .string()
    .regex(/^[\w.-]{1,200}$/, "That isn't a bundle id.")
    .nullish(),
});

const audience = z.enum(noticeAudiences);
const ownSettings = { callers: ["parent", "texter"], topics: ["notices"] } as const;

export const noticeRoutes = {
  getNoticeSettings: route("GET /portal/notices", {
    ...ownSettings,
    /** `push` is about the calling device, and is `unavailable` on a server with no relay. */
    output: z.object({ mail: z.record(audience, z.boolean()), push: z.enum(["on", "off", "unavailable"]) }),
  }),
  setNoticeMails: route("PUT /portal/notices/mail", {
    ...ownSettings,
    input: z.object({ audience, on: z.boolean() }),
  }),
  setPushAddress: route("PUT /portal/notices/push", {
    ...ownSettings,
    callers: ["parent"],
    input: z.object({ address: pushAddress.nullable() }),
  }),
};
