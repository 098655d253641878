import type { Draft, MinistryEvent } from "@lambkin/contract";
import { ChoiceField } from "@lambkin/ui";
import { useState, type ReactNode } from "react";

export interface EventSheetProps {
  event: MinistryEvent;
  onClose: () => void;
}

interface Reach {
  /** Set once "this and following" is chosen. */
  following: Draft<"deleteSeries"> | undefined;
  /** The question, which only an event in a series needs. */
  reachField: ReactNode;
}

const options = [
  { value: false, label: "Only this event" },
  { value: true, label: "This and following" },
];

/** How far a change to an event reaches. */
export function useReach({ seriesId, date }: MinistryEvent): Reach {
  const [onward, setOnward] = useState(false);
  return {
    following: seriesId && onward ? { seriesId, from: date } : undefined,
    reachField: seriesId !== null && (
      <ChoiceField label="It repeats weekly" options={options} value={onward} onChange={setOnward} />
    ),
  };
}
