import { Card, Icon, Text, useAnnouncement } from "@lambkin/ui";
import type { ReactNode } from "react";

/** Why nobody was released, too loud to miss at a busy door. */
export function Stop({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Card role="alert" tone="alarm" className="flex-row items-center gap-3">
      <Icon name="hand-left" color="alarm" size={26} />
      <Text variant="strong" color="alarm" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}
