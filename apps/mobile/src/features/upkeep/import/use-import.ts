import { explainFailure, isRefusal, useDevice, useImportPeopleMutation } from "@lambkin/api";
import {
  fileTooLarge,
  packColumnChoices,
  type ColumnChoices,
  type DateOrder,
  type ImportReport,
} from "@lambkin/contract";
import { limits } from "@lambkin/domain";
import { useRef, useState } from "react";

export interface Answers {
  sheet?: number;
  dateOrder?: DateOrder;
  columns: ColumnChoices;
}

/** A file, what has been answered about it, and what the server makes of the two. */
export interface Draft {
  name: string;
  bytes: Uint8Array;
  answers: Answers;
  report: ImportReport;
}

export interface ImportFlow {
  draft: Draft | undefined;
  working: "reading" | "saving" | undefined;
  failure: string | undefined;
  pick: () => Promise<void>;
  answer: (answers: Partial<Answers>) => Promise<void>;
  commit: () => Promise<void>;
}

const noAnswer =
  "The server didn't answer. Once you're back online, import again: the same file never adds anyone twice.";

/** The server keeps nothing between steps: each one sends the file again, with the answers so far. */
export function useImport(): ImportFlow {
  const { files } = useDevice();
  const importPeople = useImportPeopleMutation();
  const [{ draft, working, failure }, setState] = useState<
    Partial<Pick<ImportFlow, "draft" | "working" | "failure">>
  >({});
  const latest = useRef<object>(undefined);

  async function send(next: Omit<Draft, "report">, commit = false): Promise<void> {
    const { bytes, answers } = next;
    const before = draft?.bytes === bytes ? draft : undefined;
    latest.current = next;
    setState({ draft: before && { ...before, answers }, working: commit ? "saving" : "reading" });
    try {
      const report = await importPeople({
        ...answers,
        columns: packColumnChoices(answers.columns),
        bytes,
        commit,
      });
      if (latest.current === next) setState({ draft: { ...next, report } });
    } catch (error) {
      const reason = commit && !isRefusal(error) ? noAnswer : explainFailure(error);
      if (latest.current === next) setState({ draft: before, failure: reason });
    }
  }

  return {
    draft,
    working,
    failure,
    pick: async () => {
      const file = await files.pick();
      if (!file) return;
      if (file.size > limits.importBytes) setState({ failure: fileTooLarge });
      else await send({ name: file.name, bytes: await file.read(), answers: { columns: {} } });
    },
    answer: async (answers) => draft && send({ ...draft, answers: { ...draft.answers, ...answers } }),
    commit: async () => draft && send(draft, true),
  };
}
