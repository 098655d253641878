import { inBatches, safeGroupSize, stepFor, type PersonalText, type RunStep } from "@lambkin/domain";
import { Button, Callout, Sheet } from "@lambkin/ui";
import type { ReactElement } from "react";
import { TextCard } from "../text-card";

export interface GroupTextSheetProps {
  texts: readonly PersonalText[];
  onSend: (steps: RunStep[]) => Promise<void>;
  onClose: () => void;
}

export function GroupTextSheet({ texts, onSend, onClose }: GroupTextSheetProps): ReactElement {
  const together = stepFor(texts);
  const batches = texts.length > safeGroupSize ? inBatches(texts) : undefined;
  return (
    <Sheet
      title="One group text"
      onClose={onClose}
      footer={
        <>
          {batches && <Button label={`Send in ${batches.length} batches`} onPress={() => onSend(batches)} />}
          <Button
            variant={batches ? "quiet" : "main"}
            label={`Send to all ${texts.length} at once`}
            onPress={() => onSend([together])}
          />
        </>
      }
    >
      <Callout
        tone="care"
        icon="eye"
        text="Everyone will see each other's numbers, and each other's replies."
      />
      {batches && (
        <Callout
          tone="honey"
          icon="warning"
          text={`With more than ${safeGroupSize} numbers, carriers may drop some without telling you. Batches are safer.`}
        />
      )}
      <TextCard step={together} />
    </Sheet>
  );
}
