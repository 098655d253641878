import { formatGrade, fullName, grades, joinWithAnd, type AgingOut } from "@lambkin/domain";
import { Card, Row, Rows, Section, SelectField, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { PlanSectionProps } from "./grade-section";

const ways: { value: AgingOut; title: string; detail: string }[] = [
  {
    value: "archive",
    title: "Archive them",
    detail: "They leave kiosks, groups and texts. Their history stays.",
  },
  {
    value: "keep",
    title: "Keep them on the lists",
    detail: "They move up too. After Grade 12 the grade is blank.",
  },
];

const mostNamed = 20;

export function AgingOutSection({ kids, choices, onChange }: PlanSectionProps): ReactElement {
  const { topGrade, agingOut, stayingIds } = choices;
  const names = kids
    .filter(({ id, grade }) => grade !== null && grade >= topGrade && !stayingIds.includes(id))
    .map(fullName);
  const more = names.length > mostNamed ? [`${names.length - mostNamed} more`] : [];

  return (
    <Section title="Aging out">
      <Card className="gap-3">
        <SelectField
          label="Your ministry's last grade"
          options={grades.map((grade) => ({ value: grade, label: formatGrade(grade) }))}
          value={topGrade}
          onChange={(grade) => onChange({ topGrade: grade })}
        />
        <Text variant="small" className="px-1">
          {names.length > 0
            ? `Finishing: ${joinWithAnd([...names.slice(0, mostNamed), ...more])}.`
            : "Nobody ages out this year."}
        </Text>
      </Card>
      {names.length > 0 && (
        <Rows role="radiogroup" aria-label="Kids who age out">
          {ways.map(({ value, ...way }) => (
            <Row
              key={value}
              {...way}
              role="radio"
              checked={value === agingOut}
              onPress={() => onChange({ agingOut: value })}
            />
          ))}
        </Rows>
      )}
    </Section>
  );
}
