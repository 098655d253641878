import { useDeleteEventMutation, useDeleteSeriesMutation, useEventLossQuery } from "@lambkin/api";
import type { EventLoss } from "@lambkin/contract";
import { counted, formatDate } from "@lambkin/domain";
import { Button, Callout, Sheet, Spinner, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useEventName } from "../use-event-name";
import { useReach, type EventSheetProps } from "./use-reach";

function describeLoss({ events, kids, staff, kidsInRooms }: EventLoss): string {
  const going = `${counted(events, "event")} will go`;
  if (kids + staff === 0) return `${going}. No attendance has been taken.`;
  const attendance = `${going}, with ${counted(kids, "kid check-in")} and ${counted(staff, "staff check-in")}.`;
  if (kidsInRooms === 0) return attendance;
  return `${attendance} ${counted(kidsInRooms, "kid is", "kids are")} checked in now, and their claim codes will stop working.`;
}

const uncounted = "Any attendance that was taken will go too. It can't be counted right now.";

export function DeleteEventSheet({
  event,
  onClose,
  onDeleted,
}: EventSheetProps & { onDeleted?: () => void }): ReactElement {
  const nameOf = useEventName();
  const { following, reachField } = useReach(event);
  const { data, failure } = useEventLossQuery(event.id);
  const deleteEvent = useDeleteEventMutation(event);
  const deleteSeries = useDeleteSeriesMutation(event);
  const warning = failure ? uncounted : data && describeLoss(following ? data.following : data.one);

  async function remove(): Promise<void> {
    await (following ? deleteSeries(following) : deleteEvent({ eventId: event.id }));
    onClose();
    onDeleted?.();
  }

  return (
    <Sheet
      title={`Delete ${nameOf(event)} on ${formatDate(event.date, "short")}?`}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={following ? "Delete these events" : "Delete this event"}
          disabled={!warning}
          onPress={remove}
        />
      }
    >
      <Text color="soft">
        This can't be undone. To keep the record of an event that didn't happen, cancel it instead.
      </Text>
      {reachField}
      {warning ? <Callout tone="alarm" icon="warning" text={warning} /> : <Spinner />}
    </Sheet>
  );
}
