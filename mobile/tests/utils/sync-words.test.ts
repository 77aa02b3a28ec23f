import { syncWords } from "@/utils/sync-words";
import { sceneAt } from "../support/scene";

const short = { download: { loaded: 1005, total: 3005 } };

test.each([
  ["online", { freshness: "current" }, 0, "Up to date"],
  ["online", { freshness: "current" }, 2, "Sending"],
  ["online", { freshness: "unknown" }, 0, "Connecting, list from 21:04"],
  ["online", { freshness: "behind", ...short }, 0, "Downloading 1,005 of 3,005"],
  ["online", { freshness: "behind" }, 0, "Catching up"],
  ["offline", { freshness: "current" }, 0, "Offline, list from 21:04"],
  [
    "offline",
    { freshness: "unknown", ready: false, ...short },
    0,
    "Offline, 1,005 of 3,005 tickets",
  ],
  ["outdated", { freshness: "unknown" }, 0, "Update the app, list from 21:04"],
])("%s with %j and %i pending says %s", (link, open, pending, words) => {
  const scene = sceneAt("09T22:00:00", { link });
  Object.assign(scene.state.open, open);
  expect(syncWords(scene, pending)).toBe(words);
});
