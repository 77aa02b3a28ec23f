import { type ConflictKind, isStanding } from "@event-organizer/core";
import type { TicketConflicts } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Badge, Card, Column, Icon, ListRow, Row, Text } from "@/components/common";
import { exactMoment, resultWord, type Scene, typeName } from "@/utils/door-words";
import { AdmissionLine } from "./AdmissionLine";
import { useStyles } from "./ConflictCard.styles";
import { UndoButton } from "./UndoButton";

export function ConflictCard({
  scene,
  item,
}: {
  scene: Scene;
  item: TicketConflicts;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { ticket, conflicts, isNew } = item;
  const standing = ticket.admissions.filter(isStanding);
  const closedWord = resultWord("refunded", ticket);
  const names: Record<ConflictKind, string> = {
    admittedTwice: standing.length > 2 ? `Admitted ${standing.length} times` : "Admitted twice",
    admittedButRefunded: `Admitted but ${closedWord.toLowerCase()}`,
    sentAfterRemoval: "Sent after removal",
  };

  return (
    <Card rows testID="conflict" style={isNew && styles.fresh}>
      <ListRow
        title={ticket.guestName}
        detail={typeName(scene.event, ticket)}
        onPress={() =>
          navigation.navigate("GuestDetail", { eventId: ticket.eventId, guestId: ticket.guestId })
        }
      />
      <Column style={styles.facts}>
        <Row wrap>
          {isNew ? <Badge label="New" tone="danger" solid /> : null}
          {[...new Set(conflicts.map(({ kind }) => kind))].map((kind) => (
            <Badge key={kind} label={names[kind]} tone="warning" />
          ))}
        </Row>
        {standing.map((admission) => (
          <AdmissionLine key={admission.id} {...{ scene, ticket, admission }} />
        ))}
        {ticket.closedAt ? (
          <Row gap="md">
            <Icon name="close-circle-outline" tone="danger" />
            <Text variant="label" tabular>
              {exactMoment(scene, ticket.closedAt)} · {closedWord}
            </Text>
          </Row>
        ) : null}
        <UndoButton scene={scene} ticket={ticket} />
      </Column>
    </Card>
  );
}
