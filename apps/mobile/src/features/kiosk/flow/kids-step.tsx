import { usePrinterPairing, type KioskFeed } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { counted, hasSpace, placeKids, type Guest, type Placement, type RosterKid } from "@lambkin/domain";
import { Grid, Text, toggled } from "@lambkin/ui";
import { union } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { ChoiceSheet } from "../parts/choice-sheet";
import { KioskButton } from "../parts/kiosk-button";
import { getSetbackBadge } from "../parts/pill";
import { StepPage } from "../parts/step-page";
import { useKioskScale } from "../parts/use-kiosk-scale";
import { goTo, idleSeconds, startOver, useStartOverAfter, useVisit } from "../visit";
import { noKidOffered } from "./families-step";
import { KidCard } from "./kid-card";
import { useConfirm } from "./use-confirm";

const maxLargeNameLength = 7;

function confirmLabel([first, ...others]: Placement[], prints: boolean): string {
  if (!first) return "Tap each kid who's here";
  const who = others.length === 0 ? first.kid.first : counted(others.length + 1, "kid");
  return prints ? `Check in ${who} and print tags` : `Check in ${who}`;
}

export interface KidsStepProps {
  feed: KioskFeed;
  event: KioskEvent;
  kids: RosterKid[];
  guest?: Guest;
}

export function KidsStep({ feed, event, kids, guest }: KidsStepProps): ReactElement {
  const { roomy, landscape, text } = useKioskScale();
  const { pairing } = usePrinterPairing();
  const overrideCapacity = useVisit((visit) => visit.overrideCapacity);
  const confirm = useConfirm(feed, event, guest);
  // With one kid, or kids who were only just typed in, there is nothing to pick.
  const [choices, setChoices] = useState({
    pickedIds: guest || kids.length === 1 ? kids.map((kid) => kid.id) : [],
    chosenRoomIds: {},
  });
  const [rooming, setRooming] = useState<Placement>();
  // The cards hold still while the server is asked, or the family's own check-in would show as "already".
  const [sending, setSending] = useState<Placement[]>();
  useStartOverAfter(!sending && (guest ? idleSeconds.typing : idleSeconds.choosing), choices);

  const rooms = feed.rooms.filter((room) => event.roomIds.includes(room.id));
  const present = feed.present.filter((row) => row.eventId === event.id);
  const placements =
    sending ?? placeKids(kids, { ...choices, date: event.date, rooms, present, overrideCapacity });
  const picked = placements.flatMap((placement) => (placement.state === "picked" ? placement : []));

  function press(placement: Placement): void {
    const { id } = placement.kid;
    if (placement.state === "needs_room") return setRooming(placement);
    setChoices({ ...choices, pickedIds: kids.length === 1 ? [id] : toggled(choices.pickedIds, id) });
  }

  function chooseRoom(kidId: string, roomId: string): void {
    setChoices({
      pickedIds: union(choices.pickedIds, [kidId]),
      chosenRoomIds: { ...choices.chosenRoomIds, [kidId]: roomId },
    });
  }

  /** Kids checked in to `roomId`, plus the siblings of `kidId` who are selected for it. */
  function countOtherKids(roomId: string, kidId: string): number {
    const siblings = picked.filter(({ kid, room }) => room.id === roomId && kid.id !== kidId);
    return present.filter((row) => row.roomId === roomId).length + siblings.length;
  }

  async function send(): Promise<void> {
    setSending(placements);
    await confirm(picked).finally(() => setSending(undefined));
  }

  const anyToCheckIn = placements.some(({ state }) => !getSetbackBadge(state));
  return (
    <StepPage
      title="Who's here today?"
      otherAction={
        <KioskButton
          variant="outline"
          label={guest ? "Back" : "Start over"}
          disabled={!!sending}
          onPress={guest ? () => goTo({ name: "guest", draft: guest }) : startOver}
        />
      }
      action={
        anyToCheckIn && (
          <KioskButton
            icon={pairing !== null && picked.length > 0 ? "print" : undefined}
            label={confirmLabel(picked, pairing !== null)}
            disabled={picked.length === 0}
            onPress={send}
          />
        )
      }
    >
      <Grid cellWidth={roomy && landscape ? 235 : 300} mostColumns={kids.length === 4 ? 4 : 3}>
        {placements.map((placement) => (
          <KidCard
            key={placement.kid.id}
            placement={placement}
            isNameCompact={kids.some((kid) => kid.first.length > maxLargeNameLength)}
            onPress={() => press(placement)}
            onChangeRoom={rooms.length > 1 ? () => setRooming(placement) : undefined}
          />
        ))}
      </Grid>
      {kids.length === 0 && <Text variant={text.body}>{noKidOffered}</Text>}
      {rooming && (
        <ChoiceSheet
          title={`Where is ${rooming.kid.first} going?`}
          choices={rooms.map((room) => {
            const full = !hasSpace(room, countOtherKids(room.id, rooming.kid.id));
            return {
              label: full ? `${room.name} (full)` : room.name,
              chosen: room.id === rooming.room?.id,
              disabled: full && !overrideCapacity,
              onChoose: () => chooseRoom(rooming.kid.id, room.id),
            };
          })}
          onClose={() => setRooming(undefined)}
        />
      )}
    </StepPage>
  );
}
