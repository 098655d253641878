import { Avatar, Button, EmptyState, Page, Row, Rows, Section, type IconName, type Tone } from "@lambkin/ui";
import { partition } from "es-toolkit";
import { useState, type ComponentType, type ReactElement, type ReactNode } from "react";

export interface EditorProps<Item> {
  /** Without one, the sheet adds a new one. */
  item?: Item;
  onClose: () => void;
}

export interface SetupListProps<Item> {
  title: string;
  addLabel: string;
  empty: { title: string; message: string };
  look: { icon: IconName; tone: Tone };
  items: readonly Item[];
  detailOf: (item: Item) => string;
  Editor: ComponentType<EditorProps<Item>>;
  onRestore?: (item: Item) => unknown;
  actions?: ReactNode;
}

/** The page for rooms, for event types and for tags. */
export function SetupList<Item extends { id: string; name: string; archived?: boolean }>(
  props: SetupListProps<Item>,
): ReactElement {
  const { title, addLabel, empty, look, items, detailOf, Editor, onRestore, actions } = props;
  const [editing, setEditing] = useState<{ item?: Item }>();
  const [archived, current] = partition(items, (item) => item.archived === true);

  return (
    <Page narrow title={title} actions={actions}>
      {current.length === 0 ? (
        <EmptyState {...empty}>
          <Button icon="add" label={addLabel} onPress={() => setEditing({})} />
        </EmptyState>
      ) : (
        <>
          <Rows>
            {current.map((item) => (
              <Row
                key={item.id}
                title={item.name}
                detail={detailOf(item)}
                leading={<Avatar {...look} />}
                onPress={() => setEditing({ item })}
              />
            ))}
          </Rows>
          <Button variant="dashed" icon="add" label={addLabel} onPress={() => setEditing({})} />
        </>
      )}
      {archived.length > 0 && (
        <Section title="Archived">
          <Rows>
            {archived.map((item) => (
              <Row
                key={item.id}
                title={item.name}
                leading={<Avatar icon="archive-outline" tone="plain" />}
                trailing={
                  <Button
                    variant="quiet"
                    size="small"
                    label="Restore"
                    aria-label={`Restore ${item.name}`}
                    onPress={() => onRestore?.(item)}
                  />
                }
              />
            ))}
          </Rows>
        </Section>
      )}
      {editing && <Editor item={editing.item} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
