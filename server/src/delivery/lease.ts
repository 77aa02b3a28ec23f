import { SECOND, toInstant } from "@event-organizer/core";
import type { Db } from "../db/tables";
import { newId } from "../ids";
import { pause } from "./pause";

const LEASE_MS = 10 * SECOND;

async function takeLease(db: Db, name: string, holder: string): Promise<boolean> {
  const now = Date.now();
  const lease = { holder, expiresAt: toInstant(now + LEASE_MS) };
  const taken = await db
    .insertInto("leases")
    .values({ name, ...lease })
    .onConflict((conflict) =>
      conflict
        .column("name")
        .doUpdateSet(lease)
        .where((eb) =>
          eb("leases.holder", "=", holder)
            .or("leases.expiresAt", "<", toInstant(now))
            // Taken while the clock was ahead.
            .or("leases.expiresAt", ">", toInstant(now + 2 * LEASE_MS))
        )
    )
    .returning("name")
    .executeTakeFirst()
    // A process that cannot reach the database has to assume that another took over.
    .catch(() => undefined);
  return taken !== undefined;
}

/** Runs `work` in one of the database's processes at a time. Another takes over when it stops. */
export async function inOneProcess(
  db: Db,
  name: string,
  stop: AbortSignal,
  work: (stop: AbortSignal) => Promise<unknown>
): Promise<void> {
  const holder = newId();
  while (!stop.aborted) {
    if (await takeLease(db, name, holder)) {
      const turn = new AbortController();
      const working = work(turn.signal);
      do await pause(LEASE_MS / 4, stop);
      while (!stop.aborted && (await takeLease(db, name, holder)));
      turn.abort();
      await working;
    }
    await pause(SECOND, stop);
  }
  await db.deleteFrom("leases").where("holder", "=", holder).execute();
}
