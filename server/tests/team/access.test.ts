import { afterAll, expect, test } from "vitest";
import { addMember, buyTickets, CLUB, createEvent } from "../support/builders";
import { bodyOf, type Caller } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const server = await startServer({ now: "2027-06-11T21:00:00Z" });
afterAll(server.close);

// Written out rather than read from core's table, so that a slip there shows here.
const OWNER = ["owner"];
const ORGANIZERS = [...OWNER, "editor"];
const TEAM = [...ORGANIZERS, "door"];
const EVER_ON_TEAM = [...TEAM, "former"];
const USERS = [...EVER_ON_TEAM, "stranger"];
const PLATFORM = ["platform"];
const ANYONE = [...USERS, ...PLATFORM, "anonymous"];

async function stage() {
  const owner = await server.signIn("owner@example.com");
  const event = await createEvent(owner);
  const [editor, door, former, spare] = await Promise.all(
    (["editor", "door", "editor", "door"] as const).map((role) =>
      addMember(server, owner, event, role)
    )
  );
  await bodyOf(owner.delete(`/events/${event.id}/memberships/${former!.membershipId}`));
  const ticket = await doorOf(owner, event).ticket((await buyTickets(server, event, 1))[0]!);
  const { platform, anonymous } = server;
  const stranger = await server.signIn("stranger@example.com");
  const callers: Record<string, Caller> = {
    anonymous,
    platform,
    stranger,
    former: former!,
    door: door!,
    editor: editor!,
    owner,
  };
  const issue = { eventId: event.id, ticketTypeId: ticket.ticketTypeId, guest: { name: "Guest" } };
  return { callers, event, ticket, issue, membershipId: spare!.membershipId };
}

type Stage = Awaited<ReturnType<typeof stage>>;
const message = { subject: "Hello", body: "Text", channels: ["email"], audience: "all" };

const ROUTES: [route: string, allowed: string[], body?: (stage: Stage) => unknown][] = [
  ["GET /health", ANYONE],
  ["GET /openapi.json", ANYONE],
  ["GET /auth/options", ANYONE],
  ["POST /auth/session", ANYONE],
  ["GET /auth/return/{provider}", ANYONE],
  ["POST /auth/return/{provider}", ANYONE],
  ["GET /posters/{id}/{size}", ANYONE],
  ["DELETE /auth/session", USERS],
  ["POST /me/devices", USERS, () => ({ deviceId: "phone" })],
  ["GET /me/deletion", USERS],
  ["DELETE /me", USERS],
  ["GET /me/notifications", USERS],
  ["GET /me/telegram", USERS],
  ["POST /me/telegram", USERS],
  ["DELETE /me/telegram", USERS],
  ["GET /me/creation", USERS],
  ["GET /events", USERS],
  ["POST /events", USERS, () => CLUB],
  ["POST /events", ORGANIZERS, ({ event }) => ({ ...CLUB, copiedFromId: event.id })],
  ["GET /events/{id}", TEAM],
  ["PATCH /events/{id}", ORGANIZERS, () => ({ title: "New" })],
  ["DELETE /events/{id}", OWNER],
  ["GET /events/{id}/deletion", OWNER],
  ["GET /events/{id}/stats", ORGANIZERS],
  ["GET /events/{id}/takings", TEAM],
  ["GET /events/{id}/export", ORGANIZERS],
  ["GET /events/{id}/memberships", ORGANIZERS],
  ["POST /events/{id}/memberships", OWNER, () => ({ email: "new@example.com", role: "door" })],
  ["PATCH /events/{id}/memberships/{membershipId}", OWNER, () => ({ role: "editor" })],
  ["DELETE /events/{id}/memberships/{membershipId}", OWNER],
  ["GET /events/{id}/tickets", TEAM],
  ["POST /events/{id}/scans", EVER_ON_TEAM, () => ({ deviceId: "phone", scans: [] })],
  ["POST /events/{id}/scans", EVER_ON_TEAM, () => ({ deviceId: "phone", scans: [{}] })],
  ["GET /events/{id}/guests", TEAM],
  ["GET /events/{id}/guests/{guestId}", TEAM],
  ["PATCH /events/{id}/guests/{guestId}", ORGANIZERS, () => ({ note: "Backstage" })],
  ["POST /events/{id}/imports", ORGANIZERS],
  ["POST /tickets", TEAM, ({ issue }) => ({ ...issue, mode: "cash", cashReceivedMinor: 2000 })],
  ["POST /tickets", ORGANIZERS, ({ issue }) => ({ ...issue, mode: "invitation" })],
  ["POST /tickets", OWNER, ({ issue }) => ({ ...issue, mode: "invitation", overCapacity: true })],
  [
    "POST /tickets",
    ORGANIZERS,
    ({ issue, ticket }) => ({ ...issue, mode: "exchange", replacesTicketId: ticket.id }),
  ],
  ["POST /tickets/{id}/cancel", ORGANIZERS],
  ["POST /tickets/{id}/refund", ORGANIZERS, () => ({})],
  ["POST /tickets/{id}/resend", ORGANIZERS, () => ({ channel: "email" })],
  ["GET /events/{id}/messages/recipients", ORGANIZERS],
  ["GET /events/{id}/messages", ORGANIZERS],
  ["POST /events/{id}/messages", ORGANIZERS, () => message],
  ["POST /events/{id}/messages/{messageId}/retry", ORGANIZERS],
  ["POST /events/{id}/messages/{messageId}/stop", ORGANIZERS],
  ["GET /events/{id}/messages/{messageId}/unreached", ORGANIZERS],
  ["GET /platform/events/{id}", PLATFORM],
  ["POST /platform/orders", PLATFORM, ({ event }) => ({ eventId: event.id, orders: [] })],
  ["POST /platform/refunds", PLATFORM, ({ ticket }) => ({ ticketId: ticket.id })],
  [
    "POST /platform/visits",
    PLATFORM,
    ({ event }) => ({ eventId: event.id, date: "2027-06-11", pageVisits: 1 }),
  ],
];

