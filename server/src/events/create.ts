import { type Event, eventDays, type EventInput, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, EventRow } from "../db/tables";
import { ApiError } from "../errors";
import { newId } from "../ids";
import { requireAccess } from "../team/access";
import { type Poster, posterOf, savePoster } from "./posters";
import { saveTicketTypes } from "./ticket-types";
import { readEvent, readEventRow } from "./view";
import { newHistoryToken, recordHistory } from "./write";

type Details = Pick<
  EventRow,
  "title" | "venue" | "startsAt" | "endsAt" | "timezone" | "status" | "currency" | "days"
>;

export function detailsOf(input: EventInput): Details {
  const { title, venue, startsAt, endsAt, timezone, status } = input;
  const currency = input.ticketTypes[0]?.waves[0]?.currency ?? "";
  return {
    title,
    venue,
    startsAt,
    endsAt,
    timezone,
    status,
    currency,
    days: JSON.stringify(eventDays(input)),
  };
}

async function addOwner(db: Db, eventId: string, userId: string): Promise<void> {
  const invitedEmail = db.selectFrom("users").select("email").where("id", "=", userId);
  await db
    .insertInto("memberships")
    .values({ id: newId(), eventId, userId, role: "owner", status: "active", invitedEmail })
    .execute();
}

async function sourcePoster(db: Db, sourceId: string, userId: string): Promise<Poster | null> {
  await requireAccess(db, sourceId, userId, "editEvent");
  return posterOf(db, await readEventRow(db, sourceId));
}

export function createEvent(
  context: Context,
  ownerId: string,
  input: EventInput,
  poster: Poster | null = null
): Promise<{ event: Event; isNew: boolean }> {
  const now = context.clock.now();
  const id = input.id ?? newId();
  const head = { version: 1, token: newHistoryToken() };
  const copiedFromId = input.copiedFromId ?? null;
  const row = {
    id,
    ownerId,
    ...detailsOf(input),
    copiedFromId,
    createdAt: toInstant(now),
    ...head,
  };

  return context.db.transaction().execute(async (db) => {
    const inserted = await db
      .insertInto("events")
      .values({ ...row, shownVersion: head.version, hasSellerCodes: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (inserted) {
      const inherited =
        copiedFromId === null ? null : await sourcePoster(db, copiedFromId, ownerId);
      await recordHistory(db, row);
      await addOwner(db, id, ownerId);
      await saveTicketTypes(db, id, input.ticketTypes, []);
      const chosen = poster ?? inherited;
      if (chosen) await savePoster(db, id, chosen);
    }
    const event = await readEvent(db, id, "owner", now);
    if (event.ownerId !== ownerId) throw new ApiError("conflict", "Another event has that id");
    return { event, isNew: inserted !== undefined };
  });
}
