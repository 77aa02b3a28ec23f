import { type Event, LIMITS } from "@event-organizer/core";
import { afterAll, expect, test } from "vitest";
import { buyTickets, createEvent, underWay } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { POSTGRES_URL, queryPostgres } from "../support/database";
import { startServer } from "../support/server";

const server = await startServer();
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

const euros = (priceMinor: number, quantityLimit?: number) => ({
  priceMinor,
  currency: "EUR",
  quantityLimit,
});

async function onSale({ id }: Event) {
  return (await bodyOf(server.platform.get(`/platform/events/${id}`))).ticketTypes[0].currentWave;
}

test("the shop sees how many places a wave has left", async () => {
  const waves = [euros(1000, 3), euros(2000, 3), euros(3000)];
  const event = await createEvent(owner, { ticketTypes: [{ name: "Entry", capacity: 9, waves }] });
  await buyTickets(server, event, 2);
  expect(await onSale(event)).toMatchObject({ priceMinor: 1000, left: 1 });
  await buyTickets(server, event, 1);
  expect(await onSale(event)).toMatchObject({ priceMinor: 2000, left: 3 });
  await buyTickets(server, event, 3);
  expect(await onSale(event)).toMatchObject({ priceMinor: 3000, left: null });

  const small = await createEvent(owner, { ticketTypes: [{ name: "Entry", capacity: 2, waves }] });
  expect(await onSale(small)).toMatchObject({ left: 2 });
});

test("a table at LBP 45,000,000.00 is sold, and large amounts add up exactly", async () => {
  const priceMinor = 4_500_000_000;
  const ticketTypes = [{ name: "Table", capacity: 2000, waves: [{ priceMinor, currency: "LBP" }] }];
  const event = await createEvent(owner, { ...underWay(), ticketTypes });
  expect(await onSale(event)).toMatchObject({ priceMinor });

  const { cursor } = await bodyOf(owner.get("/me/notifications"));
  const sale = {
    eventId: event.id,
    ticketTypeId: event.ticketTypes[0]!.id,
    mode: "cash",
    guest: { name: "Rima" },
  };
  expect(
    await bodyOf(owner.post("/tickets", { ...sale, cashReceivedMinor: 10_000_000_001 }))
  ).toMatchObject({ ticket: { amountPaidMinor: priceMinor }, changeMinor: 5_500_000_001 });
  expect(
    (await bodyOf(owner.get(`/me/notifications?since=${cursor}`))).notifications
  ).toMatchObject([{ amountMinor: priceMinor }]);

  const buyer = { name: "Karim", amountPaidMinor: LIMITS.amountMinor - 1 };
  await buyTickets(
    server,
    event,
    Array.from({ length: 999 }, () => buyer)
  );
  const revenueMinor = 999_004_499_999_001;
  expect(await bodyOf(owner.get(`/events/${event.id}/stats?days=7`))).toMatchObject({
    revenueMinor,
    allTime: { revenueMinor },
  });
  const beyond = { ...sale, cashReceivedMinor: LIMITS.amountMinor + 1 };
  expect(await outcomeOf(owner.post("/tickets", beyond))).toBe("invalid");
});

test.skipIf(!POSTGRES_URL)("on PostgreSQL every column of money has 64 bits", async () => {
  const { rows } = await queryPostgres(
    server.env.DATABASE_URL,
    "select distinct data_type from information_schema.columns where column_name like '%Minor'"
  );
  expect(rows).toEqual([{ data_type: "bigint" }]);
});
