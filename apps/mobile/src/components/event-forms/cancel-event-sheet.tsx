import { useEventLossQuery, useUpdateEventMutation, useUpdateSeriesMutation } from "@lambkin/api";
import type { EventLoss } from "@lambkin/contract";
import { counted, formatDate } from "@lambkin/domain";
import { Button, Callout, Sheet, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useEventName } from "../use-event-name";
import { useReach, type EventSheetProps } from "./use-reach";

const cancelling = {
  cancelled: true,
  verb: "Cancel",
  effect:
    "A cancelled event stays on the calendar, takes no check-ins, and is left out of streaks and trends. You can restore it at any time.",
};
const restoring = {
  cancelled: false,
  verb: "Restore",
  effect: "A restored event takes check-ins again, and counts in streaks and trends.",
};

function describeAttendance({ kids, kidsInRooms }: EventLoss): string {
  const uncounted = `${counted(kids, "kid check-in")} will stop counting toward streaks.`;
  return kidsInRooms > 0
    ? `${counted(kidsInRooms, "kid is", "kids are")} checked in now. ${uncounted}`
    : uncounted;
}

/** Cancels an event, or restores one that is cancelled. */
export function CancelEventSheet({ event, onClose }: EventSheetProps): ReactElement {
  // Settled on opening, since the event itself flips as soon as the change is queued.
  const [{ cancelled, verb, effect }] = useState(event.cancelled ? restoring : cancelling);
  const nameOf = useEventName();
  const { following, reachField } = useReach(event);
  const updateEvent = useUpdateEventMutation(event);
  const updateSeries = useUpdateSeriesMutation(event);
  const loss = useEventLossQuery(event.id).data?.[following ? "following" : "one"];

  async function save(): Promise<void> {
    await (following
      ? updateSeries({ ...following, cancelled })
      : updateEvent({ eventId: event.id, cancelled }));
    onClose();
  }

  return (
    <Sheet
      title={`${verb} ${nameOf(event)} on ${formatDate(event.date, "short")}?`}
      onClose={onClose}
      footer={<Button label={`${verb} ${following ? "these events" : "this event"}`} onPress={save} />}
    >
      <Text color="soft">{effect}</Text>
      {reachField}
      {cancelled && loss && loss.kids > 0 && (
        <Callout tone="honey" icon="warning" text={describeAttendance(loss)} />
      )}
    </Sheet>
  );
}
