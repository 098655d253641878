import { useSetup } from "@lambkin/api";
import type { Tone } from "@lambkin/ui";

const typeTones: Tone[] = ["clay", "care", "meadow", "honey"];

/** A colour for each event type, which stays the same as others are added or archived. */
export function useTypeTone(): (eventTypeId: string) => Tone {
  const { eventTypes } = useSetup().all;
  return (eventTypeId) =>
    typeTones[eventTypes.findIndex(({ id }) => id === eventTypeId) % typeTones.length] ?? "plain";
}
