import { useDeleteGroupMutation, useMay, type GroupView } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { confirm, GoBackContext, MenuButton } from "@lambkin/ui";
import { useContext, useState, type ReactNode } from "react";
import { useNavigator } from "../../navigation/screens";
import { ManagedGroupSheet } from "./managed-group-sheet";

export function GroupMenu({ group, onReport }: { group: GroupView; onReport: () => void }): ReactNode {
  const navigator = useNavigator();
  const goBack = useContext(GoBackContext);
  const deleteGroup = useDeleteGroupMutation();
  const [renaming, setRenaming] = useState(false);
  const { id: groupId, name, checklist } = group;

  async function remove(): Promise<void> {
    const ticks =
      checklist.length > 0 ? `, with its ${counted(checklist.length, "checklist item")} and all ticks` : "";
    const message = `The group will go${ticks}. Everyone in it stays in Families.`;
    if (!(await confirm({ title: `Delete ${name}?`, message, yes: "Delete", danger: true }))) return;
    goBack?.();
    await deleteGroup({ id: groupId });
  }

  if (!useMay("updateGroup")) return null;
  return (
    <>
      <MenuButton
        title={name}
        items={[
          group.kind === "smart"
            ? {
                label: "Edit name and rules",
                icon: "create-outline",
                onPress: () => navigator.navigate("EditGroup", { groupId }),
              }
            : { label: "Rename", icon: "create-outline", onPress: () => setRenaming(true) },
          {
            label: "Announce on the portal",
            icon: "megaphone-outline",
            onPress: () => navigator.navigate("NewAnnouncement", { groupId }),
          },
          group.members.length > 0 && { label: "Export report", icon: "share-outline", onPress: onReport },
          { label: "Delete group", icon: "trash-outline", danger: true, onPress: remove },
        ]}
      />
      {renaming && <ManagedGroupSheet group={group} onClose={() => setRenaming(false)} />}
    </>
  );
}
