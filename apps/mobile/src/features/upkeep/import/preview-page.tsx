import type { ImportReport } from "@lambkin/contract";
import { counted } from "@lambkin/domain";
import {
  Button,
  columnOf,
  FieldError,
  Figures,
  List,
  PageFrame,
  Segmented,
  Text,
  useIsWide,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { addedFigures, commitLabel, otherOutcomes } from "./describe-report";
import { PreviewCard } from "./preview-card";
import type { ImportFlow } from "./use-import";
import { WarningList } from "./warning-list";

export interface PreviewPageProps {
  flow: ImportFlow;
  report: ImportReport;
}

function CommitButton({ flow, report }: PreviewPageProps): ReactElement {
  const [label, open] = [commitLabel(report), report.questions.length];
  return (
    <>
      <FieldError message={flow.failure} />
      <Button
        label={open > 0 ? `Answer ${counted(open, "question")} first` : (label ?? "Nothing new to import")}
        disabled={open > 0 || !label || flow.working !== undefined}
        busy={flow.working !== undefined}
        onPress={flow.commit}
      />
    </>
  );
}

export function PreviewPage({ flow, report }: PreviewPageProps): ReactElement {
  const { preview, warnings, familiesInFile } = report;
  const [tab, setTab] = useState<"families" | "warnings">("families");
  const [outcomes, unseen] = [otherOutcomes(report), familiesInFile - preview.length];

  const tabs = warnings.length > 0 && (
    <Segmented
      options={[
        { value: "families", label: counted(familiesInFile, "family", "families") },
        { value: "warnings", label: counted(warnings.length, "warning") },
      ]}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <PageFrame
      title="Preview"
      above={useIsWide() ? undefined : "Step 2 of 2"}
      pinned={tabs}
      footer={<CommitButton flow={flow} report={report} />}
    >
      {tabs && tab === "warnings" ? (
        <WarningList warnings={warnings} column={columnOf({})} />
      ) : (
        <List
          column={columnOf({})}
          items={preview}
          keyOf={({ people }) => String(people[0]?.row)}
          renderItem={(family) => <PreviewCard family={family} report={report} />}
          before={
            <>
              <Figures figures={addedFigures(report)} />
              {outcomes !== "" && (
                <Text variant="small" className="text-center">
                  {outcomes}
                </Text>
              )}
            </>
          }
          after={
            unseen > 0 && (
              <Text variant="small" className="text-center">
                And {counted(unseen, "more family", "more families")}
              </Text>
            )
          }
        />
      )}
    </PageFrame>
  );
}
