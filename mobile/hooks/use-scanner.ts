import type { Direction, Event, Ticket } from "@event-organizer/core";
import { createSightingFilter, isFrame, type ScanOutcome } from "@event-organizer/door";
import { useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { signalBanner } from "@/services/feedback";
import { createFinder, type Finder } from "@/services/finder";
import { createFrameReader, type FrameReader } from "@/services/frame-reader";
import type { TicketList } from "@/services/typed-code";
import { getDoor } from "@/stores/door";
import { useWalkUpStore, type WalkUp } from "@/stores/walk-up";
import { afterRecheck, type Banner } from "@/utils/banner";
import { bannerForAll, type DoorGate } from "@/utils/order";
import { hasReentry } from "@/utils/presence";
import { joinParts } from "@/utils/words";
import { useEvent, useOpenEvent } from "./use-event";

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
  frames: FrameReader;
  /** What the In/Out switch was last set to. `useGate` has what applies. */
  chosen: StoreApi<Direction>;
  turn: (direction: Direction) => void;
  /** For the camera, which repeats a code for as long as it sees it. */
  sight: (text: string) => void;
  /** By hand, in the direction that applies, with one banner for all of them. */
  checkIn: (tickets: readonly Ticket[]) => Promise<void>;
  /** Gives the banner of guests whom the till has checked in. */
  welcome: (walkUp: WalkUp) => void;
}

/** An organizer can take re-entry away during the night, and the switch goes with it. */
function directionAt(event: Event | undefined, chosen: Direction): Direction {
  return event && hasReentry(event) ? chosen : "in";
}

function createScanner(eventId: string): Scanner {
  const door = getDoor();
  const last = createStore<LastScan | null>(() => null);
  const chosen = createStore<Direction>(() => "in");
  const frames = createFrameReader((text) => door.takeFrame(eventId, text));
  // Or the last verdict would light up again when the hand-over makes way.
  frames.report.subscribe((report) => report && last.setState(null, true));
  const isNewSighting = createSightingFilter();
  const currentEvent = (): Event | undefined =>
    door.getState().events?.find(({ id }) => id === eventId);
  let banners = 0;

  function judge(text: string, manual: boolean): Promise<ScanOutcome> {
    const direction = directionAt(currentEvent(), chosen.getState());
    return door.scan(eventId, text, { manual, direction });
  }

  function show([first, ...others]: ScanOutcome[], sale?: string): void {
    const state = door.getState();
    const event = currentEvent();
    if (!event || !first) return;
    const now = door.now();
    const verdict = bannerForAll([first, ...others], { event, state, now });
    const banner = { ...verdict, detail: joinParts(sale, verdict.detail) };
    const guestId = first.kind === "verdict" ? (first.ticket?.guestId ?? null) : null;
    const number = ++banners;
    const scanId = first.kind === "verdict" && first.result === "ok" ? first.scanId : null;
    frames.makeWay();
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
    if (isFrame(text)) return frames.sight(text);
    void judge(text, false).then((outcome) => {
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

  const finder = createFinder(list, scan);
  finder.state.subscribe(({ query }) => query && frames.dismiss());

  return {
    last,
    finder,
    frames,
    chosen,
    turn(direction) {
      if (direction !== chosen.getState()) last.setState(null, true);
      chosen.setState(direction, true);
    },
    sight(text) {
      if (isFrame(text) || isNewSighting(text, Date.now())) scan(text);
    },
    welcome: ({ outcomes, detail }) => show(outcomes, detail),
    async checkIn(tickets) {
      show(await Promise.all(tickets.map(({ code }) => judge(code, true))));
    },
  };
}

/** The same object for the screen's life: the web camera keeps the first callback it is given. */
export function useScanner(): Scanner {
  const { id } = useEvent();
  const [scanner] = useState(() => createScanner(id));
  const walkUp = useWalkUpStore((state) => state.walkUp);
  useEffect(() => {
    if (!walkUp) return;
    useWalkUpStore.setState({ walkUp: null });
    scanner.welcome(walkUp);
  }, [scanner, walkUp]);
  return scanner;
}

/** Whether matches are shown. */
export function useIsSearching({ finder }: Scanner): boolean {
  return useStore(finder.state, ({ query }) => query !== "");
}

/** Which way this door lets guests through, and which ticket types. */
export function useGate({ chosen }: Scanner): DoorGate {
  const direction = directionAt(useEvent(), useStore(chosen));
  return { direction, entrance: useOpenEvent((open) => open.entrance) ?? null };
}
