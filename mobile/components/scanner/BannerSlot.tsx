import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { Scanner } from "@/hooks/use-scanner";
import { HandOverBanner } from "./HandOverBanner";
import { VerdictBanner } from "./VerdictBanner";

/** A component of its own, so that a hand-over's frames render nothing else. */
export function BannerSlot({ scanner }: { scanner: Scanner }): ReactElement {
  const report = useStore(scanner.frames.report);
  return report ? (
    <HandOverBanner report={report} onClose={scanner.frames.dismiss} />
  ) : (
    <VerdictBanner scanner={scanner} />
  );
}
