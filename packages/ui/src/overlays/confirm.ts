import { create } from "zustand";

export interface Question {
  title: string;
  /** Names what will go. */
  message?: string;
  yes: string;
  no?: string;
  danger?: boolean;
}

interface Questions {
  asked?: Question & { answer: (yes: boolean) => void };
  /** The open layers, oldest first. iOS shows a dialog over a sheet only from inside that sheet. */
  hosts: string[];
}

export const useQuestions = create<Questions>(() => ({ hosts: [] }));

/** Closes the open dialog, if any. Its `confirm` call resolves to false. */
export function cancelConfirm(): void {
  useQuestions.getState().asked?.answer(false);
}

/** Our own dialog, since `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  cancelConfirm();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestions.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestions.setState({ asked: { ...question, answer } });
  });
}
