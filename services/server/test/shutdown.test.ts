import { expect, test, vi } from "vitest";
import { send } from "./client";
import { newEmail } from "./ministry";
import { useSite } from "./site";

const site = useSite();

test("shutdown finishes a request in flight, then closes its keep-alive connection", async () => {
  let shutdown;
  vi.spyOn(site.mailer, "send").mockImplementationOnce(async () => {
    const { server } = site;
    site.server = undefined;
    shutdown = server.close();
    await vi.waitUntil(() => !server.getHttpServer().listening, 30_000);
  });
  const response = await send(site.url, { route: "requestCode", input: { email: newEmail() } });
  expect([response.status, response.headers.get("connection")]).toEqual([204, "close"]);
  await shutdown;
});
