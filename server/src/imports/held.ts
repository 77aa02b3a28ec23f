import { isAmong, isAmongInEvent } from "../db/bulk";
import type { Db, GuestRow } from "../db/tables";
import type { KeyedEntry } from "./parties";

function selectHeld(db: Db) {
  return db
    .selectFrom("tickets")
    .select(["tickets.id", "tickets.status", "tickets.code", "tickets.source", "tickets.guestId"])
    .select(["tickets.ticketTypeId", "tickets.amountPaidMinor", "tickets.replacesTicketId"]);
}

export type HeldTicket = Awaited<ReturnType<ReturnType<typeof selectHeld>["execute"]>>[number];

export interface HeldGuest extends GuestRow {
  /** Of every source and status. */
  tickets: number;
}

/** What the event already holds of some rows. */
export interface Held {
  byCode: Map<string, HeldTicket>;
  /** Each at its place among its row's tickets. */
  byKey: Map<string, (HeldTicket | undefined)[]>;
  /** The ticket that another was exchanged for, by that other's id. */
  replacements: Map<string, HeldTicket>;
  guests: Map<string, HeldGuest>;
}

async function readReplacements(db: Db, tickets: HeldTicket[]): Promise<Held["replacements"]> {
  const replacements: Held["replacements"] = new Map();
  for (let round = tickets; ;) {
    const ids = round.filter(({ status }) => status === "void").map(({ id }) => id);
    if (ids.length === 0) return replacements;
    round = await selectHeld(db).where(isAmong("tickets.replacesTicketId", ids)).execute();
    for (const ticket of round) replacements.set(ticket.replacesTicketId ?? "", ticket);
  }
}

async function readGuests(db: Db, tickets: HeldTicket[]): Promise<Held["guests"]> {
  if (tickets.length === 0) return new Map();
  const guestIds = tickets.map(({ guestId }) => guestId);
  const guests = await db
    .selectFrom("guests")
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom("tickets")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("guestId", "=", "guests.id")
        .$asScalar()
        .$notNull()
        .as("tickets")
    )
    .where(isAmong("id", guestIds))
    .execute();
  return new Map(guests.map((guest) => [guest.id, guest]));
}

export async function readHeld(db: Db, eventId: string, entries: KeyedEntry[]): Promise<Held> {
  const codes = entries.flatMap(({ code }) => code ?? []);
  const keys = entries.flatMap(({ key }) => key ?? []);
  const coded = await selectHeld(db)
    .where(isAmongInEvent(eventId, "tickets.code", codes))
    .execute();
  const keyed = await selectHeld(db)
    .innerJoin("importKeys", "importKeys.ticketId", "tickets.id")
    .select(["importKeys.key", "importKeys.place"])
    .where(isAmongInEvent(eventId, "importKeys.key", keys))
    .execute();

  const byKey: Held["byKey"] = new Map();
  for (const ticket of keyed) {
    const places = byKey.get(ticket.key) ?? [];
    places[ticket.place] = ticket;
    byKey.set(ticket.key, places);
  }
  const tickets = [...coded, ...keyed];
  return {
    byCode: new Map(coded.map((ticket) => [ticket.code, ticket])),
    byKey,
    replacements: await readReplacements(db, tickets),
    guests: await readGuests(db, tickets),
  };
}
