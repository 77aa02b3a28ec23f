import { AccessibilityInfo, Platform, Vibration } from "react-native";
import { type Banner, spoken } from "@/utils/banner";
import { playSound } from "./sounds";

const BUZZES = {
  green: { count: 1, ms: 80 },
  yellow: { count: 2, ms: 160 },
  out: { count: 1, ms: 400 },
  red: { count: 3, ms: 260 },
};
const PAUSE_MS = 100;
/** An iPhone's buzz has one length, and its pattern lists only the waits. */
const IOS_BUZZ_MS = 400;

// The vibration motor rather than haptics, which iOS mutes while the camera is on.
function buzz({ count, ms }: { count: number; ms: number }): void {
  const buzzes = Array.from({ length: count }, () => [ms, PAUSE_MS]);
  // iOS ignores a pattern while one runs, so the next guest would get the rest of this one's.
  Vibration.cancel();
  Vibration.vibrate(
    Platform.select({
      ios: buzzes.map((_, index) => (index === 0 ? 0 : IOS_BUZZ_MS + PAUSE_MS)),
      android: [0, ...buzzes.flat()],
      default: buzzes.flat(),
    })
  );
}

/** Sound, vibration and speech for a banner. With no verdict it is yellow's: stop and look. */
export function signalBanner(banner: Banner): void {
  const signal = banner.signal === "none" ? "yellow" : banner.signal;
  // A phone that cannot sound still shows the banner.
  playSound(signal).catch(() => {});
  buzz(BUZZES[signal]);
  AccessibilityInfo.announceForAccessibility(spoken(banner));
}
