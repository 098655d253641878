import { compact, uniq } from "es-toolkit";
import { joinWithAnd } from "../words";
import type { Skipped, Textable, TextAudience, TextRecipient } from "./audience";
import type { BodyPart, MergeField } from "./merge-fields";

/** What fills the fields that don't come from a family's record. */
export interface TextContext extends Pick<TextAudience, "fields"> {
  senderName: string;
  ministryName: string;
}

export interface PersonalText<Person extends Textable = Textable> extends TextRecipient<Person> {
  body: string;
}

const honorificPattern = /^(pastor|rev|reverend|father|fr|sister|brother|deacon|dr|mr|mrs|ms|miss)\.? /i;

/** "Hannah" for "Hannah Reed", and "Pastor Hannah" for "Pastor Hannah Reed". */
function getInformalName(name: string): string {
  return name.split(" ", honorificPattern.test(name) ? 2 : 1).join(" ");
}

const valuesOf: Record<MergeField, (to: TextRecipient, context: TextContext) => (string | undefined)[]> = {
  kid_first: ({ kids }) => kids.map((kid) => kid.first),
  kid_last: ({ kids }) => kids.map((kid) => kid.last),
  parent_first: ({ parents }) => parents.map((parent) => parent.first),
  parent_last: ({ parents }) => parents.map((parent) => parent.last),
  my_first: (_to, { senderName }) => [getInformalName(senderName)],
  ministry: (_to, { ministryName }) => [ministryName],
  streak: ({ kids }, { fields }) => kids.map((kid) => fields?.streak?.[kid.id]),
  room: ({ kids }, { fields }) => kids.map((kid) => fields?.room?.[kid.id]),
};

/** Each recipient's own text. The body was cut into parts beforehand, so no value is ever expanded again. */
export function personalize<Person extends Textable>(
  parts: readonly BodyPart[],
  recipients: readonly TextRecipient<Person>[],
  context: TextContext,
): { texts: PersonalText<Person>[]; skipped: Skipped<Person>[] } {
  const texts: PersonalText<Person>[] = [];
  const skipped: Skipped<Person>[] = [];
  for (const to of recipients) {
    const filled = parts.map((part) =>
      part.kind === "field"
        ? joinWithAnd(uniq(compact(valuesOf[part.field](to, context)))) || null
        : part.text,
    );
    if (filled.includes(null))
      skipped.push(...to.parents.map((person) => ({ person, reason: "nothing_to_fill" as const })));
    else texts.push({ ...to, body: filled.join("").trim() });
  }
  return { texts, skipped };
}
