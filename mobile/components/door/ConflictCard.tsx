import { type ConflictKind, isStanding, judgePassages, rulesOf } from "@event-organizer/core";
import type { TicketConflicts } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Badge, Card, Column, Icon, ListRow, Row, Text } from "@/components/common";
import { formatDate } from "@/utils/dates";
import { exactMoment, resultWord, type Scene, typeName } from "@/utils/door-words";
import { formatCount, joinParts } from "@/utils/words";
import { useStyles } from "./ConflictCard.styles";
import { Passages } from "./Passages";
import { SALE_CONFLICT_NAMES, SaleConflictLine } from "./SaleConflictLine";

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
  const { passages } = judgePassages(ticket, scene.event);
  const isDaily = rulesOf(scene.event, ticket.ticketTypeId).admits === "daily";
  const days = new Set(conflicts.map(({ day }) => day));
  // A pass's other days have no part in it.
  const involved = passages.filter(
    ({ passage, day }) => isStanding(passage) && (!isDaily || days.has(day))
  );
  const repeats = conflicts.filter(({ kind }) => kind === "admittedTwice");
  const isOneDay = new Set(repeats.map(({ day }) => day)).size === 1;
  const closedWord = resultWord("refunded", ticket);
  const names: Record<ConflictKind, string> = {
    admittedTwice:
      repeats.length > 1 && (isOneDay || !isDaily)
        ? `Admitted ${formatCount(repeats.length + 1)} times`
        : "Admitted twice",
    admittedButRefunded: `Admitted but ${closedWord.toLowerCase()}`,
    sentAfterRemoval: "Sent after removal",
  };

  return (
    <Card rows testID="conflict" style={isNew && styles.fresh}>
      <ListRow
        title={ticket.guestName}
        detail={joinParts(
          typeName(scene.event, ticket),
          isDaily && [...days].map(formatDate).join(", ")
        )}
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
          {ticket.saleConflict?.kinds.map((kind) => (
            <Badge key={kind} label={SALE_CONFLICT_NAMES[kind]} tone="warning" />
          ))}
        </Row>
        <SaleConflictLine scene={scene} ticket={ticket} />
        <Passages scene={scene} ticket={ticket} passages={involved} offersUndo />
        {ticket.closedAt ? (
          <Row gap="md">
            <Icon name="close-circle-outline" tone="danger" />
            <Text variant="label" tabular>
              {exactMoment(scene, ticket.closedAt)} · {closedWord}
            </Text>
          </Row>
        ) : null}
      </Column>
    </Card>
  );
}
