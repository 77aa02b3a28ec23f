import { DAY } from "@event-organizer/core";
import { expect, test } from "vitest";
import { euros, openBoxOffice, withCapacity } from "../support/box-office";
import { buyTickets, createEvent } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

const CODE = "0123456789abcdef0123456789abcdef";
const rejectionsOf = (results) => results.map(({ rejected }) => rejected);

test("an order makes one guest, and a repeat returns the same tickets", async () => {
  const { place, order, tickets, exchange, stats } = await openBoxOffice({ bare: true });
  const [one] = order().tickets;
  const three = order({ tickets: [one, { ...one, code: CODE.toUpperCase() }, one] });
  const [first, twin] = await place([three, three]);
  expect(first.tickets[1].code).toBe(CODE);
  expect(twin).toEqual(first);
  expect(new Set((await tickets()).map(({ guestId }) => guestId)).size).toBe(1);
  await bodyOf(exchange(first.tickets[0]));
  expect((await Promise.all([place([three]), place([three])])).flat()).toEqual([first, first]);
  expect(await stats()).toMatchObject({ ticketsSold: 3, orders: 1 });
});

test("a repeat that is malformed gets its tickets too, so that it is not paid back", async () => {
  const { place, order } = await openBoxOffice({ bare: true });
  const paid = order();
  const [first] = await place([paid]);
  expect(await place([{ id: paid.id }, { id: "\0" }])).toMatchObject([
    first,
    { rejected: "invalid" },
  ]);
});

test("a call of thousands of tickets keeps its order, its capacity and its repeats", async () => {
  const { place, order, read } = await openBoxOffice({ bare: true, event: withCapacity(2500) });
  const many = (count) => order({ tickets: Array(count).fill(order().tickets[0]) });
  const first = many(1000);
  const orders = [first, many(700), many(700), many(101), first, many(1001), many(100)];
  const results = await place(orders);
  expect(results.map(({ rejected, tickets }) => rejected ?? tickets.length)).toEqual([
    1000,
    700,
    700,
    "sold_out",
    1000,
    "invalid",
    100,
  ]);
  expect(await place(orders)).toMatchObject(results.map(({ id, tickets }) => ({ id, tickets })));
  expect((await read()).sold).toBe(2500);
});

test("an order is taken whole or not at all, and a bad one blocks no other", async () => {
  const { place, order, read } = await openBoxOffice({ event: withCapacity(2) });
  const [one] = order().tickets;
  const results = await place([
    order({}, { code: CODE }),
    order({ tickets: [one, one] }),
    order({}, { code: CODE }),
    order({}, { currency: "USD" }),
    order({}, { ticketTypeId: "other" }),
    order({ id: "unpaid", paymentRef: " " }),
    null,
    order(),
  ]);
  expect(rejectionsOf(results)).toEqual([null, "sold_out", ...Array(5).fill("invalid"), null]);
  expect(results[5]).toMatchObject({
    id: "unpaid",
    tickets: [],
    message: expect.stringContaining("paymentRef"),
  });
  expect(rejectionsOf(await place([order({}, { code: CODE })]))).toEqual(["invalid"]);
  expect((await read()).sold).toBe(2);
});

test("an ended event takes orders, and a cancelled one only repeats", async () => {
  const { server, owner, path, place, order } = await openBoxOffice();
  server.clock.advance(3 * DAY);
  const late = order();
  expect(rejectionsOf(await place([late]))).toEqual([null]);
  await bodyOf(owner.patch(path, { status: "cancelled" }));
  expect(rejectionsOf(await place([late, order()]))).toEqual([null, "conflict"]);
});

test("orders count toward the wave that was current when they were made", async () => {
  const waves = [
    euros(1000, { endsAt: "2027-06-01T00:00:00Z", quantityLimit: 5 }),
    euros(1500, { quantityLimit: 2 }),
    euros(2000),
  ];
  const { server, event, place, order } = await openBoxOffice({
    event: { ticketTypes: [{ name: "Entry", capacity: 50, waves }] },
  });
  const price = async () =>
    (await bodyOf(server.platform.get(`/platform/events/${event.id}`))).ticketTypes[0].currentWave
      .priceMinor;
  await place([order({ orderedAt: "2027-05-30T12:00:00Z" }), order()]);
  expect(await price()).toBe(1500);
  await place([order(), order()]);
  expect(await price()).toBe(2000);
});

