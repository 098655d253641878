import { Avatar, EmptyState, Row, Rows } from "@lambkin/ui";
import type { ReactElement } from "react";
import { firePush, usePushes } from "../local-push";

export function PushPanel(): ReactElement {
  const pushes = usePushes();
  if (pushes.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No pushes yet"
        message="Sign in here as the parent, then send an announcement from a second device."
      />
    );
  }
  return (
    <Rows>
      {pushes.map(({ title, message, path }, index) => (
        <Row
          key={pushes.length - index}
          title={title}
          detail={message}
          leading={<Avatar icon="notifications" tone="clay" />}
          onPress={() => firePush({ path, tapped: true })}
        />
      ))}
    </Rows>
  );
}
