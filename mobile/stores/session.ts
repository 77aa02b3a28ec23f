import type { User } from "@event-organizer/core";
import { create } from "zustand";

interface SessionState {
  /** Null while signed out. */
  user: User | null;
  demo: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ user: null, demo: false }));
