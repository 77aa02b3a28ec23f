import { SECOND } from "@event-organizer/core";
import { AppState } from "react-native";
import type { LiveContent, LiveDisplay } from "./display";

/** The place that the system keeps for the count: a Live Activity, or an ongoing notification. */
export interface LockScreen {
  /** Shows it, or brings it up to date. Rejects when the system refuses. */
  show(content: LiveContent): Promise<void>;
  /** Removes it, also one that an earlier run of the app left. */
  hide(): Promise<void>;
  /** Asks for whatever permission it needs. Only for a start by hand: it would cover a verdict. */
  ask?(): Promise<void>;
}

/** Android drops the updates of an app that sends more than a few a second, even its last. */
const PAUSE_MS = SECOND;

/**
 * Draws the latest content, one call at a time. What the system refuses goes to `fallback`, and is
 * tried again at the next change or return to the app: iOS starts an activity only in the
 * foreground, and ends it after eight hours.
 */
export function createSystemDisplay(lockScreen: LockScreen, fallback: LiveDisplay): LiveDisplay {
  let content: LiveContent | null = null;
  let mustHide = true;
  let isRefused = false;
  let isQueued = false;
  let turn = Promise.resolve();

  async function draw(): Promise<void> {
    isQueued = false;
    if (mustHide) {
      mustHide = false;
      await lockScreen.hide().catch(console.warn);
    }
    const shown = content;
    if (!shown) return;
    await lockScreen.show(shown).catch(() => {
      if (!content) return;
      if (isRefused) fallback.update(content.arrived, content.sold, content.detail);
      else fallback.start(content);
      isRefused = true;
    });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }

  function change(next: LiveContent | null): void {
    content = next;
    if (!isQueued) turn = turn.then(draw);
    isQueued = true;
  }

  AppState.addEventListener("change", () => change(content));
  change(null);
  return {
    start: change,
    update: (arrived, sold, detail) => change(content && { ...content, arrived, sold, detail }),
    end() {
      if (isRefused) fallback.end();
      isRefused = false;
      mustHide = true;
      change(null);
    },
  };
}
