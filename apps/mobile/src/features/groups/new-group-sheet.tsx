import { useSetup } from "@lambkin/api";
import type { Group } from "@lambkin/contract";
import { Avatar, Row, Rows, Section, Sheet } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useNavigator } from "../../navigation/screens";
import { describeRules } from "./editor/sentences";
import { useRuleChoices } from "./editor/use-rule-choices";
import { getGroupAppearance } from "./group-appearance";
import { groupLooks } from "./group-words";
import { ManagedGroupSheet } from "./managed-group-sheet";
import { startersFor } from "./starters";

export interface NewGroupSheetProps {
  groups: readonly Group[];
  onAdded: (groupId: string) => void;
  onClose: () => void;
}

export function NewGroupSheet({ groups, onAdded, onClose }: NewGroupSheetProps): ReactElement {
  const navigator = useNavigator();
  const choices = useRuleChoices();
  const [byHand, setByHand] = useState(false);
  const starters = startersFor(useSetup().eventTypes).filter(
    ({ name }) => !groups.some((it) => it.name === name),
  );

  function openEditor(starter?: string): void {
    onClose();
    navigator.navigate("NewGroup", starter ? { starter } : undefined);
  }

  if (byHand) return <ManagedGroupSheet onAdded={onAdded} onClose={onClose} />;
  return (
    <Sheet title="New group" onClose={onClose}>
      <Rows>
        <Row
          title="Smart group"
          detail="Set rules, and it keeps itself up to date."
          leading={<Avatar {...groupLooks.smart} />}
          onPress={() => openEditor()}
        />
        <Row
          title="Managed group"
          detail="Choose who is in it by hand."
          leading={<Avatar {...groupLooks.managed} />}
          onPress={() => setByHand(true)}
        />
      </Rows>
      {starters.length > 0 && (
        <Section title="Or start from">
          <Rows>
            {starters.map(({ name, rules }) => (
              <Row
                key={name}
                title={name}
                detail={describeRules({ audience: "kids", rules }, choices)}
                leading={<Avatar {...getGroupAppearance({ kind: "smart", rules })} />}
                onPress={() => openEditor(name)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Sheet>
  );
}
