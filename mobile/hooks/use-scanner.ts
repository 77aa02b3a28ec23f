import { createSightingFilter } from "@event-organizer/door";
import { useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { signalBanner } from "@/services/feedback";
import { getDoor } from "@/stores/door";
import { type Banner, bannerFor } from "@/utils/banner";
import { useEvent } from "./use-event";

export interface LastScan {
  banner: Banner;
  at: string;
  guestId: string | null;
}

export interface Scanner {
  /** A store of its own, so that a scan renders the banner and nothing else. */
  last: StoreApi<LastScan | null>;
  submit: (text: string) => void;
  /** For the camera, which repeats a code for as long as it sees it. */
  sight: (text: string) => void;
}

function createScanner(eventId: string): Scanner {
  const door = getDoor();
  const last = createStore<LastScan | null>(() => null);
  const isNewSighting = createSightingFilter();

  async function submit(text: string): Promise<void> {
    const outcome = await door.scan(eventId, text);
    const state = door.getState();
    const event = state.events?.find(({ id }) => id === eventId);
    if (!event) return;
    const now = door.now();
    const banner = bannerFor(outcome, { event, state, now });
    const guestId = outcome.kind === "verdict" ? (outcome.ticket?.guestId ?? null) : null;
    last.setState({ banner, at: now, guestId }, true);
    signalBanner(banner);
  }

  return {
    last,
    submit: (text) => void submit(text),
    sight(text) {
      if (isNewSighting(text, Date.now())) void submit(text);
    },
  };
}

/** The same object for the screen's life: the web camera keeps the first callback it is given. */
export function useScanner(): Scanner {
  const { id } = useEvent();
  return useState(() => createScanner(id))[0];
}
