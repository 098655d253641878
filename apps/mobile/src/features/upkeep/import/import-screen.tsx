import { GoBackContext, SplitView, useIsWide } from "@lambkin/ui";
import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { confirmDiscard } from "../../../components/forms/form-footer";
import { useNavigator } from "../../../navigation/screens";
import { ColumnsPage } from "./columns-page";
import { PreviewPage } from "./preview-page";
import { SavingPage, SummaryPage } from "./result-pages";
import { StartPage } from "./start-page";
import { useImport, type Answers } from "./use-import";

function hasAnswers({ sheet, dateOrder, columns }: Answers): boolean {
  return sheet !== undefined || dateOrder !== undefined || Object.keys(columns).length > 0;
}

export function ImportScreen(): ReactElement {
  const wide = useIsWide();
  const flow = useImport();
  const [previewed, setPreviewed] = useState<Uint8Array>();
  const navigator = useNavigator();
  const { draft } = flow;
  const isUncommitted = draft !== undefined && !draft.report.committed && flow.working !== "saving";
  const isPreviewStep = !wide && previewed === draft?.bytes;

  // Android's Back and the iOS swipe go through here, since the two steps share one route.
  usePreventRemove(isUncommitted && (isPreviewStep || hasAnswers(draft.answers)), ({ data }) => {
    const isBackAction = data.action.type === "GO_BACK" || data.action.type === "POP";
    if (isPreviewStep && isBackAction) setPreviewed(undefined);
    else void confirmDiscard().then((discard) => discard && navigator.dispatch(data.action));
  });

  if (!draft) return <StartPage flow={flow} />;
  if (flow.working === "saving") return <SavingPage draft={draft} />;
  if (draft.report.committed) return <SummaryPage report={draft.report} onAnother={flow.pick} />;

  const preview = <PreviewPage flow={flow} report={draft.report} />;
  if (wide) return <SplitView list={<ColumnsPage flow={flow} draft={draft} />} detail={preview} />;
  return isPreviewStep ? (
    <GoBackContext value={() => setPreviewed(undefined)}>{preview}</GoBackContext>
  ) : (
    <ColumnsPage flow={flow} draft={draft} onNext={() => setPreviewed(draft.bytes)} />
  );
}
