import { useOutbox, useUnlockKioskMutation } from "@lambkin/api";
import { Avatar, Button, Callout, Row, Rows } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useEmptyOutbox } from "../../../components/use-empty-outbox";
import { useVisit } from "../visit";

export const leaderPages = {
  reprint: { title: "Reprint tags", detail: "With the same claim code", icon: "pricetags-outline" },
  event: { title: "Switch event", detail: "It opens at once", icon: "calendar-outline" },
  printer: { title: "Printer", detail: "Pair, choose labels or test", icon: "print-outline" },
} as const;

export type LeaderPage = keyof typeof leaderPages;

export function LeaderMenu({ onOpen }: { onOpen: (page: LeaderPage) => void }): ReactElement {
  const { entries, retry } = useOutbox();
  const emptyOutbox = useEmptyOutbox();
  const unlock = useUnlockKioskMutation();
  const isVisitDone = useVisit((visit) => visit.step.name === "done");
  return (
    <>
      {entries.map(
        (entry) =>
          entry.refusal && (
            <Callout
              key={entry.id}
              tone="alarm"
              icon="alert-circle"
              lead={`${entry.label}:`}
              text={entry.refusal.detail}
            >
              <Button
                variant="onTint"
                size="small"
                label="Send again"
                className="self-start"
                onPress={() => retry(entry)}
              />
            </Callout>
          ),
      )}
      <Rows>
        {!isVisitDone && (
          <Row
            title="Admit to a full room"
            detail="For this family only. It is recorded."
            leading={<Avatar icon="enter-outline" tone="honey" />}
            onPress={() => useVisit.setState({ overrideCapacity: true, leaderIn: false })}
          />
        )}
        {Object.entries(leaderPages).map(([page, { title, detail, icon }]) => (
          <Row
            key={page}
            {...{ title, detail }}
            leading={<Avatar icon={icon} tone="plain" />}
            onPress={() => onOpen(page as LeaderPage)}
          />
        ))}
        <Row
          title="Leave kiosk mode"
          detail="Goes to sign-in"
          leading={<Avatar icon="lock-open-outline" tone="clay" />}
          onPress={async () => (await emptyOutbox()) && unlock()}
        />
      </Rows>
    </>
  );
}
