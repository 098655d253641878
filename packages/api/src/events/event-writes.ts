import type { MinistryEvent } from "@lambkin/contract";
import { formatDate, plannedEvents } from "@lambkin/domain";
import { useMinistry, useQueuedWrite, type QueuedWrite, type WriteNote } from "../core";
import { useSetup } from "../setup";

export function usePlanEventsMutation(): QueuedWrite<"planEvents"> {
  const { nameOf } = useSetup();
  const { timezone } = useMinistry();
  return useQueuedWrite("planEvents", (plan) => ({
    label: `Add ${nameOf(plan.eventTypeId)} on ${formatDate(plan.date)}`,
    records: plannedEvents(plan, timezone).map(({ id }) => id),
  }));
}

type Named = Pick<MinistryEvent, "id" | "eventTypeId" | "date">;

function useNoteAbout({ id, eventTypeId, date }: Named, when: "on" | "from"): (verb: string) => WriteNote {
  const { nameOf } = useSetup();
  return (verb) => ({ label: `${verb} ${nameOf(eventTypeId)} ${when} ${formatDate(date)}`, records: [id] });
}

function verbFor({ cancelled }: { cancelled?: boolean }): string {
  if (cancelled === undefined) return "Change";
  return cancelled ? "Cancel" : "Restore";
}

export function useUpdateEventMutation(event: Named): QueuedWrite<"updateEvent"> {
  const note = useNoteAbout(event, "on");
  return useQueuedWrite("updateEvent", (change) => note(verbFor(change)));
}

export function useUpdateSeriesMutation(first: Named): QueuedWrite<"updateSeries"> {
  const note = useNoteAbout(first, "from");
  return useQueuedWrite("updateSeries", (change) => note(verbFor(change)));
}

export function useDeleteEventMutation(event: Named): QueuedWrite<"deleteEvent"> {
  const note = useNoteAbout(event, "on");
  return useQueuedWrite("deleteEvent", () => note("Delete"));
}

export function useDeleteSeriesMutation(first: Named): QueuedWrite<"deleteSeries"> {
  const note = useNoteAbout(first, "from");
  return useQueuedWrite("deleteSeries", () => note("Delete"));
}
