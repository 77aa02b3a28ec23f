import { create } from "zustand";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useConfirmStore = create<ConfirmState>(() => ({ question: null }));

/** Asks in a sheet. Closing the sheet is a no. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      if (useConfirmStore.getState().question?.answer === answer) {
        useConfirmStore.setState({ question: null });
      }
      resolve(confirmed);
    };
    useConfirmStore.setState({ question: { ...question, answer } });
  });
}
