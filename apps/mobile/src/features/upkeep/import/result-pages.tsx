import type { ImportReport } from "@lambkin/contract";
import { counted } from "@lambkin/domain";
import {
  Avatar,
  Button,
  columnOf,
  EmptyState,
  Figures,
  Icon,
  Page,
  PageFrame,
  Row,
  Rows,
  Section,
  Spinner,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import { useShareCsv } from "../../../components/use-share-csv";
import { useOpenTab } from "../../../navigation/screens";
import { addedFigures, otherOutcomes } from "./describe-report";
import type { Draft } from "./use-import";
import { WarningList } from "./warning-list";

export function SavingPage({ draft: { name, report } }: { draft: Draft }): ReactElement {
  const { now } = useClock(1_000);
  const [start] = useState(now);
  const done = <Icon name="checkmark-circle" color="meadow" />;
  return (
    <Page narrow title="Import">
      <Rows>
        <Row
          leading={<Avatar icon="document-text-outline" tone="meadow" />}
          title="File read"
          detail={name}
          trailing={done}
        />
        <Row
          leading={<Avatar icon="people-outline" tone="meadow" />}
          title="Families checked"
          detail={counted(report.familiesInFile, "family", "families")}
          trailing={done}
        />
        <Row
          leading={<Avatar icon="cloud-upload-outline" tone="clay" />}
          title="Saving, all or nothing"
          detail={`${counted(Math.round((now.getTime() - start.getTime()) / 1_000), "second")} so far`}
          trailing={
            <View aria-hidden>
              <Spinner />
            </View>
          }
        />
      </Rows>
    </Page>
  );
}

export function SummaryPage({
  report,
  onAnother,
}: {
  report: ImportReport;
  onAnother: () => unknown;
}): ReactElement {
  const openTab = useOpenTab();
  const shareCsv = useShareCsv();
  const { warnings } = report;
  const saveWarnings = (): unknown =>
    shareCsv?.({
      title: "Import warnings",
      header: ["Row", "Warning"],
      rows: warnings.map((it) => [it.row, it.message]),
    });

  return (
    <PageFrame
      narrow
      title="Import"
      footer={
        <>
          <Button label="See families" onPress={() => openTab("Families")} />
          <Button variant="text" label="Import another file" onPress={onAnother} />
        </>
      }
    >
      <WarningList
        warnings={warnings}
        column={columnOf({ narrow: true })}
        before={
          <>
            <EmptyState
              icon="checkmark"
              tone="meadow"
              title="All moved in"
              message={otherOutcomes(report) || "Everyone is ready for check-in."}
            />
            <Figures figures={addedFigures(report)} />
            {warnings.length > 0 && (
              <Section
                title="To look over"
                action={<Button variant="text" size="small" label="Save this list" onPress={saveWarnings} />}
              >
                {null}
              </Section>
            )}
          </>
        }
      />
    </PageFrame>
  );
}
