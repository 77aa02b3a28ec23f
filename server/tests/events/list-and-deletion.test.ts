import { addDays, type Event, eventListSchema } from "@event-organizer/core";
import { sql } from "kysely";
import { afterAll, expect, test, vi } from "vitest";
import { listEventTables } from "../../src/db/event-tables";
import { addMember, buyTickets, CLUB, createEvent, FEST } from "../support/builders";
import { bodyOf, type Caller, outcomeOf } from "../support/caller";
import { POSTGRES_URL } from "../support/database";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const server = await startServer({ file: true, now: "2027-06-11T21:00:00Z" });
afterAll(server.close);

const listOf = async (user: Caller) =>
  eventListSchema.parse(await bodyOf(user.get("/events"))).events;

function yearLong(typeCount: number, waveCount: number) {
  const validDates = Array.from({ length: 300 }, (_, day) => addDays("2027-06-12", day));
  const waves = Array(waveCount).fill({ priceMinor: 2000, currency: "EUR" });
  const ticketTypes = Array(typeCount).fill({ name: "Type", capacity: 10, validDates, waves });
  return { endsAt: "2028-06-01T00:00:00Z", ticketTypes };
}

test("the list has ordinary events whole, and a huge one without its days and types", async () => {
  const owner = await server.signIn("lists@example.com");
  const events = [await createEvent(owner, yearLong(100, 20)), await createEvent(owner, FEST)];
  for (const event of events) await buyTickets(server, event, 2);
  const [huge, ordinary] = await Promise.all(
    events.map(({ id }) => bodyOf(owner.get(`/events/${id}`)))
  );
  expect(huge).toMatchObject({ abridged: false, sold: 2, capacity: 1000 });
  expect(await listOf(owner)).toEqual([
    { ...huge, abridged: true, days: [], ticketTypes: [] },
    ordinary,
  ]);
});

test("strangers' events cannot swell the list, or crowd the user's own out of it", async () => {
  const [stranger, user] = await Promise.all(
    ["stranger@example.com", "invited@example.com"].map((email) => server.signIn(email))
  );
  const own = await createEvent(user!, yearLong(6, 1));
  for (let count = 0; count < 60; count++) {
    const { id } = await createEvent(stranger!, yearLong(5, 1));
    await stranger!.post(`/events/${id}/memberships`, { email: user!.user.email, role: "door" });
  }
  const events = await listOf(user!);
  expect(events).toHaveLength(61);
  expect(events).toContainEqual(own);
  expect(JSON.stringify(events).length).toBeLessThan(3_100_000);
});

test("a member leaves by their own membershipId, and the owner cannot", async () => {
  const owner = await server.signIn("owner@example.com");
  const event = await createEvent(owner);
  const staff = await addMember(server, owner, event, "door");
  const leave = (user: Caller, { membershipId }: Event) =>
    outcomeOf(user.delete(`/events/${event.id}/memberships/${membershipId}`));
  const [shared] = await listOf(staff);
  expect(shared!.membershipId).toBe(staff.membershipId);
  expect([await leave(staff, event), await leave(owner, event)]).toEqual(["forbidden", "conflict"]);
  expect(await leave(staff, shared!)).toBe(204);
  expect(await listOf(staff)).toEqual([]);
  await doorOf(staff, event).send();
});

test("a deleted event is gone at once, and its rows follow, also across a restart", async () => {
  const owner = await server.signIn("deletes@example.com");
  const [event, kept] = [await createEvent(owner), await createEvent(owner)];
  const free = Array(1200).fill({ name: "Guest", amountPaidMinor: 0 });
  await Promise.all([buyTickets(server, event, free), buyTickets(server, kept, 3)]);
  async function rowsLeft() {
    const { db } = server.context;
    const counts = (await listEventTables(db)).map(async (name) => {
      const ofEvent = sql`select 1 from ${sql.table(name)} where "eventId" = ${event.id}`;
      return (await ofEvent.execute(db)).rows.length;
    });
    return (await Promise.all(counts)).reduce((sum, count) => sum + count);
  }

  vi.spyOn(server.context.wakeups, "wake").mockImplementation(() => {});
  await bodyOf(owner.delete(`/events/${event.id}`));
  expect(await rowsLeft()).toBeGreaterThan(3 * free.length);
  for (const call of [
    owner.get(`/events/${event.id}`),
    owner.get(`/events/${event.id}/tickets`),
    owner.post(`/events/${event.id}/scans`, { deviceId: "phone", scans: [] }),
    server.platform.get(`/platform/events/${event.id}`),
    server.platform.post("/platform/orders", { eventId: event.id, orders: [] }),
  ]) {
    expect(await outcomeOf(call)).toBe("not_found");
  }
  expect(await listOf(owner)).toMatchObject([{ id: kept.id }]);

  await server.restart();
  await expect.poll(() => outcomeOf(owner.post("/events", { ...CLUB, id: event.id }))).toBe(201);
  expect((await doorOf(owner, event).read()).tickets).toEqual([]);
  expect((await doorOf(owner, kept).read()).tickets).toHaveLength(3);
  await bodyOf(owner.delete(`/events/${event.id}`));
  await expect.poll(rowsLeft).toBe(0);
});

test.skipIf(POSTGRES_URL)("a slice of a deletion finds its rows by an index", async () => {
  const { db } = server.context;
  const unindexed = [];
  for (const name of await listEventTables(db)) {
    const plan = sql`explain query plan select * from ${sql.table(name)} where "eventId" = ''`;
    if (!JSON.stringify((await plan.execute(db)).rows).includes("SEARCH")) unindexed.push(name);
  }
  expect(unindexed).toEqual([]);
});
