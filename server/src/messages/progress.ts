import type { DeliveryRow } from "../db/sales-tables";
import type { Db } from "../db/tables";

/** Counts each person whose last delivery has just been finished, in that same transaction. */
export async function countFinished(
  db: Db,
  finished: readonly Pick<DeliveryRow, "messageId" | "person">[]
): Promise<void> {
  const messageIds = new Set(finished.flatMap(({ messageId }) => messageId ?? []));
  for (const id of [...messageIds].sort()) {
    const message = db.updateTable("messages").where("id", "=", id);
    // Takes the row's lock: of two processes that finish one person, the later one counts them.
    await message.set("id", id).execute();
    const people = finished.flatMap(({ messageId, person }) => (messageId === id && person) || []);
    const deliveries = await db
      .selectFrom("deliveries")
      .select(["person", "status"])
      .where("messageId", "=", id)
      .where("person", "in", people)
      .execute();
    const has = (person: string, status: DeliveryRow["status"]): boolean =>
      deliveries.some((delivery) => delivery.person === person && delivery.status === status);
    const done = [...new Set(people)].filter((person) => !has(person, "queued"));
    const failed = done.filter((person) => has(person, "failed")).length;
    await message
      .set((eb) => ({
        sentCount: eb("sentCount", "+", done.length - failed),
        failedCount: eb("failedCount", "+", failed),
      }))
      .execute();
  }
}
