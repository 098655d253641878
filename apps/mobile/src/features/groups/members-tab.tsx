import { useDirectoryQuery, useMay, type GroupView } from "@lambkin/api";
import { Button, Card, EmptyState, ListPage, Text, tones, type PageFrameProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { PersonRow } from "../../components/person-row";
import { StreakBadge } from "../../components/streak-badge";
import { textAudienceOf, useTextParents } from "../../components/use-text-parents";
import { useNavigator } from "../../navigation/screens";
import { describeRules } from "./editor/sentences";
import { useRuleChoices } from "./editor/use-rule-choices";
import { groupLooks } from "./group-words";
import { MembersPicker } from "./members-picker";
import { NoMatchingMembers, useMemberSearch } from "./member-search";

function EmptyMembers({ group, onAdd }: { group: GroupView; onAdd?: () => void }): ReactElement {
  if (group.members.length > 0) return <NoMatchingMembers />;
  if (group.kind === "managed" && onAdd)
    return (
      <EmptyState title="Nobody here yet" message={`Choose the ${group.audience} who belong in this group.`}>
        <Button icon="person-add-outline" label={`Add ${group.audience}`} onPress={onAdd} />
      </EmptyState>
    );
  if (group.kind === "managed")
    return (
      <EmptyState title="Nobody here yet" message={`An admin chooses the ${group.audience} in this group.`} />
    );
  if (group.isMembershipPending) {
    const message = "This group counts attendance, so its members will show when you're back online.";
    return <EmptyState icon="time-outline" tone="honey" title="Not counted yet" message={message} />;
  }
  return <EmptyState title="Nobody right now" message="Whoever meets the rules will show up here." />;
}

export interface MembersTabProps {
  frame: PageFrameProps;
  group: GroupView;
  onReport: () => void;
}

export function MembersTab({ frame, group, onReport }: MembersTabProps): ReactElement {
  const navigator = useNavigator();
  const choices = useRuleChoices();
  const textParents = useTextParents();
  const mayEdit = useMay("updateGroup");
  const { matchingMembers, searchField, isSearching } = useMemberSearch(group.members);
  const [picking, setPicking] = useState(false);
  const { id: groupId, kind, members } = group;
  const { tone } = groupLooks[kind];
  const small = { variant: "quiet", size: "small", className: "grow" } as const;

  const before = (
    <>
      {kind === "smart" && (
        <Card tone={tone}>
          <Text variant="strong" color={tones[tone].ink}>
            {describeRules(group, choices)}
          </Text>
        </Card>
      )}
      {mayEdit && (kind === "smart" || members.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {kind === "smart" ? (
            <Button
              {...small}
              icon="options-outline"
              label="Edit rules"
              onPress={() => navigator.navigate("EditGroup", { groupId })}
            />
          ) : (
            <Button
              {...small}
              icon="person-add-outline"
              label="Add or remove"
              onPress={() => setPicking(true)}
            />
          )}
          {members.length > 0 && (
            <Button {...small} icon="share-outline" label="Export report" onPress={onReport} />
          )}
        </View>
      )}
      {searchField}
    </>
  );

  return (
    <>
      <ListPage
        {...frame}
        joined
        query={useDirectoryQuery()}
        before={before}
        items={matchingMembers}
        keyOf={({ id }) => id}
        renderItem={(person) => (
          <PersonRow
            person={person}
            trailing={person.kind === "kid" ? <StreakBadge kidId={person.id} /> : undefined}
            onPress={() => navigator.navigate("Person", { personId: person.id })}
          />
        )}
        empty={<EmptyMembers group={group} onAdd={mayEdit ? () => setPicking(true) : undefined} />}
        footer={
          textParents &&
          !isSearching &&
          members.length > 0 && (
            <Button
              icon="chatbubble"
              label="Message parents"
              onPress={() => textParents(textAudienceOf(group))}
            />
          )
        }
      />
      {picking && <MembersPicker group={group} onClose={() => setPicking(false)} />}
    </>
  );
}
