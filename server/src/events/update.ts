import {
  type Event,
  type EventInput,
  eventInputSchema,
  type EventPatch,
  type Role,
} from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Db, EventRow } from "../db/tables";
import { ApiError } from "../errors";
import { detailsOf } from "./create";
import { dropUnusedPosters, NO_POSTER, type Poster, storePoster } from "./posters";
import { SWEEP_TOPIC } from "./sweep";
import { saveTicketTypes } from "./ticket-types";
import { readEvent, readStock, type StockedType, sumOf, toEvent } from "./view";
import { writeEvent } from "./write";

function refuse(message: string): never {
  throw new ApiError("conflict", message);
}

function protectTickets(before: EventRow, stock: StockedType[], after: EventInput): void {
  if (sumOf(stock, "total") === 0) return;
  if (after.status === "draft") refuse("An event with tickets cannot return to draft");
  if (after.ticketTypes[0]?.waves[0]?.currency !== before.currency) {
    refuse(`An event with tickets keeps its currency, ${before.currency}`);
  }
  for (const { id, name, capacity, sold, total } of stock) {
    const kept = after.ticketTypes.find((type) => type.id === id);
    if (!kept && total > 0) refuse(`${name} has tickets, so it cannot be removed`);
    // Invitations may have gone past a capacity, which must not block other changes.
    if (kept && kept.capacity < Math.min(sold, capacity)) {
      refuse(`${name} has sold ${sold}, so its capacity cannot be ${kept.capacity}`);
    }
  }
}

export function updateEvent(
  context: Context,
  eventId: string,
  role: Role,
  patch: EventPatch,
  poster: Poster | null
): Promise<Event> {
  return writeEvent(context, eventId, async ({ db, event, now }) => {
    if ((patch.revision ?? event.revision) !== event.revision) {
      refuse("Someone else has changed this event meanwhile. Read it again, and redo your change");
    }
    const stock = await readStock(db, eventId);
    const current = { ...toEvent(event, stock, role, Date.parse(now)), status: event.status };
    const input = eventInputSchema.parse({ ...current, ...patch });
    protectTickets(event, stock, input);
    const newPoster = poster
      ? await storePoster(db, poster)
      : patch.removePoster
        ? NO_POSTER
        : null;
    await db
      .updateTable("events")
      .set({ ...detailsOf(input), ...newPoster, revision: event.revision + 1 })
      .where("id", "=", eventId)
      .execute();
    if (patch.ticketTypes) await saveTicketTypes(db, eventId, input.ticketTypes, stock);
    if (newPoster) await dropUnusedPosters(db);
    return readEvent(db, eventId, role, Date.parse(now));
  });
}

/** Money that was paid and guests who came in stay on record. */
export async function isDeletable(db: Db, eventId: string): Promise<boolean> {
  if (sumOf(await readStock(db, eventId), "arrived") > 0) return false;
  const onRecord = await db
    .selectFrom("tickets")
    .select("eventId")
    .where("eventId", "=", eventId)
    // Spelled as in the index `ticketsOnRecord`, which a bound value would not match.
    .where(sql<boolean>`("amountPaidMinor" > 0 or "closedAfterUse" = 1)`)
    .limit(1)
    .executeTakeFirst();
  return !onRecord;
}

/** The event is gone at once. Its rows, which may be millions, are left to the sweeper. */
export function deleteEvent(context: Context, eventId: string): Promise<void> {
  return writeEvent(context, eventId, async ({ db, now, wakes }) => {
    if (!(await isDeletable(db, eventId))) {
      refuse("An event with paid tickets or check-ins cannot be deleted. Cancel it");
    }
    await db
      .updateTable("events")
      .set({ ...NO_POSTER, deletedAt: now })
      .where("id", "=", eventId)
      .execute();
    await db.deleteFrom("memberships").where("eventId", "=", eventId).execute();
    await dropUnusedPosters(db);
    wakes.add(SWEEP_TOPIC);
  });
}
