import { counted } from "@lambkin/domain";
import {
  Avatar,
  Button,
  Card,
  ChoiceField,
  FieldError,
  Page,
  Row,
  Rows,
  Text,
  type Option,
} from "@lambkin/ui";
import type { DateOrder, ImportQuestion } from "@lambkin/contract";
import type { ReactElement } from "react";
import { ColumnList } from "./column-list";
import type { Draft, ImportFlow } from "./use-import";

export interface ColumnsPageProps {
  flow: ImportFlow;
  draft: Draft;
  /** On a phone, where the preview is a step of its own. */
  onNext?: () => void;
}

const dateOrders: Option<DateOrder>[] = [
  { value: "month-first", label: "Month first" },
  { value: "day-first", label: "Day first" },
];

function FileChoices({ flow, draft: { report, answers } }: ColumnsPageProps): ReactElement {
  const isOpen = (about: ImportQuestion["about"]): boolean =>
    report.questions.some((it) => it.about === about);
  return (
    <>
      {report.sheets.length > 1 && (
        <Card highlighted={isOpen("sheet")}>
          <ChoiceField
            label="Which sheet?"
            hint="Several list people. Import them one at a time."
            options={report.sheets.map((label, value) => ({ value, label }))}
            value={answers.sheet}
            onChange={(sheet) => flow.answer({ sheet, columns: {}, dateOrder: undefined })}
          />
        </Card>
      )}
      {report.doubtfulDate !== null && (
        <Card highlighted={isOpen("dateOrder")}>
          <ChoiceField
            label={`What comes first in ${report.doubtfulDate}?`}
            options={dateOrders}
            value={answers.dateOrder}
            onChange={(dateOrder) => flow.answer({ dateOrder })}
          />
        </Card>
      )}
    </>
  );
}

export function ColumnsPage({ flow, draft, onNext }: ColumnsPageProps): ReactElement {
  const { name, report, answers } = draft;
  const open = report.questions.length;
  const footer = onNext && (
    <>
      <FieldError message={flow.failure} />
      {open > 0 && (
        <Text variant="small" className="text-center">
          Answer {counted(open, "question")} above to go on.
        </Text>
      )}
      <Button
        label="Preview families"
        disabled={open > 0}
        busy={flow.working === "reading"}
        onPress={onNext}
      />
    </>
  );
  return (
    <Page narrow title="Import" above={onNext && "Step 1 of 2"} footer={footer}>
      <Rows>
        <Row
          leading={<Avatar icon="document-text-outline" tone="clay" />}
          title={name}
          detail={counted(report.familiesInFile, "family", "families")}
          trailing={
            <Button
              variant="quiet"
              size="small"
              label="Change"
              aria-label="Change file"
              onPress={flow.pick}
            />
          }
        />
      </Rows>
      <FileChoices flow={flow} draft={draft} />
      <ColumnList
        report={report}
        onChoose={(index, field) => flow.answer({ columns: { ...answers.columns, [index]: field } })}
      />
    </Page>
  );
}