function refusalFor(name: string, allowed: string[]) {
  if (allowed.includes(name)) return "let in";
  if (allowed === PLATFORM || !USERS.includes(name)) return "unauthorized";
  return TEAM.includes(name) ? "forbidden" : "not_member";
}

test("the table has every route that the server has", async () => {
  const { paths } = await bodyOf(server.anonymous.get("/openapi.json"));
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace("/api", "")}`)
  );
  expect(new Set(routes)).toEqual(new Set(ROUTES.map(([route]) => route)));
});

test.each(ROUTES)("%s is open to %j alone", async (route, allowed, body) => {
  const staged = await stage();
  const { event, ticket, membershipId, callers } = staged;
  const [method, pattern] = route.split(" ") as [string, string];
  const id = pattern.startsWith("/tickets") ? ticket.id : event.id;
  const values: Record<string, string> = {
    id,
    membershipId,
    guestId: ticket.guestId,
    messageId: "none",
    provider: "apple",
    size: "image",
  };
  const path = pattern.replace(/{(\w+)}/g, (_, name) => values[name]!);

  for (const [name, caller] of Object.entries(callers)) {
    const reply = await caller.send(method, path, body?.(staged));
    const outcome = [401, 403, 500].includes(reply.status) ? reply.body.error.code : "let in";
    expect(outcome, name).toBe(refusalFor(name, allowed));
  }
});

test("door staff get no amounts anywhere, and keep the event after being refused", async () => {
  const { callers, event, ticket } = await stage();
  const door = callers.door!;
  await door.get(`/events/${event.id}/stats`);
  for (const path of ["tickets", "tickets?format=2", "guests", `guests/${ticket.guestId}`]) {
    const text = JSON.stringify(await bodyOf(door.get(`/events/${event.id}/${path}`)));
    expect(text).toContain(ticket.code);
    expect(text).not.toContain(ticket.paymentRef);
  }
  expect(await doorOf(door, event).ticket(ticket)).toEqual({
    ...ticket,
    amountPaidMinor: null,
    paymentRef: null,
    paid: true,
  });
});
