import { formatMoney, type Issue } from "@event-organizer/core";
import type { ScanOutcome, SoldTicket } from "@event-organizer/door";
import { joinParts } from "@/utils/words";

export interface Order {
  issue: Issue;
  /** For a cash sale, one for each ticket. */
  prices: number[];
  checkIn: boolean;
}

export interface Completed {
  issue: Issue;
  tickets: Omit<SoldTicket, "priceMinor">[];
  /** Of the check-ins, when they were asked for. */
  outcomes: ScanOutcome[];
  paidMinor: number;
  changeMinor: number;
  /** Why fewer were sold than were asked for. */
  shortfall: string | null;
}

const DONE = { cash: "Ticket sold", invitation: "Invitation issued", exchange: "Ticket exchanged" };

export function doneWords({ issue, tickets }: Completed): string {
  return tickets.length > 1 ? `${tickets.length} tickets sold` : DONE[issue.mode];
}

/** For someone who has left the form. */
export function outcomeWords(completed: Completed, currency: string): string {
  const { tickets, changeMinor, shortfall } = completed;
  return joinParts(
    `${doneWords(completed)}: ${tickets[0]?.ticket.guestName}`,
    changeMinor > 0 && `${formatMoney(changeMinor, currency)} change`,
    shortfall
  );
}
