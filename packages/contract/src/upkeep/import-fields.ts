/** What a spreadsheet's column can hold, in the order that a person chooses from. */
export const importFieldNames = {
  fullName: "Full name",
  first: "First name",
  last: "Last name",
  birthdate: "Birthdate",
  gender: "Gender",
  grade: "Grade",
  school: "School",
  allergies: "Allergies",
  specialNeeds: "Special needs",
  mayCollect: "May also collect",
  mustNotCollect: "Must not collect",
  custodyNote: "Custody note (pickup alert)",
  tags: "Tags",
  parent1Name: "Parent 1 full name",
  parent1First: "Parent 1 first name",
  parent1Last: "Parent 1 last name",
  parent1Phone: "Parent 1 phone",
  parent1Email: "Parent 1 email",
  parent2Name: "Parent 2 full name",
  parent2First: "Parent 2 first name",
  parent2Last: "Parent 2 last name",
  parent2Phone: "Parent 2 phone",
  parent2Email: "Parent 2 email",
  parent3Name: "Parent 3 full name",
  parent3First: "Parent 3 first name",
  parent3Last: "Parent 3 last name",
  parent3Phone: "Parent 3 phone",
  parent3Email: "Parent 3 email",
  address: "Address",
  address2: "Address, second line",
  city: "City",
  state: "State",
  postcode: "ZIP or postcode",
  emergencyName: "Emergency contact",
  emergencyPhone: "Emergency phone",
  householdId: "Household ID",
  householdName: "Household name",
  personId: "Person ID",
  role: "Kid or adult",
  phone: "Own phone",
  email: "Own email",
  noTexts: "Asked for no texts",
  status: "Active or inactive",
} as const;

export type ImportField = keyof typeof importFieldNames;
export const importFields = Object.keys(importFieldNames) as ImportField[];

/** A person's own answers, by the column's place in the file. Null leaves the column out. */
export type ColumnChoices = Record<number, ImportField | null>;

/** For a query string: "3:allergies,7:skip". */
export function packColumnChoices(choices: ColumnChoices): string {
  return Object.entries(choices)
    .map(([index, field]) => `${index}:${field ?? "skip"}`)
    .join();
}

/** Nothing where the text names a field that there isn't. */
export function unpackColumnChoices(packed: string): ColumnChoices | undefined {
  const choices: ColumnChoices = {};
  for (const choice of packed.split(",").filter(Boolean)) {
    const [, index, name] = /^(\d+):(\w+)$/.exec(choice) ?? [];
    const field = name === "skip" ? null : importFields.find((it) => it === name);
    if (field === undefined) return undefined;
    choices[Number(index)] = field;
  }
  return choices;
}
