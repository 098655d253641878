import { useMinistry, useSetup } from "@lambkin/api";
import { Callout, Rows, toggled } from "@lambkin/ui";
import type { ReactElement } from "react";
import { PersonRow } from "../../../components/person-row";
import { getCautions } from "./cautions";
import type { Claim } from "./use-claim";
import type { ReleaseStep } from "./use-release";

export interface ClaimedKidsProps {
  step: ReleaseStep;
  claim: Claim;
  onChange: (claim: Claim) => void;
}

export function ClaimedKids({ step, claim, onChange }: ClaimedKidsProps): ReactElement {
  const { nameOf } = useSetup();
  const { timezone } = useMinistry();
  const cautions = step.leavers.flatMap((leaver) => getCautions(leaver, claim.claimCode, timezone));
  const hasChoice = step.claimed.length > 1 || step.leavers.length === 0;
  return (
    <>
      {cautions.length > 0 && <Callout tone="honey" icon="alert-circle" text={cautions.join(" ")} />}
      {claim.otherRoomsOnly && (
        <Callout tone="honey" icon="alert-circle" lead="Not for this room." text="That code is only for:" />
      )}
      {!step.needsAdult && !claim.otherRoomsOnly && (
        <Callout tone="meadow" icon="checkmark-circle" text="The code matches." />
      )}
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
