import { hasUserContent, useTextDrafts, useTextRuns } from "@lambkin/api";
import { formatRunProgress, isRunIncomplete } from "@lambkin/domain";
import { confirm } from "@lambkin/ui";

/** Signing out wipes drafts and runs. Resolves to true if there are none or the user agrees to lose them. */
export function useConfirmTextDiscard(): () => Promise<boolean> {
  const runs = useTextRuns().filter(isRunIncomplete);
  const drafts = useTextDrafts().filter(hasUserContent);
  return async () => {
    const labels = [
      ...runs.map((run) => `• ${run.label}: ${formatRunProgress(run)}`),
      ...drafts.map(({ audience }) => (audience ? `• ${audience.label}: a draft` : "• A draft")),
    ];
    if (labels.length === 0) return true;
    return confirm({
      title: "Discard your unsent texts?",
      message: `These are saved only on this device. You can finish them under Messages.\n\n${labels.join("\n")}`,
      yes: "Discard",
      no: "Keep them",
      danger: true,
    });
  };
}
