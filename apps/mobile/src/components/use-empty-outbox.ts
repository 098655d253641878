import { useOutbox } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { confirm } from "@lambkin/ui";

/** For signing out, locking and unlocking. Resolves to true once nothing is waiting, or a person chose to discard it. */
export function useEmptyOutbox(): () => Promise<boolean> {
  const { entries, discard } = useOutbox();
  return async () => {
    if (entries.length === 0) return true;
    const named = entries.slice(0, 5).map((entry) => `• ${entry.label}`);
    const agreed = await confirm({
      title: `Discard ${counted(entries.length, "unsent change")}?`,
      message: ["These are saved only on this device. To keep them, get back online first.\n", ...named].join(
        "\n",
      ),
      yes: "Discard",
      no: "Keep them",
      danger: true,
    });
    if (agreed) await discard(entries);
    return agreed;
  };
}
