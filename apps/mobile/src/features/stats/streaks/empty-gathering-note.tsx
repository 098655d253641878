import { useMay, useUpdateEventMutation } from "@lambkin/api";
import type { CountedEvent, StreakReport } from "@lambkin/contract";
import { counted, formatDay, formatTime } from "@lambkin/domain";
import { Button, Callout, toast } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { useClock } from "../../../components/use-clock";
import { gatheringsInRange } from "./listing";

interface CancelButtonProps {
  first: CountedEvent & { eventTypeId: string };
  events: readonly CountedEvent[];
}

function CancelButton({ first, events }: CancelButtonProps): ReactElement {
  const updateEvent = useUpdateEventMutation(first);
  async function cancel(): Promise<void> {
    for (const { id } of events) await updateEvent({ eventId: id, cancelled: true });
    toast("Cancelled. You can restore it from the calendar.");
  }
  return (
    <Button variant="onTint" size="small" label="Mark it cancelled" className="self-start" onPress={cancel} />
  );
}

/** A snow day that nobody cancelled ends every streak, so the latest such gathering is pointed out. */
export function EmptyGatheringNote({ report }: { report: StreakReport }): ReactNode {
  const { today, timezone } = useClock();
  const mayCancel = useMay("updateEvent");
  const deserted = gatheringsInRange(report).filter(
    ({ ended, events }) => ended && events.every(({ empty }) => empty),
  );
  const events = deserted.at(-1)?.events ?? [];
  const [first] = events;
  if (!first) return null;

  const time = report.by === "service" ? ` at ${formatTime(first.startsAt, timezone)}` : "";
  const others =
    deserted.length > 1 ? ` The same goes for ${counted(deserted.length - 1, "earlier gathering")}.` : "";
  return (
    <Callout
      tone="honey"
      icon="alert-circle"
      lead={`Nobody came on ${formatDay(first.date, today)}${time}.`}
      text={`It's a miss for every kid until ${mayCancel ? "you cancel" : "an admin cancels"} it.${others}`}
    >
      {mayCancel && <CancelButton first={{ ...first, eventTypeId: report.eventTypeId }} events={events} />}
    </Callout>
  );
}
