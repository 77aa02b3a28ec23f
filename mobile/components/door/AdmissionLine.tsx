import { type Admission, type Ticket, winnerOf } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Column, Icon, Row, Text } from "@/components/common";
import { admittedBy, doorName, exactMoment, type Scene } from "@/utils/door-words";
import { joinParts } from "@/utils/words";

interface AdmissionLineProps {
  scene: Scene;
  ticket: Ticket;
  admission: Admission;
}

export function AdmissionLine({ scene, ticket, admission }: AdmissionLineProps): ReactElement {
  const { undoneAt } = admission;
  const isFirst = winnerOf(ticket.admissions)?.id === admission.id;
  return (
    <Row gap="md" testID="admission">
      {undoneAt ? (
        <Icon name="arrow-undo-outline" tone="muted" />
      ) : (
        <Icon
          name={isFirst ? "checkmark-circle-outline" : "alert-circle-outline"}
          tone={isFirst ? "success" : "warning"}
        />
      )}
      <Column gap="xs" grow>
        <Text variant="label" tabular tone={undoneAt ? "muted" : "text"}>
          {joinParts(exactMoment(scene, admission.scannedAt), doorName(scene, admission.deviceId))}
        </Text>
        <Text variant="caption" tone="muted">
          {joinParts(
            admittedBy(scene, admission),
            admission.afterRemoval && "no longer on the team",
            undoneAt ? `undone at ${exactMoment(scene, undoneAt)}` : !isFirst && "admitted again"
          )}
        </Text>
      </Column>
    </Row>
  );
}
