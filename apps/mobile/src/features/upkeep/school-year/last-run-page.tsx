import { useSetup, useUndoPromotionMutation } from "@lambkin/api";
import type { Promotion } from "@lambkin/contract";
import { counted, dateIn, formatDay } from "@lambkin/domain";
import { Button, confirm, EmptyState, Figures, Page, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";

export function LastRunPage({ last, onRepeat }: { last: Promotion; onRepeat: () => void }): ReactElement {
  const undoPromotion = useUndoPromotionMutation();
  const { nameOf } = useSetup();
  const { today, timezone } = useClock();
  const { id, moved, archived, undoable } = last;

  async function undo(): Promise<void> {
    const message = [
      `This puts ${counted(undoable, "kid")} back in last year's grade.`,
      archived > 0 && "Those who aged out come back from the archive.",
      moved > undoable && `It leaves ${counted(moved - undoable, "kid")} whose grade has been changed since.`,
    ];
    const agreed = await confirm({
      title: "Undo the move up?",
      message: message.filter(Boolean).join(" "),
      yes: "Undo it",
    });
    if (!agreed) return;
    const { restored } = await undoPromotion({ id });
    toast(`${counted(restored, "kid")} moved back`);
  }

  return (
    <Page narrow title="New school year">
      <View>
        <EmptyState
          icon="school-outline"
          tone="meadow"
          title="Grades have moved up"
          message={`${nameOf(last.memberId)} started this school year on ${formatDay(dateIn(timezone, last.ranAt), today)}.`}
        />
      </View>
      <Figures
        figures={[
          { label: "Moved up", value: moved - archived },
          { label: "Archived", value: archived },
        ]}
      />
      <Button variant="outline" icon="arrow-undo-outline" label="Undo" onPress={undo} />
      <Button variant="text" label="Move up again" onPress={onRepeat} />
    </Page>
  );
}
