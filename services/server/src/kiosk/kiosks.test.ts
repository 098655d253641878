import { routes } from "@lambkin/contract";
import { intersection, range } from "es-toolkit";
import { expect, test, vi } from "vitest";
import { send } from "../../test/client";
import { pairKiosk } from "../../test/kiosk";
import { kid, newMinistry, parent } from "../../test/ministry";
import { useSite } from "../../test/site";
import { listenAs } from "../../test/socket";

const site = useSite();

test("thirty kiosks locked at once own 200 codes each and share none, and one more is refused", async () => {
  const ministry = await newMinistry(site);
  const kiosks = await Promise.all(range(30).map(() => pairKiosk(site, ministry)));
  const codes = (await Promise.all(kiosks.map((kiosk) => kiosk.getKioskPlan()))).flatMap(
    (plan) => plan.codes,
  );
  expect([codes.length, new Set(codes).size]).toEqual([6000, 6000]);
  expect(codes.filter((code) => !/^\d{4}$/.test(code) || code.includes("666"))).toEqual([]);
  await expect(pairKiosk(site, ministry)).rejects.toMatchObject({ status: 409 });

  const again = await pairKiosk(site, ministry, { replacesId: kiosks[0].id });
  expect(intersection((await again.getKioskPlan()).codes, codes.slice(200))).toEqual([]);
  await expect(kiosks[0].getKioskPlan()).rejects.toMatchObject({ status: 401 });
});

test("a kiosk's token opens the kiosk's routes and no other", async () => {
  const { token } = await pairKiosk(site, await newMinistry(site));
  const others = Object.entries(routes).filter(
    ([, spec]) => spec.callers !== "anyone" && !spec.path.startsWith("/kiosk/"),
  );
  for (const [route] of others) expect((await send(site.url, { route, token })).status, route).toBe(403);
});

test("revoking cuts the socket, ends the token and frees the codes", async () => {
  const ministry = await newMinistry(site);
  const kiosk = await pairKiosk(site, ministry);
  expect((await ministry.admin.listKiosks()).items).toMatchObject([{ name: "Lobby", lastSyncedAt: null }]);
  await kiosk.getKioskPlan();
  expect((await ministry.admin.listKiosks()).items).toMatchObject([{ lastSyncedAt: expect.any(String) }]);

  const socket = await listenAs(site, kiosk);
  await ministry.admin.revokeKiosk({ id: kiosk.id });
  await vi.waitUntil(() => socket.closed, { timeout: 10_000 });
  await expect(kiosk.syncRoster()).rejects.toMatchObject({ status: 401 });
  expect(await site.query("select from kiosk_codes where ministry_id = $1", [ministry.id])).toEqual([]);
});

test("the roster holds only what search and tags need, and a barred parent's digits lead to no kid", async () => {
  const ministry = await newMinistry(site);
  const dan = parent("Dan", { phone: "615-555-0177" });
  const mia = kid("Mia", { allergies: "Peanuts", specialNeeds: "Headphones", school: "Oak Hill", grade: 3 });
  const family = await ministry.addFamily(
    [parent("Rosa", { phone: "615-555-0142", email: "rosa@example.org" }), dan, mia],
    {
      address: "48 Orchard Lane",
      emergencyPhone: "615-555-0109",
    },
  );
  await ministry.add("addPickupAdult", {
    kidId: mia.id,
    kind: "barred",
    name: "Dan Alvarez",
    parentId: dan.id,
  });

  const kiosk = await pairKiosk(site, ministry);
  const { items, revision } = await kiosk.syncRoster();
  expect(items).toEqual([
    {
      id: family.id,
      surnames: ["Alvarez"],
      kids: [
        {
          ...{ id: mia.id, first: "Mia", last: "Alvarez", birthdate: null, grade: 3, tagIds: [] },
          ...{ phoneEnds: ["0142"], allergies: "Peanuts", hasSpecialNeeds: true, hasPickupAlert: true },
        },
      ],
    },
  ]);

  await ministry.admin.archiveFamily({ id: family.id, archived: true });
  expect(await kiosk.syncRoster({ since: revision })).toMatchObject({ items: [], removedIds: [family.id] });
});
