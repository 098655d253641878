import { useCareHistoryQuery, useSetup } from "@lambkin/api";
import type { CareChange, Person } from "@lambkin/contract";
import { careFieldNames, dateIn, formatDay, formatTime } from "@lambkin/domain";
import { Avatar, EmptyState, Loaded, Row, Rows, Sheet, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { careLooks } from "../../components/care-badges";
import { useClock } from "../../components/use-clock";

function Change({
  change: { field, before, after, memberId, changedAt },
}: {
  change: CareChange;
}): ReactElement {
  const { nameOf } = useSetup();
  const { today, timezone } = useClock();
  const verb = after ? (before ? "changed" : "added") : "removed";
  const when = `${formatDay(dateIn(timezone, changedAt), today)}, ${formatTime(changedAt, timezone)}`;
  return (
    <Row
      title={`${careFieldNames[field]} ${verb}`}
      detail={`${memberId ? nameOf(memberId) : "The family, at a kiosk"} · ${when}`}
      leading={<Avatar {...careLooks[field]} />}
    >
      {after ? <Text>{after}</Text> : null}
      {before ? <Text variant="small">{`Was: ${before}`}</Text> : null}
    </Row>
  );
}

export function CareHistorySheet({ kid, onClose }: { kid: Person; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Care note history" onClose={onClose}>
      <Loaded query={useCareHistoryQuery(kid.id)}>
        {({ items }) =>
          items.length > 0 ? (
            <Rows>
              {items.map((change) => (
                <Change key={change.id} change={change} />
              ))}
            </Rows>
          ) : (
            <EmptyState
              title="No changes yet"
              message={`Each change to ${kid.first}'s allergies or special needs is kept here, with who made it.`}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
