import { openDoor, systemClock } from "@event-organizer/door";
import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { loadAsync } from "expo-font";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { ICON_FONT } from "@/components/common";
import { attachDoor } from "@/stores/door";
import { openDatabase } from "./database";
import { claimHost, type Obstacle } from "./host";
import { restoreSession } from "./session";

/** Everything that the first screen needs. None of it waits for the server. */
export async function startApp(report: (obstacle: Obstacle) => void): Promise<void> {
  // Icons that are late draw themselves when the font comes.
  loadAsync(ICON_FONT).catch(() => {});
  await claimHost(report);
  const door = await openDoor({ sql: await openDatabase(), clock: systemClock, newId: randomUUID });
  attachDoor(door);
  await restoreSession();
  door.start();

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
