import { useGroupsQuery, useMay } from "@lambkin/api";
import { counted, fold, matchesTerms, splitSearchWords } from "@lambkin/domain";
import { Button, EmptyState, IconButton, ListPage, SearchField, SplitView, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "../../navigation/screens";
import { GroupDetail } from "./group-detail";
import { GroupRow } from "./group-row";
import { NewGroupSheet } from "./new-group-sheet";

export function GroupsScreen({ route, navigation }: ScreenProps<"Groups">): ReactElement {
  const query = useGroupsQuery();
  const wide = useIsWide();
  const mayAdd = useMay("addGroup");
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState(false);

  const groups = query.data ?? [];
  const any = groups.length > 0;
  const selectedGroup = groups.find(({ id }) => id === route.params?.groupId) ?? groups[0];
  const open = (groupId: string): void =>
    wide ? navigation.setParams({ groupId }) : navigation.navigate("Group", { groupId });
  const add = { icon: "add", label: "New group", onPress: () => setAdding(true) } as const;

  const list = (
    <ListPage
      title="Groups"
      above={any ? counted(groups.length, "group") : undefined}
      actions={mayAdd && any && wide && <IconButton {...add} fill="clay" color="on-clay" />}
      floating={mayAdd && any && !wide && <Button {...add} />}
      pinned={any && <SearchField label="Search groups" value={search} onChange={setSearch} />}
      query={query}
      items={groups.filter(({ name }) => matchesTerms(fold(name), splitSearchWords(search)))}
      keyOf={({ id }) => id}
      renderItem={(group) => (
        <GroupRow
          group={group}
          isSelected={wide && group.id === selectedGroup?.id}
          onPress={() => open(group.id)}
        />
      )}
      empty={
        any ? (
          <EmptyState icon="search-outline" title="No matches" message="No group has that in its name." />
        ) : (
          <EmptyState
            title={mayAdd ? "Make your first group" : "No groups yet"}
            message={`${mayAdd ? "You" : "An admin"} can gather kids or parents in a group, to text, tick off and report on.`}
          >
            {mayAdd && <Button {...add} />}
          </EmptyState>
        )
      }
    />
  );

  const detail = selectedGroup && (
    <GroupDetail
      key={selectedGroup.id}
      group={selectedGroup}
      tab={route.params?.tab}
      onTabChange={(tab) => navigation.setParams({ tab })}
    />
  );

  return (
    <>
      <SplitView list={list} detail={detail} />
      {adding && <NewGroupSheet groups={groups} onAdded={open} onClose={() => setAdding(false)} />}
    </>
  );
}
