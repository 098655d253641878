import { useOutbox, useReadMark, type GrowingRead, type Thread } from "@lambkin/api";
import { dateIn, formatDay } from "@lambkin/domain";
import { Button, columnOf, Loaded, Text } from "@lambkin/ui";
import { clsx } from "clsx";
import { groupBy } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useClock } from "../../../components/use-clock";
import { useInSight } from "../use-in-sight";
import { Bubble } from "./bubble";
import { useThreadScroll } from "./use-thread-scroll";

export interface MessagesProps {
  query: GrowingRead<Thread>;
  /** Whose thread staff are reading. Without it, a parent is reading their own. */
  parentId?: string;
  empty: ReactNode;
}

/** A thread, oldest first and kept at its end. What it shows is marked as read. */
export function Messages({ query, parentId, empty }: MessagesProps): ReactElement {
  const { today, timezone } = useClock();
  const waitingIds = useOutbox().entries.flatMap((entry) => entry.records);
  const messages = query.data?.items ?? [];
  const days = Object.entries(groupBy(messages.toReversed(), ({ sentAt }) => dateIn(timezone, sentAt)));
  const asParent = parentId === undefined;

  const unread = messages.find((message) => message.fromParent !== asParent && !message.readAt);
  const mark = useInSight() && unread ? { parentId, throughId: unread.id } : undefined;
  useReadMark(asParent ? "markMyThreadRead" : "markThreadRead", mark);

  const { scrollProps, holdPosition } = useThreadScroll(messages[0]?.id);
  function showEarlier(): void {
    holdPosition();
    query.loadMore?.();
  }

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View className={clsx(columnOf({ narrow: true }), "grow justify-end gap-3 pt-2")}>
        {query.loadMore && (
          <Button variant="text" size="small" label="Show earlier messages" onPress={showEarlier} />
        )}
        <Loaded query={query}>{({ items }) => items.length === 0 && empty}</Loaded>
        {days.map(([date, ofDay]) => (
          <View key={date} className="gap-3">
            <Text variant="caps" className="pt-1 text-center">
              {date === today ? "Today" : formatDay(date, today)}
            </Text>
            <View role="list" className="gap-3">
              {ofDay.map((message) => (
                <Bubble
                  key={message.id}
                  message={message}
                  ours={message.fromParent === asParent}
                  waiting={waitingIds.includes(message.id)}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
