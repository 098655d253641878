import { describe, expect, test } from "vitest";
import { dateIn, instantIn } from "../time";
import {
  buildSurnameIndex,
  findByPhone,
  findBySurname,
  guestOnRoster,
  kioskSchedule,
  pinPauseSeconds,
  placeKids,
  suggestRoom,
  tagsFor,
} from ".";

const sunday = "2027-01-10";
const timezone = "America/Chicago";
const kid = (id, fields = {}) => ({ id, birthdate: null, grade: null, tagIds: [], phoneEnds: [], ...fields });
const room = (id, fields = {}) => ({
  ...{ id, minGrade: null, maxGrade: null, minAgeMonths: null, maxAgeMonths: null },
  ...{ capacity: null, tagIds: [], ...fields },
});
const nurseries = [
  room("babies", { minAgeMonths: 0, maxAgeMonths: 23 }),
  room("twos", { minAgeMonths: 24, maxAgeMonths: 35 }),
];

describe("the suggested room", () => {
  const rooms = [
    room("hall"),
    ...nurseries,
    room("school", { minGrade: 0 }),
    room("choir", { tagIds: ["sings"] }),
  ];

  test.each([
    ["choir", { tagIds: ["sings"], grade: 2 }],
    ["school", { grade: 0, birthdate: "2025-01-10" }],
    ["babies", { birthdate: "2025-01-11" }],
    ["twos", { birthdate: "2025-01-10" }],
    ["twos", { grade: -1, birthdate: "2024-06-01" }],
    ["hall", {}],
  ])("is %s for %o", (expected, fields) => {
    expect(suggestRoom(kid("mia", fields), rooms, sunday).id).toBe(expected);
  });

  test("is left to the family where none suits", () => {
    expect(suggestRoom(kid("mia"), rooms.slice(1), sunday)).toBeUndefined();
  });

  test("is the emptiest of equals that has space", () => {
    const counts = { big: 9, middling: 5, tiny: 2 };
    const equals = [room("big"), room("middling"), room("tiny", { capacity: 2 })];
    expect(suggestRoom(kid("mia"), equals, sunday, ({ id }) => counts[id]).id).toBe("middling");
  });

  test("follows the age that a guest gave", () => {
    const guest = { adult: { last: "Lee", phone: "" }, kids: [0, 1, 2].map((age) => ({ age, grade: null })) };
    const suggested = guestOnRoster(guest, sunday).kids.map((it) => suggestRoom(it, nurseries, sunday).id);
    expect(suggested).toEqual(["babies", "babies", "twos"]);
  });
});

test("twins can't both take the last place unless a leader says so, and a kid who is in shows no room", () => {
  const seating = {
    ...{ date: sunday, rooms: [room("a", { capacity: 2 })], present: [{ personId: "max", roomId: "a" }] },
    ...{ pickedIds: ["finn", "maeve"], chosenRoomIds: {}, overrideCapacity: false },
  };
  const place = (changes) =>
    placeKids([kid("finn"), kid("maeve"), kid("max")], { ...seating, ...changes }).map((it) => [
      it.state,
      it.room?.id,
    ]);
  expect(place()).toEqual([
    ["picked", "a"],
    ["room_full", "a"],
    ["already_checked_in", undefined],
  ]);
  expect(place({ overrideCapacity: true })[1]).toEqual(["picked", "a"]);
});

test("an event with no rooms sends the family to a leader instead of an empty room picker", () => {
  const seating = { date: sunday, rooms: [], present: [], pickedIds: ["mia"], chosenRoomIds: {} };
  expect(placeKids([kid("mia")], seating)).toMatchObject([{ state: "not_found" }]);
});

