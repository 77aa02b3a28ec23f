import { createStore, type StoreApi } from "zustand";
import { Keystrokes, PAUSE_MS } from "@/utils/keystrokes";
import { codeToScan, plainScan, type TicketList } from "./typed-code";

/** Long enough for a scanner's next key, so that a scan starts no search and covers no camera. */
const SEARCH_AFTER_MS = 50;
/** One Latin letter is more likely a stray key than a search. */
const STRAY_KEY = /^[ -~]?$/;

interface FinderState {
  /** What to show matches for, or nothing. */
  query: string;
  hasText: boolean;
  /** Rises when the field has to empty itself. */
  clears: number;
}

/** What the Scanner's one field does with the keys of a person and of a scanner that types. */
export interface Finder {
  state: StoreApi<FinderState>;
  changed(text: string): void;
  /** Before `changed`, where a key's position is known. */
  pressed(usCharacter: string): void;
  /** Whether a scanner is typing just now. */
  isMidScan(): boolean;
  enter(): void;
  clear(): void;
}

export function createFinder(list: TicketList, scan: (code: string) => void): Finder {
  const state = createStore<FinderState>(() => ({ query: "", hasText: false, clears: 0 }));
  const keystrokes = new Keystrokes();
  let timers: ReturnType<typeof setTimeout>[] = [];
  /** Counts the field's changes, so that a look-up knows whether its text is still there. */
  let edition = 0;
  let scannedEdition = -1;
  let lookUps = Promise.resolve();

  function stopTimers(): void {
    timers.forEach(clearTimeout);
    timers = [];
  }

  function search(): void {
    const text = keystrokes.read().whole.text.trim();
    state.setState({ query: STRAY_KEY.test(text) ? "" : text, hasText: text !== "" });
  }

  function clear(): void {
    stopTimers();
    keystrokes.clear();
    edition++;
    state.setState(({ clears }) => ({ query: "", hasText: false, clears: clears + 1 }));
  }

  function finish(isEntered: boolean): void {
    stopTimers();
    const typing = keystrokes.read();
    const plain = plainScan(typing);
    if (plain) {
      clear();
      return scan(plain);
    }
    if (isEntered) keystrokes.endBurst();
    const asked = edition;

    async function lookUp(): Promise<void> {
      // The LF of a scanner's CR LF comes before its code has been looked up.
      if (scannedEdition === asked) return;
      const found = await codeToScan(typing, isEntered, list);
      // A code that was mistyped by hand stays, to be corrected.
      const isDone = found !== null && (found.isOnList || typing.isScanner);
      if (isDone) scannedEdition = asked;
      if (edition === asked) (isDone ? clear : search)();
      if (found) scan(found.code);
    }
    // If the list cannot be read, the matches say so.
    lookUps = lookUps.then(lookUp).catch(search);
  }

  return {
    state,
    changed(text) {
      stopTimers();
      edition++;
      keystrokes.changed(text, performance.now());
      timers.push(setTimeout(() => finish(false), PAUSE_MS));
      if (!keystrokes.read().isScanner) timers.push(setTimeout(search, SEARCH_AFTER_MS));
    },
    pressed: (usCharacter) => keystrokes.pressed(usCharacter, performance.now()),
    isMidScan: () => timers.length > 0 && keystrokes.read().isScanner,
    enter: () => finish(true),
    clear,
  };
}
