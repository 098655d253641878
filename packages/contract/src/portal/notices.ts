import { pushPlatforms } from "@lambkin/domain";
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

const forParent = { callers: ["parent"], topics: ["notices"] } as const;

export const noticeRoutes = {
  getNoticeSettings: route("GET /portal/notices", {
    ...forParent,
    /** `push` is about the calling device, and is `unavailable` on a server with no relay. */
    output: z.object({ mail: z.boolean(), push: z.enum(["on", "off", "unavailable"]) }),
  }),
  setNoticeMails: route("PUT /portal/notices/mail", { ...forParent, input: z.object({ on: z.boolean() }) }),
  setPushAddress: route("PUT /portal/notices/push", {
    ...forParent,
    input: z.object({ address: pushAddress.nullable() }),
  }),
};
