import { useMinistry, useSetup, type TickFinder } from "@lambkin/api";
import type { ChecklistItem, ChecklistTick, Person } from "@lambkin/contract";
import { dateIn, formatDate, fullName } from "@lambkin/domain";
import { IconButton, Text, Tick, Touchable } from "@lambkin/ui";
import { chunk, clamp } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { PersonRow } from "../../../components/person-row";

export const columnWidthRange = { minWidth: 104, maxWidth: 208 };
const roomForNames = 300;
const preferredNameWidth = 400;
const mostColumns = 7;

/** As many items as fit side by side, the chosen one among them. Names never scroll out of sight. */
export function columnsAround(
  item: ChecklistItem,
  checklist: ChecklistItem[],
  width: number,
): ChecklistItem[] {
  const fit = clamp(Math.floor((width - roomForNames) / columnWidthRange.minWidth), 1, mostColumns);
  return chunk(checklist, fit).find((columns) => columns.includes(item)) ?? [];
}

export function getColumnWidth(columnCount: number, gridWidth: number): number {
  const { minWidth, maxWidth } = columnWidthRange;
  return clamp((gridWidth - preferredNameWidth) / columnCount, minWidth, maxWidth);
}

export interface GridHeadProps {
  checklist: ChecklistItem[];
  columns: ChecklistItem[];
  onChoose: (itemId: string) => void;
  children: ReactNode;
}

export function GridHead({ checklist, columns, onChoose, children }: GridHeadProps): ReactElement {
  const start = checklist.findIndex((item) => columns.includes(item));
  const turnTo = (item?: ChecklistItem): { disabled: boolean; onPress: () => void } => ({
    disabled: !item,
    onPress: () => item && onChoose(item.id),
  });
  return (
    <View className="-mb-2 flex-row gap-1 pr-4">
      <View className="flex-1 flex-row items-end gap-2">
        {columns.length < checklist.length ? (
          <>
            <IconButton icon="chevron-back" label="Earlier items" {...turnTo(checklist[start - 1])} />
            <IconButton
              icon="chevron-forward"
              label="More items"
              {...turnTo(checklist[start + columns.length])}
            />
            <Text variant="small" className="shrink pb-3">{`${checklist.length} items`}</Text>
          </>
        ) : (
          <Text variant="caps" className="pl-4">
            Member
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface CellProps {
  label: string;
  width: number;
  tick: ChecklistTick | undefined;
  onPress: () => unknown;
}

function Cell({ label, width, tick, onPress }: CellProps): ReactElement {
  const { nameOf } = useSetup();
  const { timezone } = useMinistry();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={tick !== undefined}
      onPress={onPress}
      style={{ width }}
      className="min-h-12 items-center gap-0.5 rounded-field pt-0.5"
    >
      <Tick checked={tick !== undefined} />
      {tick && (
        <Text variant="tiny" color="soft" className="text-center">
          {`${nameOf(tick.updatedBy).split(" ")[0]} · ${formatDate(dateIn(timezone, tick.updatedAt), "short")}`}
        </Text>
      )}
    </Touchable>
  );
}

export interface GridRowProps {
  person: Person;
  columns: ChecklistItem[];
  columnWidth: number;
  tickOf: TickFinder;
  onToggle: (itemId: string) => unknown;
}

export function GridRow({ person, columns, columnWidth, tickOf, onToggle }: GridRowProps): ReactElement {
  const cells = columns.map(({ id, title }) => (
    <Cell
      key={id}
      label={`${fullName(person)}: ${title}`}
      width={columnWidth}
      tick={tickOf(id, person.id)}
      onPress={() => onToggle(id)}
    />
  ));
  return <PersonRow person={person} trailing={<View className="flex-row gap-1">{cells}</View>} />;
}
