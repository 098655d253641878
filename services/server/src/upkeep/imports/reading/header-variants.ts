import { fold } from "@lambkin/domain";

const kidNoun = "(?:child|kid|student|camper|clubber|participant)s?";
const ordinals = "first second third fourth fifth sixth seventh eighth ninth".split(" ");

/** The pattern at index 1 matches "Child 2", "Child name 2", "2nd child" and "Second child". */
const kidNumberPatterns = ordinals.map((ordinal, index) => {
  const numberAfterNoun = `${kidNoun}([ _]*(?:first|last|full)?[ _]*name)?[ _#]*${index + 1}(?!\\d|st\\b)`;
  const ordinalBeforeNoun = `\\b(?:${ordinal}|${index + 1}(?:st|nd|rd|th))[ _]+${kidNoun}\\b`;
  return new RegExp(`${numberAfterNoun}|${ordinalBeforeNoun}`);
});

export function mentionsKid(header: string): boolean {
  return new RegExp(kidNoun, "i").test(header);
}

/** The 1-based number in a header such as "Child 2 Grade", or undefined if it has none. */
export function parseKidNumber(header: string): number | undefined {
  const index = kidNumberPatterns.findIndex((pattern) => pattern.test(fold(header)));
  return index === -1 ? undefined : index + 1;
}

function removeKidNumber(header: string): string {
  return kidNumberPatterns.reduce((text, pattern) => text.replace(pattern, "child$1"), header);
}

/** Form builders prefix a section: "Kids Info :: Grade", "Child's Name - First Name". */
function removeSectionPrefix(header: string): string {
  return header.replace(/^.*::/, "").replace(/name ?[-:(] ?(first|last)( name)?\)?$/, "$1 name");
}

/** "What is your child's name?" becomes "childs name", and "Your phone" becomes "parent phone". */
function removeQuestionWording(header: string): string {
  return header
    .replace(/\?.*/, "")
    .replace(/^(what|which) (grade|school) (is|does|will)\b.*/, "$2")
    .replace(/^(what is|whats|when is|is|please (enter|list|provide))( the)? /, "")
    .replace(/ (to reach you|for you)\b.*/, "")
    .replace(/^your (child|kid) an? /, "")
    .replace(/^your (?=child|kid|(home |mailing |street )?address)/, "")
    .replace(/^your /, "parent ");
}

/** Rewrites of `header` to match against the known headers, most literal first. */
export function listHeaderVariants(header: string): string[] {
  const literal = removeKidNumber(fold(header.slice(0, 200).normalize("NFKC")).replace(/\s+/g, " ").trim());
  const withoutSection = removeSectionPrefix(literal);
  const withoutBrackets = withoutSection.replace(/ ?[([][^)\]]*[)\]]?/g, "");
  return [...new Set([literal, withoutSection, removeQuestionWording(withoutBrackets)])];
}
