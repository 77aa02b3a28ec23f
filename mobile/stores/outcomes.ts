import { create } from "zustand";
import { useSessionStore } from "./session";

export interface OpenOutcome {
  id: number;
  /** What was asked for, such as "the refund to Ada". */
  what: string;
  stop: () => void;
  isOverdue: boolean;
}

/** The changes that were sent to the server and have no answer yet. */
export const useOutcomeStore = create<{ open: OpenOutcome[] }>(() => ({ open: [] }));

// Nothing is repeated in another user's name.
useSessionStore.subscribe((now, before) => {
  if (now.user?.id === before.user?.id) return;
  for (const { stop } of useOutcomeStore.getState().open) stop();
});

let lastId = 0;

/** Returns the function that closes it. */
export function openOutcome(what: string, stop: () => void, overdueAfterMs: number): () => void {
  const id = ++lastId;
  const change = (edit: (open: OpenOutcome[]) => OpenOutcome[]): void =>
    useOutcomeStore.setState(({ open }) => ({ open: edit(open) }));
  change((open) => [...open, { id, what, stop, isOverdue: false }]);
  const timer = setTimeout(
    () => change((open) => open.map((one) => (one.id === id ? { ...one, isOverdue: true } : one))),
    overdueAfterMs
  );
  return () => {
    clearTimeout(timer);
    change((open) => open.filter((one) => one.id !== id));
  };
}
