import { type Ticket, verdictFor } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Badge, Button, Row, Text } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { getDoor } from "@/stores/door";
import { RESULT_WORDS, resultWord, typeName } from "@/utils/door-words";
import { distinction, leadingTickets } from "@/utils/guest-words";
import { splitOrder, ticketsByType } from "@/utils/order";
import { useStyles } from "./MatchRows.styles";

interface MatchProps<Tickets = Ticket[]> {
  guest: LocalGuest;
  tickets: Tickets;
  hasNamesake: boolean;
  onCheckIn: (ticket: Ticket) => void;
}

/** Its Check in takes a ticket that would be green. With none left, the banner says why. */
function MatchRow(props: MatchProps<[Ticket, ...Ticket[]]>): ReactElement {
  const { guest, tickets, hasNamesake, onCheckIn } = props;
  const styles = useStyles();
  const event = useEvent();
  const navigation = useNavigation();
  const now = getDoor().now();
  const { waiting, inside } = splitOrder(tickets, { event, now });
  const ticket = waiting[0] ?? tickets[0];
  const result = verdictFor(ticket, event, now);
  const total = waiting.length + inside.length;
  const type = typeName(event, ticket);
  const contact = hasNamesake ? distinction(guest) : (guest.email ?? guest.phone);

  return (
    <Row testID="match" style={styles.row}>
      <Pressable
        role="button"
        accessibilityHint="Opens the guest"
        onPress={() => navigation.navigate("GuestDetail", { eventId: event.id, guestId: guest.id })}
        style={({ pressed }) => [styles.guest, pressed && styles.pressed]}
      >
        <Text variant="strong" numberOfLines={1}>
          {guest.name}
        </Text>
        <Row>
          <Text variant="label" tone="muted" numberOfLines={1} style={styles.type}>
            {type}
          </Text>
          {total > 1 ? (
            <Badge
              label={`${inside.length} of ${total} in`}
              tone={waiting[0] ? "muted" : "warning"}
            />
          ) : result === "ok" ? null : (
            <Badge label={resultWord(result, ticket)} tone={RESULT_WORDS[result].tone} />
          )}
        </Row>
        {contact ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {contact}
          </Text>
        ) : null}
      </Pressable>
      <Button
        label="Check in"
        spokenLabel={`Check in ${guest.name}, ${type}`}
        size="small"
        weight={result === "ok" ? "filled" : "outlined"}
        tone={result === "ok" ? "accent" : "muted"}
        onPress={() => onCheckIn(ticket)}
      />
    </Row>
  );
}

/** A row for each type of ticket that the guest holds, since the door has to choose among them. */
export function MatchRows({ tickets, ...props }: MatchProps): ReactElement[] {
  return ticketsByType(leadingTickets(tickets)).map((ofType) => (
    <MatchRow key={ofType[0].ticketTypeId} tickets={ofType} {...props} />
  ));
}
