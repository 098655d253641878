import { useEventsQuery, useLatestEventsQuery, useMay } from "@lambkin/api";
import { localDate } from "@lambkin/contract";
import { counted, formatDate, monthOf, type LocalDate } from "@lambkin/domain";
import { Button, Chip, IconButton, Loaded, Page, useIsWide } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../components/use-clock";
import type { ScreenProps } from "../../navigation/screens";
import { DayEvents } from "./day-events";
import { MonthCalendar } from "./month-calendar";

export function EventsScreen({ route, navigation }: ScreenProps<"Events">): ReactElement {
  const { today } = useClock();
  const wide = useIsWide();
  const day = localDate.catch(today).parse(route.params?.date);
  const query = useEventsQuery(monthOf(day));
  // Read here, so that a new event starts from the last one offline too.
  useLatestEventsQuery();

  const choose = (date?: LocalDate): void => navigation.setParams({ date });
  const add = useMay("planEvents") ? () => navigation.navigate("NewEvent", { date: day }) : undefined;
  const held = query.data?.filter(({ cancelled }) => !cancelled);
  // The failure goes above the grid, which would otherwise look like a month with no events.
  const hasFailed = query.data === undefined && query.failure !== undefined;

  return (
    <Page
      title="Events"
      above={
        held?.length ? `${counted(held.length, "event")} in ${formatDate(day, "monthName")}` : "Calendar"
      }
      actions={
        <>
          <Chip label="Today" onPress={() => choose()} />
          {add &&
            (wide ? (
              <Button size="small" icon="add" label="New event" onPress={add} />
            ) : (
              <IconButton icon="add" label="New event" fill="clay" color="on-clay" onPress={add} />
            ))}
        </>
      }
    >
      <View
        className={clsx("gap-3 wide:flex-row wide:items-start wide:gap-5", hasFailed && "flex-col-reverse")}
      >
        <View className="wide:flex-1">
          <MonthCalendar day={day} today={today} events={query.data ?? []} onChoose={choose} />
        </View>
        <View className="gap-3 wide:w-80">
          <Loaded query={query} as="section">
            {(events) => <DayEvents day={day} monthEvents={events} onAdd={add} />}
          </Loaded>
        </View>
      </View>
    </Page>
  );
}
