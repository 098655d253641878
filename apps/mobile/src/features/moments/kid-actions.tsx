import type { Person } from "@lambkin/contract";
import { Button } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { MomentSheet } from "../../components/moment-sheet";
import { ConnectionSheet } from "./connections/connection-sheet";
import { useConnectableStaff } from "./connections/use-connectable-staff";

const look = { variant: "quiet", size: "small", className: "grow" } as const;

/** Add moment and Connect staff, for the line of buttons on a kid's page. */
export function KidActions({ kid }: { kid: Person }): ReactElement {
  const mayConnect = useConnectableStaff(kid.id).length > 0 && !kid.archived;
  const [open, setOpen] = useState<"moment" | "connection">();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Button {...look} icon="sparkles-outline" label="Add moment" onPress={() => setOpen("moment")} />
      {mayConnect && (
        <Button {...look} icon="link-outline" label="Connect staff" onPress={() => setOpen("connection")} />
      )}
      {open === "moment" && <MomentSheet kidId={kid.id} onClose={close} />}
      {open === "connection" && <ConnectionSheet kid={kid} onClose={close} />}
    </>
  );
}
