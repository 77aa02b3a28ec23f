import { type Event, eventDays, type EventInput, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, EventRow } from "../db/tables";
import { ApiError } from "../errors";
import { newId } from "../ids";
import { requireAccess } from "../team/access";
import { type Poster, sharePoster, storePoster } from "./posters";
import { saveTicketTypes } from "./ticket-types";
import { readEvent } from "./view";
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

async function addPoster(
  db: Db,
  eventId: string,
  sourceId: string | null,
  poster: Poster | null
): Promise<void> {
  const stored = poster
    ? await storePoster(db, poster)
    : sourceId && (await sharePoster(db, sourceId));
  if (stored) await db.updateTable("events").set(stored).where("id", "=", eventId).execute();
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
    revision: 1,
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
      if (copiedFromId !== null) await requireAccess(db, copiedFromId, ownerId, "editEvent");
      await recordHistory(db, row);
      await addOwner(db, id, ownerId);
      await saveTicketTypes(db, id, input.ticketTypes, []);
      await addPoster(db, id, input.removePoster ? null : copiedFromId, poster);
    }
    const owner = await db
      .selectFrom("memberships")
      .select("id")
      .where("eventId", "=", id)
      .where("userId", "=", ownerId)
      .where("role", "=", "owner")
      .executeTakeFirst();
    if (!owner) throw new ApiError("conflict", "Another event has that id");
    const event = { ...(await readEvent(db, id, "owner", now)), membershipId: owner.id };
    return { event, isNew: inserted !== undefined };
  });
}
