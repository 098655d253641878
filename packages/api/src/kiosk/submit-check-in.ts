import { specOf, type CheckInAnswer, type Draft } from "@lambkin/contract";
import { joinWithAnd } from "@lambkin/domain";
import { isFinal } from "../core/failures";
import type { OutboxEntry } from "../core/outbox-entries";
import type { Workspace } from "../core/workspace";

type CheckIn = Draft<"kioskCheckIn">;

/** The longest that a family waits on the network. */
const patienceMs = 1_500;

/** A fresh entry each time, so that the server never takes a printed check-in for a replay of the unprinted one. */
export function checkInEntry(workspace: Workspace, checkIn: CheckIn): OutboxEntry {
  return workspace.entryFor("kioskCheckIn", checkIn, ({ kids, guest }) => ({
    label: `Check in ${joinWithAnd(kids.map((kid) => kid.kidName))}`,
    records: guest?.kids.map((kid) => kid.id) ?? [],
  }));
}

async function ask({ line }: Workspace, checkIn: CheckIn): Promise<CheckInAnswer | undefined> {
  if (!line.connection.getState().online) return undefined;
  try {
    return await line.call("kioskCheckIn", checkIn, { timeoutMs: patienceMs });
  } catch (error) {
    if (isFinal(error)) throw error;
    return undefined;
  }
}

/**
 * Stores a check-in, asks the server, and says whose tags to print. With no answer that is everyone's, and the
 * check-in is by then in the outbox marked as printed. So wherever the app may die, no tag is without a record.
 */
export async function submitCheckIn(workspace: Workspace, checkIn: CheckIn): Promise<CheckInAnswer> {
  const { outbox, reads } = workspace;
  const unsentGuests = outbox.entries.getState().flatMap((entry) => entry.records);
  const serverKnowsThem = !checkIn.kids.some((kid) => unsentGuests.includes(kid.personId));

  return outbox.holding(checkInEntry(workspace, checkIn), async () => {
    const answer = serverKnowsThem ? await ask(workspace, checkIn) : undefined;
    if (!answer) {
      await outbox.put(checkInEntry(workspace, { ...checkIn, printed: true }));
      return {
        claimCode: checkIn.claimCode ?? null,
        kids: checkIn.kids.map(({ personId }) => ({ personId, outcome: "admitted" })),
      };
    }

    const kids = checkIn.kids.filter(({ personId }) =>
      answer.kids.some((kid) => kid.personId === personId && kid.outcome === "admitted"),
    );
    if (kids.length > 0) await reads.absorb(checkInEntry(workspace, { ...checkIn, kids }));
    else reads.refresh({ topics: specOf("kioskCheckIn").topics });
    return answer;
  });
}
