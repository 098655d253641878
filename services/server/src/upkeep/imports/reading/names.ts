import type { Named } from "@lambkin/domain";

const particle = /^(van|von|der|den|de|del|della|di|da|dos|du|la|le|los|st\.?|bin|al|el|mac|ter)$/i;
const suffix = /^(jr|sr|ii|iii|iv)\.?$/i;

/** "Mary Kate Van der Berg" or "Van der Berg, Mary Kate". One word is a first name, and leaves `last` empty. */
export function splitName(typed: string): Named {
  const name = typed.replace(/^(mrs?|ms|miss|dr|rev)\b\.?\s*/i, "");
  const [before = "", after = ""] = name.split(/\s*,\s*(?=[^,]*$)/);
  if (after && !suffix.test(after)) return { first: after, last: before };

  const words = `${before} ${after}`.trim().split(" ");
  let lastFrom = words.length - (suffix.test(words.at(-1) ?? "") ? 2 : 1);
  while (lastFrom > 1 && particle.test(words[lastFrom - 1] ?? "")) lastFrom -= 1;
  if (lastFrom < 1) return { first: name, last: "" };
  return { first: words.slice(0, lastFrom).join(" "), last: words.slice(lastFrom).join(" ") };
}

/** "Rosa and Daniel Alvarez", "Alvarez, Rosa & Daniel" or "Amy Chen / Josh Walker". */
export function splitCouple(typed: string): Named[] {
  const joined = typed.split(/ and |[&/+;]/i);
  // "Amy Chen, Josh Walker" is two people, where "Van der Berg, Mary Kate" is one.
  const listed = typed.split(",").map((name) => name.trim().split(" "));
  const isList = joined.length === 1 && listed.every((it) => it.length > 1 && !particle.test(it[0] ?? ""));

  const names = (isList ? typed.split(",") : joined).map((name) => splitName(name.trim()));
  const shared = names.find(({ last }) => last)?.last ?? "";
  return names.filter(({ first }) => first).map(({ first, last }) => ({ first, last: last || shared }));
}
