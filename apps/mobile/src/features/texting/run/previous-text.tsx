import type { Directory } from "@lambkin/api";
import type { TextingRun } from "@lambkin/domain";
import { Rows, Section } from "@lambkin/ui";
import type { ReactNode } from "react";
import { StepRow } from "./step-row";

export function PreviousText({ run, directory }: { run: TextingRun; directory: Directory }): ReactNode {
  const index = run.previous ?? -1;
  const step = run.steps[index];
  if (!step) return null;
  return (
    <Section title="Just before">
      <Rows>
        <StepRow {...{ run, index, step, directory }} />
      </Rows>
    </Section>
  );
}
