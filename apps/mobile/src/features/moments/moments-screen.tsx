import { useMomentsQuery, type MomentView } from "@lambkin/api";
import { splitSearchWords, type MomentFilter } from "@lambkin/domain";
import { Button, Chip, EmptyState, ListPage, SearchField, Spinner, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { MomentSheet } from "../../components/moment-sheet";
import { useClock } from "../../components/use-clock";
import type { ScreenProps } from "../../navigation/screens";
import { FilterChips } from "./filter-chips";
import { countOf, FilterSheet } from "./filter-sheet";
import { LatestOnlyNotice } from "./latest-only-notice";
import { MomentDayRow, rowsByDay } from "./moment-days";

export function MomentsScreen({ navigation }: ScreenProps<"Moments">): ReactElement {
  const wide = useIsWide();
  const { today } = useClock();
  const [{ filter, pages }, setAsked] = useState<{ filter: MomentFilter; pages: number }>({
    filter: {},
    pages: 1,
  });
  const [filtering, setFiltering] = useState(false);
  const [editing, setEditing] = useState<{ moment?: MomentView }>();
  const query = useMomentsQuery(filter, pages);

  const { items = [], total = 0, latestOnly = false } = query.data ?? {};
  const narrowed = Object.values(filter).some(Boolean);
  const terms = splitSearchWords(filter.search ?? "");
  const setFilter = (next: MomentFilter): void => setAsked({ filter: next, pages: 1 });
  const add = { icon: "add", label: "Add moment", onPress: () => setEditing({}) } as const;
  const nothingYet = query.data !== undefined && total === 0 && !narrowed;
  const isLoadingOlder = latestOnly && !query.failure;
  const resultCount = query.data && !nothingYet ? countOf(query.data) : undefined;

  return (
    <>
      <ListPage
        title="Moments"
        above={isLoadingOlder ? "Loading…" : resultCount}
        actions={
          <>
            <Chip label="My kids" onPress={() => navigation.navigate("MyKids")} />
            {wide && !nothingYet && <Button {...add} size="small" />}
          </>
        }
        floating={!wide && !nothingYet && <Button {...add} />}
        pinned={
          !nothingYet && (
            <>
              <SearchField
                label="Search moments"
                placeholder="Search words or names"
                value={filter.search ?? ""}
                onChange={(search) => setFilter({ ...filter, search })}
              />
              <FilterChips filter={filter} onChange={setFilter} onMore={() => setFiltering(true)} />
            </>
          )
        }
        query={query}
        before={latestOnly && query.failure && <LatestOnlyNotice query={query} />}
        items={rowsByDay(items)}
        keyOf={(row) => row.key}
        renderItem={(row) => (
          <MomentDayRow {...{ row, today, terms }} onEdit={(moment) => setEditing({ moment })} />
        )}
        onEndReached={() =>
          items.length < total && !query.refreshing && setAsked({ filter, pages: pages + 1 })
        }
        after={
          isLoadingOlder ? (
            <Spinner />
          ) : (
            items.length < total && (
              <Button
                variant="quiet"
                label="Show older"
                onPress={() => setAsked({ filter, pages: pages + 1 })}
              />
            )
          )
        }
        empty={
          nothingYet ? (
            <EmptyState
              title="Keep your first moment"
              message="A question, a decision, a prayer: write it down today, and find it a year from now."
            >
              <Button {...add} />
            </EmptyState>
          ) : (
            !isLoadingOlder && (
              <EmptyState
                icon="search-outline"
                title="No matches"
                message="Try fewer words, or fewer filters."
              >
                <Button variant="quiet" label="Show all moments" onPress={() => setFilter({})} />
              </EmptyState>
            )
          )
        }
      />
      {filtering && (
        <FilterSheet
          filter={filter}
          found={isLoadingOlder ? undefined : query.data}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
      {editing && (
        <MomentSheet
          kidId={filter.kidId ?? undefined}
          moment={editing.moment}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
