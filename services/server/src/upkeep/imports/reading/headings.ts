import type { ImportField } from "@lambkin/contract";
import { fold } from "@lambkin/domain";
import { listHeaderVariants } from "./header-variants";

export type ParentPart = "Name" | "First" | "Last" | "Phone" | "Email";

/** `adult` is the file's own word for a parent, and `slot` the place that such a parent usually takes. */
export type Meaning =
  | { field: ImportField; adult?: undefined }
  | { field?: undefined; adult: string; slot: number; part: ParentPart };

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const own = "(?:(?:child|kid|student|participant|camper|clubber|person|individual)s?1?)?";
const phone =
  "(?:primary|main|best|preferred|contact|home|work|day|family|other|alt|alternate|secondary)?(?:(?:cell|mobile)(?:phone)?|(?:tele)?phone|tel|ph)(?:numbers?|no|num)?|contact(?:number|no|info)";
const email =
  "(?:primary|main|preferred|contact|home|work|workother|other|personal|family)?email(?:address)?";
const first = "(?:first|fore|given|f)name|first|namefirst";
const last = "(?:last|sur|l)name|last|namelast";
const home = "(?:home|mailing|family|household|postal)?(?:address)?";
const emergency = "(?:emergency|emerg|ice)(?:contact)?1?";
const pickupSubject = "(?:who(?:else)?(?:is)?|persons?|people|adults?)?";
const collect = "(?:to)?(?:pickups?|collect)(?:list|people|persons?|names?|your(?:child|children|kids?))?";

/** Tried in order, against a heading with all but its letters and digits taken out. */
const fieldPatterns = Object.entries({
  first: `${own}(?:${first})`,
  last: `${own}(?:family)?(?:${last})`,
  fullName: `${own}(?:full|display|firstandlast|firstlast)?names?|names?of(?:child|children|kid|student)|child|kids?|students?|childrens?(?:names?)?`,
  birthdate: `${own}(?:dob|dateofbirth|birthdate|birthday|bday|born)(?:mmddyy|ddmmyy|yyyymmdd)?y*`,
  gender: `${own}(?:gender|sex)|mf|boygirl|boyorgirl|malefemale`,
  grade: `${own}(?:current|school|entering|class)?(?:grade|gr)(?:level|inschool|entering|class)?(?:(?:in|inthe|this|for)?(?:fall|year))?(?:\\d{4,8})?`,
  school: `${own}school(?:name|attending)?`,
  tags: "tags?|labels?",
  householdId: "(?:household|family|fam)(?:id|number|no|key|code)",
  householdName: "(?:household|family)(?:name)?",
  personId: "(?:person|individual|ind|breeze)id",
  role: "(?:household|family)(?:role|position)|role|kind|(?:person|member)?type|ischild|(?:is)?adult|(?:kid|child)(?:or)?(?:adult|parent)|(?:adult|parent)(?:or)?(?:kid|child)",
  status:
    "(?:member|membership|record|profile)?status|(?:is)?(?:in)?active|activeinactive|inactiveremove|archived|deceased(?:date)?",
  noTexts: "notexts|askedfornotexts|donottext",
  emergencyPhone: `${emergency}(?:${phone}|number|no)|(?:${phone})${emergency}`,
  emergencyName: `${emergency}(?:name|person|${first}|${last}|name(?:and)?(?:${phone}|number))?`,
  phone: `${own}(?:${phone})[12]?|home|work`,
  email: `${own}${email}[12]?`,
  address2: `${home}(?:address|street|streetaddress)(?:line)?2|apt|apartment|unit`,
  address: `${home}(?:address|street|streetaddress)(?:line)?1?`,
  city: `${home}(?:city|town|suburb|citystatezip)`,
  state: `${home}(?:state|province|stateprovince)`,
  postcode: `${home}(?:zip|zipcode|postcode|postalcode|zippostalcode|postalzipcode)`,
  mustNotCollect: `${pickupSubject}(?:mustnot|maynot|donot|cannot|not(?:allowed|authori[sz]ed)|unauthori[sz]ed)${collect}|donotreleaseto`,
  mayCollect: `${pickupSubject}(?:mayalso|may|can|allowed|approved|authori[sz]ed)${collect}`,
} satisfies Partial<Record<ImportField, string>>).map(
  ([field, it]) => [field as ImportField, whole(it)] as const,
);

