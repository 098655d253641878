import { dateIn, formatDay, formatTime } from "@lambkin/domain";
import { List, PageFrame, Sheet } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useClock } from "../../../components/use-clock";
import { LoggedTextRow } from "./logged-text-row";
import { byOpening, type LoggedTogether } from "./logged-together";

function InOrderSent({ run }: { run: LoggedTogether }): ReactElement {
  return (
    <List
      joined
      key={run[0].runId}
      items={byOpening(run).reverse()}
      keyOf={([{ id }]) => id}
      renderItem={(opening) => <LoggedTextRow opening={opening} />}
    />
  );
}

export function RunLogPane({ run }: { run: LoggedTogether }): ReactElement {
  const [{ label, at }] = run;
  const { today, timezone } = useClock();
  return (
    <PageFrame
      above={`${formatDay(dateIn(timezone, at), today)} · ${formatTime(at, timezone)}`}
      title={label}
    >
      <InOrderSent run={run} />
    </PageFrame>
  );
}

export function RunLogSheet({ run, onClose }: { run: LoggedTogether; onClose: () => void }): ReactElement {
  return (
    <Sheet fill title={run[0].label} onClose={onClose}>
      <InOrderSent run={run} />
    </Sheet>
  );
}
