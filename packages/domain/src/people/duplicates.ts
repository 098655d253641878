import { fullName, type Named, type PersonKind } from "./names";
import { fold } from "./search";

export type DuplicateReason = "phone" | "email" | "name and birthdate";

export interface Comparable extends Named {
  kind: PersonKind;
  birthdate?: string | null;
  /** In E.164. */
  phone?: string | null;
  email?: string | null;
}

/** Two people who share a key are likely one person, so a map of keys pairs any number of them in one pass. */
export function duplicateKeys(person: Comparable): { reason: DuplicateReason; key: string }[] {
  const { kind, birthdate, phone, email } = person;
  const marks: [DuplicateReason, string | null | undefined][] = [
    ["phone", phone],
    ["email", email?.trim().toLowerCase()],
    ["name and birthdate", kind === "kid" && birthdate ? birthdate + lettersOf(person) : null],
  ];
  return marks.flatMap(([reason, mark]) => (mark ? { reason, key: `${reason}:${mark}` } : []));
}

const lettersOf = (person: Named): string => fold(fullName(person)).replace(/[\s.-]/g, "");

/** One household often shares a phone or an email, so within a family only a repeated kid counts. */
export function countsWithinFamily(reason: DuplicateReason): boolean {
  return reason === "name and birthdate";
}
