import type { Ticket } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/common";
import { useGuestRecord } from "./use-guest-record";

/** Takes any of the guest's tickets. */
export function UnusableContact({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { unusableEmail: email, unusablePhone: phone } = useGuestRecord(ticket).data ?? {};
  if (!email && !phone) return null;
  const lines = [
    email && `Email “${email}”. The ticket was not mailed.`,
    phone && `Phone “${phone}”.`,
  ];
  return (
    <Notice
      tone="warning"
      title="The order's contact cannot be used"
      message={lines.filter(Boolean).join("\n")}
    />
  );
}
