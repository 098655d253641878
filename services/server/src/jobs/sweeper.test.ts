import { afterEach, expect, test, vi } from "vitest";
import { newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";
import { Sweeper } from "./sweeper";

const site = useSite();
afterEach(() => vi.useRealTimers());

async function leftAfter(days) {
  vi.setSystemTime(Date.now() + days * 86_400_000);
  await site.server.get(Sweeper).sweep();
  const counts = ["sign_in_codes", "sessions"].map(
    (table) => `(select count(*)::int from ${table}) as ${table}`,
  );
  return (await site.query(`select ${counts}`))[0];
}

test("expired codes and sessions are swept, and nothing else", async () => {
  const ministry = await newMinistry(site);
  await site.nobody.requestCode({ email: ministry.adminEmail });

  expect(await leftAfter(0)).toEqual({ sign_in_codes: 1, sessions: 1 });
  expect(await leftAfter(1)).toEqual({ sign_in_codes: 0, sessions: 1 });
  expect(await leftAfter(90)).toEqual({ sign_in_codes: 0, sessions: 0 });
});
