import { useMinistry } from "@lambkin/api";
import type { PortalMessage } from "@lambkin/contract";
import { formatTime } from "@lambkin/domain";
import { Icon, Text } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LinkedText } from "../linked-text";

const marks = {
  waiting: { label: "Waiting to send", name: "time-outline", color: "honey" },
  sent: { label: "Sent", name: "checkmark", color: "soft" },
  read: { label: "Read", name: "checkmark-done", color: "meadow" },
} as const;

export interface BubbleProps {
  message: PortalMessage;
  /** Written on the reader's own side. */
  ours: boolean;
  waiting: boolean;
}

export function Bubble({ message, ours, waiting }: BubbleProps): ReactElement {
  const { body, fromParent, senderName, sentAt, readAt } = message;
  const { timezone } = useMinistry();
  const showsSender = !fromParent && senderName !== null;
  const { label, ...icon } = marks[waiting ? "waiting" : readAt ? "read" : "sent"];
  return (
    <View role="listitem" className={clsx("gap-1", ours ? "items-end pl-10" : "items-start pr-10")}>
      <View
        className={clsx(
          "max-w-full rounded-card px-4 py-2.5",
          ours ? "rounded-br-md bg-clay" : "rounded-bl-md bg-card",
        )}
      >
        <LinkedText text={body} color={ours ? "on-clay" : undefined} />
      </View>
      <View className="max-w-full flex-row items-center gap-1 px-1">
        {showsSender && (
          <Text variant="small" numberOfLines={1} className="shrink">
            {senderName}
          </Text>
        )}
        <Text
          variant="small"
          className="shrink-0 pr-1"
        >{`${showsSender ? "· " : ""}${formatTime(sentAt, timezone)}`}</Text>
        {ours && (
          <>
            <Icon {...icon} size={15} />
            <Text variant="small" color={icon.color}>
              {label}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}
