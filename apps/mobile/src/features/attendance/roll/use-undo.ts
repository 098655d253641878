import { useUndoCheckInMutation } from "@lambkin/api";
import { confirm } from "@lambkin/ui";
import type { KidStay, Roster } from "../roster";

/** Resolves to whether the check-in was undone. Only a tick from a moment ago goes without a question. */
export function useUndo({ event }: Roster): (stay: KidStay, justTicked?: boolean) => Promise<boolean> {
  const undoCheckIn = useUndoCheckInMutation();
  return async ({ kid, checkInId }, justTicked = false) => {
    const agreed =
      justTicked ||
      (await confirm({
        title: `Undo ${kid.first}'s check-in?`,
        message: `${kid.first} will no longer count as attending, and the undo is recorded. For a kid who is going home, use Check out.`,
        yes: "Undo",
        danger: true,
      }));
    if (agreed) await undoCheckIn({ eventId: event.id, personId: kid.id, checkInId });
    return agreed;
  };
}
