import type { Ticket } from "@event-organizer/core";
import { createSightingFilter, type ScanOutcome } from "@event-organizer/door";
import { useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { signalBanner } from "@/services/feedback";
import { createFinder, type Finder } from "@/services/finder";
import type { TicketList } from "@/services/typed-code";
import { getDoor } from "@/stores/door";
import { afterRecheck, type Banner } from "@/utils/banner";
import { bannerForAll } from "@/utils/order";
import { useEvent } from "./use-event";

export interface LastScan {
  /** Rises with each banner. */
  number: number;
  banner: Banner;
  at: string;
  guestId: string | null;
  /** Of a scan that stands, and so may yet be undone. */
  scanId: string | null;
}

export interface Scanner {
  /** A store of its own, so that a scan renders the banner and nothing else. */
  last: StoreApi<LastScan | null>;
  finder: Finder;
  /** For the camera, which repeats a code for as long as it sees it. */
  sight: (text: string) => void;
  /** By hand, with one banner for all of them. */
  checkIn: (tickets: readonly Ticket[]) => Promise<void>;
}

function createScanner(eventId: string): Scanner {
  const door = getDoor();
  const last = createStore<LastScan | null>(() => null);
  const isNewSighting = createSightingFilter();

  function show([first, ...others]: ScanOutcome[]): void {
    const state = door.getState();
    const event = state.events?.find(({ id }) => id === eventId);
    if (!event || !first) return;
    const now = door.now();
    const banner = bannerForAll([first, ...others], { event, state, now });
    const guestId = first.kind === "verdict" ? (first.ticket?.guestId ?? null) : null;
    const number = (last.getState()?.number ?? 0) + 1;
    const scanId = first.kind === "verdict" && first.result === "ok" ? first.scanId : null;
    last.setState({ number, banner, at: now, guestId, scanId }, true);
    signalBanner(banner);
  }

  async function recheck(text: string): Promise<void> {
    const shown = last.getState();
    const answer = await door.recheck(eventId, text);
    if (!shown || shown !== last.getState() || answer === "unanswered") return;
    last.setState({ ...shown, banner: afterRecheck(shown.banner, answer) }, true);
  }

  function scan(text: string): void {
    void door.scan(eventId, text).then((outcome) => {
      show([outcome]);
      // If it fails, the banner keeps the list's age.
      if (outcome.kind === "verdict" && outcome.result === "unknown") recheck(text).catch(() => {});
    });
  }

  const list: TicketList = {
    hasCode: async (code) => (await door.ticket(eventId, code)) !== null,
    countMatches: async (query) =>
      (await door.searchGuests(eventId, { query, filter: "all", limit: 2 })).guests.length,
  };

  return {
    last,
    finder: createFinder(list, scan),
    sight(text) {
      if (isNewSighting(text, Date.now())) scan(text);
    },
    async checkIn(tickets) {
      show(
        await Promise.all(tickets.map(({ code }) => door.scan(eventId, code, { manual: true })))
      );
    },
  };
}

/** The same object for the screen's life: the web camera keeps the first callback it is given. */
export function useScanner(): Scanner {
  const { id } = useEvent();
  return useState(() => createScanner(id))[0];
}

/** Whether matches are shown. */
export function useIsSearching({ finder }: Scanner): boolean {
  return useStore(finder.state, ({ query }) => query !== "");
}
