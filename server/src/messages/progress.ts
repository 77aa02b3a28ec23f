import type { Db } from "../db/tables";

/** Counts a person whose last delivery has just been finished, in that same transaction. */
export async function countIfFinished(db: Db, id: string, person: string | null): Promise<void> {
  const message = db.updateTable("messages").where("id", "=", id);
  // Takes the row's lock: of two processes that finish one person, the later one counts them.
  await message.set("failedCount", (eb) => eb.ref("failedCount")).execute();
  const deliveries = await db
    .selectFrom("deliveries")
    .select("status")
    .where("messageId", "=", id)
    .where("person", "=", person)
    .execute();
  const statuses = deliveries.map(({ status }) => status);
  if (statuses.includes("queued")) return;
  const counter = statuses.includes("failed") ? "failedCount" : "sentCount";
  await message.set(counter, (eb) => eb(counter, "+", 1)).execute();
}
