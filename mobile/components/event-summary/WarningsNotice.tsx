import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/common";
import { getDoor } from "@/stores/door";
import { type Plan, warningsAbout } from "./warnings";

interface WarningsNoticeProps {
  plan: Plan;
  /** The event as it is saved now, if it is. */
  original: Event | null;
}

export function WarningsNotice({ plan, original }: WarningsNoticeProps): ReactElement | null {
  const warnings = warningsAbout(plan, original, getDoor().now());
  if (warnings.length === 0) return null;
  return <Notice tone="warning" title="Is this what you meant?" message={warnings.join("\n")} />;
}