test("a load sends no mail, and a call takes at most 1,000 orders", async () => {
  const { server, event, place, order, mailbox } = await openBoxOffice();
  expect(await buyTickets(server, event, 1000)).toHaveLength(1000);
  await place([order()]);
  await expect.poll(() => mailbox.mails).toHaveLength(1);
  expect(mailbox.attempts).toEqual(["web@example.com"]);
  const tooMany = { eventId: event.id, orders: Array.from({ length: 1001 }, () => order()) };
  expect(await outcomeOf(server.platform.post("/platform/orders", tooMany))).toBe("too_large");
});

test("a chargeback closes the ticket that now stands for the sale, with no payment", async () => {
  const { server, event, exchange, sell, tickets, payments, stats } = await openBoxOffice();
  const report = (ticketId) => outcomeOf(server.platform.post("/platform/refunds", { ticketId }));
  const [sold] = await buyTickets(server, event, 1);
  await bodyOf(exchange(sold, { guest: { name: "A friend" } }));
  expect([await report(sold.id), await report(sold.id)]).toEqual([204, 204]);
  expect((await tickets()).map(({ status }) => status)).toEqual(["void", "refunded"]);
  expect(await stats()).toMatchObject({ ticketsSold: 0, revenueMinor: 0, orders: 1 });
  expect(payments.calls).toEqual([]);
  expect(await report("missing")).toBe("not_found");
  expect(await report((await bodyOf(sell())).ticket.id)).toBe("not_refundable");
});

test("a paid order becomes a ticket whatever the buyer typed, and nothing is sent to a bad address", async () => {
  const { place, order, tickets, detail, mailbox, resend } = await openBoxOffice();
  const phone = "+49 170 1234567 (evenings only, after work)";
  const guests = [
    { name: "Sam", email: "sam@example,test" },
    { name: " ", email: "Nameless@Example.com", phone },
    { name: `Long\0${"g".repeat(300)}`, phone: 491701234567, telegramHandle: "?" },
    undefined,
  ];
  const results = await place(guests.map((guest, index) => order({ id: `${index}`, guest })));
  expect(results.map(({ rejected, unusable }) => rejected ?? unusable)).toEqual([
    ["email"],
    ["phone"],
    [],
    [],
  ]);
  const all = await tickets();
  const guestOf = ({ tickets: [sold] }) => detail(all.find(({ id }) => id === sold.id).guestId);
  expect(await Promise.all(results.map(guestOf))).toMatchObject([
    { name: "Sam", email: null, unusableEmail: "sam@example,test", unusablePhone: null },
    { name: "nameless@example.com", phone: null, unusableEmail: null, unusablePhone: phone },
    { name: expect.stringMatching(/^Longg{190,}$/), phone: "491701234567" },
    { name: "Order 3", email: null, unusableEmail: null },
  ]);
  expect(await outcomeOf(resend(results[0].tickets[0], "email"))).toBe("no_contact");
  await expect.poll(() => mailbox.attempts).toEqual(["nameless@example.com"]);
});

test("an order is sold on a copied event, and on one that has moved past its waves", async () => {
  const waves = [euros(2000, { endsAt: "2027-06-12T00:00:00Z" })];
  const ticketTypes = [{ name: "Entry", capacity: 5, waves }];
  const office = await openBoxOffice({ event: { ticketTypes } });
  const { server, owner, event, path, place, order, mailbox } = office;
  const copy = await createEvent(owner, { title: "The copy", copiedFromId: event.id, ticketTypes });
  const moved = { startsAt: "2027-07-02T20:00:00Z", endsAt: "2027-07-03T03:00:00Z" };
  await bodyOf(owner.patch(path, moved));
  server.clock.advance(7 * DAY);

  const [first] = await place([order({ id: "1" })]);
  const onCopy = order({ id: "1" }, { ticketTypeId: copy.ticketTypes[0].id });
  const [second] = await place([onCopy], { eventId: copy.id });
  expect(second.tickets[0].id).not.toBe(first.tickets[0].id);
  await expect.poll(() => mailbox.mails).toHaveLength(2);
  const mailOf = ({ tickets }) => mailbox.mails.find(({ text }) => text.includes(tickets[0].code));
  expect(mailOf(first).text).toMatch(/2 Jul/);
  expect(mailOf(second).subject).toContain("The copy");
});
