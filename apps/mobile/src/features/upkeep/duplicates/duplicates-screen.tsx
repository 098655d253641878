import { useLikelyPairsQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { counted } from "@lambkin/domain";
import { Button, EmptyState, ListPage, SplitView, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/screens";
import { MergePage } from "./merge-screen";
import { PairCard } from "./pair-card";
import { PairPicker } from "./pair-picker";

export function DuplicatesScreen({ navigation }: ScreenProps<"Duplicates">): ReactElement {
  const wide = useIsWide();
  const query = useLikelyPairsQuery();
  const [openKey, setOpenKey] = useState<string>();
  const [picking, setPicking] = useState(false);
  const pairs = query.data ?? [];
  const beside = pairs.find(({ key }) => key === openKey) ?? pairs[0];

  const compare = ([one, other]: [Person, Person]): void =>
    navigation.navigate("Merge", { id: one.id, otherId: other.id });
  const byHand = {
    icon: "search-outline",
    label: "Pick two by hand",
    onPress: () => setPicking(true),
  } as const;

  const list = (
    <ListPage
      narrow
      title="Duplicates"
      above={pairs.length > 0 ? counted(pairs.length, "likely pair") : undefined}
      query={query}
      items={pairs}
      keyOf={({ key }) => key}
      renderItem={(pair) => (
        <PairCard
          pair={pair}
          highlighted={wide && pair === beside}
          onPress={() => (wide ? setOpenKey(pair.key) : compare(pair.people))}
        />
      )}
      after={pairs.length > 0 && <Button variant="dashed" {...byHand} />}
      empty={
        <EmptyState
          title="No likely duplicates"
          message="Kids with the same name, and parents with the same phone or email, will show up here."
        >
          <Button variant="quiet" {...byHand} />
        </EmptyState>
      }
    />
  );
  return (
    <>
      <SplitView list={list} detail={beside && <MergePage key={beside.key} people={beside.people} />} />
      {picking && <PairPicker onPick={compare} onClose={() => setPicking(false)} />}
    </>
  );
}
