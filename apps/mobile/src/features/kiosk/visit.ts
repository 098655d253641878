import type { CheckInOutcome, Guest, RosterFamily } from "@lambkin/domain";
import { useEffect } from "react";
import { create } from "zustand";
import type { PrintOutcome } from "../../components/use-print-tags";

export interface Receipt {
  claimCode: string | null;
  kids: { id: string; first: string; room: string; outcome: CheckInOutcome }[];
  /** Missing where nobody was admitted. */
  printing?: Promise<PrintOutcome>;
}

export type Step =
  | { name: "phone" | "surname" }
  | { name: "guest"; draft?: Guest }
  | { name: "families"; families: RosterFamily[] }
  | { name: "kids"; family: RosterFamily; guest?: Guest }
  | { name: "done"; receipt: Receipt };

/** One family's turn at the kiosk. */
interface Visit {
  /** Keys the steps, so that nothing typed or picked is left for the next family. */
  number: number;
  step: Step;
  /** A leader has let this family into a full room. */
  overrideCapacity: boolean;
  leaderIn: boolean;
}

const fresh = { step: { name: "phone" }, overrideCapacity: false, leaderIn: false } as const;

export const useVisit = create<Visit>(() => ({ ...fresh, number: 0 }));

export function goTo(step: Step): void {
  useVisit.setState({ step });
}

export function startOver(): void {
  useVisit.setState(({ number }) => ({ ...fresh, number: number + 1 }));
}

export const idleSeconds = {
  searching: 30,
  choosing: 60,
  typing: 120,
  printing: 120,
  done: 10,
  showingCode: 60,
} as const;

/** Starts over once `activity` has stayed the same for so long. It waits while a leader has the menu open. */
export function useStartOverAfter(seconds: number | false, activity?: unknown): void {
  const leaderIn = useVisit((visit) => visit.leaderIn);
  useEffect(() => {
    const timer = seconds && !leaderIn ? setTimeout(startOver, seconds * 1000) : undefined;
    return () => clearTimeout(timer);
  }, [seconds, leaderIn, activity]);
}
