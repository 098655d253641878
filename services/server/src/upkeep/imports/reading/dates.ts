import type { DateOrder } from "@lambkin/contract";
import type { LocalDate } from "@lambkin/domain";

export const monthNames =
  "january february march april may june july august september october november december".split(" ");
/** What other systems store where nobody gave them a year. */
const standInYears = [0, 1885, 9999];
const spreadsheetEpoch = Date.UTC(1899, 11, 30);
const dayMs = 86_400_000;

/** The numbers and words of a date, without its weekday, time of day or "th". */
function partsOf(cell: string): string[] {
  const date = cell
    .slice(0, 60)
    .toLowerCase()
    .replace(/(t|\s+)\d{1,2}:\d\d.*$/, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g, "");
  return date.match(/\d+|\p{L}+/gu) ?? [];
}

/** The first two numbers of a date such as 3/4/2018, in which either could be the month. */
function leadingPair(cell: string): [number, number] | undefined {
  const [, one, two] = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/.exec(partsOf(cell).join(" ")) ?? [];
  return Number(one) > 0 && Number(two) > 0 ? [Number(one), Number(two)] : undefined;
}

/** One order for the whole column. `doubtful` is a date that reads two ways, where nothing settles which. */
export function settleDateOrder(
  heading: string,
  cells: readonly string[],
): { order: DateOrder; doubtful?: string } {
  const seen: { dayFirst?: string; monthFirst?: string; either?: string } = {};
  for (const cell of cells) {
    const [one, two] = leadingPair(cell) ?? [0, 0];
    if (one === two || Math.min(one, two) > 12 || Math.max(one, two) > 31) continue;
    if (one > 12) seen.dayFirst ??= cell;
    else if (two > 12) seen.monthFirst ??= cell;
    else seen.either ??= cell;
  }
  if (seen.dayFirst && seen.monthFirst)
    return { order: "month-first", doubtful: seen.either ?? seen.dayFirst };
  if (seen.monthFirst) return { order: "month-first" };
  if (seen.dayFirst || /dd\W?mm\W?yy/i.test(heading)) return { order: "day-first" };
  return { order: "month-first", doubtful: /mm\W?dd\W?yy/i.test(heading) ? undefined : seen.either };
}

function yearMonthDay(parts: string[], order: DateOrder): (string | undefined)[] {
  const [one = "", two = "", three] = parts;
  if (/^\d{4}$/.test(one)) return parts;
  // ChurchCRM writes an unknown year as "0-3-4".
  if (one === "0" && three?.length !== 4) return ["0000", two, three];
  const dayFirst = /\D/.test(two) || (order === "day-first" && !/\D/.test(one));
  return dayFirst ? [three, two, one] : [three, one, two];
}

/** Null where the year is missing or a stand-in, and undefined where the text is no past date. */
export function readBirthdate(
  cell: string,
  order: DateOrder,
  today: LocalDate,
): LocalDate | null | undefined {
  const serial = /^(\d{5})([.,]\d+)?$/.exec(cell)?.[1];
  const parts = partsOf(serial ? new Date(spreadsheetEpoch + Number(serial) * dayMs).toISOString() : cell);
  if (parts.length < 2 || parts.length > 3) return undefined;

  const [typedYear, typedMonth = "", typedDay = ""] = yearMonthDay(parts, order);
  if (typedYear?.length === 4 && standInYears.includes(Number(typedYear))) return null;
  const named = typedMonth.length > 2 ? monthNames.findIndex((name) => name.startsWith(typedMonth)) + 1 : 0;
  const [month, day] = [named || Number(typedMonth), Number(typedDay)];
  if (!(month <= 31 && day <= 31)) return undefined;
  if (typedYear === undefined) return null;
  if (!/^(\d\d){1,2}$/.test(typedYear)) return undefined;

  const century = `20${typedYear}` <= today.slice(0, 4) ? "20" : "19";
  const year = Number(typedYear.length === 2 ? century + typedYear : typedYear);
  const date = new Date(Date.UTC(year, month - 1, day));
  const birthdate = date.toISOString().slice(0, 10);
  return year >= 1900 && date.getUTCMonth() === month - 1 && birthdate <= today ? birthdate : undefined;
}
