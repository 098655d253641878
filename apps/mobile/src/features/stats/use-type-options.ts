import { useSetup } from "@lambkin/api";
import type { Option } from "@lambkin/ui";

/** Archived event types too, since their history is still worth a look. */
export function useTypeOptions(): Option<string>[] {
  return useSetup().all.eventTypes.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    detail: archived ? "Archived" : undefined,
  }));
}
