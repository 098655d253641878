import { useCareHistoryQuery, useSetup } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { bothNotes, careFieldNames, formatAgo, limits, type CareEdit, type CareField } from "@lambkin/domain";
import { Button, Callout, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "./use-clock";

function Version({ by, note }: { by: string; note: string | null }): ReactElement {
  return (
    <View className="gap-0.5 rounded-field border border-line bg-card p-3">
      <Text variant="caps">{by}</Text>
      <Text color={note ? "ink" : "soft"}>{note ?? "Removed the note"}</Text>
    </View>
  );
}

export interface CareConflictProps {
  /** As the server has them now. */
  person: Person;
  field: CareField;
  mine: string | null;
  /** Given an edit that starts from the saved note. */
  onSettle: (edit: CareEdit) => unknown;
}

/** Two people changed one care note. Both versions are shown whole, and a person decides. */
export function CareConflict({ person, field, mine, onSettle }: CareConflictProps): ReactElement {
  const { nameOf } = useSetup();
  const { now, timezone } = useClock();
  const theirs = person[field];
  const change = useCareHistoryQuery(person.id).data?.items.find(
    (it) => it.field === field && it.after === theirs,
  );
  const by = change?.memberId && `${nameOf(change.memberId)}, ${formatAgo(change.changedAt, now, timezone)}`;
  const combined = theirs && mine && bothNotes(theirs, mine);
  const choice = (label: string, to: string | null, variant: "main" | "quiet" = "quiet"): ReactElement => (
    <Button
      {...{ label, variant }}
      size="small"
      className="grow"
      onPress={() => onSettle({ from: theirs, to })}
    />
  );

  return (
    <View role="group" aria-label={`${careFieldNames[field]}: two versions`} className="gap-2">
      <Callout
        tone="honey"
        icon="git-compare"
        lead={`${careFieldNames[field]}:`}
        text={`${person.first}'s note was changed in the meantime. Which is right?`}
      />
      <Version by={by ? `Theirs · ${by}` : "Theirs"} note={theirs} />
      <Version by="Yours" note={mine} />
      <View className="flex-row flex-wrap gap-2">
        {choice("Keep theirs", theirs)}
        {choice("Keep mine", mine)}
        {combined && combined.length <= limits.note ? choice("Keep both", combined, "main") : null}
      </View>
    </View>
  );
}
