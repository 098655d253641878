import { useRemembered } from "@lambkin/api";
import { toggled } from "@lambkin/ui";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

/** A tick left from this morning's drill must not hide a missing child at noon. */
const ticksLastMinutes = 30;

interface Ticks {
  ids: string[];
  toggle: (id: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Who is accounted for. It is kept on this device, through a restart, and needs no connection. */
export function useTicks(now: Date): Ticks {
  const [saved, save] = useRemembered<{ ids: string[]; at: number }>("roll call");
  const ids = saved && differenceInMinutes(now, saved.at) < ticksLastMinutes ? saved.ids : [];
  return {
    ids,
    toggle: (id) => save({ ids: toggled(ids, id), at: Date.now() }),
    clear: () => save(undefined),
  };
}
