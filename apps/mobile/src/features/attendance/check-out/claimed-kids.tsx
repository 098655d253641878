import { useSetup } from "@lambkin/api";
import { Callout, Rows, toggled } from "@lambkin/ui";
import type { ReactElement } from "react";
import { PersonRow } from "../../../components/person-row";
import { cautionsFor } from "./cautions";
import type { Claim } from "./use-claim";
import type { ReleaseStep } from "./use-release";

export interface ClaimedKidsProps {
  step: ReleaseStep;
  claim: Claim;
  onChange: (claim: Claim) => void;
}

export function ClaimedKids({ step, claim, onChange }: ClaimedKidsProps): ReactElement {
  const { nameOf } = useSetup();
  const cautions = step.leavers.flatMap((leaver) => cautionsFor(leaver, claim.claimCode));
  const hasChoice = step.claimed.length > 1 || step.leavers.length === 0;
  return (
    <>
      {cautions.length > 0 && <Callout tone="honey" icon="alert-circle" text={cautions.join(" ")} />}
      {!step.needsAdult && <Callout tone="meadow" icon="checkmark-circle" text="The code matches." />}
      <Rows>
        {step.claimed.map(({ kid, stay, leaving }) => (
          <PersonRow
            key={kid.id}
            person={kid}
            detail={stay && `In ${nameOf(stay.roomId)}`}
            {...(hasChoice && {
              checked: leaving,
              onPress: () => onChange({ ...claim, leavingIds: toggled(claim.leavingIds, kid.id) }),
            })}
          />
        ))}
      </Rows>
    </>
  );
}
