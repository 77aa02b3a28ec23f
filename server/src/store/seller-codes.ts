import type { EventWrite } from "../events/write";

/** Tells the doors' cameras that this event's tickets may be printed as other kinds of barcode. */
export async function markSellerCodes({ db, event }: EventWrite): Promise<void> {
  if (event.hasSellerCodes) return;
  await db.updateTable("events").set("hasSellerCodes", 1).where("id", "=", event.id).execute();
}
