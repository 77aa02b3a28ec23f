import { type Event, guestDetailSchema, guestPageSchema } from "@event-organizer/core";
import { afterAll, expect, test } from "vitest";
import { buyTickets, createEvent, scanOf } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const server = await startServer({ now: "2027-06-11T23:00:00Z" });
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

async function page(event: Event, query: Record<string, string>) {
  return guestPageSchema.parse(
    await bodyOf(owner.get(`/events/${event.id}/guests?${new URLSearchParams(query)}`))
  );
}
const names = async (event: Event, query: Record<string, string>) =>
  (await page(event, query)).guests.map(({ name }) => name);

const party = await createEvent(owner);
const [, ivan] = await buyTickets(server, party, [
  { name: "Özge Müller", email: "first_last@example.com" },
  { name: "Иван Петров" },
  { name: "Ana de la Vega", phone: "+44 7700 900-123" },
]);

test.each([
  ["ozge", ["Özge Müller"]],
  ["MÜLLER", ["Özge Müller"]],
  ["mueller", ["Özge Müller"]],
  ["07700 9", ["Ana de la Vega"]],
  ["vegas", []],
  ["иван", ["Иван Петров"]],
  ["vega ana", ["Ana de la Vega"]],
  ["900123", ["Ana de la Vega"]],
  ["07700 900123", ["Ana de la Vega"]],
  ["_", ["Özge Müller"]],
  ["zz", []],
  ["%", []],
  ["!", []],
  ["\\", []],
])("%s finds %j", async (q, found) => {
  expect(await names(party, { q })).toEqual(found);
});

test("a ticket's code, or its start, finds its guest within the event alone", async () => {
  for (const q of [ivan!.code.toUpperCase().replace(/.{4}/g, "$& "), ivan!.code.slice(0, 12)]) {
    expect(await names(party, { q })).toEqual(["Иван Петров"]);
  }
  expect(await names(await createEvent(owner), { q: ivan!.code })).toEqual([]);
});

test("near matches come when they are asked for", async () => {
  expect(await names(party, { q: "ana vegas", near: "true" })).toEqual(["Ana de la Vega"]);
  expect(await names(party, { q: "zzzz!%", near: "true" })).toEqual([]);
});

test("pages follow the folded name, and lose no namesake", async () => {
  const event = await createEvent(owner);
  const inOrder = ["adam", "Åsa", "Bo", "Bo", "Bo", "Bo A", "Boa", "Zoe", "ﷺ".repeat(200)];
  await buyTickets(
    server,
    event,
    inOrder.toReversed().map((name) => ({ name }))
  );
  const seen = [];
  for (let after: string | null = ""; after !== null;) {
    const { guests, next } = await page(event, { limit: "2", after });
    seen.push(...guests.map(({ name }) => name));
    after = next;
  }
  expect(seen).toEqual(inOrder);
  expect(await outcomeOf(owner.get(`/events/${event.id}/guests?after=nonsense`))).toBe("invalid");
});

test("each filter shows the guests who have such a ticket", async () => {
  const event = await createEvent(owner);
  const [inside, , refunded] = await buyTickets(
    server,
    event,
    ["In", "Out", "Refunded"].map((name) => ({ name }))
  );
  await doorOf(owner, event).results(scanOf(inside!, server.clock.now()));
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: refunded!.id }));
  const filters = ["all", "checkedIn", "notCheckedIn", "refunded"];
  expect(await Promise.all(filters.map((filter) => names(event, { filter })))).toEqual([
    ["In", "Out", "Refunded"],
    ["In"],
    ["Out"],
    ["Refunded"],
  ]);
});

test("a guest's history has settled results and refusals, within the event alone", async () => {
  const event = await createEvent(owner);
  const [ticket] = await buyTickets(server, event, 1);
  const door = doorOf(owner, event);
  await door.results(
    scanOf(ticket!, "2027-06-11T22:02:00Z"),
    scanOf(ticket!, "2027-06-11T22:01:00Z"),
    scanOf(ticket!, "2027-06-11T22:00:00Z", { result: "wrongDay" })
  );
  const { guestId } = await door.ticket(ticket!);
  const guest = guestDetailSchema.parse(
    await bodyOf(owner.get(`/events/${event.id}/guests/${guestId}`))
  );
  expect(guest.scans.map(({ shown, result }) => [shown, result])).toEqual([
    ["wrongDay", "wrongDay"],
    ["ok", "ok"],
    ["ok", "used"],
  ]);
  expect(await outcomeOf(owner.get(`/events/${party.id}/guests/${guestId}`))).toBe("not_found");
});

test("a search reaches past the part of a long name that sorts it", async () => {
  const event = await createEvent(owner);
  const name = `${"🎉".repeat(40)} ${"ß".repeat(100)} Zed`;
  await buyTickets(server, event, [{ name, email: "tail@example.com" }]);
  expect(await names(event, { q: "zed tail sss" })).toEqual([name]);
});

test("a page ends early rather than hold more than 4,000 tickets", async () => {
  const event = await createEvent(owner);
  const ticket = { ticketTypeId: event.ticketTypes[0]!.id, amountPaidMinor: 0, currency: "EUR" };
  const orders = [..."ABCDE"].map((name) => ({
    id: name,
    paymentRef: name,
    guest: { name },
    tickets: Array(1000).fill(ticket),
  }));
  const batch = { eventId: event.id, deliver: false, orders };
  await bodyOf(server.platform.post("/platform/orders", batch));
  const first = await page(event, {});
  expect(first.guests.map(({ tickets }) => tickets.length)).toEqual([1000, 1000, 1000, 1000]);
  expect(await page(event, { after: first.next! })).toMatchObject({
    guests: [{ name: "E" }],
    next: null,
  });
});
