import { useDirectoryQuery, useExportEverythingMutation, type Directory } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import {
  Avatar,
  Button,
  Callout,
  Card,
  Figures,
  Loaded,
  Page,
  Row,
  Rows,
  Section,
  SwitchField,
  Text,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";

function countPhotos({ families }: Directory): number {
  return families.flatMap((family) => [family, ...family.people]).filter(({ photoKey }) => photoKey).length;
}

function Contents(): ReactElement {
  return (
    <Section title="In the zip">
      <Rows>
        <Row
          leading={<Avatar icon="people-outline" tone="clay" />}
          title="Families and people"
          detail="Archived ones too, in a file that Lambkin can import again"
        />
        <Row
          leading={<Avatar icon="calendar-outline" tone="meadow" />}
          title="Events and attendance"
          detail="Every check-in and pickup"
        />
        <Row
          leading={<Avatar icon="sparkles-outline" tone="honey" />}
          title="Moments, groups and messages"
          detail="With checklists, staff, rooms and tags"
        />
      </Rows>
    </Section>
  );
}

export function ExportScreen(): ReactElement {
  const exportEverything = useExportEverythingMutation();
  const [photos, setPhotos] = useState(true);
  return (
    <Page
      narrow
      title="Export"
      footer={
        <Button
          icon="download-outline"
          label="Export everything"
          onPress={() => exportEverything({ photos })}
        />
      }
    >
      <Text color="soft">
        Your records are yours. Take them all, as spreadsheets that any program can open.
      </Text>
      <Loaded query={useDirectoryQuery()}>
        {(directory) => (
          <>
            <Figures
              figures={[
                { label: "Families", value: directory.families.length },
                { label: "People", value: directory.personById.size },
                { label: "Photos", value: countPhotos(directory) },
              ]}
            />
            <Contents />
            {countPhotos(directory) > 0 && (
              <Card>
                <SwitchField
                  label={`Include ${counted(countPhotos(directory), "photo")}`}
                  hint="Without them the zip is much smaller."
                  value={photos}
                  onChange={setPhotos}
                />
              </Card>
            )}
            <Callout
              tone="honey"
              icon="lock-closed"
              text="The zip holds kids' addresses and care notes, and has no password. Keep it somewhere private."
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
