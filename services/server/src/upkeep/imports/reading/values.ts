// Each reader gives undefined for text that it can't make sense of.
import { optionalEmail } from "@lambkin/contract";
import {
  fold,
  highestGrade,
  lowestGrade,
  normalizePhone,
  type Gender,
  type PersonKind,
} from "@lambkin/domain";

/** Empty, or what people and programs type in place of nothing. */
export function isBlank(cell: string): boolean {
  return /^(#?n\/a|none|null|unknown|tbd|[-–—?.]*)$/i.test(cell);
}

export function readYesNo(cell: string): boolean | undefined {
  if (/^(yes|y|true|t|1|x|✓|✔)$/i.test(cell)) return true;
  return /^(no|n|false|f|0)$/i.test(cell) ? false : undefined;
}

/** Null for another system's "no answer". */
export function readGender(cell: string): Gender | null | undefined {
  if (/^(unspecified|unassigned|prefer not to say)$/i.test(cell)) return null;
  if (/^(m|male|b|boy|man)\.?$/i.test(cell)) return "m";
  return /^(f|female|g|girl|woman)\.?$/i.test(cell) ? "f" : undefined;
}

const ordinals = "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth".split(
  " ",
);

/** Null for a stage before or after school, which has no grade. */
export function readGrade(cell: string): number | null | undefined {
  const word = fold(cell.normalize("NFKC"))
    .replace(/[–—−]/g, "-")
    .replace(/^(going into|entering|rising)|\(.*\)$/g, "")
    .replace(/grader?|\bgr\b|(?<=[a-z])\.|\s/g, "");
  if (/^(nursery|infant|baby|toddler|graduated?|college|adult)s?$/.test(word)) return null;
  if (/^(pre-?k(inder(gar[td]en)?)?|p-?k|tk|pre-?school)-?[345]?$|^k[34]$/.test(word)) return -1;
  if (/^(k|k5|kg|kinder(gar[td]en)?)$/.test(word)) return 0;
  if (ordinals.includes(word)) return ordinals.indexOf(word) + 1;
  const grade = Number(/^(-1|\d{1,2})(?:[.,]0*|st|nd|rd|th)?$/.exec(word)?.[1]);
  return grade >= lowestGrade && grade <= highestGrade ? grade : undefined;
}

/** From a role such as "Spouse", or from a yes or no under a heading such as "Child". */
export function readRole(cell: string, heading: string): PersonKind | undefined {
  const yes = readYesNo(cell);
  if (yes !== undefined && /child|kid/i.test(heading)) return yes ? "kid" : "parent";
  if (yes !== undefined && /adult/i.test(heading)) return yes ? "parent" : "kid";
  if (/head|spouse|adult|primary|parent|guardian|mother|father|wife|husband|\b(mom|mum|dad)\b/i.test(cell)) {
    return "parent";
  }
  return /child|kid|daughter|\b(step|grand)?son\b|student|minor|dependent|youth/i.test(cell)
    ? "kid"
    : undefined;
}

export function meansInactive(cell: string, heading: string): boolean {
  const yes = readYesNo(cell);
  // "Deceased" holds a yes or no in one system and a date in another.
  if (/deceased/i.test(heading)) return yes ?? /[1-9]/.test(cell);
  if (yes === undefined) return /inactive|not active|archived|deceased|no longer|^(moved|former)/i.test(cell);
  return /^(is\W?)?(inactive|archived)/i.test(heading) ? yes : !yes;
}

/** Also takes what a spreadsheet makes of a phone, 6155550142.0 or 6.155550142E+09, where no digit was lost. */
export function readPhone(cell: string, country: string): string | undefined {
  const [, lead, decimals = "", power] = /^(\d)[.,](\d+)e\+?(\d+)$/i.exec(cell) ?? [];
  if (lead && decimals.length < Number(power)) return undefined;
  const typed = lead
    ? lead + decimals.slice(0, Number(power))
    : cell
        .replace(/^\d{1,3}(,\d{3}){3,}/, (grouped) => grouped.replaceAll(",", ""))
        .replace(/^(\d{7,})[.,]0+$/, "$1")
        .replace(/^'|\(?\b(cell|mobile|home|work|tel|mom|dad)\b[):.]?/gi, "");
  return normalizePhone(typed, country) ?? undefined;
}

export function readEmail(cell: string): string | undefined {
  return optionalEmail.safeParse(cell.replace(/^mailto:|^[^<]*<|>$/gi, "")).data ?? undefined;
}
