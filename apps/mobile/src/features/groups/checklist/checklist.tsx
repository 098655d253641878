import {
  explainFailure,
  useDirectoryQuery,
  useSetTickMutation,
  type GroupView,
  type TickFinder,
} from "@lambkin/api";
import type { ChecklistItem } from "@lambkin/contract";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ListPage,
  toast,
  useIsWide,
  type PageFrameProps,
} from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import { textAudienceOf, useTextParents } from "../../../components/use-text-parents";
import { sizeOf } from "../group-words";
import { NoMatchingMembers, useMemberSearch } from "../member-search";
import { columnsAround, getColumnWidth, GridHead, GridRow } from "./grid";
import { ItemTile } from "./item-tile";
import { TickRow } from "./tick-row";

export interface ChecklistProps {
  frame: PageFrameProps;
  group: GroupView;
  /** The one that a phone shows, and that "who is left" is about. */
  item: ChecklistItem;
  tickOf: TickFinder;
  tools: ReactNode;
  onChoose: (itemId: string) => void;
}

function ChecklistEmptyState({
  memberCount,
  remainingCount,
}: {
  memberCount: number;
  remainingCount: number;
}): ReactElement {
  if (memberCount === 0)
    return <EmptyState title="Nobody to tick off" message="This group has no members yet." />;
  if (remainingCount > 0) return <NoMatchingMembers />;
  return (
    <EmptyState
      icon="checkmark-done"
      tone="meadow"
      title="All done"
      message="Nobody is left for this item."
    />
  );
}

/** One item at a time on a phone, and a grid of them on a wide screen. */
export function Checklist({ frame, group, item, tickOf, tools, onChoose }: ChecklistProps): ReactElement {
  const wide = useIsWide();
  const { now } = useClock();
  const setTick = useSetTickMutation();
  const textParents = useTextParents();
  const { matchingMembers, searchField, isSearching } = useMemberSearch(group.members);
  const [width, setWidth] = useState(0);
  const [onlyLeft, setOnlyLeft] = useState(false);
  // A row that was just ticked stays on show, so that a slip of the thumb can be undone.
  const [justTicked, setJustTicked] = useState<string[]>([]);

  const { name, audience, members, checklist } = group;
  const left = members.filter(({ id }) => !tickOf(item.id, id));
  const stays = ({ id }: { id: string }): boolean =>
    !tickOf(item.id, id) || justTicked.includes(item.id + id);
  const columns = wide ? columnsAround(item, checklist, width) : checklist;
  const columnWidth = getColumnWidth(columns.length, width);

  // Returns no promise: a control ignores presses while its handler is pending, which would block an undo.
  function toggleTick(itemId: string, personId: string): void {
    setJustTicked((keys) => [...keys, itemId + personId]);
    const tick = { itemId, personId, done: !tickOf(itemId, personId), at: new Date().toISOString() };
    setTick(tick).catch((error: unknown) => toast(explainFailure(error), "alarm"));
  }

  function textThoseLeft(): void {
    const narrowed = { [audience === "kids" ? "kidIds" : "parentIds"]: left.map(({ id }) => id) };
    textParents?.({ ...textAudienceOf(group), ...narrowed, label: `${name}: ${item.title}` });
  }

  const tiles = columns.map(({ id, title }) => (
    <ItemTile
      key={id}
      title={title}
      done={members.filter((person) => tickOf(id, person.id)).length}
      of={members.length}
      width={wide ? columnWidth : undefined}
      chosen={id === item.id}
      onPress={() => onChoose(id)}
    />
  ));
  const toolbar = (
    <View className="flex-row flex-wrap items-center gap-2">
      {searchField && <View className="w-full wide:min-w-52 wide:flex-1">{searchField}</View>}
      <Chip
        label="Only who's left"
        icon="funnel-outline"
        selected={onlyLeft}
        className="mr-auto shrink"
        onPress={() => {
          setOnlyLeft(!onlyLeft);
          setJustTicked([]);
        }}
      />
      {tools}
    </View>
  );

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ListPage
        {...frame}
        joined
        query={useDirectoryQuery()}
        pinned={
          <>
            {frame.pinned}
            {wide && toolbar}
            {wide ? (
              <GridHead {...{ checklist, columns, onChoose }}>{tiles}</GridHead>
            ) : (
              <ChipRow selectedIndex={columns.indexOf(item)}>{tiles}</ChipRow>
            )}
          </>
        }
        before={!wide && toolbar}
        items={onlyLeft ? matchingMembers.filter(stays) : matchingMembers}
        keyOf={({ id }) => id}
        renderItem={(person) =>
          wide ? (
            <GridRow
              {...{ person, columns, columnWidth, tickOf }}
              onToggle={(itemId) => toggleTick(itemId, person.id)}
            />
          ) : (
            <TickRow
              {...{ person, now }}
              tick={tickOf(item.id, person.id)}
              onPress={() => toggleTick(item.id, person.id)}
            />
          )
        }
        empty={<ChecklistEmptyState memberCount={members.length} remainingCount={left.length} />}
        footer={
          textParents &&
          !isSearching &&
          left.length > 0 && (
            <Button
              icon="chatbubble"
              label={`Text ${audience === "kids" ? "parents of " : ""}the ${sizeOf({ audience, members: left })} left`}
              onPress={textThoseLeft}
            />
          )
        }
      />
    </View>
  );
}
