import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { createProfilePredicate, groupReport, peopleInGroup, reportColumns } from ".";
import { ageInYears } from "../people";
import { shiftDate } from "../time";

const today = "2026-12-10";
const blank = {
  ...{ birthdate: null, gender: null, school: null, grade: null, allergies: null, specialNeeds: null },
  ...{
    tagIds: [],
    pickups: [],
    archived: false,
    phone: null,
    email: null,
    familyId: "home",
    last: "Alvarez",
  },
};
const kid = (id, fields = {}) => ({ ...blank, id, first: id, kind: "kid", ...fields });
const parent = (id, fields = {}) => kid(id, { kind: "parent", ...fields });

test.each([
  [{ kind: "grade", from: -1, to: 0 }, { grade: 0 }, [{ grade: 1 }, {}]],
  [{ kind: "age", from: 0, to: 0 }, { birthdate: "2025-12-11" }, [{ birthdate: "2025-12-10" }, {}]],
  [{ kind: "age", from: 5, to: 8 }, { birthdate: "2021-12-10" }, [{ birthdate: "2021-12-11" }]],
  [{ kind: "gender", gender: "f" }, { gender: "f" }, [{ gender: "m" }, {}]],
  [{ kind: "school", school: "St. Mary’s" }, { school: "st marys" }, [{ school: "St. Mary’s North" }, {}]],
  [{ kind: "tag", tagId: "choir" }, { tagIds: ["bus", "choir"] }, [{ tagIds: ["bus"] }]],
  [{ kind: "allergies", present: true }, { allergies: "Eggs" }, [{ specialNeeds: "Asthma" }]],
  [{ kind: "specialNeeds", present: false }, { allergies: "Eggs" }, [{ specialNeeds: "Asthma" }]],
  [{ kind: "birthday", month: 3 }, { birthdate: "2019-03-01" }, [{ birthdate: "2019-02-28" }, {}]],
  [{ kind: "birthday", month: "this" }, { birthdate: "2019-12-31" }, [{ birthdate: "2020-01-01" }]],
  [{ kind: "birthday", month: "next" }, { birthdate: "2020-01-01" }, [{ birthdate: "2019-12-31" }]],
])("%j takes %j and not its near misses", (rule, match, misses) => {
  const isMatch = (fields) => createProfilePredicate(rule, today)(kid("Mia", fields));
  expect([match, ...misses].filter(isMatch)).toEqual([match]);
});

test.each(["2027-02-27", "2027-02-28", "2027-03-01", "2028-02-28", "2028-02-29", "2027-12-31"])(
  "on %s an age rule agrees with the displayed age for every birthdate",
  (date) => {
    const kids = range(5 * 366).map((days) => ({ birthdate: shiftDate(date, { days: -days }) }));
    for (const age of range(5)) {
      const expected = kids.filter(({ birthdate }) => ageInYears(birthdate, date) === age);
      expect(kids.filter(createProfilePredicate({ kind: "age", from: age, to: age }, date))).toEqual(
        expected,
      );
    }
  },
);

const people = [
  parent("Rosa", { phone: "+16155550142" }),
  parent("Rick", { phone: "+16155550177" }),
  parent("Gone", { archived: true }),
  kid("Mia", {
    grade: 3,
    gender: "f",
    pickups: [{ kind: "barred", parentId: "Rick", name: "Rick Alvarez" }],
  }),
  kid("Eli", { grade: 0, gender: "m", birthdate: "2021-01-05" }),
  kid("Left", { grade: 3, gender: "f", archived: true }),
];
const inGroup = (fields) =>
  peopleInGroup(
    { kind: "smart", rules: [], pickedIds: [], attendanceMatches: null, ...fields },
    [{ people }],
    today,
  );

test("every rule must hold, and a barred or archived parent is not reached through a kid", () => {
  const rules = [
    { kind: "grade", from: 0, to: 3 },
    { kind: "gender", gender: "f" },
  ];
  expect(inGroup({ rules })).toEqual({ kidIds: ["Mia"], parentIds: ["Rosa"] });
  expect(inGroup({})).toEqual({ kidIds: ["Mia", "Eli"], parentIds: ["Rosa", "Rick"] });
});

test("parents chosen by hand bring only the kids they may know of", () => {
  expect(inGroup({ kind: "managed", pickedIds: ["Rick", "Gone"] })).toEqual({
    kidIds: ["Eli"],
    parentIds: ["Rick"],
  });
});

test("an attendance rule that the server hasn't answered matches nobody", () => {
  const rules = [{ kind: "drifting", eventTypeId: "sunday" }];
  expect(inGroup({ rules }).kidIds).toEqual([]);
  expect(inGroup({ rules, attendanceMatches: ["Eli"] }).kidIds).toEqual(["Eli"]);
});

test("a report never lists a barred parent as a kid's contact", () => {
  const keys = ["Age", "Grade", "Parents' phones", "Must not collect", "Attended", "form"];
  const offered = reportColumns({ audience: "kids", checklist: [{ id: "form", title: "Form" }] });
  const report = groupReport(
    people.slice(3, 5),
    offered.filter(({ key }) => keys.includes(key)),
    {
      ...{ today, country: "US", familyById: new Map([["home", { people }]]) },
      streakByKid: new Map([["Mia", { attended: 0 }]]),
      isTicked: (_itemId, personId) => personId === "Eli",
    },
  );
  expect([report.header, ...report.rows]).toEqual([
    ["First name", "Last name", "Age", "Grade", "Parents' phones", "Must not collect", "Attended", "Form"],
    ["Mia", "Alvarez", null, "Grade 3", "Rosa (615) 555-0142", "Rick Alvarez", 0, "No"],
    ["Eli", "Alvarez", 5, "K", "Rosa (615) 555-0142; Rick (615) 555-0177", "", null, "Yes"],
  ]);
});
