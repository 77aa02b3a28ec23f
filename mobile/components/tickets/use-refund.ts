import { formatMoney, type GuestDetail, type Ticket } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import type { UseQueryResult } from "@tanstack/react-query";
import { findOut } from "@/api/outcome";
import { refundTicket } from "@/api/tickets";
import { type Action, useAction } from "@/hooks/use-action";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";
import { codeEnding } from "@/utils/guest-words";
import { recordOf } from "./use-guest-record";

function confirmRefund(ticket: Ticket, amount: string, buyer: string | null): Promise<boolean> {
  const money = ticket.paymentRef
    ? "The money goes back the way it was paid."
    : "This only records the refund: hand the cash back yourself.";
  const effect = buyer
    ? `${buyer} bought this ticket. ${ticket.guestName} holds it now, and it stops working.`
    : "The ticket stops working.";
  return confirm({
    title: `Refund ${amount} to ${buyer ?? ticket.guestName}?`,
    message: `${codeEnding(ticket)}. ${ticket.paid ? money : "Nothing was paid."} ${effect}`,
    confirmLabel: `Refund ${amount}`,
    destructive: true,
  });
}

function confirmUsed(ticket: Ticket): Promise<boolean> {
  return confirm({
    title: "This ticket was already used",
    message: `${codeEnding(ticket)}. ${ticket.guestName} has been checked in with it.`,
    confirmLabel: "Refund anyway",
    destructive: true,
  });
}

/** Null when the user thinks better of it. */
async function refund(ticket: Ticket, payee: string, isUsed: boolean): Promise<Ticket | null> {
  if (isUsed && !(await confirmUsed(ticket))) return null;
  try {
    return await findOut(`the refund to ${payee}`, () => refundTicket(ticket.id, isUsed));
  } catch (error) {
    // Another door has admitted the ticket since this phone last heard of it.
    if (!isUsed && failedWith(error, "confirm_used")) return refund(ticket, payee, true);
    throw error;
  }
}

export function useRefund(ticket: Ticket, guest: UseQueryResult<GuestDetail>): Action<void> {
  const reread = async (): Promise<GuestDetail | undefined> => (await guest.refetch()).data;

  async function run(): Promise<void> {
    const amount = formatMoney(ticket.amountPaidMinor ?? 0, ticket.currency);
    // Only the server knows who bought an exchanged ticket.
    const mustAsk = !guest.data && ticket.replacesTicketId !== null;
    const known = mustAsk ? (await guest.refetch({ throwOnError: true })).data : guest.data;
    const { buyerName = null, refundPending } = recordOf(known, ticket) ?? {};
    if (!refundPending && !(await confirmRefund(ticket, amount, buyerName))) return;

    const payee = buyerName ?? ticket.guestName;
    try {
      const refunded = await refund(ticket, payee, ticket.status === "used" && !refundPending);
      if (!refunded) return;
      await getDoor().rememberTicket(refunded);
      showToast(`Refunded ${amount} to ${payee}`);
    } catch (error) {
      if (!failedWith(error, "payment_failed")) throw error;
      // Unless it was declined, the refund is pending, which is no failure.
      const isDeclined = recordOf(await reread(), ticket)?.refundDeclined;
      showToast(error.message, isDeclined ? "danger" : "accent");
    }
  }

  return useAction(run, { notDone: `${ticket.guestName}'s ticket was not refunded` });
}
