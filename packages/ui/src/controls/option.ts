export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a list of choices. */
  detail?: string;
}

/** Rooms, tags, event types and the like, as choices. */
export function optionsOf(named: readonly { id: string; name: string }[]): Option<string>[] {
  return named.map(({ id, name }) => ({ value: id, label: name }));
}

/** The list with a value added, or taken out if it was there. */
export function toggled<Value>(list: readonly Value[], value: Value): Value[] {
  return list.includes(value) ? list.filter((it) => it !== value) : [...list, value];
}
