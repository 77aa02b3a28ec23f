import { type Event, eventListSchema, eventSchema } from "@event-organizer/core";
import { afterAll, beforeEach, expect, test } from "vitest";
import { addMember, buyTickets, CLUB, createEvent, FEST, scanOf } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const server = await startServer({ now: "2027-06-01T12:00:00Z" });
const owner = await server.signIn("owner@example.com");
const other = await server.signIn("other@example.com");
beforeEach(() => server.clock.set("2027-06-01T12:00:00Z"));
afterAll(server.close);

const patch = (event: Event, changes: unknown) => owner.patch(`/events/${event.id}`, changes);
const wave = (priceMinor: number, more = {}) => ({ priceMinor, currency: "EUR", ...more });
const invite = (event: Event, more = {}) =>
  bodyOf(
    owner.post("/tickets", {
      eventId: event.id,
      ticketTypeId: event.ticketTypes[0]!.id,
      mode: "invitation",
      guest: { name: "Guest" },
      ...more,
    })
  );

test("a new event has its days, its types in order, and its current prices", async () => {
  const ticketTypes = [
    {
      name: "Standing",
      capacity: 100,
      waves: [wave(1000, { endsAt: "2027-05-01T00:00:00Z" }), wave(1500)],
    },
    { name: "Balcony", capacity: 20, waves: [wave(3000, { endsAt: "2027-05-01T00:00:00Z" })] },
  ];
  const { status, body } = await owner.post("/events", { ...CLUB, ticketTypes });
  expect(status).toBe(201);
  expect(eventSchema.parse(body)).toMatchObject({
    startsAt: "2027-06-11T20:00:00.000Z",
    role: "owner",
    sold: 0,
    capacity: 120,
    posterUrl: null,
    days: [
      {
        date: "2027-06-11",
        startsAt: "2027-06-10T22:00:00.000Z",
        endsAt: "2027-06-12T05:00:00.000Z",
      },
    ],
    ticketTypes: [
      { name: "Standing", currentWave: { priceMinor: 1500 } },
      { name: "Balcony", currentWave: null },
    ],
  });
  expect(eventListSchema.parse(await bodyOf(owner.get("/events"))).events).toContainEqual(body);
  expect(await bodyOf(other.get("/events"))).toEqual({ events: [] });
});

test("a repeated id makes one event, and is a conflict for anyone else", async () => {
  const input = { ...CLUB, id: "made-on-the-phone" };
  const outcomes = await Promise.all([1, 2, 3].map(() => outcomeOf(owner.post("/events", input))));
  expect(outcomes.sort()).toEqual([200, 200, 201]);
  expect((await bodyOf(owner.post("/events", { ...input, title: "Other" }))).title).toBe(
    CLUB.title
  );
  expect(await outcomeOf(other.post("/events", input))).toBe("conflict");
});

test("two events can use the same type and wave ids", async () => {
  const ticketTypes = [{ id: "1", name: "Entry", capacity: 5, waves: [wave(100, { id: "1" })] }];
  const [first, second] = [
    await createEvent(owner, { ticketTypes }),
    await createEvent(owner, { ticketTypes }),
  ];
  await buyTickets(server, first, 2);
  expect(await bodyOf(owner.get(`/events/${second.id}`))).toEqual(second);
});

test.each([
  [{ title: " " }, "title: Enter a title"],
  [{ title: "a\0b" }, "title: Remove the unreadable character"],
  [{ endsAt: CLUB.startsAt }, "endsAt: The end must be after the start"],
  [{ timezone: "Mars/Base" }, "timezone: Choose a time zone"],
  [{ ticketTypes: [] }, "ticketTypes: Add a ticket type"],
])("%j is refused with its cause, on creating and on editing", async (wrong, message) => {
  const event = await createEvent(owner);
  for (const call of [owner.post("/events", { ...CLUB, ...wrong }), patch(event, wrong)]) {
    expect((await call).body.error).toEqual({
      code: "invalid",
      message: expect.stringContaining(message),
    });
  }
  expect(await bodyOf(owner.get(`/events/${event.id}`))).toEqual(event);
});

test("an edit matches types and waves by id and keeps their counts", async () => {
  const waves = [wave(1000, { quantityLimit: 2 }), wave(2000)];
  const event = await createEvent(owner, { ticketTypes: [{ name: "Entry", capacity: 9, waves }] });
  await buyTickets(server, event, 2);
  const ticketTypes = [
    { name: "New", capacity: 1, waves },
    { ...event.ticketTypes[0], name: "Renamed" },
  ];
  expect((await bodyOf(patch(event, { ticketTypes }))).ticketTypes).toMatchObject([
    { name: "New", sold: 0, currentWave: { priceMinor: 1000 } },
    { name: "Renamed", id: event.ticketTypes[0]!.id, sold: 2, currentWave: { priceMinor: 2000 } },
  ]);
});

test("a type's door rules have defaults, and an edit that leaves them out keeps them", async () => {
  const plain = (id: string, ...prices: number[]) => ({
    id,
    name: id,
    capacity: 5,
    waves: prices.map((price) => wave(price)),
  });
  const chosen = { admits: "daily", reentry: true, soldAtDoor: false } as const;
  const ticketTypes = [plain("paid", 0, 100), plain("free", 0), plain("pass", 100)];
  const event = await createEvent(owner, {
    ticketTypes: ticketTypes.map((type) => (type.id === "pass" ? { ...type, ...chosen } : type)),
  });
  const rules = [
    { admits: "once", reentry: false, soldAtDoor: true },
    { admits: "once", reentry: false, soldAtDoor: false },
    chosen,
  ];
  expect(event.ticketTypes).toMatchObject(rules);
  expect((await bodyOf(patch(event, { ticketTypes }))).ticketTypes).toMatchObject(rules);
  const undone = { ticketTypes: [{ ...plain("pass", 100), ...rules[0] }] };
  expect((await bodyOf(patch(event, undone))).ticketTypes).toMatchObject([rules[0]!]);
});

