import { type Channel, type ChannelPause, MINUTE, SECOND, toInstant } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { ChannelPauseRow } from "../db/delivery-tables";
import type { Db } from "../db/tables";
import type { SendFailure } from "../outside/send-failure";
import { PRIORITY } from "./outbox";

// A channel in trouble is paused for every process. Now and then one delivery goes out as a probe,
// and the first that gets through ends the pause.

export const LONGEST_WAIT_MS = 5 * MINUTE;

/** One second, doubling with each try. */
export function backOff(tries: number): number {
  return Math.min(2 ** tries * SECOND, LONGEST_WAIT_MS);
}

/** No wait is set further ahead than this, so one that lies beyond was set by a clock that was ahead. */
export function horizon(now: number): string {
  return toInstant(now + LONGEST_WAIT_MS + MINUTE);
}

export function findPause(db: Db, channel: Channel): Promise<ChannelPauseRow | undefined> {
  return db
    .selectFrom("channelPauses")
    .selectAll()
    .where("channel", "=", channel)
    .executeTakeFirst();
}

export function listPauses(db: Db): Promise<ChannelPause[]> {
  return db.selectFrom("channelPauses").select(["channel", "reason"]).orderBy("channel").execute();
}

/** Whether the channel was working until now. Only a probe's failure lengthens a pause. */
export async function pauseChannel(
  { db, clock, log }: Context,
  channel: Channel,
  { message, retryAfterMs }: Pick<SendFailure, "message" | "retryAfterMs">,
  isProbe: boolean
): Promise<boolean> {
  const earlier = await findPause(db, channel);
  if (earlier && !isProbe) return false;
  const tries = earlier ? earlier.tries + 1 : 0;
  const wait = Math.min(retryAfterMs ?? backOff(tries), LONGEST_WAIT_MS);
  // Every event's team reads the reason, and a relay's reply may quote one event's guest.
  const reason = message.replace(/\S+@\S+/g, "…");
  const pause = { reason, tries, resumeAt: toInstant(clock.now() + wait) };
  await db
    .insertInto("channelPauses")
    .values({ channel, ...pause })
    .onConflict((conflict) => conflict.column("channel").doUpdateSet(pause))
    .execute();
  log.warn({ channel, reason }, "A channel is paused");
  return !earlier;
}

export async function resumeChannel({ db, clock }: Context, channel: Channel): Promise<void> {
  await db.deleteFrom("channelPauses").where("channel", "=", channel).execute();
  await db
    .updateTable("deliveries")
    .set("priority", (eb) =>
      eb
        .case()
        .when("messageId", "is", null)
        .then(eb.lit(PRIORITY.ticket))
        .else(eb.lit(PRIORITY.message))
        .end()
    )
    .set("dueAt", toInstant(clock.now()))
    .where("claim", "is", null)
    .where("priority", "=", sql.lit(PRIORITY.setAside))
    .where("channel", "=", channel)
    .execute();
}

export async function setNextProbe(db: Db, channel: Channel, time: number): Promise<void> {
  await db
    .updateTable("channelPauses")
    .set("resumeAt", toInstant(time))
    .where("channel", "=", channel)
    .execute();
}

export function isProbeDue({ resumeAt }: ChannelPauseRow, now: number): boolean {
  return resumeAt <= toInstant(now) || resumeAt > horizon(now);
}
