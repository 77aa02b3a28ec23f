import { type Ticket, verdictFor } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Badge, Button, Row, Text } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { getDoor } from "@/stores/door";
import type { Tone } from "@/theme";
import { RESULT_WORDS, resultWord, typeName } from "@/utils/door-words";
import { distinction, leadingTickets } from "@/utils/guest-words";
import { type DoorGate, type OrderSplit, splitOrder, ticketsByType } from "@/utils/order";
import { type Moment, visitToday } from "@/utils/presence";
import { useStyles } from "./MatchRows.styles";

interface MatchProps<Tickets = Ticket[]> {
  guest: LocalGuest;
  tickets: Tickets;
  gate: DoorGate;
  hasNamesake: boolean;
  onCheckIn: (ticket: Ticket) => void;
}

function markOf(
  ticket: Ticket,
  { next, inside, total }: OrderSplit,
  moment: Moment,
  gate: DoorGate
): { label: string; tone: Tone } | null {
  if (total > 1) return { label: `${inside} of ${total} in`, tone: next[0] ? "muted" : "warning" };
  const result = verdictFor(ticket, moment.event, moment.now, gate);
  if (result !== "ok")
    return { label: resultWord(result, ticket), tone: RESULT_WORDS[result].tone };
  if (visitToday(ticket, moment)?.last.direction === "out") return { label: "Out", tone: "accent" };
  return gate.direction === "out" && inside === 0 ? { label: "Not in", tone: "muted" } : null;
}

/** Its button takes a ticket that would go through. With none left, the banner says why. */
function MatchRow(props: MatchProps<[Ticket, ...Ticket[]]>): ReactElement {
  const { guest, tickets, gate, hasNamesake, onCheckIn } = props;
  const styles = useStyles();
  const event = useEvent();
  const navigation = useNavigation();
  const moment = { event, now: getDoor().now() };
  const order = splitOrder(tickets, moment, gate);
  const ticket = order.next[0] ?? tickets[0];
  const isReady = order.next.length > 0;
  const mark = markOf(ticket, order, moment, gate);
  const deed = gate.direction === "in" ? "Check in" : "Check out";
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
          {mark ? <Badge {...mark} /> : null}
        </Row>
        {contact ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {contact}
          </Text>
        ) : null}
      </Pressable>
      <Button
        label={deed}
        spokenLabel={`${deed} ${guest.name}, ${type}`}
        size="small"
        weight={isReady ? "filled" : "outlined"}
        tone={isReady ? "accent" : "muted"}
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