test("of two edits to one revision the second is refused, and only edits raise it", async () => {
  const event = await createEvent(owner);
  const [ticket] = await buyTickets(server, event, 1);
  await doorOf(owner, event).results(scanOf(ticket!, server.clock.now()));
  await addMember(server, owner, event, "editor");
  const { revision } = event;
  const edits = ["One", "Two"].map((title) => patch(event, { title, revision }));
  const [kept, refused] = (await Promise.all(edits)).sort((a, b) => a.status - b.status);
  expect(refused!.body.error.code).toBe("conflict");
  expect(kept!.body.revision).toBe(revision + 1);
  expect(await bodyOf(owner.get(`/events/${event.id}`))).toEqual(kept!.body);
  expect((await bodyOf(patch(event, { venue: "Any revision" }))).revision).toBe(revision + 2);
});

test("new dates move the days, unless they strand a type's days", async () => {
  const dates = { startsAt: "2027-07-16T14:00:00+02:00", endsAt: "2027-07-17T23:00:00+02:00" };
  const moved = await bodyOf(patch(await createEvent(owner), dates));
  expect(moved.days).toMatchObject([{ date: "2027-07-16" }, { date: "2027-07-17" }]);
  const { body } = await patch(await createEvent(owner, FEST), dates);
  expect(body.error.message).toContain("Friday: 2027-07-09 is not a day of the event");
});

test("an event's tickets hold its capacity, types, currency and status", async () => {
  const event = await createEvent(owner);
  await buyTickets(server, event, 3);
  const [type] = event.ticketTypes;
  for (const changes of [
    { ticketTypes: [{ ...type, capacity: 2 }] },
    { ticketTypes: [{ ...type, id: null }] },
    { ticketTypes: [{ ...type, waves: [wave(1, { currency: "USD" })] }] },
    { status: "draft" },
  ]) {
    expect(await outcomeOf(patch(event, changes))).toBe("conflict");
  }
  expect((await bodyOf(patch(event, { ticketTypes: [{ ...type, capacity: 3 }] }))).capacity).toBe(
    3
  );
  await invite(event, { overCapacity: true });
  expect(await bodyOf(patch(event, { status: "cancelled" }))).toMatchObject({
    status: "cancelled",
    sold: 4,
  });
});

test("an event can be deleted until it has a paid ticket or a check-in", async () => {
  const [invited, paid, entered] = await Promise.all([1, 2, 3].map(() => createEvent(owner)));
  await invite(invited!);
  await buyTickets(server, paid!, 1);
  await doorOf(owner, entered!).results(
    scanOf((await invite(entered!)).ticket, server.clock.now())
  );
  const asked = [invited, paid, entered].map((event) =>
    bodyOf(owner.get(`/events/${event!.id}/deletion`))
  );
  expect((await Promise.all(asked)).map(({ allowed }) => allowed)).toEqual([true, false, false]);
  const outcomes = [invited, paid, entered].map((event) =>
    outcomeOf(owner.delete(`/events/${event!.id}`))
  );
  expect(await Promise.all(outcomes)).toEqual([204, "conflict", "conflict"]);
  expect(await outcomeOf(owner.get(`/events/${invited!.id}/tickets`))).toBe("not_found");
  expect(
    await outcomeOf(owner.post(`/events/${invited!.id}/scans`, { deviceId: "a", scans: [] }))
  ).toBe("not_found");
});

test("a party scans and sells past midnight, and takes a door's sync days later", async () => {
  const event = await createEvent(owner);
  const sale = {
    eventId: event.id,
    ticketTypeId: event.ticketTypes[0]!.id,
    mode: "cash",
    guest: { name: "Guest" },
    cashReceivedMinor: 2000,
  };
  const statusNow = async () => (await bodyOf(owner.get(`/events/${event.id}`))).status;
  const scans = [];
  for (const time of ["11T22:01", "12T00:01", "12T04:59"]) {
    server.clock.set(`2027-06-${time}:00+02:00`);
    expect(await statusNow()).toBe("published");
    scans.push(scanOf((await bodyOf(owner.post("/tickets", sale))).ticket, server.clock.now()));
  }
  server.clock.set("2027-06-12T07:00:00+02:00");
  expect(await statusNow()).toBe("ended");
  server.clock.set("2027-06-13T12:00:00+02:00");
  expect(await doorOf(owner, event).results(...scans)).toEqual(["ok", "ok", "ok"]);
  expect(await bodyOf(patch(event, { title: "Over" }))).toMatchObject({
    status: "ended",
    arrived: 3,
  });
});

test("a copy takes no tickets, and needs the right to edit its source", async () => {
  const source = await createEvent(owner);
  await buyTickets(server, source, 1);
  const copy = { copiedFromId: source.id, ticketTypes: source.ticketTypes };
  expect(await createEvent(owner, copy)).toMatchObject({ copiedFromId: source.id, sold: 0 });
  expect(await outcomeOf(other.post("/events", { ...CLUB, ...copy }))).toBe("not_member");
  expect(await bodyOf(other.get("/events"))).toEqual({ events: [] });
});
