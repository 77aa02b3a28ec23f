import type { JudgedPassage } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Column, Icon, type IconName, Row, Text } from "@/components/common";
import type { Tone } from "@/theme";
import { doorName, exactMoment, madeBy, type Scene } from "@/utils/door-words";
import { joinParts } from "@/utils/words";

function markOf({ passage, isRepeat }: JudgedPassage): { name: IconName; tone: Tone } {
  if (passage.undoneAt) return { name: "arrow-undo-outline", tone: "muted" };
  if (passage.direction === "out") return { name: "exit-outline", tone: "accent" };
  return isRepeat
    ? { name: "alert-circle-outline", tone: "warning" }
    : { name: "checkmark-circle-outline", tone: "success" };
}

export function PassageLine({
  scene,
  judged,
}: {
  scene: Scene;
  judged: JudgedPassage;
}): ReactElement {
  const { passage, isRepeat } = judged;
  const { undoneAt } = passage;
  return (
    <Row gap="md" testID={passage.direction === "in" ? "admission" : "exit"}>
      <Icon {...markOf(judged)} />
      <Column gap="xs" grow>
        <Text variant="label" tabular tone={undoneAt ? "muted" : "text"}>
          {joinParts(exactMoment(scene, passage.scannedAt), doorName(scene, passage))}
        </Text>
        <Text variant="caption" tone="muted">
          {joinParts(
            madeBy(scene, passage),
            passage.afterRemoval && "no longer on the team",
            undoneAt ? `undone at ${exactMoment(scene, undoneAt)}` : isRepeat && "admitted again"
          )}
        </Text>
      </Column>
    </Row>
  );
}
