import {
  type Event,
  type EventInput,
  eventInputSchema,
  type EventPatch,
  type Role,
} from "@event-organizer/core";
import type { Context } from "../context";
import type { EventRow } from "../db/tables";
import { ApiError } from "../errors";
import { STATUS, withCheckIns } from "../store/ticket-view";
import { detailsOf } from "./create";
import { type Poster, savePoster } from "./posters";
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
    const stock = await readStock(db, eventId);
    const current = { ...toEvent(event, stock, role, Date.parse(now)), status: event.status };
    const input = eventInputSchema.parse({ ...current, ...patch });
    protectTickets(event, stock, input);
    await db.updateTable("events").set(detailsOf(input)).where("id", "=", eventId).execute();
    if (patch.ticketTypes) await saveTicketTypes(db, eventId, input.ticketTypes, stock);
    if (poster) await savePoster(db, eventId, poster);
    return readEvent(db, eventId, role, Date.parse(now));
  });
}

export function deleteEvent(context: Context, eventId: string): Promise<void> {
  return writeEvent(context, eventId, async ({ db }) => {
    const onRecord = await withCheckIns(db)
      .select("id")
      .where("tickets.eventId", "=", eventId)
      .where((eb) =>
        eb.or([
          eb("amountPaidMinor", ">", 0),
          eb(STATUS, "=", "used"),
          eb("closedAfterUse", "=", 1),
        ])
      )
      .limit(1)
      .executeTakeFirst();
    if (onRecord) refuse("An event with paid tickets or check-ins cannot be deleted. Cancel it");
    await db.deleteFrom("events").where("id", "=", eventId).execute();
  });
}
