import type { Draft } from "@lambkin/contract";
import type { Texting } from "@lambkin/device";
import {
  isRunIncomplete,
  maxRecipientsPerLogRequest,
  resumed,
  withOutcome,
  withStep,
  type Opening,
  type TextOutcome,
  type TextingRun,
} from "@lambkin/domain";
import { chunk, isEqual, uniq, zipWith } from "es-toolkit";
import { createStore } from "zustand/vanilla";

interface Surroundings {
  texting: Pick<Texting, "compose">;
  newId: () => string;
  runs: () => TextingRun[];
  /** These two resolve once the device holds what they were given. */
  store: (runs: TextingRun[]) => Promise<void>;
  log: (text: Draft<"logText">) => Promise<void>;
}

/** `failed` is about the text that is next. An opening whose composer isn't `open` is in doubt. */
export type ComposerState = "open" | "failed" | undefined;

/** Takes runs through the phone's composer, one text at a time and only ever at a person's tap. */
export class TextSender {
  /** By run id. Kept in memory only, which is how a kill shows. */
  readonly composers = createStore<Record<string, ComposerState>>(() => ({}));

  constructor(private readonly around: Surroundings) {}

  /** Returns the run's id. Incomplete runs are kept, so that an urgent text can be sent during another run. */
  async begin(plan: Pick<TextingRun, "label" | "draft" | "steps" | "unreached">): Promise<string> {
    const { newId, runs, store } = this.around;
    const id = newId();
    await store([{ ...plan, id }, ...runs().filter(isRunIncomplete)]);
    return id;
  }

  /** Stores its place, opens the composer, and records the answer if one ever comes. */
  async open(runId: string, index: number): Promise<TextOutcome | "failed" | undefined> {
    const { texting, newId } = this.around;
    const run = this.find(runId);
    const step = run?.steps[index];
    if (!run || !step || run.opening) return undefined;

    const opening = { index, at: new Date().toISOString(), logIds: step.to.map(() => newId()) };
    this.composers.setState({ [runId]: "open" });
    try {
      await this.change(runId, (current) => ({ ...current, opening }));
    } catch (error) {
      // The in-memory run holds `opening` even when the write fails, but no composer will open.
      await this.settle(run, opening, undefined);
      throw error;
    }
    const answer = await texting.compose(uniq(step.to.map((it) => it.phone)), step.body);
    await this.settle(run, opening, answer === "failed" ? undefined : answer);
    if (answer === "failed" && !step.outcome) this.composers.setState({ [runId]: "failed" });
    return answer;
  }

  /** For a composer that never answers: its text is then in doubt, as after a kill. */
  stopWaiting(runId: string): void {
    this.composers.setState({ [runId]: undefined });
  }

  /** A person's word on the text in doubt. It is logged as opened, since the phone never said that it was sent. */
  async resolveDoubt(runId: string, went: boolean): Promise<void> {
    const run = this.find(runId);
    if (run?.opening) await this.settle(run, run.opening, went ? "opened" : undefined);
  }

  skip(runId: string, index: number): Promise<void> {
    this.stopWaiting(runId);
    return this.change(runId, (run) => withOutcome(run, index, "skipped"));
  }

  reword(runId: string, index: number, body: string): Promise<void> {
    return this.change(runId, (run) => withStep(run, index, () => ({ body })));
  }

  stop(runId: string): Promise<void> {
    this.stopWaiting(runId);
    return this.change(runId, (run) => ({ ...run, stopped: true }));
  }

  resume(runId: string): Promise<void> {
    return this.change(runId, resumed);
  }

  deleteRun(runId: string): Promise<void> {
    return this.around.store(this.around.runs().filter((run) => run.id !== runId));
  }

  /** The log comes first: a kill between the two asks about the text again, and loses nothing. */
  private async settle(run: TextingRun, opening: Opening, outcome: TextOutcome | undefined): Promise<void> {
    const { index, at, logIds } = opening;
    const step = run.steps[index];
    if (step && outcome) {
      const recipients = zipWith(step.to, logIds, ({ parentId, kidIds }, id) => ({ id, parentId, kidIds }));
      const entry = { runId: run.id, label: run.label, body: step.body, outcome, at };
      for (const batch of chunk(recipients, maxRecipientsPerLogRequest))
        await this.around.log({ ...entry, recipients: batch });
    }
    // A late answer may find the next composer already open.
    const current = isEqual(this.find(run.id)?.opening, opening);
    if (current) this.stopWaiting(run.id);
    await this.change(run.id, (now) => ({
      ...(outcome ? withOutcome(now, index, outcome) : now),
      opening: current ? undefined : now.opening,
    }));
  }

  private find(runId: string): TextingRun | undefined {
    return this.around.runs().find((run) => run.id === runId);
  }

  private change(runId: string, apply: (run: TextingRun) => TextingRun): Promise<void> {
    return this.around.store(this.around.runs().map((run) => (run.id === runId ? apply(run) : run)));
  }
}
