import type { Guest, GuestPatch } from "@event-organizer/core";
import type { Context } from "../context";
import { writeEvent } from "../events/write";
import { republish } from "../store/ticket-list";
import { asSupplied, changeGuests, CONTACT_FIELDS, requireGuest, toGuest } from "../store/guests";

/** Nothing is sent to a new address: that is what resending is for. */
export function correctGuest(
  context: Context,
  eventId: string,
  guestId: string,
  patch: GuestPatch
): Promise<Guest> {
  return writeEvent(context, eventId, async (write) => {
    const guest = await requireGuest(write.db, eventId, guestId);
    const isCorrection = CONTACT_FIELDS.some((field) => field in patch);
    const set = isCorrection ? { ...patch, uncorrected: JSON.stringify(asSupplied(guest)) } : patch;
    await changeGuests(write, [{ guest, set }]);
    await republish(write, "guestId", [guestId]);
    return toGuest({ ...guest, ...set });
  });
}
