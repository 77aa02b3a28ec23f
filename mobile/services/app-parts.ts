import { useAppParts } from "@/stores/app-parts";
import { loadDecoder } from "./camera/decoder";
import { keepTrying } from "./keep-trying";

/** The files that the page preloads. SQLite and the icons would not ask twice for theirs. */
export async function fetchFirstParts(): Promise<void> {
  if (navigator.serviceWorker?.controller) return;
  const links = [...document.querySelectorAll<HTMLLinkElement>("link[rel=preload]")];
  await Promise.all(links.map(({ href }) => keepTrying(async () => (await fetch(href)).blob())));
}

/** A service worker that misses one file is thrown away, and the browser does not try again. */
async function saveOfflineCopy(): Promise<void> {
  const { active, installing, waiting } =
    await navigator.serviceWorker.register("/service-worker.js");
  if (active || waiting) return;
  await new Promise((resolve, reject) => {
    if (!installing) return reject(new Error("The copy was not begun"));
    installing.addEventListener("statechange", () => {
      if (installing.state === "activated") resolve(null);
      if (installing.state === "redundant") reject(new Error("The copy was not finished"));
    });
  });
}

/** One after the other, since they share a weak signal and the decoder is needed first. */
export async function fetchRemainingParts(): Promise<void> {
  const canSave = !__DEV__ && "serviceWorker" in navigator;
  if (!canSave) useAppParts.setState({ offlineCopy: __DEV__ ? "saved" : "impossible" });
  else if (navigator.serviceWorker.controller) useAppParts.setState({ offlineCopy: "saved" });

  await loadDecoder();
  if (!canSave) return;
  await keepTrying(saveOfflineCopy);
  useAppParts.setState({ offlineCopy: "saved" });
}
