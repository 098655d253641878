import { useMay } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { MenuButton } from "@lambkin/ui";
import { useState, type ReactNode } from "react";
import { CancelEventSheet } from "./event-forms/cancel-event-sheet";
import { DeleteEventSheet } from "./event-forms/delete-event-sheet";
import { EditEventSheet } from "./event-forms/edit-event-sheet";
import { useEventName } from "./use-event-name";

export interface EventMenuProps {
  event: MinistryEvent;
  onDeleted?: () => void;
}

export function EventMenu({ event, onDeleted }: EventMenuProps): ReactNode {
  const [sheet, setSheet] = useState<"edit" | "cancel" | "delete">();
  const name = useEventName()(event);
  if (!useMay("updateEvent")) return null;

  const sheetProps = { event, onClose: () => setSheet(undefined) };
  return (
    <>
      <MenuButton
        title={name}
        label={`Change ${name}`}
        items={[
          { label: "Edit event", icon: "create-outline", onPress: () => setSheet("edit") },
          {
            label: event.cancelled ? "Restore event" : "Cancel event",
            icon: event.cancelled ? "refresh-outline" : "ban-outline",
            onPress: () => setSheet("cancel"),
          },
          { label: "Delete event", icon: "trash-outline", danger: true, onPress: () => setSheet("delete") },
        ]}
      />
      {sheet === "edit" && <EditEventSheet {...sheetProps} />}
      {sheet === "cancel" && <CancelEventSheet {...sheetProps} />}
      {sheet === "delete" && <DeleteEventSheet {...sheetProps} onDeleted={onDeleted} />}
    </>
  );
}
