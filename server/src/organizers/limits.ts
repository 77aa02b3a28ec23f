import { finished } from "node:stream";
import { creationSchema, LIMITS } from "@event-organizer/core";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { ApiError } from "../errors";
import type { Api, Routes } from "../http/api";
import { ANYONE } from "../settings";
import { refusalToCreate } from "./creating";
import { isNamedOrganizer } from "./named";
import { StorageMeter } from "./storage";

const CREATE = "POST /api/events";
const SCANS = "POST /api/events/:id/scans";
/** An owner who reaches the limit on the night must not lose the doors. */
const ROOM_FOR_SCANS = 2;

function routeOf({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url}`;
}

/** The event that a call adds to. What closes, removes or only edits is never held back. */
function eventAddedTo(request: FastifyRequest): string | null {
  const route = routeOf(request);
  if (route === "POST /api/tickets") return (request.body as { eventId: string }).eventId;
  const adds =
    (route.startsWith("POST /api/events/:id/") && !route.endsWith("/stop")) ||
    (route === "PATCH /api/events/:id" && request.posterFile);
  return adds ? (request.params as { id: string }).id : null;
}

async function ownerAddedTo({ db }: Context, request: FastifyRequest): Promise<string | undefined> {
  if (routeOf(request) === CREATE) return request.userId;
  const eventId = eventAddedTo(request);
  if (eventId === null) return undefined;
  // A stranger is left to the route's own refusal.
  const event = await db
    .selectFrom("events")
    .innerJoin("memberships", "memberships.eventId", "events.id")
    .select("ownerId")
    .where("events.id", "=", eventId)
    .where("memberships.userId", "=", request.userId)
    .executeTakeFirst();
  return event?.ownerId;
}

function limitStorage(api: Api, context: Context): void {
  const meter = new StorageMeter(context);
  api.addHook("preHandler", async (request) => {
    const ownerId = await ownerAddedTo(context, request);
    if (!ownerId) return;
    const limit = context.settings.accountLimits.storedBytes;
    const { bytes, latest } = meter.read(ownerId);
    // A door does not wait for the measuring.
    if ((routeOf(request) === SCANS ? latest / ROOM_FOR_SCANS : await bytes) < limit) return;
    const message = `The owner's events have reached the ${limit / 1e6} MB that an account can store. Delete an event, or ask this server's operator to lift the limit.`;
    throw new ApiError("too_large", message);
  });
}

/** On every server, since anyone may sign in and wait for notifications. */
function limitHeldPolls(api: Api, context: Context): void {
  const held = new Map<string, number>();
  function count(userId: string, change: number): number {
    const polls = (held.get(userId) ?? 0) + change;
    if (polls > 0) held.set(userId, polls);
    else held.delete(userId);
    return polls;
  }
  api.addHook("preHandler", async ({ userId, query }, reply) => {
    if (!userId || !(query as { wait?: number }).wait) return;
    const limit = context.settings.accountLimits.heldPolls;
    const polls = count(userId, 1);
    finished(reply.raw, () => count(userId, -1));
    if (polls <= limit || (await isNamedOrganizer(context, userId))) return;
    const message = `An account can hold ${limit} polls open at once`;
    throw new ApiError("rate_limited", message, LIMITS.waitSeconds);
  });
}

/** Its hooks apply to every route of the API. */
export const organizerLimits: Routes = (api, context) => {
  const isOpen = context.settings.organizers.includes(ANYONE);
  // A stranger's poster is not even read. The count needs the body, for the event's id.
  api.addHook(isOpen ? "preHandler" : "onRequest", async (request: FastifyRequest) => {
    if (routeOf(request) !== CREATE) return;
    const eventId = (request.body as { id?: string | null } | undefined)?.id ?? undefined;
    const refusal = await refusalToCreate(context, request.userId, eventId);
    if (refusal) throw refusal;
  });
  if (isOpen) limitStorage(api, context);
  limitHeldPolls(api, context);

  api.get(
    "/me/creation",
    {
      schema: { summary: "Whether the user may create events", response: { 200: creationSchema } },
    },
    async ({ userId }) => ({ refusal: (await refusalToCreate(context, userId))?.message ?? null })
  );
};
