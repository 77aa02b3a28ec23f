import type { Delivery } from "@event-organizer/core";
import type { Db } from "../db/tables";
import { listPauses } from "./channel-pause";

/** By ticket, its latest sending on each channel. One that waits for a paused channel says why. */
export async function readDeliveries(db: Db, guestId: string): Promise<Map<string, Delivery[]>> {
  const rows = await db
    .selectFrom("tickets")
    .innerJoin("deliveries", "deliveries.ticketId", "tickets.id")
    .select(["tickets.id", "channel", "deliveries.status", "error"])
    .where("guestId", "=", guestId)
    .where("notice", "is", null)
    .orderBy("deliveries.id")
    .execute();
  const reasons = new Map((await listPauses(db)).map(({ channel, reason }) => [channel, reason]));
  const byTicket = new Map<string, Delivery[]>();
  for (const { id, channel, status, error } of rows) {
    const waitsFor = status === "queued" ? reasons.get(channel) : undefined;
    const others = byTicket.get(id)?.filter((other) => other.channel !== channel) ?? [];
    byTicket.set(id, [...others, { channel, status, error: waitsFor ?? error }]);
  }
  return byTicket;
}
