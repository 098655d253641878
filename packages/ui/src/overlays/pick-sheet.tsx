import { deburr } from "es-toolkit";
import { useState, type ReactElement } from "react";
import type { Option } from "../controls/option";
import { useAction } from "../controls/use-action";
import { SearchField } from "../fields/search-field";
import { List } from "../layout/list";
import { EmptyState } from "../states/empty-state";
import { Row } from "../surfaces/row";
import { Rows } from "../surfaces/rows";
import { Sheet } from "./sheet";

export interface PickSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onPick: (value: Value) => unknown;
  onClose: () => void;
}

const searchableFrom = 20;
const plain = (text: string): string => deburr(text).toLowerCase().trim();

/** One choice from a list, which closes it. A long list gets a search field. */
export function PickSheet<Value>({
  title,
  options,
  value,
  onPick,
  onClose,
}: PickSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState("");
  const pick = useAction(onPick);
  const row = (option: Option<Value>): ReactElement => (
    <Row
      key={String(option.value)}
      role="radio"
      title={option.label}
      detail={option.detail}
      checked={option.value === value}
      onPress={() => {
        onClose();
        pick.run(option.value);
      }}
    />
  );

  if (options.length < searchableFrom) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.length > 0 ? (
          <Rows>{options.map(row)}</Rows>
        ) : (
          <EmptyState title="Nothing to choose from yet" />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      fill
      title={title}
      onClose={onClose}
      pinned={<SearchField label="Search" value={search} onChange={setSearch} />}
    >
      <List
        joined
        items={options.filter(({ label, detail = "" }) =>
          plain(`${label} ${detail}`).includes(plain(search)),
        )}
        keyOf={(option) => String(option.value)}
        renderItem={row}
        empty={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Check the spelling, or try fewer letters."
          />
        }
      />
    </Sheet>
  );
}
