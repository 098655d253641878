import { pushChannel, type PushAddress } from "@lambkin/domain";
import { chunk, groupBy } from "es-toolkit";
import { z } from "zod";
import { mostPushesAtOnce, PushRelay, type Push, type PushFailure } from "./push-relay";

/** gorush's default `max_notification`. */
const mostInRequest = 100;
const timeoutMs = 20_000;

/** Apple's and Google's words for a token that is gone for good. */
const goneForGood = /unregistered|not-?registered|BadDeviceToken|InvalidRegistration|entity was not found/i;

/** Filled only by a relay in sync mode. */
const answer = z.object({
  logs: z.array(z.object({ platform: z.string(), token: z.string(), error: z.string() })).nullish(),
});
type Complaint = NonNullable<z.infer<typeof answer>["logs"]>[number];

/** One notification for phones of one kind. The app finds its data under `body`, which Google takes only as text. */
function notificationOf({ title, message, path }: Push, phones: readonly PushAddress[]): object {
  const common = { tokens: phones.map((phone) => phone.token), title, message };
  return phones[0]?.platform === "ios"
    ? { ...common, platform: 1, topic: phones[0].bundleId, sound: "default", data: { body: { path } } }
    : {
        ...common,
        platform: 2,
        android: { priority: "high", notification: { channel_id: pushChannel } },
        data: { body: JSON.stringify({ path }) },
      };
}

function failuresIn(complaints: readonly Complaint[], sentTo: readonly PushAddress[]): PushFailure[] {
  return complaints.flatMap(({ platform, token, error }) =>
    sentTo.some((phone) => phone.token === token)
      ? { token, dead: goneForGood.test(error) }
      : // A masked or missing token could be any of that platform's.
        sentTo
          .filter((phone) => phone.platform === platform)
          .map((phone) => ({ token: phone.token, dead: false })),
  );
}

/** Speaks the HTTP format of the open-source gorush, to a relay that the operator runs. */
export class GorushRelay extends PushRelay {
  private readonly url: URL;

  constructor(address: string) {
    super();
    this.url = new URL(address);
    if (this.url.pathname === "/") this.url.pathname = "/api/push";
  }

  async send(push: Push, to: readonly PushAddress[]): Promise<PushFailure[]> {
    const notifications = Object.values(groupBy(to, (phone) => `${phone.platform} ${phone.bundleId}`))
      .flatMap((alike) => chunk(alike, mostPushesAtOnce))
      .map((phones) => notificationOf(push, phones));
    const complaints: Complaint[] = [];
    for (const batch of chunk(notifications, mostInRequest)) complaints.push(...(await this.post(batch)));
    return failuresIn(complaints, to);
  }

  private async post(notifications: object[]): Promise<Complaint[]> {
    const response = await fetch(this.url, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error("The push relay refused", { cause: { code: response.status } });
    return answer.parse(await response.json()).logs ?? [];
  }
}
