import {
  importFieldNames,
  importFields,
  type ImportColumn,
  type ImportField,
  type ImportReport,
} from "@lambkin/contract";
import { Badge, Callout, PickSheet, Row, Rows, Section, Text, type Option } from "@lambkin/ui";
import { partition } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

export interface ColumnListProps {
  report: ImportReport;
  onChoose: (index: number, field: ImportField | null) => unknown;
}

const fieldOptions: Option<ImportField | null>[] = [
  { value: null, label: "Leave it out" },
  ...importFields.map((value) => ({ value, label: importFieldNames[value] })),
];

const titleOf = ({ header, index }: ImportColumn): string => header || `Column ${index + 1}`;

/** The file's columns, those that need an answer first. A tap changes where one goes. */
export function ColumnList({ report, onChoose }: ColumnListProps): ReactElement {
  const [changing, setChanging] = useState<ImportColumn>();
  const questions = report.questions.filter(({ about }) => about === "columns");
  const [asked, settled] = partition(report.columns, ({ index }) =>
    questions.some((it) => it.column === index),
  );
  const [matched, leftOut] = partition(settled, ({ field }) => field !== null);

  const row = (column: ImportColumn): ReactElement => (
    <Row
      key={column.index}
      title={titleOf(column)}
      detail={
        <View className="flex-row items-center gap-2">
          {column.field && (
            <Badge tone="meadow" icon="arrow-forward" label={importFieldNames[column.field]} />
          )}
          <Text variant="small" numberOfLines={1} className="flex-1">
            {column.samples.join(" · ") || "Empty"}
          </Text>
        </View>
      }
      onPress={() => setChanging(column)}
    />
  );

  return (
    <>
      {questions.map(({ column, message }) => (
        <Rows key={column ?? message} highlighted>
          <View className="py-2.5">
            <Callout tone="honey" icon="help-circle" text={message} />
          </View>
          {asked.filter(({ index }) => index === column).map(row)}
        </Rows>
      ))}
      {matched.length > 0 && (
        <Section title={`Matched columns · ${matched.length}`}>
          <Rows>{matched.map(row)}</Rows>
        </Section>
      )}
      {leftOut.length > 0 && (
        <Section title={`Left out · ${leftOut.length}`}>
          <Rows>{leftOut.map(row)}</Rows>
        </Section>
      )}
      {changing && (
        <PickSheet
          title={`What is in “${titleOf(changing)}”?`}
          options={fieldOptions}
          value={asked.includes(changing) ? undefined : changing.field}
          onPick={(field) => onChoose(changing.index, field)}
          onClose={() => setChanging(undefined)}
        />
      )}
    </>
  );
}
