import { joinWithAnd } from "@lambkin/domain";
import type { QueuedWrite } from "../core";
import { usePersonNames } from "../families";
import { useAskedTap, useTap } from "./taps";

export function useCheckOutMutation(): QueuedWrite<"checkOut"> {
  const nameOf = usePersonNames();
  return useAskedTap(
    "checkOut",
    ({ kids }) => `Check out ${joinWithAnd(kids.map((kid) => nameOf(kid.personId)))}`,
  );
}

export function useRefusedPickupMutation(): QueuedWrite<"recordRefusedPickup"> {
  return useTap("recordRefusedPickup", ({ kind }) =>
    kind === "mismatch" ? "Record a code that didn't match" : "Record an adult who was turned away",
  );
}

export function useUnlistedPickupMutation(): QueuedWrite<"recordUnlistedPickup"> {
  return useTap("recordUnlistedPickup", ({ kidName }) => `Record the pickup of ${kidName}`);
}
