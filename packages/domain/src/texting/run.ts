import { chunk, union } from "es-toolkit";
import type { Instant } from "../time";
import { recipientsOf, type PhoneBook, type SkipReason, type Textable } from "./audience";
import type { TextDraftContent } from "./draft";
import type { TextOutcome } from "./log";
import type { PersonalText } from "./personal-texts";

export type StepOutcome = TextOutcome | "skipped";

/** One opening of the composer: a personal text, or a group text. */
export interface RunStep {
  to: { phone: string; parentId: string; kidIds: string[] }[];
  body: string;
  outcome?: StepOutcome;
}

/** A composer that was asked to open and hasn't answered. */
export interface Opening {
  index: number;
  at: Instant;
  /** One for each of the step's parents. Chosen beforehand, so that logging it twice adds nothing. */
  logIds: string[];
}

/** Texts that go out one after another. It is stored at every step, so it outlives the app. */
export interface TextingRun {
  id: string;
  label: string;
  /** The draft that `steps` was computed from, with its merge fields. */
  draft: TextDraftContent;
  steps: RunStep[];
  /** Those who had no text to begin with. The summary names them, so that somebody can call. */
  unreached: { personId: string; reason: SkipReason }[];
  opening?: Opening;
  /** The step that was last dealt with. */
  previous?: number;
  stopped?: boolean;
}

/** Above this many numbers, some carriers drop recipients from a group text. */
export const safeGroupSize = 10;

/** One text gives a personal step, and several a group text. */
export function stepFor(texts: readonly PersonalText[]): RunStep {
  const to = texts.flatMap(({ phone, parents, kids }) =>
    parents.map((parent) => ({ phone, parentId: parent.id, kidIds: kids.map((kid) => kid.id) })),
  );
  return { to, body: texts[0]?.body ?? "" };
}

/** Of even size, so that 11 numbers are 6 and 5, not 10 and one parent alone. */
export function inBatches(texts: readonly PersonalText[]): RunStep[] {
  const batches = Math.ceil(texts.length / safeGroupSize);
  return chunk(texts, Math.ceil(texts.length / batches)).map(stepFor);
}

function isStepTexted({ outcome }: Pick<RunStep, "outcome">): boolean {
  return outcome === "sent" || outcome === "opened";
}

/** Counts the pending, skipped and cancelled steps. */
export function countUnsentSteps({ steps }: TextingRun): number {
  return steps.filter((step) => !isStepTexted(step)).length;
}

export function isRunIncomplete(run: TextingRun): boolean {
  return run.opening !== undefined || countUnsentSteps(run) > 0;
}

/** "12 of 14 texted". */
export function formatRunProgress(run: TextingRun): string {
  return `${run.steps.filter(isStepTexted).length} of ${run.steps.length} texted`;
}

/** The draft of `run`, with every phone that was already texted deselected. */
export function createRemainderDraft({ draft, steps }: TextingRun): TextDraftContent {
  const textedPhones = steps.filter(isStepTexted).flatMap((step) => step.to.map(({ phone }) => phone));
  return { ...draft, excludedPhones: union(draft.excludedPhones ?? [], textedPhones) };
}

/** The step in doubt, or else the first that is still to do. Undefined once there is neither. */
export function positionOf({ opening, steps }: TextingRun): number | undefined {
  const index = opening?.index ?? steps.findIndex((step) => !step.outcome);
  return index < 0 ? undefined : index;
}

export function withStep(
  run: TextingRun,
  index: number,
  change: (step: RunStep) => Partial<RunStep>,
): TextingRun {
  return { ...run, steps: run.steps.map((step, at) => (at === index ? { ...step, ...change(step) } : step)) };
}

/** Cancelling a second try doesn't unsend the first. */
export function withOutcome(run: TextingRun, index: number, outcome: StepOutcome): TextingRun {
  const settled = withStep(run, index, (step) =>
    isStepTexted(step) && outcome !== "sent" ? {} : { outcome },
  );
  return { ...settled, previous: index };
}

/** Takes the run up again. Those never reached come first; after them, the skipped and cancelled get another turn. */
export function resumed(run: TextingRun): TextingRun {
  if (positionOf(run) !== undefined) return { ...run, stopped: false };
  const steps = run.steps.map((step) => (isStepTexted(step) ? step : { ...step, outcome: undefined }));
  return { ...run, steps, stopped: false, previous: undefined };
}

/** A run may be resumed days later, after a parent was barred, asked for no texts or changed their number. */
export function isStillAllowed({ to }: RunStep, book: PhoneBook<Textable>): boolean {
  const choice = { parentIds: to.map((it) => it.parentId), kidIds: to.flatMap((it) => it.kidIds) };
  const kidsAt = new Map(recipientsOf(choice, book).recipients.map(({ phone, kids }) => [phone, kids]));
  return to.every(({ phone, kidIds }) => {
    const kids = kidsAt.get(phone);
    return kids !== undefined && kidIds.every((id) => kids.some((kid) => kid.id === id));
  });
}
