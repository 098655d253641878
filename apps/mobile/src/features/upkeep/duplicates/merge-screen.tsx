import { allOf, useMarkDistinctMutation, useMergePeopleMutation, usePersonQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { fullName, joinWithAnd, mergedDetails, type MergeChoice } from "@lambkin/domain";
import { Button, Callout, Card, confirm, Loaded, Page, Section, SwitchField, Text, toast } from "@lambkin/ui";
import { uniqBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CareNotes } from "../../../components/care-badges";
import type { ScreenProps } from "../../../navigation/screens";
import { describeMergeLosses } from "./merge-losses";
import { DetailChoices, RecordChoice } from "./side-by-side";
import { useSides } from "./use-sides";

export interface MergePageProps {
  people: readonly [Person, Person];
  onDone?: () => void;
}

export function MergePage({ people, onDone }: MergePageProps): ReactElement {
  const mergePeople = useMergePeopleMutation();
  const markDistinct = useMarkDistinctMutation();
  const sides = useSides(people);
  const [keptId, setKeptId] = useState(sides[0].person.id);
  const [take, setTake] = useState<MergeChoice[]>([]);
  // Off by default for a guest kid: the adult who registered them may not be their parent.
  const [joinFamilies, setJoinFamilies] = useState(sides[1].isGuest && sides[1].person.kind === "parent");

  const [kept, other] = sides[0].person.id === keptId ? sides : [sides[1], sides[0]];
  const pair = { id: kept.person.id, otherId: other.person.id };
  const merged = mergedDetails(kept.person, other.person, take);
  const pickups = uniqBy([...kept.person.pickups, ...other.person.pickups], ({ kind, name }) => kind + name);
  const behind =
    other.person.familyId === kept.person.familyId ? [] : other.relatives.map(({ first }) => first);
  const joiningParents = other.relatives.filter(({ kind }) => kind === "parent").map(({ first }) => first);
  const losses = describeMergeLosses({ kept, other, email: merged.email, joinFamilies });

  async function merge(): Promise<void> {
    const along = joinFamilies && behind.length > 0 ? `, along with ${joinWithAnd(behind)}` : "";
    const agreed = await confirm({
      title: `Merge into one ${fullName(merged)}?`,
      message: [
        `They'll be in the ${kept.familyName} family${along}.`,
        ...losses,
        "This can't be undone.",
      ].join(" "),
      yes: "Merge them",
    });
    if (!agreed) return;
    await mergePeople({ ...pair, take, joinFamilies });
    toast(`${fullName(merged)} is one record now`);
    onDone?.();
  }

  return (
    <Page
      narrow
      title="Same person?"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="quiet"
            label="Not the same"
            className="grow"
            onPress={() => markDistinct(pair).then(onDone)}
          />
          <Button icon="git-merge-outline" label="Merge" className="grow" onPress={merge} />
        </View>
      }
    >
      <RecordChoice
        sides={sides}
        keptId={keptId}
        onKeep={(id) => {
          setKeptId(id);
          setTake([]);
        }}
      />
      <DetailChoices sides={sides} keptId={keptId} take={take} onTake={setTake} />
      {behind.length > 0 && (
        <Card>
          <SwitchField
            label={`Bring ${joinWithAnd(behind)} along`}
            hint={
              joiningParents.length > 0
                ? `The two families become one, with ${joinWithAnd(joiningParents)} among every kid's parents.`
                : "The two families become one."
            }
            value={joinFamilies}
            onChange={setJoinFamilies}
          />
        </Card>
      )}
      {losses.map((loss) => (
        <Callout key={loss} tone="honey" icon="alert-circle" text={loss} />
      ))}
      <Section title="Kept from both">
        <CareNotes person={{ ...merged, pickups }} />
        <Text variant="small">
          {kept.person.kind === "kid"
            ? "Care notes, attendance, moments, tags, groups, ticks and pickup lists."
            : "Texts, announcements, portal messages, groups and ticks."}
        </Text>
      </Section>
    </Page>
  );
}

export function MergeScreen({ route, navigation }: ScreenProps<"Merge">): ReactElement {
  const [one, other] = [usePersonQuery(route.params.id), usePersonQuery(route.params.otherId)];
  return (
    <Loaded query={allOf({ one, other })} as="page">
      {(both) => <MergePage people={[both.one, both.other]} onDone={() => navigation.popTo("Duplicates")} />}
    </Loaded>
  );
}
