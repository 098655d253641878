import { useSetup } from "@lambkin/api";
import type { Person, Room } from "@lambkin/contract";
import { countsAsPresent, formatDay, suggestRoom } from "@lambkin/domain";
import { Button, Callout, EmptyState, List, SearchField, Sheet } from "@lambkin/ui";
import { keyBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { peopleNamed } from "../../../components/person-picker";
import { PersonRow } from "../../../components/person-row";
import { useClock } from "../../../components/use-clock";
import { kidsIn, statsOf, type Roster } from "../roster";
import { RoomPicker } from "../sheets/room-picker";
import { ClaimSlip } from "./claim-slip";
import { useExpectedKids } from "./use-expected-kids";
import { useRoll } from "./use-roll";

export interface RollSheetProps {
  roster: Roster;
  /** Without one, each kid goes to the room that suits them. */
  room?: Room;
  onClose: () => void;
}

/** Manual check-in: the expected kids, one tap each, and search for anyone else. */
export function RollSheet({ roster, room, onClose }: RollSheetProps): ReactElement {
  const { event, stage, rooms, directory } = roster;
  const { nameOf } = useSetup();
  const { today } = useClock();
  const roll = useRoll(roster);
  const expected = useExpectedKids(roster, room);
  const [search, setSearch] = useState("");
  const [unplaced, setUnplaced] = useState<Person>();

  const present = keyBy(
    roster.kids.filter((stay) => countsAsPresent(stay, stage)),
    (stay) => stay.id,
  );
  const belongs = (kid: Person): boolean =>
    expected.has(kid) || (room ? present[kid.id]?.roomId === room.id : kid.id in present);

  function rowOf(kid: Person): ReactElement {
    const stay = present[kid.id];
    if (stay) {
      const code = roll.tickOf(stay)?.claimCode;
      const detail = [`In ${nameOf(stay.roomId)}`, code && `Code ${code}`].filter(Boolean).join(" · ");
      return (
        <PersonRow key={kid.id} checked person={kid} detail={detail} onPress={() => roll.untick(stay)} />
      );
    }
    const target = room ?? suggestRoom(kid, rooms, event.date, (each) => kidsIn(roster, each));
    return (
      <PersonRow
        key={kid.id}
        checked={false}
        person={kid}
        detail={room ? undefined : (target?.name ?? "Choose a room")}
        onPress={() => (target ? roll.tick(kid, target) : setUnplaced(kid))}
      />
    );
  }

  return (
    <Sheet
      fill
      title={room ? `Check in to ${room.name}` : "Check in"}
      onClose={onClose}
      pinned={<SearchField label="Search all kids" value={search} onChange={setSearch} />}
      footer={
        <>
          {roll.latest && <ClaimSlip roster={roster} tick={roll.latest} />}
          <Button
            variant="quiet"
            aria-label="Done"
            label={`Done · ${statsOf(roster, room).kids} in`}
            onPress={onClose}
          />
        </>
      }
    >
      <List
        joined
        items={search ? peopleNamed(search, directory.kids) : directory.kids.filter(belongs)}
        keyOf={(kid) => kid.id}
        renderItem={rowOf}
        before={
          event.date !== today &&
          stage !== "running" && (
            <Callout
              tone="honey"
              icon="calendar"
              text={`This is for ${formatDay(event.date, today)}, not today.`}
            />
          )
        }
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="No kid by that name"
              message="Try fewer letters. A new family can tap “We're new” at the kiosk, or an admin can add them in Families."
            />
          ) : (
            <EmptyState title="Nobody is expected here" message="Search to check in any kid." />
          )
        }
      />
      {unplaced && (
        <RoomPicker
          title={`Which room for ${unplaced.first}?`}
          roster={roster}
          onPick={(picked) => roll.tick(unplaced, picked)}
          onClose={() => setUnplaced(undefined)}
        />
      )}
    </Sheet>
  );
}
