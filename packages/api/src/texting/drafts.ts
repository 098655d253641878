import { newId } from "@lambkin/device";
import type { TextDraftContent } from "@lambkin/domain";
import { syncAcrossTabs, useRemembered, useRememberedAccessor, withChanged, withRemoved } from "../core";

const storageKey = "textDrafts";
syncAcrossTabs(storageKey);

export interface TextDraft extends TextDraftContent {
  id: string;
  /** Undefined until the user changes what the app prefilled. */
  edited?: true;
}

export interface TextDraftActions {
  /** Returns the new draft's id, and deletes drafts without user content. */
  createDraft: (draft: Omit<TextDraft, "id">) => string;
  updateDraft: (changes: Partial<TextDraft> & { id: string }) => void;
  deleteDraft: (id: string) => Promise<void>;
}

/** False for a draft that is unedited or blank. */
export function hasUserContent({ edited, body, template }: TextDraft): boolean {
  const hasBody = body === undefined ? template !== undefined : body.trim() !== "";
  return edited === true && hasBody;
}

/** This member's unsent texts, which stay on this device. The caller re-renders on each keystroke in a draft. */
export function useTextDrafts(): TextDraft[] {
  return useRemembered<TextDraft[]>(storageKey)[0] ?? [];
}

export function useTextDraftActions(): TextDraftActions {
  const { getValue, setValue: setDrafts } = useRememberedAccessor<TextDraft[]>(storageKey);
  const getDrafts = (): TextDraft[] => getValue() ?? [];
  return {
    createDraft(draft) {
      const id = newId();
      void setDrafts([{ ...draft, id }, ...getDrafts().filter(hasUserContent)]);
      return id;
    },
    updateDraft: (changes) => void setDrafts(withChanged(getDrafts(), { ...changes, edited: true })),
    deleteDraft: (id) => setDrafts(withRemoved(getDrafts(), id)),
  };
}
