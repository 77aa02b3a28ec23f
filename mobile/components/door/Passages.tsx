import {
  isInUndoWindow,
  isStanding,
  type JudgedPassage,
  may,
  type Ticket,
} from "@event-organizer/core";
import { Fragment, type ReactElement, useState } from "react";
import { Button, Text } from "@/components/common";
import { formatDate } from "@/utils/dates";
import { exactMoment, type Scene } from "@/utils/door-words";
import { formatCount } from "@/utils/words";
import { PassageLine } from "./PassageLine";
import { UndoButton } from "./UndoButton";

interface PassagesProps {
  scene: Scene;
  ticket: Ticket;
  /** Oldest first. */
  passages: JudgedPassage[];
  offersUndo: boolean;
}

const PAGE = 20;

/** A ticket's latest admissions and exits, by day, each with its Undo while that is allowed. */
export function Passages({ scene, ticket, passages, offersUndo }: PassagesProps): ReactElement {
  const [count, setCount] = useState(PAGE);
  const shown = passages.slice(-count);
  const earlier = passages.length - shown.length;
  const mayUndo = offersUndo && may(scene.event.role, "undo");
  const isOneOfSeveral = passages.filter(({ passage }) => isStanding(passage)).length > 1;
  const hasDays = scene.event.days.length > 1;

  return (
    <>
      {earlier > 0 ? (
        <Button
          label={`Show earlier ones (${formatCount(earlier)})`}
          weight="plain"
          size="small"
          onPress={() => setCount(count + PAGE)}
        />
      ) : null}
      {shown.map((judged, index) => {
        const { passage, day } = judged;
        const time = isOneOfSeveral ? exactMoment(scene, passage.scannedAt) : null;
        return (
          <Fragment key={passage.id}>
            {hasDays && day !== shown[index - 1]?.day ? (
              <Text variant="caption" tone="muted" testID="passage-day">
                {formatDate(day)}
              </Text>
            ) : null}
            <PassageLine scene={scene} judged={judged} />
            {mayUndo && isStanding(passage) && isInUndoWindow(passage, scene.now) ? (
              <UndoButton {...{ ticket, passage, time }} />
            ) : null}
          </Fragment>
        );
      })}
    </>
  );
}
