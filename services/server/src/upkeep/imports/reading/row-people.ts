import { importFieldNames } from "@lambkin/contract";
import { formatPhone, fullName, type PersonKind } from "@lambkin/domain";
import { readList } from "../../list-cell";
import type { ListedPerson } from "../household";
import { parentField, parentSlots } from "./columns";
import { readBirthdate } from "./dates";
import { splitCouple } from "./names";
import { readCareNote, readPickups } from "./row-care";
import type { RowCells } from "./row-cells";
import { readEmails, readPhones } from "./row-contacts";
import { readNameCell, readNames } from "./row-names";
import { meansInactive, readGender, readGrade, readRole, readYesNo } from "./values";

const adultFromYears = 19;
const minParentAgeYears = 15;
const none: readonly never[] = [];
const absentParentPattern = /\b(deceased|passed away|not (in|involved|listed)|no contact)\b|^same\b/i;

type PersonWithoutKind = Omit<ListedPerson, "kind">;

function readKind(cells: RowCells, person: PersonWithoutKind): PersonKind {
  const { columns, hasParentColumns, today } = cells.layout;
  const [role] = cells.all("role");
  const statedKind = role && readRole(role.text, role.heading);
  if (statedKind && role.heading === importFieldNames.role) return statedKind;

  const ageYears = person.birthdate ? parseInt(today) - parseInt(person.birthdate) : undefined;
  // Other systems default to "adult" when nobody ticked "child".
  if (
    statedKind === "parent" &&
    ageYears !== undefined &&
    ageYears < minParentAgeYears &&
    person.grade !== null
  ) {
    cells.warn(`${fullName(person)} is marked as an adult, but is listed as a kid by birthdate and grade.`);
    return "kid";
  }
  if (statedKind === "kid" && ageYears !== undefined && ageYears > adultFromYears) {
    cells.warn(`${fullName(person)} is listed as a kid, as the file says, but has an adult's birthdate.`);
  }
  if (statedKind) return statedKind;
  if (hasParentColumns && !columns.role) return "kid";
  if (ageYears !== undefined) return ageYears < adultFromYears ? "kid" : "parent";
  if (person.grade !== null) return "kid";
  if (!columns.role && !person.phone && !person.email) return "kid";
  cells.warn(
    `Nothing says whether ${fullName(person)} is a kid or an adult, so they are listed as a parent.`,
  );
  return "parent";
}

/** The people whom the row is about: usually one. Their last name may still be empty. */
export function readPeople(cells: RowCells): ListedPerson[] {
  const { dateOrder, today } = cells.layout;
  return readNames(cells).map(({ first, last }) => {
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
    return { ...person, kind: readKind(cells, person) };
  });
}

/** The parents in a kid's row. A phone with no name is kept, since the kiosk finds the family by it. */
export function readParents(cells: RowCells, kid: ListedPerson): ListedPerson[] {
  return parentSlots.flatMap((slot) => {
    const typedName = cells.text(parentField(slot, "First")) ?? cells.text(parentField(slot, "Name")) ?? "";
    if (absentParentPattern.test(typedName)) {
      cells.warn(`“${typedName}” isn't added as a parent.`);
      return [];
    }
    const first = readNameCell(cells, parentField(slot, "First"));
    const last = cells.given(parentField(slot, "Last"), "name") ?? "";
    const whole = readNameCell(cells, parentField(slot, "Name"));
    const phones = readPhones(cells, parentField(slot, "Phone"));
    const emails = readEmails(cells, parentField(slot, "Email"));

    const names = first ? [{ first, last }] : whole ? splitCouple(whole) : [];
    const unnamed = names.length === 0;
    if (unnamed && phones.length + emails.length > 0) names.push({ first: "Parent", last });

    const extraPhones = phones.slice(names.length).map((phone) => formatPhone(phone, cells.layout.country));
    for (const contact of [...extraPhones, ...emails.slice(names.length)]) {
      cells.warn(`A parent has one phone and one email, so ${contact} is left out.`);
    }

    return names.map((name, at) => ({
      ...kid,
      ...{ kind: "parent" as const, sourceId: null, first: name.first, last: name.last || last, unnamed },
      ...{ birthdate: null, gender: null, school: null, grade: null, allergies: null, specialNeeds: null },
      ...{ phone: phones[at] ?? null, email: emails[at] ?? null, tags: none, pickups: none },
    }));
  });
}
