import type { ReactElement } from "react";
import { Column, ProgressBar, Text } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { formatCount } from "@/utils/words";
import type { Import } from "./use-import";

/** The server stores a file in slices, and the event's count follows them through the feed. */
export function ImportProgress({ step, sent, preview }: Import): ReactElement | null {
  const { sold } = useEvent();
  if (!step) return null;
  const { added = 0, closed = 0 } = (step.commit && preview?.report) || {};
  const growth = added - closed;
  const grown = Math.min(growth, sold - step.soldBefore);

  const [label, value, total] =
    grown > 0
      ? [`Importing: ${formatCount(grown)} of ${formatCount(growth)}`, grown, growth]
      : sent < 1
        ? ["Sending the list", sent, 1]
        : [step.commit ? "Importing" : "Reading the list", Number(!step.commit), 1];
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted" tabular>
        {label}
      </Text>
      <ProgressBar label="Import" value={value} total={total} />
    </Column>
  );
}
