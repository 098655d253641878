import { useMinistry } from "@lambkin/api";
import { formatAge, formatGrade, formatTime, isOver } from "@lambkin/domain";
import { Button, Row, Rows, Section } from "@lambkin/ui";
import { useDeferredValue, type ReactNode } from "react";
import { PersonAvatar } from "../../../components/person-avatar";
import type { KidStay, Roster } from "../roster";
import type { OpenSheet } from "../sheets/use-sheets";
import { formatStay } from "../stay-badges";
import { KidRow } from "./kid-row";

export interface KidListProps {
  roster: Roster;
  stays: KidStay[];
  open: OpenSheet;
}

const firstRenderRowCount = 20;

/** A large room draws one screenful first, and its other rows in a background render. */
function useRowLimit(): number {
  return useDeferredValue(Infinity, firstRenderRowCount);
}

export function KidsInRoom({ roster: { event, stage }, stays, open }: KidListProps): ReactNode {
  const { timezone } = useMinistry();
  const rowLimit = useRowLimit();
  if (stays.length === 0) return null;

  function detailOf({ kid: { grade, birthdate }, checkinAt }: KidStay): string {
    const level = grade === null ? birthdate && formatAge(birthdate, event.date) : formatGrade(grade);
    return [level, formatTime(checkinAt, timezone)].filter(Boolean).join(" · ");
  }

  return (
    <Section title={`${isOver(stage) ? "Not checked out" : "In the room"} · ${stays.length}`}>
      <Rows>
        {stays.slice(0, rowLimit).map((stay) => (
          <KidRow
            key={stay.id}
            stay={stay}
            detail={detailOf(stay)}
            onPress={() => open("kid", stay.id)}
            trailing={
              stage === "past" ? undefined : (
                <Button
                  variant="outline"
                  size="small"
                  label="Check out"
                  aria-label={`Check out: ${stay.name}`}
                  onPress={() => open("checkOut", stay.id)}
                />
              )
            }
          />
        ))}
      </Rows>
    </Section>
  );
}

export function CollectedKids({ stays, open }: KidListProps): ReactNode {
  const { timezone } = useMinistry();
  const rowLimit = useRowLimit();
  if (stays.length === 0) return null;
  return (
    <Section title={`Checked out · ${stays.length}`}>
      <Rows>
        {stays.slice(0, rowLimit).map((stay) => (
          <Row
            key={stay.id}
            title={stay.name}
            detail={formatStay(stay, timezone)}
            leading={<PersonAvatar person={stay.kid} />}
            onPress={() => open("kid", stay.id)}
          />
        ))}
      </Rows>
    </Section>
  );
}
