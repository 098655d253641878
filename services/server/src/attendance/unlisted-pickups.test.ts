import { randomUUID as uuid } from "node:crypto";
import { expect, test } from "vitest";
import { useSite } from "../../test/site";
import { minutesAgo, sundayMorning } from "../../test/sunday";

const site = useSite();

/** Syncs a printed check-in that registers the guest Noor Haddad, and returns the kid. */
async function syncGuest({ printed }, at = minutesAgo(50)) {
  const kid = {
    id: uuid(),
    first: "Noor",
    last: "",
    age: 4,
    grade: null,
    hasAllergies: false,
    allergies: "",
  };
  const adult = { id: uuid(), first: "Lina", last: "Haddad", phone: "" };
  await printed([kid], { at, guest: { id: uuid(), adult, kids: [kid] } });
  return kid;
}

const recordPickup = ({ admin, eventId }, fields) =>
  admin.recordUnlistedPickup({
    eventId,
    kidName: "Noor Haddad",
    adultName: "Lina Haddad",
    at: minutesAgo(10),
    ...fields,
  });

test("a guest's check-in that syncs after their pickup is checked out at the pickup's time", async () => {
  const sunday = await sundayMorning(site);
  const at = minutesAgo(10);
  await recordPickup(sunday, { at, kidName: "noor  HADDAD" });
  const noor = await syncGuest(sunday);
  expect(await sunday.rowOf(noor)).toMatchObject({ status: "checked_out", checkoutAt: at });
});

test("a pickup that syncs after the guest's check-in checks them out", async () => {
  const sunday = await sundayMorning(site);
  const noor = await syncGuest(sunday);
  await recordPickup(sunday);
  expect(await sunday.rowOf(noor)).toMatchObject({ status: "checked_out" });
});

test("a matched pickup is on the kid's record", async () => {
  const sunday = await sundayMorning(site);
  const [noor] = await Promise.all([syncGuest(sunday), recordPickup(sunday)]);
  expect(await sunday.notes()).toMatchObject([{ personId: noor.id, adultName: "Lina Haddad" }]);
});

test("a pickup that matches two guests checks out neither", async () => {
  const sunday = await sundayMorning(site);
  await syncGuest(sunday);
  await syncGuest(sunday);
  await recordPickup(sunday);
  expect(await sunday.rows()).toMatchObject([{ status: "checked_in" }, { status: "checked_in" }]);
});

test("a pickup does not check out a guest who checked in after it", async () => {
  const sunday = await sundayMorning(site);
  await recordPickup(sunday, { at: minutesAgo(10) });
  const noor = await syncGuest(sunday, minutesAgo(5));
  expect(await sunday.rowOf(noor)).toMatchObject({ status: "checked_in" });
});

test("a pickup by name does not check out a kid who is not a guest", async () => {
  const sunday = await sundayMorning(site);
  await sunday.printed([sunday.mia], { at: minutesAgo(50) });
  await recordPickup(sunday, { kidName: "Mia Alvarez" });
  expect(await sunday.rowOf(sunday.mia)).toMatchObject({ status: "checked_in" });
});

test("a pickup that matched two guests does not go to one after the other has left", async () => {
  const sunday = await sundayMorning(site);
  const [collected, namesake] = [await syncGuest(sunday), await syncGuest(sunday)];
  await recordPickup(sunday);
  await sunday.checkOut([collected], { adult: { name: "Lina Haddad" } });
  await recordPickup(sunday, { kidName: "Ivy Lund" });
  expect(await sunday.rowOf(namesake)).toMatchObject({ status: "checked_in" });
});

test("a pickup does not check out a guest of another room", async () => {
  const sunday = await sundayMorning(site);
  const noor = await syncGuest(sunday);
  await recordPickup(sunday, { roomId: sunday.nook.id });
  expect(await sunday.rowOf(noor)).toMatchObject({ status: "checked_in" });
});

test("a pickup does not check out a guest who has a barred adult", async () => {
  const sunday = await sundayMorning(site);
  const noor = await syncGuest(sunday);
  await sunday.bar(noor, { name: "Lina Haddad" });
  await recordPickup(sunday);
  expect(await sunday.rowOf(noor)).toMatchObject({ status: "checked_in" });
});
