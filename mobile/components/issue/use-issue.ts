import { type Event, type Issue, type Issued, may } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { readEvent } from "@/api/events";
import { findOut, mayHaveSucceeded } from "@/api/outcome";
import { issueTicket } from "@/api/tickets";
import { type Action, useAction } from "@/hooks/use-action";
import { useIsMounted } from "@/hooks/use-is-mounted";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { showError, showToast } from "@/stores/toast";
import { type Completed, type Order, outcomeWords } from "./completed";
import { sellForCash } from "./sell-for-cash";

function confirmOverCapacity(): Promise<boolean> {
  return confirm({
    title: "This ticket type is sold out",
    message: "One more invitation takes it over its capacity.",
    confirmLabel: "Invite anyway",
  });
}

/** Null when the owner declines to go over capacity. */
async function send(event: Event, issue: Issue): Promise<Issued | null> {
  const what = issue.guest ? `the ticket for ${issue.guest.name}` : "the new ticket";
  try {
    return await findOut(what, () => issueTicket(issue));
  } catch (error) {
    const mayExceed = issue.mode === "invitation" && may(event.role, "exceedCapacity");
    if (mayExceed && !issue.overCapacity && failedWith(error, "sold_out")) {
      return (await confirmOverCapacity()) ? send(event, { ...issue, overCapacity: true }) : null;
    }
    if (failedWith(error, "sold_out")) {
      // The screen showed an old stock.
      await readEvent(event.id).then(getDoor().rememberEvent).catch(console.warn);
    }
    throw error;
  }
}

/** Carries out one order, however often it is run. */
export function useIssue(
  event: Event,
  onIssued: (completed: Completed) => void
): Action<Order> & { unanswered: Order | null } {
  const [id] = useState(randomUUID);
  const [unanswered, setUnanswered] = useState<Order | null>(null);
  const isMounted = useIsMounted();

  async function issueOnServer(order: Order): Promise<Completed | null> {
    const { issue } = order;
    const issued = await send(event, { ...issue, id }).catch((error: unknown) => {
      setUnanswered(mayHaveSucceeded(error) ? order : null);
      throw error;
    });
    if (!issued) {
      setUnanswered(null);
      return null;
    }
    // The ticket exists now, whether or not this phone can store it.
    for (const ticket of [issued.replaced, issued.ticket]) {
      if (ticket) await getDoor().rememberTicket(ticket).catch(showError);
    }
    const tickets = [{ ticket: issued.ticket, telegramLink: issued.telegramLink, isQueued: false }];
    return { issue, tickets, outcomes: [], paidMinor: 0, changeMinor: 0, shortfall: null };
  }

  async function place(order: Order): Promise<void> {
    const completed = await (order.issue.mode === "cash" ? sellForCash : issueOnServer)(order);
    if (!completed) return;
    if (isMounted()) onIssued(completed);
    else showToast(outcomeWords(completed, event.currency));
  }

  const action = useAction(place, { errorInline: true, notDone: "No ticket was issued" });
  return { ...action, unanswered };
}
