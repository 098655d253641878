import type { Person } from "@lambkin/contract";
import {
  counted,
  formatGrade,
  grades,
  joinWithAnd,
  nextGrade,
  type SchoolYearChoices,
} from "@lambkin/domain";
import { Avatar, Button, Row, Rows, Section, Text, toggled } from "@lambkin/ui";
import { groupBy, partition } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { PersonPicker } from "../../../components/person-picker";

export interface PlanSectionProps {
  kids: readonly Person[];
  choices: SchoolYearChoices;
  onChange: (change: Partial<SchoolYearChoices>) => void;
}

export function GradeSection({
  kids,
  choices: { topGrade, stayingIds },
  onChange,
}: PlanSectionProps): ReactElement {
  const [open, setOpen] = useState<number>();
  const byGrade = groupBy(kids, ({ grade }) => String(grade));
  const blank = byGrade.null?.length ?? 0;

  function row(grade: number): ReactElement {
    const [staying, moving] = partition(byGrade[grade] ?? [], ({ id }) => stayingIds.includes(id));
    const next = grade < topGrade ? nextGrade(grade) : null;
    const exceptions =
      staying.length > 0 ? ` · Staying: ${joinWithAnd(staying.map(({ first }) => first))}` : "";
    return (
      <Row
        key={grade}
        leading={
          next === null ? (
            <Avatar icon="school-outline" tone="honey" />
          ) : (
            <Avatar icon="arrow-up" tone="meadow" />
          )
        }
        title={`${formatGrade(grade)} ${next === null ? "ages out" : `to ${formatGrade(next)}`}`}
        detail={counted(moving.length, "kid") + exceptions}
        onPress={() => setOpen(grade)}
      />
    );
  }

  return (
    <Section title="Grade by grade">
      <Rows>{grades.filter((grade) => byGrade[grade]).map(row)}</Rows>
      <Text variant="small" className="px-1">
        Open a grade to keep someone back.
        {blank > 0 && ` Nothing changes for ${counted(blank, "kid")} with no grade.`}
      </Text>
      {open !== undefined && (
        <PersonPicker
          title={`Who stays in ${formatGrade(open)}?`}
          only={({ grade }) => grade === open}
          ticked={stayingIds}
          footer={<Button label="Done" onPress={() => setOpen(undefined)} />}
          onPick={({ id }) => onChange({ stayingIds: toggled(stayingIds, id) })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
