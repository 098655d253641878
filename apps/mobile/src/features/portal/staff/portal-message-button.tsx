import { useMay } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { Button } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/screens";

export function PortalMessageButton({ parent }: { parent: Person }): ReactNode {
  const navigator = useNavigator();
  if (!useMay("messageParent") || parent.portal === "off") return null;
  const open = (): void => navigator.navigate("Thread", { parentId: parent.id });
  return (
    <Button
      variant="quiet"
      size="small"
      icon="chatbubbles-outline"
      label="Portal message"
      className="grow"
      onPress={open}
    />
  );
}
