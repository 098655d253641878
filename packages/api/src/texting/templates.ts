import { isStarterTemplate, withStarterTemplates, type TextTemplate } from "@lambkin/domain";
import {
  defineRead,
  useQueuedWrite,
  useRead,
  withAdded,
  withChanged,
  withRemoved,
  type QueuedWrite,
} from "../core";

const templatesRead = defineRead("listTextTemplates", {
  pending: {
    saveTextTemplate: ({ items }, template) => ({ items: withChanged(withAdded(items, template), template) }),
    removeTextTemplate: ({ items }, { id }) => ({ items: withRemoved(items, id) }),
  },
});

/** Never waits: until the ministry's own have loaded, the starters are there in their first wording. */
export function useTextTemplates(): TextTemplate[] {
  return withStarterTemplates(useRead(templatesRead, {}).data?.items ?? []);
}

export function useSaveTextTemplateMutation(): QueuedWrite<"saveTextTemplate"> {
  return useQueuedWrite("saveTextTemplate", ({ name }) => ({
    label: `Save the template ${name}`,
    records: [],
  }));
}

export function useRemoveTextTemplateMutation(): QueuedWrite<"removeTextTemplate"> {
  return useQueuedWrite("removeTextTemplate", ({ id }) => ({
    label: isStarterTemplate(id) ? "Restore a template" : "Delete a template",
    records: [],
  }));
}
