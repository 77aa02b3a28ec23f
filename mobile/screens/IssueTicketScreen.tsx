import { type Event, isOver, may, openDays } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { EmptyState, Header, Page, QueryState } from "@/components/common";
import { IssuedTicket } from "@/components/issue/IssuedTicket";
import { IssueForm, type IssueStart } from "@/components/issue/IssueForm";
import type { Completed } from "@/components/issue/use-issue";
import { useEvent } from "@/hooks/use-event";
import type { ScreenProps } from "@/navigation/routes";
import { getDoor } from "@/stores/door";

function whyClosed(event: Event, now: string): string | null {
  if (event.status === "draft") return "This event is a draft. Publish it first.";
  if (event.status === "cancelled") return "This event is cancelled.";
  return isOver(event, Date.parse(now)) ? "This event is over." : null;
}

async function startOf(
  event: Event,
  { guestId, replacesTicketId }: ScreenProps<"IssueTicket">["route"]["params"]
): Promise<IssueStart> {
  const door = getDoor();
  const guest = guestId && may(event.role, "exchange") ? await door.guest(event.id, guestId) : null;
  const replaced = guest?.tickets.find(({ id }) => id === replacesTicketId);
  if (replaced) return { mode: "exchange", replaced, ticketTypeId: replaced.ticketTypeId };
  const isEventDay = openDays(event.days, door.now()).length > 0;
  return { mode: isEventDay || !may(event.role, "invite") ? "cash" : "invitation" };
}

export function IssueTicketScreen({ route }: ScreenProps<"IssueTicket">): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const first = useQuery({
    queryKey: ["issue-start", route.key],
    queryFn: () => startOf(event, route.params),
    gcTime: 0,
  });
  const [completed, setCompleted] = useState<Completed | null>(null);
  // Each ticket gets a fresh form, and with it a fresh id.
  const [round, setRound] = useState<{ count: number; start?: IssueStart }>({ count: 0 });

  function restart(start?: IssueStart): void {
    setCompleted(null);
    setRound({ count: round.count + 1, start });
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
    const closed = whyClosed(event, getDoor().now());
    const start = round.start ?? first.data;
    if (closed || !start) {
      return (
        <Page>
          {closed ? (
            <EmptyState icon="ticket-outline" title="No tickets can be issued" message={closed} />
          ) : (
            <QueryState query={first} what="the ticket" />
          )}
        </Page>
      );
    }
    return (
      <IssueForm
        key={round.count}
        event={event}
        start={start}
        onIssued={setCompleted}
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
