import { type Event, formatMoney, type Issue, type Issued, may } from "@event-organizer/core";
import { failedWith, type ScanOutcome } from "@event-organizer/door";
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
import { joinParts } from "@/utils/words";

export interface Order {
  issue: Issue;
  checkIn: boolean;
}

export interface Completed extends Issued {
  issue: Issue;
  /** Of the check-in, when one was asked for. */
  outcome: ScanOutcome | null;
}

export const DONE = {
  cash: "Ticket sold",
  invitation: "Invitation issued",
  exchange: "Ticket exchanged",
};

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
    if (failedWith(error, "conflict", "sold_out", "no_price")) {
      // The screen showed an old price or stock.
      await readEvent(event.id).then(getDoor().rememberEvent).catch(console.warn);
    }
    throw error;
  }
}

function announce({ issue, guest, ticket, changeMinor }: Completed): void {
  const change = changeMinor ? `${formatMoney(changeMinor, ticket.currency)} change` : null;
  showToast(joinParts(`${DONE[issue.mode]}: ${guest.name}`, change));
}

/** Issues one ticket, however often it is run. */
export function useIssue(
  event: Event,
  onIssued: (completed: Completed) => void
): Action<Order> & { unanswered: Order | null } {
  const [id] = useState(randomUUID);
  const [unanswered, setUnanswered] = useState<Order | null>(null);
  const isMounted = useIsMounted();

  async function place(order: Order): Promise<void> {
    const { issue, checkIn } = order;
    const issued = await send(event, { ...issue, id }).catch((error: unknown) => {
      setUnanswered(mayHaveSucceeded(error) ? order : null);
      throw error;
    });
    if (!issued) return setUnanswered(null);
    const door = getDoor();
    // The ticket exists now, whether or not this phone can store it.
    for (const ticket of [issued.replaced, issued.ticket]) {
      if (ticket) await door.rememberTicket(ticket).catch(showError);
    }
    const outcome = checkIn
      ? await door.scan(event.id, issued.ticket.code, { manual: true })
      : null;
    (isMounted() ? onIssued : announce)({ ...issued, issue, outcome });
  }

  const action = useAction(place, { errorInline: true, notDone: "No ticket was issued" });
  return { ...action, unanswered };
}
