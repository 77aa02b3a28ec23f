import type { BarcodeScanningResult } from "expo-camera";
import type { SeenCode } from "./aim";

/** Shorter than the time between two frames. */
const ONE_FRAME_MS = 15;

/**
 * expo-camera gives corners in the preview's points on both systems, with two exceptions on iOS:
 * PDF417 has none, and until the preview is attached they are shares of the unrotated picture.
 */
function toSeenCode({ data, raw, cornerPoints = [] }: BarcodeScanningResult): SeenCode {
  const isInPoints = cornerPoints.some(({ x, y }) => Math.abs(x) > 1 || Math.abs(y) > 1);
  // On Android `data` is ML Kit's text for display, which may leave parts out.
  return { text: raw ?? data, corners: isInPoints ? cornerPoints : [] };
}

/** iOS reports the codes of one frame one by one, and the first need not be the nearest. */
export function groupByFrame(
  onFrame: (codes: SeenCode[]) => void
): (result: BarcodeScanningResult) => void {
  const frame: SeenCode[] = [];
  return (result) => {
    if (frame.length === 0) setTimeout(() => onFrame(frame.splice(0)), ONE_FRAME_MS);
    frame.push(toSeenCode(result));
  };
}
