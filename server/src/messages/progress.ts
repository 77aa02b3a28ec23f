import { type RawBuilder, sql, type SqlBool } from "kysely";
import { isAmong } from "../db/bulk";
import type { DeliveryRow, MessageRow } from "../db/delivery-tables";
import type { Db } from "../db/tables";

type Counter = "sentCount" | "failedCount";

/** Whoever changes a message's deliveries takes this lock first, so that its counts stay right. */
export function lockMessage(db: Db, id: string): Promise<MessageRow | undefined> {
  return db
    .updateTable("messages")
    .set("failedCount", (eb) => eb.ref("failedCount"))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}

export async function isStopped(db: Db, id: string): Promise<boolean> {
  const message = await db
    .selectFrom("messages")
    .select("stoppedAt")
    .where("id", "=", id)
    .executeTakeFirst();
  return message?.stoppedAt !== null;
}

/** `people` are in order. Without their range, PostgreSQL may read all of a message's rows. */
export function isOneOf(people: readonly string[]): RawBuilder<SqlBool> {
  const [first = "", last = ""] = [people[0], people.at(-1)];
  return sql`(${isAmong("person", people)} and person between ${first} and ${last})`;
}

/** A person counts when all their deliveries are over, and as failed if one of them failed. */
async function tally(db: Db, id: string, people: string[]): Promise<Record<Counter, number>> {
  const deliveries = await db
    .selectFrom("deliveries")
    .select(["person", "status"])
    .where("messageId", "=", id)
    .where("status", "in", ["queued", "failed"])
    .where(isOneOf(people))
    .execute();
  const having = (wanted: DeliveryRow["status"]): Set<string | null> =>
    new Set(deliveries.filter(({ status }) => status === wanted).map(({ person }) => person));
  const [queued, failed] = [having("queued"), having("failed")];
  const finished = people.filter((person) => !queued.has(person));
  const failedCount = finished.filter((person) => failed.has(person)).length;
  return { sentCount: finished.length - failedCount, failedCount };
}

/** Counts people whose deliveries have just changed, less what they counted for before. */
async function count(
  db: Db,
  id: string,
  people: string[],
  before: Record<Counter, number>
): Promise<void> {
  const after = await tally(db, id, people);
  await db
    .updateTable("messages")
    .set((eb) => ({
      sentCount: eb("sentCount", "+", after.sentCount - before.sentCount),
      failedCount: eb("failedCount", "+", after.failedCount - before.failedCount),
    }))
    .where("id", "=", id)
    .execute();
}

/** For a person who had a delivery waiting until this transaction. */
export function countIfFinished(db: Db, id: string, person: string): Promise<void> {
  return count(db, id, [person], { sentCount: 0, failedCount: 0 });
}

/** Runs a change to these people's deliveries, and moves the counts with it. */
export async function recount(
  db: Db,
  id: string,
  people: string[],
  change: () => Promise<unknown>
): Promise<void> {
  const before = await tally(db, id, people);
  await change();
  await count(db, id, people, before);
}
