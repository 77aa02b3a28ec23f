import type { TicketStatus } from "@event-organizer/core";

/** Each completes "That ticket …". */
export const STATUS_PHRASES: Record<TicketStatus, string> = {
  valid: "has not been used",
  used: "has been used",
  refunded: "was refunded",
  void: "was replaced or cancelled",
};
