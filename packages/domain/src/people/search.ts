import { deburr } from "es-toolkit";

/** Text as search compares it: no case, accents or apostrophes, so "obrien" finds O’Brien. */
export function fold(text: string): string {
  const plain = /^[ -~]*$/.test(text) ? text : deburr(text);
  return plain.toLowerCase().replace(/['’‘ʼʻ`´]/g, "");
}

/** The folded words of `query`, for free text, where "3-5" is no phone number. */
export function splitSearchWords(query: string): string[] {
  return fold(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** The words of a search, all of which must match. A phone number, however it is spaced, is one word. */
export function searchTerms(query: string): string[] {
  const isPhone = /^[\d\s().+-]+$/.test(query) && /\d/.test(query);
  if (!isPhone) return splitSearchWords(query);
  // E.164 drops the 0 that many countries dial first; last four digits keep theirs.
  return [query.replace(/\D/g, "").replace(/^0+(?=\d{4})/, "")];
}

export function matchesTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

export interface Searchable {
  first: string;
  last: string;
  phone: string | null;
  email: string | null;
  school: string | null;
}

/** All that a family is found by, on a device and on the server alike. */
export function familySearchText(people: readonly Searchable[]): string {
  const parts = people.flatMap(({ first, last, phone, email, school }) => [
    first,
    last,
    phone,
    email,
    school,
  ]);
  return fold([...new Set(parts)].filter(Boolean).join(" "));
}
