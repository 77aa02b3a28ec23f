import { useEffect } from "react";
import { createLoggingDisplay } from "@/services/live/display";
import { runLiveDisplay } from "@/services/live/run";
import { getDoor } from "@/stores/door";
import { restoreLive } from "@/stores/live";

/** Mounted once, while someone is signed in. */
export function useLiveDisplay(): void {
  useEffect(() => {
    const running = restoreLive().then(() => runLiveDisplay(getDoor(), createLoggingDisplay()));
    return () => void running.then((stop) => stop());
  }, []);
}
