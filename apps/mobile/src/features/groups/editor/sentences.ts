import type { Group } from "@lambkin/contract";
import {
  attendanceBounds,
  formatGrade,
  genders,
  grades,
  joinWithAnd,
  mostGatheringsInRule,
  oldestAgeInRule,
  type AttendanceRule,
  type GroupRule,
} from "@lambkin/domain";
import { format } from "date-fns/format";
import { range, union } from "es-toolkit";
import type { RuleChoices } from "./use-rule-choices";

/** A word of a rule's sentence that can be changed, with the rule that each other word would make. */
export interface Blank {
  label: string;
  words: string;
  chosen: number;
  options: { words: string; rule: GroupRule }[];
}

type Sentence = (string | Blank)[];

function blank<Value>(
  label: string,
  { value, among, say = String }: { value: Value; among: readonly Value[]; say?: (value: Value) => string },
  ruleWith: (value: Value) => GroupRule,
): Blank {
  const values = union(among, [value]);
  const options = values.map((it) => ({ words: say(it), rule: ruleWith(it) }));
  return { label, words: say(value), chosen: values.indexOf(value), options };
}

const spans = {
  grade: { verb: "are in", first: "Grade", last: "Up to grade", among: grades, say: formatGrade },
  age: { verb: "are aged", first: "Age", last: "Up to age", among: range(oldestAgeInRule + 1), say: String },
};

function spanSentence(rule: Extract<GroupRule, { from: number }>): Sentence {
  const { verb, first, last, among, say } = spans[rule.kind];
  const single = rule.from === rule.to;
  const ends = among.filter((to) => to >= rule.from);
  const sayEnd = (to: number): string => (to === rule.from ? "only" : `to ${say(to)}`);
  return [
    verb,
    blank(first, { value: rule.from, among, say }, (from) => ({
      ...rule,
      from,
      to: single ? from : Math.max(from, rule.to),
    })),
    blank(last, { value: rule.to, among: ends, say: sayEnd }, (to) => ({ ...rule, to })),
  ];
}

function eventTypeBlank(rule: AttendanceRule, { eventTypeIds, nameOf }: RuleChoices): Blank {
  const choice = { value: rule.eventTypeId, among: eventTypeIds, say: nameOf };
  return blank("Event type", choice, (eventTypeId) => ({ ...rule, eventTypeId }));
}

function attendedSentence(rule: Extract<GroupRule, { kind: "attended" }>, choices: RuleChoices): Sentence {
  const bounds = { value: rule.bound, among: attendanceBounds, say: (bound: string) => `at ${bound}` };
  const counts = { value: rule.last, among: range(1, mostGatheringsInRule + 1) };
  return [
    "came to",
    blank("At least or at most", bounds, (bound) => ({ ...rule, bound })),
    blank("Times", { value: rule.times, among: range(rule.last + 1) }, (times) => ({ ...rule, times })),
    "of the last",
    blank("Gatherings", counts, (last) => ({ ...rule, last, times: Math.min(rule.times, last) })),
    eventTypeBlank(rule, choices),
    rule.last === 1 ? "gathering" : "gatherings",
  ];
}

const months = ["this", "next", ...range(1, 13)] as const;

const sayMonth = (month: (typeof months)[number]): string =>
  typeof month === "number" ? `in ${format(new Date(2000, month - 1), "MMMM")}` : `${month} month`;

/** The end of a sentence that starts "Kids who". */
export function sentenceOf(rule: GroupRule, choices: RuleChoices): Sentence {
  switch (rule.kind) {
    case "grade":
    case "age":
      return spanSentence(rule);
    case "gender": {
      const say = (gender: string): string => (gender === "f" ? "girls" : "boys");
      return [
        "are",
        blank("Gender", { value: rule.gender, among: genders, say }, (gender) => ({ ...rule, gender })),
      ];
    }
    case "school": {
      const choice = { value: rule.school, among: choices.schools };
      return ["go to", blank("School", choice, (school) => ({ ...rule, school }))];
    }
    case "tag": {
      const say = (id: string): string => choices.nameOf(id) || "with a deleted tag";
      const choice = { value: rule.tagId, among: choices.tagIds, say };
      return ["are tagged", blank("Tag", choice, (tagId) => ({ ...rule, tagId }))];
    }
    case "allergies":
    case "specialNeeds": {
      const choice = {
        value: rule.present,
        among: [true, false],
        say: (has: boolean) => (has ? "have" : "have no"),
      };
      const note = rule.kind === "allergies" ? "allergies" : "special needs";
      return [blank(`With ${note} or not`, choice, (present) => ({ ...rule, present })), note];
    }
    case "birthday": {
      const choice = { value: rule.month, among: months, say: sayMonth };
      return ["have a birthday", blank("Month", choice, (month) => ({ ...rule, month }))];
    }
    case "attended":
      return attendedSentence(rule, choices);
    case "drifting":
      return ["are drifting from", eventTypeBlank(rule, choices)];
  }
}

export function wordsOf(sentence: Sentence): string {
  return sentence.map((part) => (typeof part === "string" ? part : part.words)).join(" ");
}

export const sentenceStarts = { kids: "Kids who", parents: "Parents of kids who" };

/** "Parents of kids who are girls and are tagged Choir." */
export function describeRules(
  { audience, rules }: Pick<Group, "audience" | "rules">,
  choices: RuleChoices,
): string {
  if (rules.length === 0) return audience === "kids" ? "Every kid." : "The parents of every kid.";
  return `${sentenceStarts[audience]} ${joinWithAnd(rules.map((rule) => wordsOf(sentenceOf(rule, choices))))}.`;
}
