import { memoize } from "es-toolkit";
import type { CsvCell } from "../csv";
import {
  ageInYears,
  formatGrade,
  formatPhone,
  fullName,
  genderNames,
  type Named,
  type PickupKind,
} from "../people";
import type { Streak } from "../stats";
import type { LocalDate } from "../time";
import { counterpartsOf, type GroupAudience, type GroupCandidate } from "./membership";

export const reportSections = ["Profile", "Contacts", "Care notes", "Attendance", "Checklist"] as const;
type ReportSection = (typeof reportSections)[number];

interface Reported extends GroupCandidate, Named {
  familyId: string;
  phone: string | null;
  email: string | null;
  pickups: readonly { kind: PickupKind; parentId: string | null; name: string }[];
}

interface Household {
  address: string | null;
  emergencyName: string | null;
  emergencyPhone: string | null;
  people: readonly Reported[];
}

/** What the cells are looked up in. */
export interface ReportSources {
  today: LocalDate;
  country: string;
  familyById: ReadonlyMap<string, Household>;
  streakByKid?: ReadonlyMap<string, Streak>;
  tagName: (tagId: string) => string;
  isTicked: (itemId: string, personId: string) => boolean;
}

interface Line {
  person: Reported;
  family: Household | undefined;
  /** A kid's parents, or a parent's kids. */
  kin: Reported[];
  streak: Streak | undefined;
  dial: (phone: string | null | undefined) => string | null;
  sources: ReportSources;
}

type Cell = (line: Line) => CsvCell | undefined;

export interface ReportColumn {
  /** Its title, or a checklist item's id. */
  key: string;
  title: string;
  section: ReportSection;
  cell: Cell;
}

const listed = (values: readonly (string | null)[]): string => values.filter(Boolean).join("; ");

const householdCells: Record<string, Cell> = {
  Address: ({ family }) => family?.address,
  "Emergency contact": ({ family }) => family?.emergencyName,
  "Emergency phone": ({ family, dial }) => dial(family?.emergencyPhone),
};

const cells: Record<GroupAudience, Partial<Record<ReportSection, Record<string, Cell>>>> = {
  kids: {
    Profile: {
      Age: ({ person, sources }) => person.birthdate && ageInYears(person.birthdate, sources.today),
      Birthdate: ({ person }) => person.birthdate,
      Gender: ({ person }) => person.gender && genderNames[person.gender],
      Grade: ({ person }) => (person.grade === null ? null : formatGrade(person.grade)),
      School: ({ person }) => person.school,
      Tags: ({ person, sources }) => listed(person.tagIds.map(sources.tagName).sort()),
    },
    Contacts: {
      Parents: ({ kin }) => listed(kin.map(fullName)),
      "Parents' phones": ({ kin, dial }) =>
        listed(kin.map((it) => it.phone && `${it.first} ${dial(it.phone)}`)),
      "Parents' emails": ({ kin }) => listed(kin.map((parent) => parent.email)),
      ...householdCells,
    },
    "Care notes": {
      Allergies: ({ person }) => person.allergies,
      "Special needs": ({ person }) => person.specialNeeds,
      "Must not collect": ({ person }) =>
        listed(person.pickups.map((adult) => (adult.kind === "barred" ? adult.name : null))),
    },
    Attendance: {
      Attended: ({ streak }) => streak?.attended,
      "Out of": ({ streak }) => streak?.outOf,
      "Current streak": ({ streak }) => streak?.current,
      "Longest streak": ({ streak }) => streak?.longest,
      "Last seen": ({ streak }) => streak?.lastSeen,
    },
  },
  parents: {
    Profile: { Kids: ({ kin }) => listed(kin.map(fullName)) },
    Contacts: {
      Phone: ({ person, dial }) => dial(person.phone),
      Email: ({ person }) => person.email,
      ...householdCells,
    },
  },
};

/** All that a group's report can hold besides the name. */
export function reportColumns(group: {
  audience: GroupAudience;
  checklist: readonly { id: string; title: string }[];
}): ReportColumn[] {
  const fixed = reportSections.flatMap((section) =>
    Object.entries(cells[group.audience][section] ?? {}).map(([key, cell]) => ({
      key,
      title: key,
      section,
      cell,
    })),
  );
  const ticks = group.checklist.map(({ id, title }): ReportColumn => ({
    key: id,
    title,
    section: "Checklist",
    cell: ({ person, sources }) => (sources.isTicked(id, person.id) ? "Yes" : "No"),
  }));
  return [...fixed, ...ticks];
}

/** One row for each member, in the order given. */
export function groupReport(
  members: readonly Reported[],
  columns: readonly ReportColumn[],
  sources: ReportSources,
): { header: string[]; rows: CsvCell[][] } {
  // Formatting a number is the slowest cell, and siblings share theirs.
  const dial = memoize((phone: string | null | undefined) =>
    phone ? formatPhone(phone, sources.country) : null,
  );
  const rows = members.map((person) => {
    const family = sources.familyById.get(person.familyId);
    const kin = counterpartsOf(person, family?.people ?? []);
    const line = { person, family, kin, streak: sources.streakByKid?.get(person.id), dial, sources };
    return [person.first, person.last, ...columns.map(({ cell }) => cell(line) ?? null)];
  });
  return { header: ["First name", "Last name", ...columns.map(({ title }) => title)], rows };
}
