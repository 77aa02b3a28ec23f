import { messageOf, openDoor, systemClock } from "@event-organizer/door";
import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { loadAsync } from "expo-font";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { create } from "zustand";
import { ICON_FONT } from "@/components/common";
import { attachDoor } from "@/stores/door";
import { openDatabase } from "./database";
import { claimHost, type Obstacle } from "./host";
import { readInstallId } from "./install-id";
import { restoreSession } from "./session";
import { resumeSignIn } from "./sign-in";
import { dropFiguresWithAccess } from "./stored-figures";

interface StartupState {
  stage: "starting" | "ready" | Obstacle;
  failure: string | null;
}

export const useStartupStore = create<StartupState>(() => ({ stage: "starting", failure: null }));

let hasBegun = false;

/** Everything that the first screen needs. None of it waits for the server. */
async function start(): Promise<void> {
  // Icons that are late draw themselves when the font comes.
  loadAsync(ICON_FONT).catch(() => {});
  await claimHost((stage) => useStartupStore.setState({ stage }));
  const [sql, installId] = await Promise.all([openDatabase(), readInstallId()]);
  const door = await openDoor({ sql, clock: systemClock, newId: randomUUID, installId });
  attachDoor(door);
  await restoreSession();
  dropFiguresWithAccess(door);
  door.start();
  resumeSignIn();

  let lastNetwork = "";
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats this event, and each new try abandons the requests under way.
    const network = [type, isConnected, isInternetReachable].join();
    if (network !== lastNetwork) door.syncNow();
    lastNetwork = network;
  });
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") door.syncNow();
  });
}

/**
 * Android mounts the app anew in the same runtime, after Back or a change of font size. A second
 * door would get the first one's connection, and their transactions would run into each other.
 */
export function startOnce(): void {
  if (hasBegun) return;
  hasBegun = true;
  start().then(
    () => useStartupStore.setState({ stage: "ready" }),
    (error: unknown) => useStartupStore.setState({ failure: messageOf(error) })
  );
}
