import type { Provider, User } from "@event-organizer/core";
import { create } from "zustand";

interface SessionState {
  /** Null while signed out. */
  user: User | null;
  signingInWith: Provider | null;
  demo: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  signingInWith: null,
  demo: false,
}));
