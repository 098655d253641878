import { importTemplateHeadings } from "@lambkin/domain";
import { Avatar, Button, Card, FieldError, Icon, Page, Row, Rows, Section, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useShareCsv } from "../../../components/use-share-csv";
import type { ImportFlow } from "./use-import";

export function StartPage({ flow }: { flow: ImportFlow }): ReactElement {
  const shareCsv = useShareCsv();
  return (
    <Page narrow title="Import">
      <Card tone="clay" className="items-center gap-2 py-7">
        <View className="rounded-full bg-card p-4">
          <Icon name="document-text-outline" color="clay-deep" size={32} />
        </View>
        <Text role="heading" aria-level={2} variant="heading" color="clay-deep" className="text-center">
          Move in from a spreadsheet
        </Text>
        <Text color="clay-deep" className="max-w-sm pb-2 text-center">
          Choose a CSV or Excel file. You'll see a preview before anything is saved.
        </Text>
        <Button
          icon="folder-open-outline"
          label="Choose a file"
          busy={flow.working === "reading"}
          onPress={flow.pick}
        />
      </Card>
      <FieldError message={flow.failure} />

      <Section title="What works">
        <Rows>
          <Row
            leading={<Avatar icon="list-outline" tone="meadow" />}
            title="A list of your own"
            detail="A row for each kid, with their parents in columns"
          />
          <Row
            leading={<Avatar icon="swap-horizontal-outline" tone="care" />}
            title="Another system's export"
            detail="Planning Center, Breeze, ChurchCRM, Church Community Builder or B1"
          />
        </Rows>
      </Section>
      <Button
        variant="quiet"
        icon="download-outline"
        label="Download a template"
        onPress={() => shareCsv?.({ title: "Lambkin template", header: importTemplateHeadings, rows: [] })}
      />
      <Text variant="small" className="px-4 text-center">
        An import only adds people and fills in blanks. It changes nothing else, and invites nobody.
      </Text>
    </Page>
  );
}
