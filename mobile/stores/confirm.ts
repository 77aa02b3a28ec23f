import { Platform } from "react-native";
import { create } from "zustand";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A third answer, which also counts as a no. */
  other?: { label: string; onPress: () => void };
}

interface ConfirmState {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

/** iOS shows no sheet while the last is still leaving, and React Native does not try again. */
const SHEET_GONE_MS = 150;

export const useConfirmStore = create<ConfirmState>(() => ({ question: null }));

/** Asks in a sheet. Closing the sheet is a no. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      if (useConfirmStore.getState().question?.answer === answer) {
        useConfirmStore.setState({ question: null });
      }
      if (Platform.OS === "ios") setTimeout(() => resolve(confirmed), SHEET_GONE_MS);
      else resolve(confirmed);
    };
    useConfirmStore.setState({ question: { ...question, answer } });
  });
}