const guardian =
  "(?:parents?(?:or)?(?:guardian|carer|caregiver)|parent|guardian|caregiver|carer|adult|contact)";
const adults = [
  { adult: "third", slot: 3, pattern: `${guardian}3|(?:third|3rd)${guardian}` },
  {
    adult: "second",
    slot: 2,
    pattern: `${guardian}(?:2|two)|(?:second|secondary|2nd|other)${guardian}|spouse|p2`,
  },
  { adult: "first", slot: 1, pattern: `${guardian}(?:1|one)|(?:first|primary|1st)${guardian}|p1` },
  { adult: "mother", slot: 1, pattern: "(?:mother|mom|mum)(?:guardian)?" },
  { adult: "father", slot: 2, pattern: "(?:father|dad)(?:guardian)?" },
  { adult: "parent", slot: 1, pattern: "parents?(?:or)?(?:guardian|carer|caregiver)|parent" },
  { adult: "guardian", slot: 1, pattern: "guardian|caregiver|carer" },
];
const parts: Record<ParentPart, string> = {
  First: first,
  Last: last,
  Name: "(?:full)?names?|",
  Phone: `${phone}|number`,
  Email: email,
};
const parentPatterns = adults.flatMap(({ pattern, adult, slot }) =>
  Object.entries(parts).map(([part, it]) => ({
    meaning: { adult, slot, part: part as ParentPart },
    // "Mom's phone", "Phone (mom)", "Parent phone 2".
    pattern: whole(`(?:${pattern})s?(?:${it})|(?:${it})(?:of)?(?:${pattern})s?|${guardian}(?:${it})${slot}`),
  })),
);

const aboutAllergies = /allerg|anaphyla|epipen|intoleran|dietary|foodrestrict|^nametagnotes?$/;
const aboutNeeds =
  /(?:special|additional|other)need|special(?:instruction|consideration)|^needs$|medic|^meds$|health|diagnos|disabilit|conditions?$|accommodat|asthma|inhaler|seizure|epilep|diabet|autis|adhd|sensory|^iep/;
/** About care, but no note of it: read as one, "Confirmed no allergies: Yes" would raise an alarm. */
const paperwork =
  /confirm|privacy|no(?:known)?allerg|insur|consent|release|waiver|permission|terms|signed|form$|date$|updated|card|policy|provider|number|phone|doctor|physician|pediatrician|hospital/;
const aboutCustody =
  /custod|court(?!esy)|restrain|protect\w*order|guardianship|pickup|collect|releaseto|nocontact|safeguard/;

export function squash(heading: string): string {
  return fold(heading.slice(0, 200))
    .replace(/#(?!\s*\d)/, "number")
    .replace(/[^a-z\d]/g, "")
    .replace(/^contactinfo(?=.)/, "");
}

function exactMeaning(key: string): Meaning | undefined {
  const field = fieldPatterns.find(([, pattern]) => pattern.test(key))?.[0];
  return field ? { field } : parentPatterns.find(({ pattern }) => pattern.test(key))?.meaning;
}

export function meaningOf(heading: string): Meaning | undefined {
  const key = squash(heading);
  const exact = listHeaderVariants(heading).map(squash).map(exactMeaning).find(Boolean);
  if (exact || paperwork.test(key)) return exact;
  if (aboutAllergies.test(key)) return { field: "allergies" };
  return aboutNeeds.test(key) ? { field: "specialNeeds" } : undefined;
}

/** "If yes, please explain", which continues the column before it. */
export function isFollowUpHeader(header: string): boolean {
  return /^(if (yes|so)\b|(please )?(explain|describe|specify|list)\W*$|details$)/i.test(header);
}

export function mentionsAllergy(text: string): boolean {
  return aboutAllergies.test(fold(text).replace(/[\s-]/g, ""));
}

/** Why a column must not be left out in silence. */
export function concernOf(heading: string): "custody" | "medical" | undefined {
  const key = squash(heading);
  if (aboutCustody.test(key)) return "custody";
  return aboutAllergies.test(key) || aboutNeeds.test(key) || /doctor|physician|pediatrician/.test(key)
    ? "medical"
    : undefined;
}
