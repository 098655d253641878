import { derived, useDirectoryQuery, useSetup, type Directory } from "@lambkin/api";
import { alphabetical, schoolKey } from "@lambkin/domain";
import { uniq, uniqBy } from "es-toolkit";

/** What this ministry has for rules to name. */
export interface RuleChoices {
  schools: string[];
  tagIds: string[];
  eventTypeIds: string[];
  nameOf: (id: string) => string;
}

const schoolsIn = derived(({ kids }: Directory) =>
  alphabetical(uniqBy(uniq(kids.flatMap((kid) => kid.school ?? [])), schoolKey), String),
);

export function useRuleChoices(): RuleChoices {
  const { tags, eventTypes, nameOf } = useSetup();
  const { data: directory } = useDirectoryQuery();
  return {
    schools: directory ? schoolsIn(directory) : [],
    tagIds: tags.map(({ id }) => id),
    eventTypeIds: eventTypes.map(({ id }) => id),
    nameOf,
  };
}
