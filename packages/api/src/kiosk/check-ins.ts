import type { CheckInAnswer, Draft } from "@lambkin/contract";
import { drawFrom } from "@lambkin/device";
import type { Instant } from "@lambkin/domain";
import { difference, uniq } from "es-toolkit";
import { isEntryFor, useOutbox, useRemembered, useStanding } from "../core";
import type { KioskFeed } from "./feed";
import { checkInEntry, submitCheckIn } from "./submit-check-in";

/** What a kiosk remembers of a check-in that it made, so that a reprint keeps the code. It names nobody. */
export interface Stub {
  id: string;
  eventId: string;
  claimCode: string | null;
  at: Instant;
}

const stubsName = "stubs";

/** Newest first. */
export function useStubs(): Stub[] {
  return useRemembered<Stub[]>(stubsName)[0] ?? [];
}

export function useKioskCheckInMutation(
  feed: KioskFeed,
): (checkIn: Omit<Draft<"kioskCheckIn">, "at" | "claimCode" | "printed">) => Promise<CheckInAnswer> {
  const { workspace } = useStanding();
  const [stubs = [], keepStubs] = useRemembered<Stub[]>(stubsName);

  return async (checkIn) => {
    const { id, eventId } = checkIn;
    const spent = [...stubs, ...feed.spentCodes]
      .filter((it) => it.eventId === eventId)
      .map((it) => it.claimCode);
    const claimCode = drawFrom(difference(feed.codes, spent)) ?? null;
    const stub = { id, eventId, claimCode, at: new Date().toISOString() };
    const current = stubs.filter((it) => feed.events.some((event) => event.id === it.eventId));

    await keepStubs([stub, ...current]);
    const answer = await submitCheckIn(workspace, { ...checkIn, ...stub });
    if (answer.claimCode !== claimCode)
      await keepStubs([{ ...stub, claimCode: answer.claimCode }, ...current]);
    return answer;
  };
}

/** Records a reprint. Call it before printing. */
export function useKioskReprintMutation(): (stub: Stub) => Promise<void> {
  const { workspace } = useStanding();
  const { outbox } = workspace;
  return async ({ id, eventId }) => {
    // Where the app died before printing, these are the first tags, and they make the check-in a fact.
    for (const entry of outbox.entries.getState()) {
      if (isEntryFor("kioskCheckIn", entry) && entry.input.id === id && !entry.input.printed)
        await outbox.put(checkInEntry(workspace, { ...entry.input, printed: true }));
    }
    const reprint = { eventId, checkInId: id, at: new Date().toISOString() };
    await outbox.put(
      workspace.entryFor("kioskReprint", reprint, () => ({ label: "Record a reprint", records: [] })),
    );
    outbox.drain();
  };
}

/** How many check-ins have tags out that the server hasn't heard of. */
export function useWaitingCheckIns(): number {
  const { entries } = useOutbox();
  return uniq(
    entries.flatMap((it) => (isEntryFor("kioskCheckIn", it) && it.input.printed ? it.input.id : [])),
  ).length;
}
