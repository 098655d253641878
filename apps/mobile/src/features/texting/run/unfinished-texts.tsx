import { useMay, useTextRuns } from "@lambkin/api";
import { formatRunProgress, isRunIncomplete } from "@lambkin/domain";
import { Avatar, Button, Row, Rows } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/screens";

/** The way back into runs that were interrupted. With none it shows nothing. */
export function UnfinishedTexts(): ReactNode {
  const navigator = useNavigator();
  const runs = useTextRuns().filter(isRunIncomplete);
  if (!useMay("logText") || runs.length === 0) return null;
  return (
    <Rows highlighted>
      {runs.map((run) => (
        <Row
          key={run.id}
          title={run.label}
          detail={formatRunProgress(run)}
          leading={<Avatar icon="chatbubble-ellipses-outline" tone="clay" />}
          trailing={
            <Button
              variant="outline"
              size="small"
              label="Resume"
              onPress={() => navigator.navigate("SendTexts", { runId: run.id })}
            />
          }
        />
      ))}
    </Rows>
  );
}
