import { allOf, useDirectoryQuery, useLastPromotionQuery } from "@lambkin/api";
import type { Person, Promotion } from "@lambkin/contract";
import { dateIn, isSameSchoolYear } from "@lambkin/domain";
import { EmptyState, Loaded, Page } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useClock } from "../../../components/use-clock";
import { LastRunPage } from "./last-run-page";
import { PlanPage } from "./plan-page";

function SchoolYear({ kids, last }: { kids: Person[]; last: Promotion | null }): ReactElement {
  const { today, timezone } = useClock();
  const [repeating, setRepeating] = useState<string>();
  const recent = last !== null && isSameSchoolYear(dateIn(timezone, last.ranAt), today);

  if (recent && repeating !== last.id)
    return <LastRunPage last={last} onRepeat={() => setRepeating(last.id)} />;
  if (kids.some(({ grade }) => grade !== null)) return <PlanPage kids={kids} last={last} again={recent} />;
  return (
    <Page narrow title="New school year">
      <EmptyState
        title="No grades to move up yet"
        message="Once kids have a grade, this moves them all up in one step each summer."
      />
    </Page>
  );
}

export function SchoolYearScreen(): ReactElement {
  const [directory, promotions] = [useDirectoryQuery(), useLastPromotionQuery()];
  return (
    <Loaded query={allOf({ directory, promotions })} as="page" title="New school year">
      {(data) => <SchoolYear kids={data.directory.kids} last={data.promotions.last} />}
    </Loaded>
  );
}
