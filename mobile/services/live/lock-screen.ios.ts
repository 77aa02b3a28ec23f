import { APP_SCHEME } from "@event-organizer/core";
import { requireOptionalNativeModule } from "expo";
import { joinParts } from "@/utils/words";
import type { ArrivalsProps } from "./ArrivalsActivity";
import { countOfArrivals, type LiveContent, timeOfUpdate } from "./display";
import type { LockScreen } from "./system-display";

function propsOf(content: LiveContent): ArrivalsProps {
  const { title, arrived, sold, detail } = content;
  const share = Math.min(1, arrived / Math.max(1, sold));
  return {
    title,
    count: countOfArrivals(content),
    share,
    updated: joinParts(detail, timeOfUpdate()),
  };
}

function liveActivity(): LockScreen {
  const { arrivalsActivity } = require("./ArrivalsActivity") as typeof import("./ArrivalsActivity");
  return {
    async show(content) {
      const props = propsOf(content);
      const staleAt = new Date(content.endsAt);
      const [running] = arrivalsActivity.getInstances();
      if (running) await running.update(props, staleAt);
      else arrivalsActivity.start(props, `${APP_SCHEME}://events/${content.eventId}/scan`, staleAt);
    },
    async hide() {
      await Promise.all(arrivalsActivity.getInstances().map((each) => each.end("immediate")));
    },
  };
}

/** Expo Go lacks the native module, and importing expo-widgets throws there. */
export const lockScreen: LockScreen | null = requireOptionalNativeModule("ExpoWidgets")
  ? liveActivity()
  : null;
