import type { ImportField } from "@lambkin/contract";
import { fullName, type Named, type PersonKind } from "@lambkin/domain";
import { readList } from "../../list-cell";
import type { ListedPerson } from "../household";
import { parentField, parentSlots } from "./columns";
import { readBirthdate } from "./dates";
import { splitCouple, splitName } from "./names";
import { readCareNote, readPickups } from "./row-care";
import type { RowCells } from "./row-cells";
import { meansInactive, readEmail, readGender, readGrade, readRole, readYesNo } from "./values";

const adultFromYears = 19;
const none: readonly never[] = [];

/** A cell may hold one for each parent: "615-555-0142 / 615-555-0177". */
function oneOrMore(text: string, read: (text: string) => string | undefined): string[] | undefined {
  const each = text.split(/[/;,\n]| or | and /).map((part) => read(part.trim()));
  if (each.every((it) => it !== undefined)) return each;
  const whole = read(text);
  return whole === undefined ? undefined : [whole];
}

export function readPhones(cells: RowCells, field: ImportField): string[] {
  return cells.value(field, "a whole phone number", (text) => oneOrMore(text, cells.layout.readPhone)) ?? [];
}

function readEmails(cells: RowCells, field: ImportField): string[] {
  return cells.value(field, "an email address", (text) => oneOrMore(text, readEmail)) ?? [];
}

function readName(cells: RowCells): Named {
  const [first, last] = [cells.text("first", "name"), cells.text("last", "name")];
  if (first && last) return { first, last };
  const whole = cells.given("fullName", "name") ?? "";
  if (!last) return { first: first ?? splitName(whole).first, last: splitName(whole).last };
  // "Name" beside "Last name" may hold the first name alone.
  return { first: whole.endsWith(` ${last}`) ? whole.slice(0, -last.length - 1) : whole, last };
}

function kindOf(cells: RowCells, person: Omit<ListedPerson, "kind">): PersonKind {
  const { columns, hasParentColumns, today } = cells.layout;
  const [role] = cells.all("role");
  const stated = role && readRole(role.text, role.heading);
  if (stated) return stated;
  if (hasParentColumns && !columns.role) return "kid";
  if (person.birthdate)
    return parseInt(today) - parseInt(person.birthdate) < adultFromYears ? "kid" : "parent";
  if (person.grade !== null) return "kid";
  if (!columns.role && !person.phone && !person.email) return "kid";
  cells.warn(
    `Nothing says whether ${fullName(person)} is a kid or an adult, so they are listed as a parent.`,
  );
  return "parent";
}

/** The person whom the row is about. Their last name may still be empty. */
export function readPerson(cells: RowCells): ListedPerson | undefined {
  const { dateOrder, today } = cells.layout;
  const { first, last } = readName(cells);
  if (!first) return undefined;
  const person = {
    row: cells.row.number,
    sourceId: cells.given("personId"),
    first,
    last,
    unnamed: false,
    birthdate: cells.value("birthdate", "a birthdate", (text) => readBirthdate(text, dateOrder, today)),
    gender: cells.value("gender", "boy or girl", readGender),
    school: cells.text("school", "line"),
    grade: cells.value("grade", "a grade from Pre-K to 12", readGrade),
    allergies: readCareNote(cells, "allergies"),
    specialNeeds: readCareNote(cells, "specialNeeds"),
    phone: readPhones(cells, "phone")[0] ?? null,
    email: readEmails(cells, "email")[0] ?? null,
    noTexts: cells.value("noTexts", "yes or no", readYesNo) ?? false,
    archived: cells.all("status").some(({ text, heading }) => meansInactive(text, heading)),
    tags: cells
      .all("tags")
      .flatMap(({ text, heading }) => readList(text).map((tag) => cells.checked(tag, "name", heading))),
    pickups: readPickups(cells),
  };
  return { ...person, kind: kindOf(cells, person) };
}

/** The parents in a kid's row. A phone with no name is kept, since the kiosk finds the family by it. */
export function readParents(cells: RowCells, kid: ListedPerson): ListedPerson[] {
  return parentSlots.flatMap((slot) => {
    const first = cells.given(parentField(slot, "First"), "name");
    const last = cells.given(parentField(slot, "Last"), "name") ?? "";
    const whole = cells.given(parentField(slot, "Name"), "name");
    const phones = readPhones(cells, parentField(slot, "Phone"));
    const emails = readEmails(cells, parentField(slot, "Email"));

    const names = first ? [{ first, last }] : whole ? splitCouple(whole) : [];
    const unnamed = names.length === 0;
    if (unnamed && phones.length + emails.length > 0) names.push({ first: "Parent", last });

    return names.map((name, at) => ({
      ...kid,
      ...{ kind: "parent" as const, sourceId: null, first: name.first, last: name.last || last, unnamed },
      ...{ birthdate: null, gender: null, school: null, grade: null, allergies: null, specialNeeds: null },
      ...{ phone: phones[at] ?? null, email: emails[at] ?? null, tags: none, pickups: none },
    }));
  });
}
