import { useTextSender, type Directory } from "@lambkin/api";
import { isStillAllowed, type RunStep, type TextingRun } from "@lambkin/domain";
import { Button, confirm, Row, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { OutcomeBadge } from "../outcome-badge";
import { useAddressee } from "../use-addressee";

export interface StepRowProps {
  run: TextingRun;
  index: number;
  step: RunStep;
  directory: Directory;
}

/** How one text of a run went, with a way to open it again. */
export function StepRow({ run, index, step, directory }: StepRowProps): ReactElement {
  const sender = useTextSender();
  const addressee = useAddressee()(step.to.map((it) => it.parentId));

  async function again(): Promise<void> {
    if (!isStillAllowed(step, directory))
      return toast("Their record has changed. Write a new text.", "alarm");
    const question = {
      title: `Text ${addressee.title} again?`,
      message: "This one was sent.",
      yes: "Text again",
    };
    if (step.outcome === "sent" && !(await confirm(question))) return;
    if ((await sender.open(run.id, index)) === "failed") toast("That text didn't go. Try again.", "alarm");
  }

  return (
    <Row
      {...addressee}
      detail={
        <OutcomeBadge outcome={step.outcome ?? (run.opening?.index === index ? "unsure" : "waiting")} />
      }
      trailing={
        step.outcome &&
        !run.opening && (
          <Button
            variant="outline"
            size="small"
            label={step.outcome === "skipped" ? "Text" : "Again"}
            onPress={again}
          />
        )
      }
    />
  );
}
