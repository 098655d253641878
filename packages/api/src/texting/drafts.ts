import { newId } from "@lambkin/device";
import type { StarterTemplateId, TextAudience } from "@lambkin/domain";
import { useRemembered, withChanged, withRemoved } from "../core";

export interface TextDraft {
  id: string;
  audience?: TextAudience;
  /** Stands in for the body until there is one. */
  template?: StarterTemplateId;
  body?: string;
  onePerFamily?: boolean;
  /** The numbers that were unticked. */
  leftOut?: string[];
  /** Missing while the draft is as the app made it, with nothing of its author's to keep. */
  edited?: true;
}

export interface TextDrafts {
  drafts: TextDraft[];
  /** Gives the new draft's id. */
  begin: (draft: Omit<TextDraft, "id">) => string;
  change: (changes: Partial<TextDraft> & { id: string }) => void;
  discard: (id: string) => Promise<void>;
}

/** This member's unsent texts, which stay on this device. */
export function useTextDrafts(): TextDrafts {
  const [drafts = [], store] = useRemembered<TextDraft[]>("textDrafts");
  return {
    drafts,
    begin(draft) {
      const id = newId();
      void store([{ ...draft, id }, ...drafts.filter((it) => it.edited)]);
      return id;
    },
    change: (changes) => void store(withChanged(drafts, { ...changes, edited: true })),
    discard: (id) => store(withRemoved(drafts, id)),
  };
}
