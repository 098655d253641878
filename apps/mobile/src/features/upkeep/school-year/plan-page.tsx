import { useMinistry, usePromoteGradesMutation, useSetup } from "@lambkin/api";
import type { Person, Promotion } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import {
  counted,
  dateIn,
  formatDate,
  highestGrade,
  planSchoolYear,
  type SchoolYearChoices,
} from "@lambkin/domain";
import { Button, Callout, confirm, Figures, Grid, Page } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { AgingOutSection } from "./aging-out-section";
import { GradeSection } from "./grade-section";

export interface PlanPageProps {
  kids: Person[];
  last: Promotion | null;
  /** Grades have moved up once already this school year. */
  again: boolean;
}

/** Last year's answer, or else the highest grade that a room takes. */
function useUsualTopGrade(last: Promotion | null): number {
  const tops = useSetup().rooms.flatMap(
    ({ minGrade, maxGrade }) => maxGrade ?? (minGrade === null ? [] : highestGrade),
  );
  return last?.topGrade ?? (tops.length > 0 ? Math.max(...tops) : highestGrade);
}

export function PlanPage({ kids, last, again }: PlanPageProps): ReactElement {
  const promoteGrades = usePromoteGradesMutation();
  const { timezone } = useMinistry();
  const [id] = useState(newId);
  const [chosen, setChosen] = useState<Partial<SchoolYearChoices>>({});
  const choices: SchoolYearChoices = {
    topGrade: useUsualTopGrade(last),
    agingOut: "archive",
    stayingIds: [],
    ...chosen,
  };
  const section = { kids, choices, onChange: (change: typeof chosen) => setChosen({ ...chosen, ...change }) };

  const moves = planSchoolYear(kids, choices);
  const agingOut = moves.filter(({ fromGrade }) => fromGrade >= choices.topGrade).length;
  const already =
    again && last && `Grades already moved up on ${formatDate(dateIn(timezone, last.ranAt), "withYear")}.`;

  async function promote(): Promise<void> {
    const message = [
      already,
      agingOut > 0 && choices.agingOut === "archive" && `${counted(agingOut, "kid")} will be archived.`,
      "You can undo this afterwards.",
    ];
    const agreed = await confirm({
      title: again ? "Move up twice in one school year?" : "Start the new school year?",
      message: message.filter(Boolean).join(" "),
      yes: again ? "Move up a second time" : "Move up",
      danger: again,
    });
    if (agreed) await promoteGrades({ ...choices, stayingIds: [...choices.stayingIds], id, again });
  }

  return (
    <Page
      title="New school year"
      footer={
        <Button
          icon="arrow-up"
          label={`Move ${counted(moves.length, "kid")} up`}
          disabled={moves.length === 0}
          className="wide:self-end"
          onPress={promote}
        />
      }
    >
      {already ? <Callout tone="honey" icon="alert-circle" text={already} /> : null}
      <Figures
        figures={[
          { label: "Move up", value: moves.length - agingOut },
          { label: "Age out", value: agingOut },
          { label: "Stay back", value: choices.stayingIds.length },
        ]}
      />
      <Grid>
        <GradeSection {...section} />
        <AgingOutSection {...section} />
      </Grid>
    </Page>
  );
}
