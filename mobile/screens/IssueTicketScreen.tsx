import { type Event, may, openDays, whyNotOnSale } from "@event-organizer/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { EmptyState, ErrorState, Header, LoadingState, Page } from "@/components/common";
import type { Completed } from "@/components/issue/completed";
import { IssuedTicket } from "@/components/issue/IssuedTicket";
import { IssueForm, type IssueStart } from "@/components/issue/IssueForm";
import { asWalkUp, lastSoldType } from "@/components/issue/sell-for-cash";
import { useOffers } from "@/components/issue/use-offers";
import { useEvent } from "@/hooks/use-event";
import type { ScreenProps } from "@/navigation/routes";
import { getDoor } from "@/stores/door";
import { useWalkUpStore } from "@/stores/walk-up";

async function startOf(
  event: Event,
  { guestId, replacesTicketId, walkUp }: ScreenProps<"IssueTicket">["route"]["params"]
): Promise<IssueStart> {
  const door = getDoor();
  const guest = guestId && may(event.role, "exchange") ? await door.guest(event.id, guestId) : null;
  const replaced = guest?.tickets.find(({ id }) => id === replacesTicketId);
  if (replaced) return { mode: "exchange", replaced, ticketTypeId: replaced.ticketTypeId };
  const isEventDay = openDays(event.days, door.now()).length > 0;
  if (!walkUp && !isEventDay && may(event.role, "invite")) return { mode: "invitation" };
  return { mode: "cash", ticketTypeId: await lastSoldType(event.id) };
}

export function IssueTicketScreen({ route }: ScreenProps<"IssueTicket">): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const first = useQuery({
    queryKey: ["issue-start", route.key],
    queryFn: () => startOf(event, route.params),
    gcTime: 0,
  });
  const offers = useOffers(event);
  const [completed, setCompleted] = useState<Completed | null>(null);
  // Each ticket gets a fresh form, and with it a fresh id.
  const [round, setRound] = useState<{ count: number; start?: IssueStart }>({ count: 0 });

  function restart(start?: IssueStart): void {
    setCompleted(null);
    setRound({ count: round.count + 1, start });
  }

  function finish(done: Completed): void {
    const walkUp = route.params.walkUp ? asWalkUp(event, done) : null;
    if (!walkUp) return setCompleted(done);
    useWalkUpStore.setState({ walkUp });
    navigation.dispatch(StackActions.popTo("EventHome", { eventId: event.id, screen: "Scan" }));
  }

  function body(): ReactElement {
    if (completed) {
      const { mode, ticketTypeId } = completed.issue;
      return (
        <IssuedTicket
          event={event}
          completed={completed}
          onAnother={() => restart({ mode, ticketTypeId })}
          onDone={navigation.goBack}
        />
      );
    }
    const closed =
      whyNotOnSale(event, getDoor().now()) ??
      (offers.data?.length === 0 ? "No ticket type is sold at the door" : null);
    const failure = first.error ?? offers.error;
    const start = round.start ?? first.data;
    if (closed || !start || !offers.data) {
      return (
        <Page>
          {closed ? (
            <EmptyState
              icon="ticket-outline"
              title="No tickets can be issued"
              message={`${closed}.`}
            />
          ) : failure ? (
            <ErrorState
              title="Could not read the ticket types"
              error={failure}
              onRetry={() => void Promise.all([first.refetch(), offers.refetch()])}
            />
          ) : (
            <LoadingState />
          )}
        </Page>
      );
    }
    return (
      <IssueForm
        key={round.count}
        event={event}
        offers={offers.data}
        start={start}
        onIssued={finish}
        onGiveUp={() => restart(round.start)}
      />
    );
  }

  const title = may(event.role, "invite") ? "Issue ticket" : "Sell a ticket";
  return (
    <>
      <Header title={title} subtitle={event.title} />
      {body()}
    </>
  );
}
