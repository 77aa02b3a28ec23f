import { DAY } from "@event-organizer/core";
import { expect, test } from "vitest";
import { openBoxOffice, withCapacity } from "../support/box-office";
import { buyTickets } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

const soldByDate = ({ days }) =>
  Object.fromEntries(
    days.filter((day) => day.ticketsSold).map((day) => [day.date, day.ticketsSold])
  );

test("a refund the next day comes off the day of the sale, and frees a place", async () => {
  const office = await openBoxOffice({ now: "2027-06-09T12:00:00Z", event: withCapacity(3) });
  const { server, owner, event, path, sell } = office;
  const [sold] = await buyTickets(server, event, 3);
  server.clock.advance(DAY);
  await bodyOf(office.refund(sold));

  const two = { ticketsSold: 2, revenueMinor: 4000 };
  const stats = await office.stats();
  expect(stats).toMatchObject({ ...two, allTime: two, orders: 3, currency: "EUR" });
  expect(stats.days.slice(-2)).toMatchObject([
    { date: "2027-06-09", ...two },
    { date: "2027-06-10", ticketsSold: 0, revenueMinor: 0 },
  ]);
  expect((await bodyOf(owner.get("/events"))).events[0].sold).toBe(2);
  expect((await bodyOf(owner.get(`${path}/tickets`))).event.sold).toBe(2);
  expect([await outcomeOf(sell()), await outcomeOf(sell())]).toEqual([201, "sold_out"]);
});

test("days are the event's calendar dates, across a clock change and a change of zone", async () => {
  const { owner, path, place, order, stats } = await openBoxOffice({ now: "2027-03-30T22:30:00Z" });
  const times = ["24T22:59:59", "24T23:00:00", "27T23:00:00", "28T21:59:59", "28T22:00:00"];
  await place(
    times.map((time) => order({ orderedAt: `2027-03-${time}Z` })),
    { deliver: false }
  );
  const week = await stats();
  expect(week.days.map(({ date }) => date.slice(8)).join()).toBe("25,26,27,28,29,30,31");
  expect(soldByDate(week)).toEqual({ "2027-03-25": 1, "2027-03-28": 2, "2027-03-29": 1 });
  expect(week).toMatchObject({ orders: 4, allTime: { ticketsSold: 5 } });
  expect(await stats(30)).toMatchObject({ orders: 5, days: { length: 30 } });

  await bodyOf(owner.patch(path, { timezone: "UTC" }));
  expect(soldByDate(await stats())).toEqual({ "2027-03-24": 2, "2027-03-27": 1, "2027-03-28": 2 });
});

test("conversion is the range's online orders over its visits", async () => {
  const { server, event, place, order, sell, invite, stats } = await openBoxOffice();
  const [one] = order().tickets;
  await place([order({ tickets: [one, one] }), order({ orderedAt: "2030-01-01T00:00:00Z" })]);
  await Promise.all([bodyOf(sell()), bodyOf(invite())]);
  expect(await stats()).toMatchObject({
    ticketsSold: 5,
    revenueMinor: 8000,
    orders: 2,
    conversion: null,
  });

  const visits = [
    ["06-11", 3],
    ["06-11", 6],
    ["06-05", 2],
    ["06-04", 32],
    ["06-12", 500],
  ];
  for (const [day, pageVisits] of visits) {
    const report = { eventId: event.id, date: `2027-${day}`, pageVisits };
    expect(await outcomeOf(server.platform.post("/platform/visits", report))).toBe(204);
  }
  expect(await stats()).toMatchObject({ pageVisits: 8, conversion: 0.25 });
  expect(await stats(30)).toMatchObject({ pageVisits: 40, conversion: 0.05 });
});

test("revenue is exact beyond 32 bits", async () => {
  const { server, event, stats } = await openBoxOffice();
  await buyTickets(
    server,
    event,
    Array(3).fill({ name: "Patron", amountPaidMinor: 2_000_000_000 })
  );
  expect((await stats()).revenueMinor).toBe(6_000_000_000);
});
