import type { Db, GuestRow } from "../db/tables";
import { notFound } from "../errors";
import { type GuestTicket, selectTickets } from "../store/ticket-view";

export function findTicket(db: Db, id: string): Promise<GuestTicket | undefined> {
  return selectTickets(db).where("tickets.id", "=", id).executeTakeFirst();
}

export async function readTicket(db: Db, id: string): Promise<GuestTicket> {
  const ticket = await findTicket(db, id);
  if (!ticket) throw notFound("ticket");
  return ticket;
}

export function readGuest(db: Db, id: string): Promise<GuestRow> {
  return db.selectFrom("guests").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}
