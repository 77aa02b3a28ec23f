import { may, SECOND } from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  CardList,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Notice,
  Screen,
  Text,
} from "@/components/common";
import { ListNotice } from "@/components/guests/ListNotice";
import { TicketCard } from "@/components/guests/TicketCard";
import { UnusableContact } from "@/components/tickets/UnusableContact";
import { useLocal } from "@/hooks/use-local";
import { useScene } from "@/hooks/use-scene";
import type { ScreenProps } from "@/navigation/routes";
import type { Scene } from "@/utils/door-words";
import { arrivalMark, leadingTickets, ticketLabel } from "@/utils/guest-words";

function Identity({ guest, scene }: { guest: LocalGuest; scene: Scene }): ReactElement {
  const { status } = scene.event;
  const tickets = leadingTickets(guest.tickets);
  const note = tickets[0]?.guestNote;
  return (
    <Column gap="xs">
      <Text variant="heading" role="heading" selectable>
        {guest.name}
      </Text>
      {[guest.email, guest.phone].filter(Boolean).map((contact) => (
        <Text key={contact} tone="muted" selectable>
          {contact}
        </Text>
      ))}
      {note ? <Notice title="Note" message={note} /> : null}
      {tickets.length > 1 ? (
        <Text variant="label">{arrivalMark(tickets, scene)?.label}</Text>
      ) : null}
      {tickets[0] ? <UnusableContact ticket={tickets[0]} /> : null}
      <ListNotice />
      {status === "cancelled" ? (
        <Notice tone="danger" title="Event cancelled" message="Its tickets no longer admit." />
      ) : null}
    </Column>
  );
}

export function GuestDetailScreen({ route }: ScreenProps<"GuestDetail">): ReactElement {
  const { eventId, guestId } = route.params;
  const navigation = useNavigation();
  const scene = useScene(5 * SECOND);
  const {
    data: guest,
    error,
    refetch,
  } = useLocal(["guest", eventId, guestId], (door) => door.guest(eventId, guestId));

  function body(): ReactElement {
    if (error)
      return <ErrorState title="Could not read this guest" error={error} onRetry={refetch} />;
    if (guest === undefined) return <LoadingState />;
    if (guest === null) {
      return (
        <EmptyState
          icon="person-outline"
          title="Not on this phone's list"
          message="The guest appears here once the list has caught up."
        />
      );
    }
    return (
      <CardList
        data={guest.tickets}
        ListHeaderComponent={<Identity guest={guest} scene={scene} />}
        renderItem={({ item }) => (
          <TicketCard scene={scene} ticket={item} label={ticketLabel(item, guest.tickets)} />
        )}
      />
    );
  }

  const edit =
    guest && may(scene.event.role, "correctGuest") ? (
      <IconButton
        icon="create-outline"
        label="Edit guest"
        onPress={() => navigation.navigate("EditGuest", { eventId, guestId })}
      />
    ) : null;
  return (
    <Screen title="Guest" subtitle={scene.event.title} scroll={false} actions={edit}>
      {body()}
    </Screen>
  );
}
