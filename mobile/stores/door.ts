import type { Door, DoorState } from "@event-organizer/door";
import { createStore, useStore } from "zustand";
import { showToast } from "./toast";

const store = createStore<{ door: Door; state: DoorState } | null>(() => null);

function opened<T>(value: T | null): T {
  if (!value) throw new Error("The phone's database is not open yet");
  return value;
}

/** Screens are shown only after this. */
export function attachDoor(door: Door): void {
  const publish = (): void => {
    const state = door.getState();
    const told = store.getState()?.state.open?.newRejectedUndos ?? 0;
    // The answer to an undo can come on any screen, and long after it was made.
    if ((state.open?.newRejectedUndos ?? 0) > told) {
      showToast("An undo was refused, so that check-in stands", "danger");
    }
    store.setState({ door, state });
  };
  door.subscribe(publish);
  publish();
}

export function getDoor(): Door {
  return opened(store.getState()).door;
}

/** The selector must return a part of the state or a primitive, never a new object. */
export function useDoorState<T>(select: (state: DoorState) => T): T {
  return useStore(store, (current) => select(opened(current).state));
}

/** Scans, undos and sales of every event that have not reached the server. */
export function usePendingTotal(): number {
  return useDoorState(({ queues }) => queues.reduce((total, queue) => total + queue.pending, 0));
}

export function usePending(eventId: string): number {
  return useDoorState(
    ({ queues }) => queues.find((queue) => queue.eventId === eventId)?.pending ?? 0
  );
}
