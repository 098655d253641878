import { useKidHistoryQuery, useSetup } from "@lambkin/api";
import type { KidVisit, Person } from "@lambkin/contract";
import { dateIn, formatDay, stageOf } from "@lambkin/domain";
import { Button, List, Loaded, Row, Rows, Section, Sheet, Text } from "@lambkin/ui";
import { useIsFocused } from "@react-navigation/native";
import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import { useNavigator } from "../../../navigation/screens";
import { formatStay, StatusBadge } from "../stay-badges";
import { NoteRow } from "./note-row";

interface LatestProps<Item> {
  title: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

const shownAtFirst = 3;

function Latest<Item>({ title, ...list }: LatestProps<Item>): ReactElement {
  const { items, keyOf, renderItem } = list;
  const [open, setOpen] = useState(false);
  // A row may lead to another screen, which the sheet would cover.
  const focused = useIsFocused();
  const seeAll = items.length > shownAtFirst && (
    <Button variant="text" size="small" label={`See all ${items.length}`} onPress={() => setOpen(true)} />
  );
  return (
    <Section title={title} action={seeAll}>
      <Rows>
        {items.slice(0, shownAtFirst).map((item) => (
          <Fragment key={keyOf(item)}>{renderItem(item)}</Fragment>
        ))}
        {items.length === 0 && <Row title="No visits yet" detail="Each check-in will show here." />}
      </Rows>
      {open && focused && (
        <Sheet fill title={title} onClose={() => setOpen(false)}>
          <List joined {...list} />
        </Sheet>
      )}
    </Section>
  );
}

/** For Person: the events that a kid attended, and what is on record about their check-ins and pickups. */
export function AttendanceHistory({ kid }: { kid: Person }): ReactElement {
  const navigator = useNavigator();
  const { nameOf } = useSetup();
  const { now, today, timezone } = useClock();
  const query = useKidHistoryQuery(kid.id);

  const visitRow = (visit: KidVisit): ReactElement => (
    <Row
      title={`${formatDay(dateIn(timezone, visit.startsAt), today)} · ${nameOf(visit.eventTypeId)}`}
      detail={
        <View className="items-start gap-1">
          <Text variant="small">{`${nameOf(visit.roomId)} · ${formatStay(visit, timezone)}`}</Text>
          {!visit.checkoutAt && (
            <StatusBadge stay={visit} stage={stageOf(visit, now.toISOString(), timezone)} />
          )}
        </View>
      }
      onPress={() => navigator.push("Event", { eventId: visit.eventId, roomId: visit.roomId })}
    />
  );

  if (!query.data) {
    return (
      <Section title="Attendance">
        <Loaded query={query} as="section">
          {() => null}
        </Loaded>
      </Section>
    );
  }
  const { visits, notes } = query.data;
  return (
    <>
      <Latest title="Attendance" items={visits} keyOf={(visit) => visit.eventId} renderItem={visitRow} />
      {notes.length > 0 && (
        <Latest
          title="Check-in log"
          items={notes}
          keyOf={(note) => note.id}
          renderItem={(note) => <NoteRow note={note} />}
        />
      )}
    </>
  );
}
