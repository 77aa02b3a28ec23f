import { type Guest, type GuestInput, phoneDigits, searchText } from "@event-organizer/core";
import { insertMany } from "../db/bulk";
import type { GuestRow } from "../db/tables";
import type { EventWrite } from "../events/write";
import { newId } from "../ids";
import { republish } from "./ticket-list";

export const SORT_KEY_LENGTH = 200;
const SORTED_CHARACTERS = new RegExp(`^.{0,${SORT_KEY_LENGTH}}`, "su");

export type NewGuest = GuestInput & { id?: string; note?: string | null };

export async function insertGuests(
  { db, event }: EventWrite,
  guests: readonly NewGuest[]
): Promise<GuestRow[]> {
  const rows = guests.map((guest): GuestRow => {
    const searched = searchText(guest.name, guest.email);
    return {
      id: guest.id ?? newId(),
      eventId: event.id,
      name: guest.name,
      email: guest.email,
      phone: guest.phone,
      telegramHandle: guest.telegramHandle,
      telegramLinkToken: null,
      telegramChatId: null,
      note: guest.note ?? null,
      searchText: searched,
      sortKey: SORTED_CHARACTERS.exec(searched)?.[0] ?? "",
      phoneDigits: phoneDigits(guest.phone),
    };
  });
  await insertMany(db, "guests", rows);
  return rows;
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
