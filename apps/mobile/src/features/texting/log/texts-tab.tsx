import { useTextDraftActions, useTextsQuery } from "@lambkin/api";
import {
  Button,
  Chip,
  EmptyState,
  ListPage,
  SplitView,
  Text,
  useIsWide,
  type PageFrameProps,
} from "@lambkin/ui";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useNavigator } from "../../../navigation/screens";
import { UnfinishedTexts } from "../run/unfinished-texts";
import { DraftRows } from "./draft-rows";
import { byRun } from "./logged-together";
import { RunCard } from "./run-card";
import { RunLogPane, RunLogSheet } from "./run-log";

export function TextsTab(frame: PageFrameProps): ReactElement {
  const wide = useIsWide();
  const navigator = useNavigator();
  const { createDraft } = useTextDraftActions();
  const [chosenId, setChosenId] = useState<string>();
  // This tab stays mounted during a run, and would refetch the log after every text.
  const query = useTextsQuery({ pageSize: 10, enabled: useIsFocused() });
  const runs = byRun(query.data?.items ?? []);
  const chosen = runs.find(([{ runId }]) => runId === chosenId) ?? (wide ? runs[0] : undefined);

  const list = (
    <ListPage
      {...frame}
      query={query}
      actions={<Chip label="Templates" onPress={() => navigator.navigate("TextTemplates")} />}
      floating={
        <Button
          icon="create-outline"
          label="New text"
          onPress={() => navigator.navigate("NewText", { draftId: createDraft({}) })}
        />
      }
      before={
        <>
          <UnfinishedTexts />
          <DraftRows />
          {runs.length > 0 && (
            <Text role="heading" aria-level={2} variant="caps" className="-mb-1 pt-2">
              Text log
            </Text>
          )}
        </>
      }
      items={runs}
      keyOf={([{ runId }]) => runId}
      renderItem={(run) => (
        <RunCard run={run} highlighted={wide && run === chosen} onPress={() => setChosenId(run[0].runId)} />
      )}
      after={query.loadOlder && <Button variant="quiet" label="Show older texts" onPress={query.loadOlder} />}
      empty={
        <EmptyState
          title="No texts yet"
          message="Write one text, and each parent gets it from your own number, with their own kids' names in it."
        />
      }
    />
  );
  return (
    <>
      <SplitView list={list} detail={chosen && <RunLogPane run={chosen} />} />
      {chosen && !wide && <RunLogSheet run={chosen} onClose={() => setChosenId(undefined)} />}
    </>
  );
}
