import type { ImportReport } from "@lambkin/contract";
import { counted } from "@lambkin/domain";
import type { FiguresProps } from "@lambkin/ui";

export function addedFigures({ added }: ImportReport): FiguresProps["figures"] {
  return [
    { label: "Families", value: added.families },
    { label: "Kids", value: added.kids },
    { label: "Parents", value: added.parents },
  ].map(({ label, value }) => ({ label, value: value > 0 ? `+${value.toLocaleString("en-US")}` : "0" }));
}

/** What the figures leave out: "3 people already here · 1 row left out". */
export function otherOutcomes({ added, filled, unchangedPeople, rowsLeftOut }: ImportReport): string {
  const [here, records] = [unchangedPeople + filled.people, filled.people + filled.families];
  return [
    here > 0 && `${counted(here, "person", "people")} already here`,
    records > 0 && `${counted(records, "record")} with blanks filled in`,
    added.archived > 0 && `${counted(added.archived, "inactive person", "inactive people")} archived`,
    rowsLeftOut > 0 && `${counted(rowsLeftOut, "row")} left out`,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Nothing where the file would change nothing. */
export function commitLabel({ added, filled }: ImportReport): string | undefined {
  const [people, records] = [added.kids + added.parents, filled.people + filled.families];
  if (people > 0) return `Import ${counted(people, "person", "people")}`;
  return records > 0 ? `Fill in ${counted(records, "record")}` : undefined;
}