describe("the open events", () => {
  const event = (id, date, from, to, fields = {}) => ({
    ...{ id, date, eventTypeId: "sunday", cancelled: false },
    ...{ startsAt: instantIn(timezone, date, from), endsAt: instantIn(timezone, date, to), ...fields },
  });
  const nine = event("nine", sunday, "09:00", "10:15");
  const events = [
    event("dawn", sunday, "07:00", "08:30"),
    nine,
    event("club", sunday, "09:30", "10:30", { eventTypeId: "club" }),
    event("eleven", sunday, "11:00", "12:15"),
    event("evening", sunday, "18:00", "19:00", { cancelled: true }),
    event("next week", "2027-01-17", "09:00", "10:15"),
  ];
  function openAt(date, time, all = events, picked = nine) {
    const now = new Date(instantIn(timezone, date, time));
    return kioskSchedule(all, picked, { now, today: dateIn(timezone, now) }).open.map(({ id }) => id);
  }

  test.each([
    [sunday, "06:30", ["nine"]],
    [sunday, "09:59", ["nine"]],
    [sunday, "10:00", ["nine", "eleven"]],
    [sunday, "10:15", ["eleven"]],
    [sunday, "23:59", ["eleven"]],
    ["2027-01-11", "00:00", []],
    ["2027-01-17", "07:59", []],
    ["2027-01-17", "08:00", ["next week"]],
  ])("on %s at %s are %j", (date, time, expected) => expect(openAt(date, time)).toEqual(expected));

  test("include a lock-in until the morning", () => {
    const lockIn = { ...nine, endsAt: instantIn(timezone, "2027-01-11", "07:00") };
    expect(["01:00", "07:00"].map((time) => openAt("2027-01-11", time, [lockIn]))).toEqual([["nine"], []]);
  });
});

describe("search", () => {
  const families = [
    {
      id: "nunez",
      surnames: ["Núñez", "O’Brien"],
      kids: [kid("zoe", { phoneEnds: ["0142", "0177"] }), kid("eli", { phoneEnds: ["0142"] })],
    },
    { id: "cruz", surnames: ["De la Cruz"], kids: [kid("ana")] },
  ];

  test.each([
    ["n", undefined],
    [" n ", undefined],
    ["NU", ["nunez"]],
    ["obrien", ["nunez"]],
    ["cruz", ["cruz"]],
    ["delac", ["cruz"]],
    ["ez", []],
  ])("for %j finds %j", (query, expected) => {
    expect(findBySurname(buildSurnameIndex(families), query)?.map(({ id }) => id)).toEqual(expected);
  });

  test("ranks an exact surname above the longer ones that start with it", () => {
    const surnames = ["Little", "Lin", "Chen-Li"];
    const index = buildSurnameIndex(surnames.map((surname) => ({ id: surname, surnames: [surname] })));
    expect(findBySurname(index, "Li").map(({ id }) => id)).toEqual(["Chen-Li", "Lin", "Little"]);
  });

  test("lists a family once when two of its surnames match", () => {
    const index = buildSurnameIndex([{ id: "blended", surnames: ["Lin", "Little"] }]);
    expect(findBySurname(index, "li")).toHaveLength(1);
  });

  test("by phone needs all four digits, and finds only that parent's kids", () => {
    expect(findByPhone(families, "014")).toEqual([]);
    expect(findByPhone(families, "0177")).toMatchObject([{ kids: [{ id: "zoe" }] }]);
  });
});

test("the code is on the claim tag alone, which names no kid or room, and every tag has the same letters", () => {
  const kids = ["Mia", "Eli"].map((first) => ({ first, last: "Alvarez", room: "Loft" }));
  const checkIn = {
    checkInId: "5b0e7c0a-52a1-4c0e-9d53-7a31c2f4be19",
    claimCode: "4827",
    startsAt: "2027-01-14T01:00:00.000Z",
    kids,
  };
  const [mia, eli, claim] = tagsFor(checkIn, { name: "Grace Kids", timezone });
  expect(JSON.stringify([mia, eli])).not.toContain("4827");
  expect(claim).toEqual({
    kind: "claim",
    code: "4827",
    ministry: "Grace Kids",
    kids: 2,
    letters: mia.letters,
    when: "Wed, Jan 13 · 7:00 PM",
  });
});

test("wrong PINs slow down", () => {
  expect([2, 3, 4, 50].map(pinPauseSeconds)).toEqual([0, 15, 30, 300]);
});
