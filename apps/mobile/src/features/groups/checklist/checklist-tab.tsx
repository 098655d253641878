import { useMay, type GroupView, type Read, type TickFinder } from "@lambkin/api";
import type { ChecklistItem } from "@lambkin/contract";
import { Button, EmptyState, IconButton, Loaded, Page, type PageFrameProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { Checklist } from "./checklist";
import { ItemSheet } from "./item-sheet";

export interface ChecklistTabProps {
  frame: PageFrameProps;
  group: GroupView;
  ticks: Read<TickFinder>;
}

export function ChecklistTab({ frame, group, ticks }: ChecklistTabProps): ReactElement {
  const mayEdit = useMay("addChecklistItem");
  const [itemId, setItemId] = useState<string>();
  const [editing, setEditing] = useState<{ item?: ChecklistItem }>();
  const item = group.checklist.find(({ id }) => id === itemId) ?? group.checklist[0];
  const add = { icon: "add", label: "Add an item", onPress: () => setEditing({}) } as const;

  return (
    <>
      {item && ticks.data ? (
        <Checklist
          {...{ frame, group, item }}
          tickOf={ticks.data}
          onChoose={setItemId}
          tools={
            mayEdit && (
              <>
                <IconButton
                  icon="create-outline"
                  label={`Edit ${item.title}`}
                  onPress={() => setEditing({ item })}
                />
                <IconButton {...add} />
              </>
            )
          }
        />
      ) : (
        <Page {...frame}>
          {item ? (
            <Loaded query={ticks}>{() => null}</Loaded>
          ) : (
            <EmptyState
              icon="checkmark-done"
              tone="meadow"
              title="Nothing to tick off yet"
              message="Track anything for each member: a signed form, a camp fee, a memory verse."
            >
              {mayEdit && <Button {...add} />}
            </EmptyState>
          )}
        </Page>
      )}
      {editing && (
        <ItemSheet
          groupId={group.id}
          item={editing.item}
          onAdded={setItemId}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
