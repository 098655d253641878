import { orderBy } from "es-toolkit";
import { fold, matchesTerms, splitSearchWords } from "../people";
import type { Instant, LocalDate } from "../time";

export const momentTypes = ["conversation", "decision", "prayer", "other"] as const;
export type MomentType = (typeof momentTypes)[number];

export interface MomentFilter {
  search?: string;
  kidId?: string | null;
  authorId?: string | null;
  type?: MomentType | null;
  from?: LocalDate | null;
  to?: LocalDate | null;
}

interface Filterable {
  id: string;
  kidId: string;
  authorId: string;
  type: MomentType;
  body: string;
  happenedOn: LocalDate;
  createdAt: Instant;
}

/** Newest first. Each word of the search must be in the text, the kid's name or the author's. */
export function momentsMatching<Moment extends Filterable>(
  moments: readonly Moment[],
  { search = "", kidId, authorId, type, from, to }: MomentFilter,
  namesIn: (moment: Moment) => string,
): Moment[] {
  const terms = splitSearchWords(search);
  const matching = moments.filter(
    (moment) =>
      (!kidId || moment.kidId === kidId) &&
      (!authorId || moment.authorId === authorId) &&
      (!type || moment.type === type) &&
      (!from || moment.happenedOn >= from) &&
      (!to || moment.happenedOn <= to) &&
      (terms.length === 0 || matchesTerms(fold(`${moment.body} ${namesIn(moment)}`), terms)),
  );
  return orderBy(matching, ["happenedOn", "createdAt", "id"], ["desc"]);
}
