import { useDismissStrayCheckInMutation, useStrayCheckInsQuery } from "@lambkin/api";
import type { StrayCheckIn } from "@lambkin/contract";
import { dateIn, formatDay, formatTime } from "@lambkin/domain";
import { Avatar, Button, Callout, Row, Rows, Section } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import { useNavigator } from "../../../navigation/screens";

const reasons: Record<StrayCheckIn["missing"], string> = {
  kid: "their record had been deleted",
  event: "the event had been deleted",
  room: "that room had been taken off the event",
};

/** For admins on Home. It shows nothing until a kiosk has printed a tag that no room's list can hold. */
export function StrayCheckIns(): ReactNode {
  const navigator = useNavigator();
  const { today, timezone } = useClock();
  const { data: strays = [] } = useStrayCheckInsQuery();
  const dismiss = useDismissStrayCheckInMutation();
  if (strays.length === 0) return null;

  return (
    <Section title="Check-ins that need a look">
      <Rows highlighted>
        {strays.map(({ id, kidName, roomName, at, missing, eventId }) => (
          <Row
            key={id}
            title={kidName}
            detail={`${roomName} · ${formatDay(dateIn(timezone, at), today)} · ${formatTime(at, timezone)}`}
            leading={<Avatar name={kidName} />}
          >
            <Callout
              tone="alarm"
              icon="alert-circle"
              text={`A kiosk printed their tag, but ${reasons[missing]}. They are on no room's list.`}
            />
            <View className="flex-row flex-wrap gap-2">
              {eventId !== null && (
                <Button
                  variant="outline"
                  size="small"
                  label="Open the event"
                  onPress={() => navigator.navigate("Event", { eventId })}
                />
              )}
              <Button
                variant="quiet"
                size="small"
                label="Dismiss"
                aria-label={`Dismiss ${kidName}`}
                onPress={() => dismiss({ id })}
              />
            </View>
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
