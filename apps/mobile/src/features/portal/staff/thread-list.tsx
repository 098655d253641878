import { allOf, useDirectoryQuery, useThreadsQuery } from "@lambkin/api";
import type { Person, ThreadSummary } from "@lambkin/contract";
import { formatAgo, fullName } from "@lambkin/domain";
import {
  Button,
  Card,
  EmptyState,
  ListPage,
  SplitView,
  Text,
  useIsWide,
  type CardProps,
  type PageFrameProps,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { PersonAvatar } from "../../../components/person-avatar";
import { PersonPicker } from "../../../components/person-picker";
import { useClock } from "../../../components/use-clock";
import { useNavigator } from "../../../navigation/screens";
import { UnreadCount } from "../unread-markers";
import { ThreadDetail } from "./thread-detail";

interface ThreadCardProps extends CardProps {
  thread: ThreadSummary & { parent: Person };
  when: string;
}

function ThreadCard({ thread: { parent, last, unread }, when, ...card }: ThreadCardProps): ReactElement {
  return (
    <Card {...card} className="flex-row items-center gap-3">
      <PersonAvatar person={parent} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {fullName(parent)}
          </Text>
          <Text variant="small">{when}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant={unread > 0 ? "smallStrong" : "small"} numberOfLines={2} className="flex-1">
            {last.fromParent ? last.body : `${last.senderName ?? "You"}: ${last.body}`}
          </Text>
          <UnreadCount count={unread} />
        </View>
      </View>
    </Card>
  );
}

export function ThreadList(frame: PageFrameProps): ReactElement {
  const navigator = useNavigator();
  const { now, timezone } = useClock();
  const wide = useIsWide();
  const threads = useThreadsQuery();
  const directory = useDirectoryQuery();
  // None opens by itself, since that would mark it as read for the whole team.
  const [shownId, show] = useState<string>();
  const [picking, setPicking] = useState(false);
  const items = (threads.data?.items ?? []).flatMap((thread) => {
    const parent = directory.data?.personById.get(thread.parentId);
    return parent ? { ...thread, parent } : [];
  });

  function open({ id }: Person): void {
    setPicking(false);
    if (wide) show(id);
    else navigator.navigate("Thread", { parentId: id });
  }

  const start = <Button icon="create" label="New message" onPress={() => setPicking(true)} />;
  const list = (
    <ListPage
      {...frame}
      query={allOf({ threads, directory })}
      items={items}
      keyOf={({ parentId }) => parentId}
      onEndReached={threads.loadMore}
      floating={items.length > 0 && start}
      renderItem={(thread) => (
        <ThreadCard
          thread={thread}
          when={formatAgo(thread.last.sentAt, now, timezone)}
          highlighted={wide && thread.parentId === shownId}
          onPress={() => open(thread.parent)}
        />
      )}
      empty={
        <EmptyState
          title="No conversations yet"
          message="Parents on the portal can write to you here, and you to them."
        >
          {start}
        </EmptyState>
      }
    />
  );
  const unopened = items.length > 0 && (
    <EmptyState
      icon="chatbubbles-outline"
      title="Choose a conversation"
      message="Each is between one parent and your team."
    />
  );
  return (
    <>
      <SplitView
        list={list}
        detail={shownId ? <ThreadDetail key={shownId} parentId={shownId} /> : unopened}
      />
      {picking && (
        <PersonPicker
          title="Parents on the portal"
          kind="parent"
          only={(parent) => parent.portal !== "off"}
          onPick={open}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
