import { GoBackContext, SplitView, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { ColumnsPage } from "./columns-page";
import { PreviewPage } from "./preview-page";
import { SavingPage, SummaryPage } from "./result-pages";
import { StartPage } from "./start-page";
import { useImport } from "./use-import";

export function ImportScreen(): ReactElement {
  const wide = useIsWide();
  const flow = useImport();
  const [previewed, setPreviewed] = useState<Uint8Array>();
  const { draft } = flow;

  if (!draft) return <StartPage flow={flow} />;
  if (flow.working === "saving") return <SavingPage draft={draft} />;
  if (draft.report.committed) return <SummaryPage report={draft.report} onAnother={flow.pick} />;

  const preview = <PreviewPage flow={flow} report={draft.report} />;
  if (wide) return <SplitView list={<ColumnsPage flow={flow} draft={draft} />} detail={preview} />;
  return previewed === draft.bytes ? (
    <GoBackContext value={() => setPreviewed(undefined)}>{preview}</GoBackContext>
  ) : (
    <ColumnsPage flow={flow} draft={draft} onNext={() => setPreviewed(draft.bytes)} />
  );
}
