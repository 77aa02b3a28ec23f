import { isClosed } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Badge, ListRow, Text } from "@/components/common";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { getDoor } from "@/stores/door";
import {
  amountWords,
  arrivalMark,
  distinction,
  leadingTickets,
  typeWords,
} from "@/utils/guest-words";
import { styles } from "./GuestRow.styles";

interface GuestRowProps {
  guest: LocalGuest;
  hasNamesake: boolean;
  /** The row then speaks of the refunded tickets, whatever else the guest holds. */
  showsRefunds: boolean;
}

export const GuestRow = memo(function GuestRow({
  guest,
  hasNamesake,
  showsRefunds,
}: GuestRowProps): ReactElement {
  const event = useEvent();
  // A new day changes a pass's mark, though not its ticket.
  useOpenEvent((open) => open.today?.date);
  const navigation = useNavigation();
  const refunded = guest.tickets.filter(({ status }) => status === "refunded");
  const tickets = showsRefunds && refunded.length > 0 ? refunded : leadingTickets(guest.tickets);
  const mark = arrivalMark(tickets, { event, now: getDoor().now() });
  const isStruck = tickets.some(
    (ticket) => isClosed(ticket.status) && ticket.amountPaidMinor !== null
  );
  return (
    <ListRow
      testID="guest-row"
      truncate
      leading={
        <Text
          variant="label"
          tone="muted"
          tabular
          style={[styles.amount, isStruck && styles.struck]}
        >
          {amountWords(tickets)}
        </Text>
      }
      title={guest.name}
      detail={typeWords(event, tickets)}
      footnote={hasNamesake ? distinction(guest) : undefined}
      trailing={mark ? <Badge {...mark} /> : undefined}
      onPress={() => navigation.navigate("GuestDetail", { eventId: event.id, guestId: guest.id })}
    />
  );
});
