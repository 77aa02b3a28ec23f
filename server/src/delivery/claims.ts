import { type Channel, SECOND, toInstant } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { DeliveryRow } from "../db/delivery-tables";
import type { Db } from "../db/tables";
import { newId } from "../ids";
import {
  findPause,
  horizon,
  isProbeDue,
  LONGEST_WAIT_MS,
  resumeChannel,
  setNextProbe,
} from "./channel-pause";

export const CLAIM_MS = 10 * SECOND;

export interface Claim {
  delivery: DeliveryRow;
  /** Its outcome tells whether a paused channel works again. */
  isProbe: boolean;
}

export interface Turn {
  channel: Channel;
  /** The event that was served last. The one after it is next. */
  eventId: string;
  /** Deliveries that this process is sending, whatever the clock says of their claims. */
  underWay: readonly string[];
}

/** Changes nothing once the claim has run out and another process has taken the delivery. */
export function updateClaimed(db: Db, { id, claim }: DeliveryRow) {
  return db.updateTable("deliveries").where("id", "=", id).where("claim", "=", claim);
}

function selectQueued(db: Db, channel: Channel) {
  return db
    .selectFrom("deliveries")
    .select("id")
    .where("status", "=", sql.lit("queued"))
    .where("channel", "=", channel)
    .orderBy("eventId")
    .orderBy("priority")
    .orderBy("dueAt")
    .limit(1);
}

function claimAfter(
  { db, clock, settings }: Context,
  { channel, eventId, underWay }: Turn
): Promise<DeliveryRow | undefined> {
  const now = clock.now();
  const due = selectQueued(db, channel)
    .where("eventId", ">", eventId)
    .where((eb) =>
      eb.or([
        // What has not been put off goes whatever the clock has done since it was queued.
        eb("claim", "is", null).and("error", "is", null),
        eb("dueAt", "<=", toInstant(now)),
        eb("dueAt", ">", horizon(now)),
      ])
    )
    .$if(underWay.length > 0, (query) => query.where("id", "not in", underWay))
    .$if(settings.database.kind === "postgres", (query) => query.forUpdate().skipLocked());
  return db
    .updateTable("deliveries")
    .set({ claim: newId(), dueAt: toInstant(now + CLAIM_MS) })
    .where("id", "=", due)
    .returningAll()
    .executeTakeFirst();
}

/** Up to `room` deliveries, with the events taking turns. On a paused channel, one probe at most. */
export async function claimNext(context: Context, turn: Turn, room: number): Promise<Claim[]> {
  const { db, clock } = context;
  const pause = await findPause(db, turn.channel);
  if (room <= 0 || (pause && !isProbeDue(pause, clock.now()))) return [];
  const claims: Claim[] = [];
  while (claims.length < (pause ? 1 : room)) {
    const { eventId } = claims.at(-1)?.delivery ?? turn;
    const delivery =
      (await claimAfter(context, { ...turn, eventId })) ??
      (await claimAfter(context, { ...turn, eventId: "" }));
    if (!delivery) break;
    claims.push({ delivery, isProbe: pause !== undefined });
  }
  if (pause && claims.length > 0) {
    // The probe's outcome sets the real time.
    await setNextProbe(db, turn.channel, clock.now() + LONGEST_WAIT_MS);
  } else if (pause && !(await selectQueued(db, turn.channel).executeTakeFirst())) {
    // With nothing to send, nothing would ever show that the trouble is over.
    await resumeChannel(context, turn.channel);
  }
  return claims;
}

export async function renewClaim({ db, clock }: Context, delivery: DeliveryRow): Promise<void> {
  await updateClaimed(db, delivery)
    .set("dueAt", toInstant(clock.now() + CLAIM_MS))
    .execute();
}
