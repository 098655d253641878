import { derived, useDirectoryQuery, useMay, useMinistry, type Directory } from "@lambkin/api";
import type { Family } from "@lambkin/contract";
import { counted, describeMatch } from "@lambkin/domain";
import { Button, IconButton, ListPage, SearchField, SplitView, useIsWide } from "@lambkin/ui";
import { useCallback, useState, type ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/screens";
import { FamilyDetail } from "../detail/family-screen";
import { NoFamilies, NoMatches } from "./empty-list";
import { FamilyCard } from "./family-card";
import { anyKid, familiesMatching, hasActivePeople, type FamilyFilter } from "./family-filter";
import { FilterChips } from "./filter-chips";
import { UpkeepMenu } from "./upkeep-menu";

const totalsOf = derived(({ families, kids }: Directory) => {
  const current = families.filter(hasActivePeople);
  return `${counted(current.length, "family", "families")} · ${counted(kids.length, "kid")}`;
});

/** The chosen family, or else the one already on show: a change in the list must not close its open form. */
function useFamilyBeside(directory?: Directory, chosenId = "", first?: Family): Family | undefined {
  const [shownId, setShownId] = useState("");
  const family = directory?.familyById.get(chosenId) ?? directory?.familyById.get(shownId) ?? first;
  if (family && family.id !== shownId) setShownId(family.id);
  return family;
}

export function FamiliesScreen({ route, navigation }: ScreenProps<"Families">): ReactElement {
  const wide = useIsWide();
  const { country } = useMinistry();
  const query = useDirectoryQuery();
  const families = query.data?.families ?? [];
  const [search, setSearch] = useState("");
  const [kidFilter, setKidFilter] = useState(anyKid);
  const filter = { ...kidFilter, show: route.params?.show };
  const archived = filter.show === "archived";

  const any = families.length > 0;
  const matches = familiesMatching(families, search, filter);
  const beside = useFamilyBeside(query.data, route.params?.familyId, matches[0] ?? families[0]);
  const adding =
    useMay("addFamily") &&
    any &&
    ({ icon: "add", label: "Add family", onPress: () => navigation.navigate("NewFamily") } as const);

  function setFilter({ show, ...kids }: FamilyFilter): void {
    setKidFilter(kids);
    navigation.setParams({ show });
  }
  const open = useCallback(
    (familyId: string) =>
      wide ? navigation.setParams({ familyId }) : navigation.navigate("Family", { familyId }),
    [navigation, wide],
  );

  const list = (
    <ListPage
      title="Families"
      above={query.data && any ? totalsOf(query.data) : undefined}
      actions={
        <>
          <UpkeepMenu />
          {wide && adding && <IconButton {...adding} fill="clay" color="on-clay" />}
        </>
      }
      floating={!wide && adding && <Button {...adding} />}
      pinned={
        any && (
          <>
            <SearchField
              label="Search families"
              placeholder="Name, phone or school"
              value={search}
              onChange={setSearch}
            />
            <FilterChips families={families} filter={filter} onChange={setFilter} />
          </>
        )
      }
      query={query}
      items={matches}
      scrollResetKey={JSON.stringify([search, filter])}
      keyOf={(family) => family.id}
      renderItem={(family) => (
        <FamilyCard
          family={family}
          archived={archived}
          match={describeMatch(family.people, { search, archived, country })}
          highlighted={wide && family === beside}
          onOpen={open}
        />
      )}
      empty={
        any ? (
          <NoMatches
            archived={familiesMatching(families, search, { ...filter, show: "archived" }).length}
            onShowArchived={() => setFilter({ ...filter, show: "archived" })}
            onClear={() => {
              setSearch("");
              setFilter(anyKid);
            }}
          />
        ) : (
          <NoFamilies />
        )
      }
    />
  );

  return <SplitView list={list} detail={beside && <FamilyDetail key={beside.id} family={beside} />} />;
}
