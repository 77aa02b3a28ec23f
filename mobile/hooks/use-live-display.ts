import { useEffect } from "react";
import { createLoggingDisplay } from "@/services/live/display";
import { lockScreen } from "@/services/live/lock-screen";
import { runLiveDisplay } from "@/services/live/run";
import { createSystemDisplay } from "@/services/live/system-display";
import { getDoor } from "@/stores/door";
import { restoreLive } from "@/stores/live";

const logging = createLoggingDisplay();
const display = lockScreen ? createSystemDisplay(lockScreen, logging) : logging;

/** Mounted once, while someone is signed in. */
export function useLiveDisplay(): void {
  useEffect(() => {
    const running = restoreLive().then(() => runLiveDisplay(getDoor(), display));
    return () => void running.then((stop) => stop());
  }, []);
}
