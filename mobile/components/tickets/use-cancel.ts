import type { Ticket } from "@event-organizer/core";
import { findOut } from "@/api/outcome";
import { cancelTicket } from "@/api/tickets";
import { type Action, useAction } from "@/hooks/use-action";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";

export function useCancel(ticket: Ticket): Action<void> {
  const whose = `${ticket.guestName}'s ticket`;

  async function run(): Promise<void> {
    const message = [
      ticket.status === "used" && "It has been used already.",
      "It stops working, for good.",
      (ticket.paid || ticket.source === "import") && "Refund any money where it was sold.",
    ];
    const isSure = await confirm({
      title: `Cancel ${whose}?`,
      message: message.filter(Boolean).join(" "),
      confirmLabel: "Cancel ticket",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (!isSure) return;
    const cancelled = await findOut(`cancelling ${whose}`, () => cancelTicket(ticket.id));
    await getDoor().rememberTicket(cancelled);
    showToast(`Cancelled ${whose}`);
  }

  return useAction(run, { notDone: `${whose} was not cancelled` });
}
