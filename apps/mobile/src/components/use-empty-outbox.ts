import { useOutbox } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { confirm } from "@lambkin/ui";
import { useConfirmTextDiscard } from "./use-confirm-text-discard";

/** Resolves to true if no outbox entry or text is unsent, or the user agrees to lose them. It discards nothing. */
export function useConfirmOutboxDiscard(): () => Promise<boolean> {
  const { entries } = useOutbox();
  const confirmTextDiscard = useConfirmTextDiscard();
  return async () => {
    if (!(await confirmTextDiscard())) return false;
    if (entries.length === 0) return true;
    const labels = entries.slice(0, 5).map((entry) => `• ${entry.label}`);
    return confirm({
      title: `Discard ${counted(entries.length, "unsent change")}?`,
      message: `These are saved only on this device. To keep them, get back online first.\n\n${labels.join("\n")}`,
      yes: "Discard",
      no: "Keep them",
      danger: true,
    });
  };
}

/** For signing out, locking and unlocking. Resolves to true once nothing is waiting, or a person chose to discard it. */
export function useEmptyOutbox(): () => Promise<boolean> {
  const { entries, discard } = useOutbox();
  const confirmOutboxDiscard = useConfirmOutboxDiscard();
  return async () => {
    const confirmed = await confirmOutboxDiscard();
    if (confirmed) await discard(entries);
    return confirmed;
  };
}
