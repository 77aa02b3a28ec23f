import { useShallow } from "zustand/react/shallow";
import { useDoorState } from "@/stores/door";
import type { Scene } from "@/utils/door-words";
import { useEvent } from "./use-event";
import { useNow } from "./use-now";

/** For a screen that names doors, members and times. Its clock moves every `everyMs`. */
export function useScene(everyMs: number): Scene {
  const state = useDoorState(
    useShallow(({ deviceId, deviceName, link, open }) => ({ deviceId, deviceName, link, open }))
  );
  return { event: useEvent(), state, now: useNow(everyMs) };
}
