import { type Guest, type GuestInput, phoneDigits, searchText } from "@event-organizer/core";
import { insertMany, updateMany } from "../db/bulk";
import type { Db, GuestRow } from "../db/tables";
import { notFound } from "../errors";
import type { EventWrite } from "../events/write";
import { newId } from "../ids";
import { republish } from "./ticket-list";

export const SORT_KEY_LENGTH = 200;
const SORTED_CHARACTERS = new RegExp(`^.{0,${SORT_KEY_LENGTH}}`, "su");

export type NewGuest = GuestInput & { id?: string; note?: string | null };

export const CONTACT_FIELDS = ["name", "email", "phone"] as const;
type Contact = Pick<GuestRow, (typeof CONTACT_FIELDS)[number]>;

export interface GuestChange {
  /** As read in this write. */
  guest: GuestRow;
  set: Partial<Contact & Pick<GuestRow, "note" | "uncorrected">>;
}

function searchable({ name, email, phone }: Contact) {
  const searched = searchText(name, email);
  const sortKey = SORTED_CHARACTERS.exec(searched)?.[0] ?? "";
  return { name, email, phone, searchText: searched, sortKey, phoneDigits: phoneDigits(phone) };
}

/** For an id that a caller gave, which may be of another event. */
export async function requireGuest(db: Db, eventId: string, id: string): Promise<GuestRow> {
  const guest = await db.selectFrom("guests").selectAll().where("id", "=", id).executeTakeFirst();
  if (guest?.eventId !== eventId) throw notFound("guest");
  return guest;
}

export async function insertGuests(
  { db, event }: EventWrite,
  guests: readonly NewGuest[]
): Promise<GuestRow[]> {
  const rows = guests.map((guest): GuestRow => ({
    id: guest.id ?? newId(),
    eventId: event.id,
    telegramHandle: guest.telegramHandle,
    telegramLinkToken: null,
    telegramChatId: null,
    note: guest.note ?? null,
    uncorrected: null,
    ...searchable(guest),
  }));
  await insertMany(db, "guests", rows);
  return rows;
}

/** The caller republishes their tickets. */
export async function changeGuests(
  { db }: EventWrite,
  changes: readonly GuestChange[]
): Promise<void> {
  const rows = changes.map(({ guest, set }) => {
    const { id, note, uncorrected, ...contact } = { ...guest, ...set };
    return { where: { id }, set: { note, uncorrected, ...searchable(contact) } };
  });
  await updateMany(db, "guests", rows);
}

/** The name and contacts without the corrections that were made here. */
export function asSupplied({ name, email, phone, uncorrected }: GuestRow): Contact {
  return uncorrected ? (JSON.parse(uncorrected) as Contact) : { name, email, phone };
}

/** Links the chat, spends the one-time link, and lets the doors know. */
export async function linkTelegram(
  write: EventWrite,
  guestId: string,
  telegramChatId: string
): Promise<void> {
  await write.db
    .updateTable("guests")
    .set({ telegramChatId, telegramLinkToken: null })
    .where("id", "=", guestId)
    .execute();
  await republish(write, "guestId", [guestId]);
}

export function toGuest(row: GuestRow): Guest {
  const { id, eventId, name, email, phone, telegramHandle, telegramChatId, note } = row;
  return { id, eventId, name, email, phone, telegramHandle, telegramChatId, note };
}
