import {
  allOf,
  useDirectoryQuery,
  useKiosksQuery,
  useLatestEventsQuery,
  useMay,
  useRemembered,
  useSetup,
} from "@lambkin/api";
import { Avatar, Button, Meter, Row, Rows, Text, type IconName } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useNavigator } from "../../navigation/screens";

interface Step {
  screen: "Rooms" | "EventTypes" | "NewFamily" | "NewEvent" | "Staff" | "KioskSetup";
  icon: IconName;
  title: string;
  detail: string;
}

const steps: Step[] = [
  { screen: "Rooms", icon: "enter-outline", title: "Add your rooms", detail: "With their grades or ages" },
  { screen: "EventTypes", icon: "calendar-outline", title: "Add an event type", detail: "Such as Sunday" },
  {
    screen: "NewFamily",
    icon: "people-outline",
    title: "Add a family",
    detail: "Or import them all, from Families",
  },
  { screen: "NewEvent", icon: "time-outline", title: "Plan an event", detail: "Once, or every week" },
  {
    screen: "Staff",
    icon: "person-add-outline",
    title: "Invite your team",
    detail: "So each room sees who is coming",
  },
  {
    screen: "KioskSetup",
    icon: "tablet-landscape-outline",
    title: "Start a kiosk",
    detail: "Where families check themselves in",
  },
];

function Checklist({ children }: { children: ReactNode }): ReactNode {
  const navigator = useNavigator();
  const { rooms, eventTypes, staff } = useSetup();
  const [hidden, setHidden] = useRemembered<boolean>("first steps hidden");
  const { data } = allOf({
    directory: useDirectoryQuery(),
    events: useLatestEventsQuery(),
    kiosks: useKiosksQuery(),
  });
  const completed: Record<Step["screen"], unknown> = {
    Rooms: rooms.length,
    EventTypes: eventTypes.length,
    NewFamily: data?.directory.families.length,
    NewEvent: data?.events.length,
    Staff: staff.length > 1,
    KioskSetup: data?.kiosks.length,
  };
  const completedCount = steps.filter((step) => completed[step.screen]).length;
  // Not every ministry has a team, and not every one has a kiosk.
  const isSetupComplete =
    completed.NewFamily && completed.NewEvent && (completed.Staff || completed.KioskSetup);
  const isVisible = data !== undefined && !hidden && !isSetupComplete;

  return (
    <>
      {!isVisible || completed.NewEvent ? children : null}
      {isVisible && (
        <Rows role="group" aria-label="First steps">
          <View className="gap-1 pb-4 pt-1.5">
            <View className="-mr-3 flex-row items-center">
              <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                Get ready for Sunday
              </Text>
              <Button variant="text" size="small" label="Hide" onPress={() => setHidden(true)} />
            </View>
            <Meter value={completedCount} of={steps.length} />
            <Text variant="small">{`${completedCount} of ${steps.length} done`}</Text>
          </View>
          {steps.map(({ screen, icon, title, detail }) => (
            <Row
              key={screen}
              title={title}
              detail={completed[screen] ? "Done" : detail}
              leading={
                completed[screen] ? (
                  <Avatar icon="checkmark" tone="meadow" />
                ) : (
                  <Avatar icon={icon} tone="clay" />
                )
              }
              onPress={() => navigator.navigate(screen)}
            />
          ))}
        </Rows>
      )}
    </>
  );
}

/** Walks a new ministry's admin through setting up. Today's events, its children, wait until there is an event. */
export function FirstSteps({ children }: { children: ReactNode }): ReactNode {
  return useMay("addRoom") ? <Checklist>{children}</Checklist> : children;
}
