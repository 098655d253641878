import { useMay, useTextDraftActions, type GroupView } from "@lambkin/api";
import type { StarterTemplateId, TextAudience } from "@lambkin/domain";
import { useNavigator } from "../navigation/screens";

export interface TextRequest extends TextAudience {
  template?: StarterTemplateId;
  body?: string;
}

/** Opens a new text to the parents that a screen chose. Undefined where this member may not text. */
export function useTextParents(): ((request: TextRequest) => void) | undefined {
  const navigator = useNavigator();
  const { createDraft } = useTextDraftActions();
  if (!useMay("logText")) return undefined;
  return ({ template, body, ...audience }) => {
    const draftId = createDraft({ audience, audienceChosenAt: new Date().toISOString(), template, body });
    navigator.navigate("NewText", { draftId });
  };
}

/** A group's text starts from its kids where it can, so that a barred or missing parent shows as skipped. */
export function textAudienceOf({ name, kind, audience, kidIds, parentIds }: GroupView): TextAudience {
  return kind === "managed" && audience === "parents" ? { label: name, parentIds } : { label: name, kidIds };
}
