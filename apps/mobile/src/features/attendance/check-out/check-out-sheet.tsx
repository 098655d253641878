import { useConnection } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { Button, Sheet, toast } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { PersonPicker } from "../../../components/person-picker";
import { inRoom, isIn, stayOf, type Roster } from "../roster";
import { ClaimedKids } from "./claimed-kids";
import { CodeEntry } from "./code-entry";
import { Collectors } from "./collectors";
import { Stop } from "./stop";
import { UnlistedPickupSheet } from "./unlisted-pickup-sheet";
import { useClaim, type Claim } from "./use-claim";
import { useRelease } from "./use-release";

export interface CheckOutSheetProps {
  roster: Roster;
  room?: Room;
  /** Without one the code finds the kids, and the sheet stays open for the next parent in the line. */
  kidId?: string;
  onClose: () => void;
}

// Both steps share one sheet: a new one would take the focus, and a scanner's closing Enter would shut it.
export function CheckOutSheet({ roster, room, kidId, onClose }: CheckOutSheetProps): ReactElement {
  const { online } = useConnection();
  const { claim, mismatch, tryCode, claimByName, setClaim, clearMismatch } = useClaim(roster, room, kidId);
  const step = useRelease(roster, room, claim);
  const [overlay, setOverlay] = useState<"search" | "unlisted">();
  const [last, setLast] = useState<{ names: string; claimCode?: string }>();
  const asked = kidId && stayOf(roster, kidId)?.kid;
  // Offline, or after an unknown code, the kid's check-in may be missing from the roster.
  const searchesAllKids = !online || mismatch !== undefined;
  const waitingIds = inRoom(roster.kids, room)
    .filter(isIn)
    .map((stay) => stay.id);

  function changeClaim(next?: Claim): void {
    step.reset();
    setLast(undefined);
    setClaim(next);
  }

  async function finish(): Promise<void> {
    if (!(await step.release())) return;
    if (kidId) {
      if (online) toast(`${step.names} checked out`);
      return onClose();
    }
    changeClaim();
    setLast({ names: step.names, claimCode: claim?.claimCode });
  }

  const footer = claim ? (
    <>
      <Stop message={step.refusal} />
      {/* Separate keys, or the second button would ignore presses until the first one's request had finished. */}
      {step.turningAway ? (
        <Button
          key="turn-away"
          variant="danger"
          label="Turn away and record"
          disabled={step.refusal !== undefined}
          onPress={finish}
        />
      ) : (
        <Button
          key="release"
          label={step.names ? `Release ${step.names}` : "Tick who is leaving"}
          disabled={!step.names}
          onPress={finish}
        />
      )}
      {!kidId && <Button variant="text" size="small" label="Try another code" onPress={changeClaim} />}
    </>
  ) : (
    <Button
      variant="quiet"
      label={mismatch && !kidId ? "Find the kid by name" : "No tag? Name the adult"}
      onPress={() => (kidId ? claimByName(kidId) : setOverlay("search"))}
    />
  );

  return (
    <Sheet title={asked ? `Check out ${asked.first}` : "Check out"} footer={footer} onClose={onClose}>
      {claim ? (
        <>
          <ClaimedKids step={step} claim={claim} onChange={changeClaim} />
          <Collectors step={step} directory={roster.directory} />
        </>
      ) : (
        // Unmounted under the form, so that the camera scans nothing meanwhile.
        overlay !== "unlisted" && (
          <CodeEntry mismatch={mismatch?.message} anyKid={!kidId} last={last} onCode={tryCode} />
        )
      )}
      {overlay === "search" && (
        <PersonPicker
          title="Who is being collected?"
          only={searchesAllKids ? undefined : (kid) => waitingIds.includes(kid.id)}
          onPick={(kid) => {
            setOverlay(undefined);
            claimByName(kid.id);
          }}
          footer={
            searchesAllKids && (
              <Button variant="quiet" label="The kid isn't listed" onPress={() => setOverlay("unlisted")} />
            )
          }
          onClose={() => setOverlay(undefined)}
        />
      )}
      {overlay === "unlisted" && (
        <UnlistedPickupSheet
          eventId={roster.event.id}
          roomId={room?.id}
          onSaved={(names) => {
            setLast({ names, claimCode: mismatch?.claimCode });
            clearMismatch();
          }}
          onClose={() => setOverlay(undefined)}
        />
      )}
    </Sheet>
  );
}
