import { explainFailure, useAddPickupAdultMutation } from "@lambkin/api";
import type { Family } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { fold, joinWithAnd } from "@lambkin/domain";
import { SwitchField, toast, toggled } from "@lambkin/ui";
import { uniqBy } from "es-toolkit";
import { useState, type ReactNode } from "react";

interface SiblingBars {
  /** One switch for each barred adult. All start on. */
  switches: ReactNode;
  /** Call after the kid is saved. It never rejects, or a retry would add the kid twice. */
  copyToKid: (kidId: string) => Promise<unknown>;
}

/** Pickup lists are per kid, so a new kid is offered the must-not-collect entries of their siblings. */
export function useSiblingBars(family: Family): SiblingBars {
  const addAdult = useAddPickupAdultMutation();
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const allBars = family.people.flatMap((sibling) =>
    sibling.pickups
      .filter((adult) => adult.kind === "barred")
      .map((adult) => ({ key: adult.parentId ?? fold(adult.name), adult, siblingName: sibling.first })),
  );
  const bars = uniqBy(allBars, (bar) => bar.key);
  const listSiblings = (key: string): string =>
    joinWithAnd(allBars.filter((bar) => bar.key === key).map((bar) => bar.siblingName));

  return {
    switches: bars.map(({ key, adult }) => (
      <SwitchField
        key={key}
        label={`${adult.name} must not collect`}
        hint={`The same as for ${listSiblings(key)}`}
        value={!excludedKeys.includes(key)}
        onChange={() => setExcludedKeys(toggled(excludedKeys, key))}
      />
    )),
    copyToKid: (kidId) =>
      Promise.all(
        bars
          .filter((bar) => !excludedKeys.includes(bar.key))
          .map(({ adult }) => addAdult({ ...adult, id: newId(), kidId })),
      ).catch((error: unknown) => toast(`The pickup list wasn't saved. ${explainFailure(error)}`, "alarm")),
  };
}
