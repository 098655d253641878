import { useConnection, useOutbox } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { Icon, InsideInsets, Text, Touchable } from "@lambkin/ui";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useClock } from "../../components/use-clock";
import { useNavigator } from "../../navigation/screens";

/** Every write passes through the outbox, so one is worth a mention only once it has lingered. */
const lingersAfterSeconds = 3;

/** A strip over the screens while the device is offline, or holds changes that the server hasn't taken. */
export function WithSyncBar({ children }: { children: ReactNode }): ReactElement {
  const navigator = useNavigator();
  const { top } = useSafeAreaInsets();
  const { online } = useConnection();
  const { entries } = useOutbox();
  const { now } = useClock(entries.length > 0 ? 1_000 : 60_000);

  const refused = entries.filter((entry) => entry.refusal).length;
  const lingering = entries.filter(
    (it) => !it.refusal && (!online || differenceInSeconds(now, it.queuedAt) >= lingersAfterSeconds),
  );
  const message = [
    !online && "Offline",
    lingering.length > 0 && `${counted(lingering.length, "change")} waiting`,
    refused > 0 && `${counted(refused, "change needs", "changes need")} a look`,
  ]
    .filter(Boolean)
    .join(" · ");
  const tone = refused > 0 ? "alarm" : "honey";

  return (
    <>
      {message !== "" && (
        <View className={`bg-${tone}-wash`} style={{ paddingTop: top }}>
          <Touchable
            onPress={() => navigator.navigate("Outbox")}
            className="min-h-11 flex-row items-center justify-center gap-2 px-5"
          >
            <Icon
              name={refused > 0 ? "alert-circle" : online ? "cloud-upload" : "cloud-offline"}
              color={tone}
              size={18}
            />
            <Text variant="smallStrong" color={tone} className="shrink">
              {message}
            </Text>
            <Icon name="chevron-forward" color={tone} size={15} />
          </Touchable>
        </View>
      )}
      <InsideInsets top={message !== ""}>{children}</InsideInsets>
    </>
  );
}
