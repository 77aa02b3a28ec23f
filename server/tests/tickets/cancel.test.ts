import { expect, test } from "vitest";
import { euros, openBoxOffice } from "../support/box-office";
import { bodyOf, outcomeOf } from "../support/caller";
import { importList } from "../support/imports";

async function open(options = {}) {
  const office = await openBoxOffice(options);
  return { ...office, cancel: ({ id }) => office.owner.post(`/tickets/${id}/cancel`) };
}

test("a cancelled invitation frees its place, and its guest is told once", async () => {
  const { invite, cancel, read, mailbox } = await open();
  const { ticket } = await bodyOf(invite({ guest: { name: "Ada", email: "ada@example.com" } }));
  await expect.poll(() => mailbox.to("ada@example.com")).toHaveLength(1);

  const cancelled = await bodyOf(cancel(ticket));
  expect(cancelled.ticket).toMatchObject({ status: "void", cancelled: true });
  expect(await bodyOf(cancel(ticket))).toEqual(cancelled);
  expect((await read()).sold).toBe(0);
  await expect.poll(() => mailbox.to("ada@example.com")).toHaveLength(2);
  expect(mailbox.to("ada@example.com")[1].text).toContain("cancelled");
});

test("an imported ticket is cancelled and not refunded, also after an exchange", async () => {
  const { owner, event, tickets, cancel, refund, exchange, server } = await open();
  await importList(owner, event, "Barcode,Email,Price\nAAAA,a@example.com,9\nBBBB,,9");
  const [first, second] = await tickets();
  const { ticket: exchanged } = await bodyOf(exchange(second));

  expect(await outcomeOf(refund(first))).toBe("not_refundable");
  expect(await outcomeOf(refund(exchanged))).toBe("not_refundable");
  expect(await outcomeOf(cancel(second))).toBe("conflict");
  expect([await outcomeOf(cancel(first)), await outcomeOf(cancel(exchanged))]).toEqual([200, 200]);
  expect(await server.context.db.selectFrom("deliveries").selectAll().execute()).toEqual([]);
});

test("of what was sold here, only a free cash sale is cancelled", async () => {
  const waves = [euros(0, { quantityLimit: 1 }), euros(2000)];
  const office = await open({ event: { ticketTypes: [{ name: "Entry", capacity: 9, waves }] } });
  const { sell, cancel, place, order } = office;
  const [free, paid] = [await bodyOf(sell()), await bodyOf(sell())];
  const [online] = await place([order({}, { amountPaidMinor: 0 })]);

  expect(await outcomeOf(cancel(free.ticket))).toBe(200);
  expect(await outcomeOf(cancel(paid.ticket))).toBe("conflict");
  expect(await outcomeOf(cancel(online.tickets[0]))).toBe("conflict");
});
