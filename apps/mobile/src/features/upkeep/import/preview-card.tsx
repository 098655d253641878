import { derived } from "@lambkin/api";
import type { ImportReport, PreviewFamily, PreviewPerson } from "@lambkin/contract";
import { familyName, fullName } from "@lambkin/domain";
import { Avatar, Badge, Callout, Card, Grid, Text } from "@lambkin/ui";
import { groupBy, sortBy, uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CareNotes } from "../../../components/care-badges";
import { usePersonLine } from "../../../components/person-row";

const warningsByRow = derived((report: ImportReport) => groupBy(report.warnings, ({ row }) => row));

const outcomes = {
  added: { label: "New", tone: "meadow" },
  filled: { label: "Fills blanks", tone: "care" },
  unchanged: { label: "Already here", tone: "plain" },
} as const;

function PersonPreview({
  person,
  isNewFamily,
}: {
  person: PreviewPerson;
  isNewFamily: boolean;
}): ReactElement {
  const line = usePersonLine(person);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={fullName(person)} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {fullName(person)}
            </Text>
            {!isNewFamily && <Badge {...outcomes[person.outcome]} />}
            {person.archived && person.outcome === "added" && <Badge label="Archived" />}
          </View>
          <Text variant="small">{person.kind === "parent" ? `Parent · ${line}` : line || "Kid"}</Text>
        </View>
      </View>
      <CareNotes person={person} />
    </View>
  );
}

export function PreviewCard({
  family,
  report,
}: {
  family: PreviewFamily;
  report: ImportReport;
}): ReactElement {
  const people = sortBy(family.people, [({ kind }) => Number(kind === "kid")]);
  const warnings = uniq(family.people.map(({ row }) => row)).flatMap(
    (row) => warningsByRow(report)[row] ?? [],
  );
  const name = familyName(people);
  return (
    <Card role="group" aria-label={`${name} family`} className="gap-3">
      <View>
        <Text variant="heading">{name}</Text>
        {family.address !== null && <Text variant="small">{family.address}</Text>}
      </View>
      <Grid cellWidth={260}>
        {people.map((person, at) => (
          <PersonPreview key={at} person={person} isNewFamily={family.isNew} />
        ))}
      </Grid>
      {warnings.map(({ row, message }, at) => (
        <Callout key={at} tone="honey" icon="alert-circle" lead={`Row ${row}:`} text={message} />
      ))}
    </Card>
  );
}
