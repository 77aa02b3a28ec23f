import {
  type Channel,
  type GuestDetail,
  guestDetailSchema,
  type Issue,
  type Issued,
  issuedSchema,
  refundedSchema,
  type Ticket,
} from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import { api } from "./client";

const ticketPath = (ticketId: string): string => `/tickets/${encodeURIComponent(ticketId)}`;

export function issueTicket(data: Issue): Promise<Issued> {
  return api().read(issuedSchema, { method: "POST", url: "/tickets", data });
}

export async function refundTicket(ticketId: string, confirmUsed: boolean): Promise<Ticket> {
  const call = { method: "POST", url: `${ticketPath(ticketId)}/refund`, data: { confirmUsed } };
  return (await api().read(refundedSchema, call)).ticket;
}

export async function cancelTicket(ticketId: string): Promise<Ticket> {
  const call = { method: "POST", url: `${ticketPath(ticketId)}/cancel`, data: {} };
  return (await api().read(refundedSchema, call)).ticket;
}

export function resendTicket(ticketId: string, channel: Channel): Promise<void> {
  return api().send({ method: "POST", url: `${ticketPath(ticketId)}/resend`, data: { channel } });
}

/** A guest's tickets with what only the server knows: deliveries, pending refunds, refusals. */
export function readGuestDetail(eventId: string, guestId: string): Promise<GuestDetail> {
  const url = `${eventPath(eventId)}/guests/${encodeURIComponent(guestId)}`;
  return api().read(guestDetailSchema, { url });
}
