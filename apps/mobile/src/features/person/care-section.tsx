import { isEntryFor, useMay, useOutbox } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { Button, Card, Section, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CareNotes } from "../../components/care-badges";
import { UnsentCareConflict } from "../../components/unsent-care-conflict";
import { CareSheet } from "../families";
import { CareHistorySheet } from "./care-history-sheet";

export function CareSection({ kid }: { kid: Person }): ReactElement {
  const [sheet, setSheet] = useState<"history" | "edit">();
  const close = (): void => setSheet(undefined);
  const none = [!kid.allergies && "allergies", !kid.specialNeeds && "special needs"].filter(Boolean);
  const refusedEdit = useOutbox()
    .entries.filter((entry) => isEntryFor("updatePerson", entry))
    .find((entry) => entry.refusal && entry.input.id === kid.id);
  return (
    <Section
      title="Care notes"
      action={
        <View className="flex-row">
          <Button
            variant="text"
            size="small"
            label="History"
            aria-label="Care note history"
            onPress={() => setSheet("history")}
          />
          {useMay("updatePerson") && (
            <Button
              variant="text"
              size="small"
              label="Edit"
              aria-label="Edit care notes"
              onPress={() => setSheet("edit")}
            />
          )}
        </View>
      }
    >
      <Card className="gap-2">
        <CareNotes person={kid} />
        {none.length > 0 && (
          <Text variant="small" className="px-1">{`No ${none.join(" or ")} on record.`}</Text>
        )}
        {refusedEdit && <UnsentCareConflict entry={refusedEdit} />}
      </Card>
      {sheet === "history" && <CareHistorySheet kid={kid} onClose={close} />}
      {sheet === "edit" && <CareSheet kid={kid} onClose={close} />}
    </Section>
  );
}
