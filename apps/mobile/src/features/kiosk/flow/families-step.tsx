import { alphabetical, joinWithAnd, type RosterFamily } from "@lambkin/domain";
import { Grid } from "@lambkin/ui";
import type { ReactElement } from "react";
import { ChoiceCard } from "../parts/choice-card";
import { StepPage } from "../parts/step-page";
import { goTo, idleSeconds, useStartOverAfter } from "../visit";

export interface SearchStepProps {
  families: RosterFamily[];
  /** Leaves out the kids that no open event's tag filter lets through. */
  offered: (found: RosterFamily[]) => RosterFamily[];
}

/** Said to a family that is on record, so that they don't register a second time. */
export const noKidOffered = "This check-in is for certain groups only. Please see a leader.";

export function FamilyCards({ families }: { families: RosterFamily[] }): ReactElement {
  return (
    <Grid cellWidth={420}>
      {families.map((family) => (
        <ChoiceCard
          key={family.id}
          title={joinWithAnd(family.surnames)}
          detail={joinWithAnd(family.kids.map((kid) => kid.first))}
          onPress={() => goTo({ name: "kids", family })}
        />
      ))}
    </Grid>
  );
}

export function FamiliesStep({ families }: { families: RosterFamily[] }): ReactElement {
  useStartOverAfter(idleSeconds.searching);
  return (
    <StepPage title="Which family is yours?">
      <FamilyCards families={alphabetical(families, (family) => family.surnames.join())} />
    </StepPage>
  );
}
