import type { ImportField } from "@lambkin/contract";
import type { FamilyDetails } from "../household";
import type { RowCells } from "./row-cells";
import { readEmail } from "./values";

/** Seven or more digits, with the punctuation of a phone number between them. */
const phonePattern = /\+?\(?\d(?:[ ().-]{0,2}\d){6,}/g;
const emailPattern = /[^\s,;/<(:@]+@[^\s,;/>)]+/g;

type Parser = (text: string) => string | undefined;

/** Parses `text` as one value, or else every match of `pattern` in it. Undefined unless all matches parse. */
function parseAll(text: string, pattern: RegExp, parse: Parser): string[] | undefined {
  const matches = text.match(pattern) ?? [];
  const wholeValue = matches.length > 1 ? undefined : parse(text);
  if (wholeValue !== undefined) return [wholeValue];
  const values = matches.map((match) => parse(match));
  return values.length > 0 && values.every((value) => value !== undefined) ? values : undefined;
}

/** A cell may hold labels, and a number for each parent: "615-555-0142 (mom) / 615-555-0177 (dad)". */
export function readPhones(cells: RowCells, field: ImportField): string[] {
  const { readPhone } = cells.layout;
  return cells.value(field, "a whole phone number", (text) => parseAll(text, phonePattern, readPhone)) ?? [];
}

export function readEmails(cells: RowCells, field: ImportField): string[] {
  return cells.value(field, "an email address", (text) => parseAll(text, emailPattern, readEmail)) ?? [];
}

export function readEmergencyContact(cells: RowCells): Omit<FamilyDetails, "address"> {
  const nameParts = cells.all("emergencyName", "line").map(({ text }) => text);
  const emergencyName =
    nameParts.length > 0 ? cells.checked(nameParts.join(" "), "line", "Emergency contact") : null;
  if (cells.layout.columns.emergencyPhone || !emergencyName) {
    return { emergencyName, emergencyPhone: readPhones(cells, "emergencyPhone")[0] ?? null };
  }
  // One column holds both: "Elena Ruiz, 615-555-0109".
  const phoneText = emergencyName.match(phonePattern)?.[0] ?? "";
  const emergencyPhone = cells.layout.readPhone(phoneText) ?? null;
  if (!emergencyPhone) return { emergencyName, emergencyPhone };
  const name = emergencyName.replace(phoneText, "").replace(/^[\s,:–-]+|[\s,:–-]+\)?$/g, "");
  return { emergencyName: name || null, emergencyPhone };
}

const isMailing = ({ heading }: { heading: string }): boolean => /mailing/i.test(heading);

/** The home address, or the mailing address if the row has no home street. Parts of the two are never mixed. */
export function readAddress(cells: RowCells): string | null {
  const streets = cells.all("address");
  const street = streets.find((cell) => !isMailing(cell)) ?? streets[0];
  const usesMailing = street !== undefined && isMailing(street);

  function readPart(field: ImportField): string | undefined {
    if (cells.layout.columns[field]?.length === 1) return cells.given(field) ?? undefined;
    return cells.all(field).find((cell) => isMailing(cell) === usesMailing)?.text;
  }

  const typedPostcode = readPart("postcode")?.replace(/^(\d+)\.0+$/, "$1");
  // A spreadsheet drops the zero from a ZIP such as 02134.
  const postcode = cells.layout.country === "US" ? typedPostcode?.replace(/^\d{4}$/, "0$&") : typedPostcode;
  const region = [readPart("state"), postcode].filter(Boolean).join(" ");
  const lines = [street?.text, readPart("address2"), readPart("city"), region].filter(Boolean);
  return lines.length > 0 ? cells.checked(lines.join(", "), "note", "Address") : null;
}
