import { useSwitchKioskEventMutation, type KioskFeed } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { Button, cancelConfirm, Sheet } from "@lambkin/ui";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { EventChoice } from "../setup/event-choice";
import { PrinterCard } from "../setup/printer-card";
import { idleSeconds, startOver } from "../visit";
import { LeaderMenu, leaderPages, type LeaderPage } from "./leader-menu";
import { PinPad } from "./pin-pad";
import { ReprintList } from "./reprint-list";

export interface LeaderSheetProps {
  /** Missing where the kiosk has never synced. A leader can still leave. */
  feed: KioskFeed | undefined;
  open: KioskEvent[];
  onClose: () => void;
}

export function LeaderSheet({ feed, open, onClose }: LeaderSheetProps): ReactElement {
  const [page, setPage] = useState<"pin" | "menu" | LeaderPage>("pin");
  const switchEvent = useSwitchKioskEventMutation();
  const inner = page === "pin" || page === "menu" ? undefined : leaderPages[page];

  // A leader who is called away must not leave the menu open to the queue.
  const timeOut = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => timeOut(), idleSeconds.choosing * 1000);
    return () => clearTimeout(timer);
  }, [page]);

  // An unanswered "Discard" dialog would otherwise outlive the menu, and let anyone unlock the kiosk.
  useEffect(() => cancelConfirm, []);

  return (
    <Sheet
      title={inner?.title ?? "For leaders"}
      onClose={onClose}
      footer={inner && <Button variant="quiet" label="Back to the menu" onPress={() => setPage("menu")} />}
    >
      {page === "pin" && <PinPad onOpened={() => setPage("menu")} />}
      {page === "menu" && <LeaderMenu onOpen={setPage} />}
      {page === "printer" && <PrinterCard />}
      {page === "reprint" && feed && <ReprintList feed={feed} />}
      {page === "event" && (
        <EventChoice
          events={feed?.events ?? []}
          chosenIds={open.map((event) => event.id)}
          onChoose={(event) => switchEvent(event).then(startOver)}
        />
      )}
    </Sheet>
  );
}
