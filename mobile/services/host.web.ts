import { SECOND } from "@event-organizer/core";
import { askToKeepStorage, hasFileStorage } from "./browser-storage";
import { fetchFirstParts, fetchRemainingParts } from "./app-parts";
import type { Obstacle } from "./host";

/** A reload waits this long for the page before it to let go. */
const PATIENCE_MS = 1.5 * SECOND;

const NOT_SECURE: Obstacle = {
  title: "Open this page over HTTPS",
  message:
    "A browser allows the camera and offline storage only on an https:// address, or on localhost. Ask the organizer for the secure address, or use the phone app.",
};
const OTHER_TAB: Obstacle = {
  title: "Already open in another tab",
  message: "The app runs in one tab at a time. Use the other tab, or close it to carry on here.",
};
const NO_STORAGE: Obstacle = {
  title: "Open this page in a normal tab",
  message:
    "A private tab has no storage for tickets and scans. If this tab is not private, update the browser and allow it to keep this site's data.",
};

const forever = (): Promise<never> => new Promise(() => {});

/** The browser's SQLite file admits one tab. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request("door-database", () => {
      resolve();
      return forever();
    });
  });
}

/** A new release waits in the background and takes over here, before any door is open. */
async function takeNewRelease(): Promise<void> {
  // Private windows in some browsers have no service worker.
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    navigator.serviceWorker.addEventListener("controllerchange", () => location.reload());
    waiting.postMessage({ type: "SKIP_WAITING" });
  }
}

export async function claimHost(report: (obstacle: Obstacle) => void): Promise<void> {
  if (!isSecureContext) {
    report(NOT_SECURE);
    return forever();
  }
  if (!(await hasFileStorage())) {
    report(NO_STORAGE);
    return forever();
  }
  const timer = setTimeout(() => report(OTHER_TAB), PATIENCE_MS);
  await becomeOnlyTab();
  clearTimeout(timer);
  void askToKeepStorage();
  await takeNewRelease();
  await fetchFirstParts();
  void fetchRemainingParts();
}
