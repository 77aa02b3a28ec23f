import { beginsName, codeRanges, type Ticket } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { type ReactElement, useMemo } from "react";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";
import { Column, PagedList, Text } from "@/components/common";
import { ListNotice } from "@/components/guests/ListNotice";
import { NearHeading } from "@/components/guests/NearHeading";
import { useEvent } from "@/hooks/use-event";
import { GUEST_PAGE, useGuestSearch } from "@/hooks/use-guest-search";
import { type Scanner, useGate } from "@/hooks/use-scanner";
import { miscountedCode } from "@/services/typed-code";
import { namesakes } from "@/utils/guest-words";
import { MatchRows } from "./MatchRows";
import { useStyles } from "./Matches.styles";

function NoMatch({ query }: { query: string }): ReactElement {
  const length = miscountedCode(query);
  return (
    <Column gap="xs" style={useStyles().nothing}>
      <Text variant="strong" role="status" centered>
        No guest or ticket matches
      </Text>
      <Text variant="caption" tone="muted" centered>
        {length
          ? `That is ${length} characters, and a code has 32.`
          : "Try fewer letters, the end of a phone number, or an email address."}
      </Text>
      <ListNotice />
    </Column>
  );
}

/** Anna before Joanna, among the first that are shown. Later pages must not move them. */
function bestFirst(guests: LocalGuest[], query: string): LocalGuest[] {
  const best = new Set(guests.slice(0, GUEST_PAGE).filter(({ name }) => beginsName(query, name)));
  return [...best, ...guests.filter((guest) => !best.has(guest))];
}

/** A code means its own ticket, and not the others of that guest. */
function soughtTickets({ tickets }: LocalGuest, query: string): Ticket[] {
  const ranges = codeRanges(query);
  const named = tickets.filter(({ code }) =>
    ranges.some(([from, to]) => from <= code && code <= to)
  );
  return named.length > 0 ? named : tickets;
}

/** Lies over the camera while the Scanner's field holds a search. */
export function Matches({ scanner }: { scanner: Scanner }): ReactElement {
  const { id: eventId } = useEvent();
  const query = useStore(scanner.finder.state, (state) => state.query);
  const gate = useGate(scanner);
  const found = useGuestSearch(eventId, query, "all");
  const { items: guests, answered } = found;
  const items = useMemo(() => guests && bestFirst(guests, answered), [guests, answered]);
  const alike = useMemo(() => namesakes(guests ?? []), [guests]);

  function checkIn(ticket: Ticket): void {
    scanner.finder.clear();
    Keyboard.dismiss();
    void scanner.checkIn([ticket]);
  }

  return (
    <View testID="matches" style={useStyles().panel}>
      <PagedList
        pages={{ ...found, items }}
        renderItem={({ item: guest }) => (
          <MatchRows
            key={guest.id}
            guest={guest}
            tickets={soughtTickets(guest, answered)}
            gate={gate}
            hasNamesake={alike.has(guest.id)}
            onCheckIn={checkIn}
          />
        )}
        ListHeaderComponent={found.isNear ? NearHeading : null}
        errorTitle="Could not read the guest list"
        empty={<NoMatch query={answered} />}
      />
    </View>
  );
}
