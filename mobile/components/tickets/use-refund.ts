import { formatMoney, type Ticket } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import { findOut } from "@/api/outcome";
import { refundTicket } from "@/api/tickets";
import { type Action, useAction } from "@/hooks/use-action";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";

function confirmRefund(ticket: Ticket, amount: string): Promise<boolean> {
  const money = ticket.paymentRef
    ? "The money goes back the way it was paid."
    : "This only records the refund: hand the cash back yourself.";
  return confirm({
    title: `Refund ${amount} to ${ticket.guestName}?`,
    message: `${ticket.paid ? money : "Nothing was paid."} The ticket stops working.`,
    confirmLabel: `Refund ${amount}`,
    destructive: true,
  });
}

function confirmUsed(ticket: Ticket): Promise<boolean> {
  return confirm({
    title: "This ticket was already used",
    message: `${ticket.guestName} has been checked in with it.`,
    confirmLabel: "Refund anyway",
    destructive: true,
  });
}

/** Null when the user thinks better of it. */
async function refund(ticket: Ticket, isUsed: boolean): Promise<Ticket | null> {
  if (isUsed && !(await confirmUsed(ticket))) return null;
  try {
    return await findOut(`the refund for ${ticket.guestName}`, () =>
      refundTicket(ticket.id, isUsed)
    );
  } catch (error) {
    // Another door has admitted the ticket since this phone last heard of it.
    if (!isUsed && failedWith(error, "confirm_used")) return refund(ticket, true);
    throw error;
  }
}

export function useRefund(ticket: Ticket, onAnswered: () => void): Action<void> {
  return useAction(async () => {
    const amount = formatMoney(ticket.amountPaidMinor ?? 0, ticket.currency);
    if (!(await confirmRefund(ticket, amount))) return;
    const refunded = await refund(ticket, ticket.status === "used").finally(onAnswered);
    if (!refunded) return;
    await getDoor().rememberTicket(refunded);
    showToast(`Refunded ${amount}`);
  });
}
