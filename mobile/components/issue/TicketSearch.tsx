import type { Event, Ticket } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { Card, Field, ListRow, Text } from "@/components/common";
import { useLocalPages } from "@/hooks/use-local";
import { joinParts } from "@/utils/words";
import { typeName } from "@/utils/door-words";
import { codeEnding } from "@/utils/guest-words";

const MOST_SHOWN = 8;

interface TicketSearchProps {
  event: Event;
  onChoose: (ticket: Ticket) => void;
}

/** Finds the ticket that an exchange replaces. */
export function TicketSearch({ event, onChoose }: TicketSearchProps): ReactElement {
  const [query, setQuery] = useState("");
  const { items, error } = useLocalPages(["exchangeable", event.id, query], async (door) => {
    const search = { query, filter: "notCheckedIn", limit: MOST_SHOWN } as const;
    return { items: (await door.searchGuests(event.id, search)).guests, next: null };
  });
  const tickets = items
    ?.flatMap((guest) => guest.tickets)
    .filter(({ status }) => status === "valid");

  return (
    <>
      <Field
        label="Ticket to replace"
        icon="search-outline"
        placeholder="Name, email, phone"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        error={error?.message}
        onChangeText={setQuery}
      />
      {tickets?.length === 0 ? (
        <Text tone="muted" centered>
          No unused ticket found. Only those can be exchanged.
        </Text>
      ) : null}
      {tickets?.length ? (
        <Card rows>
          {tickets.map((ticket) => (
            <ListRow
              key={ticket.id}
              title={ticket.guestName}
              detail={joinParts(typeName(event, ticket), ticket.guestEmail)}
              footnote={codeEnding(ticket)}
              truncate
              onPress={() => onChoose(ticket)}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}
