import { useKioskReprintMutation, useStubs, type KioskFeed, type Stub } from "@lambkin/api";
import {
  formatTime,
  fullName,
  getCheckInIdPrefix,
  joinWithAnd,
  type CheckInToPrint,
  type RosterKid,
} from "@lambkin/domain";
import { Avatar, EmptyState, IconButton, Row, Rows, SearchField } from "@lambkin/ui";
import { groupBy, keyBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { peopleNamed } from "../../../components/person-picker";
import { announcePrint, usePrintTags } from "../../../components/use-print-tags";

const mostShown = 12;

interface Reprintable extends CheckInToPrint {
  stub: Stub;
  kids: (RosterKid & { room: string })[];
}

/** This kiosk's check-ins, each with the kids who are still in, in the rooms where they are now. */
function reprintables(stubs: Stub[], { families, rooms, events, present }: KioskFeed): Reprintable[] {
  const kidById = keyBy(
    families.flatMap((family) => family.kids),
    (kid) => kid.id,
  );
  const rowsByIdPrefix = groupBy(present, (row) => row.checkInIdPrefix ?? "");
  return stubs.flatMap((stub) => {
    const event = events.find(({ id }) => id === stub.eventId);
    const kids = (rowsByIdPrefix[getCheckInIdPrefix(stub.id)] ?? []).flatMap(({ personId, roomId }) => {
      const kid = kidById[personId];
      return kid ? { ...kid, room: rooms.find(({ id }) => id === roomId)?.name ?? "" } : [];
    });
    if (!event || kids.length === 0) return [];
    return { stub, kids, checkInId: stub.id, claimCode: stub.claimCode, startsAt: event.startsAt };
  });
}

export function ReprintList({ feed }: { feed: KioskFeed }): ReactElement {
  const [search, setSearch] = useState("");
  const [unprintedId, setUnprintedId] = useState<string>();
  const record = useKioskReprintMutation();
  const printTags = usePrintTags();
  const all = reprintables(useStubs(), feed);
  const matches = all.filter(({ kids }) => peopleNamed(search, kids).length > 0).slice(0, mostShown);

  async function reprint(checkIn: Reprintable): Promise<void> {
    await record(checkIn.stub);
    const outcome = await printTags(checkIn);
    announcePrint(outcome);
    setUnprintedId(outcome === "sent" ? undefined : checkIn.checkInId);
  }

  if (all.length === 0) {
    return (
      <EmptyState title="Nothing to reprint" message="Check-ins made at this kiosk show here until pickup." />
    );
  }
  return (
    <>
      <SearchField label="Search by kid" value={search} onChange={setSearch} />
      {matches.length === 0 ? (
        <EmptyState icon="search-outline" title="No matches" message="They may have used another kiosk." />
      ) : (
        <Rows>
          {matches.map((checkIn) => {
            const { id, at, claimCode } = checkIn.stub;
            const names = joinWithAnd(checkIn.kids.map(fullName));
            return (
              <Row
                key={id}
                title={names}
                detail={
                  id === unprintedId && claimCode
                    ? `Claim code ${claimCode}`
                    : formatTime(at, feed.ministry.timezone)
                }
                leading={<Avatar name={names} />}
                trailing={
                  <IconButton
                    icon="print-outline"
                    label={`Reprint for ${names}`}
                    onPress={() => reprint(checkIn)}
                  />
                }
              />
            );
          })}
        </Rows>
      )}
    </>
  );
}
