import { conflictsOf, judgePassages, HOUR, MINUTE, SECOND, toInstant } from "@event-organizer/core";
import { expect, test } from "vitest";
import { openBoxOffice } from "../support/box-office";
import { addMember, buyTickets } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { held } from "../support/holds";

async function withOnlineTicket(options = {}) {
  const office = await openBoxOffice(options);
  const [sold] = await buyTickets(office.server, office.event, 1);
  return { ...office, sold };
}

test("an online ticket is pending until the payment service confirms, then scans red", async () => {
  const { sold, payments, refund, ticket, scan, exchange } = await withOnlineTicket();
  const release = payments.hold();
  const refunding = bodyOf(refund(sold));
  await expect.poll(() => payments.calls).toHaveLength(1);
  const pending = await ticket(sold);
  expect(pending).toMatchObject({ status: "valid", refundPending: true });
  expect(await outcomeOf(exchange(sold))).toBe("conflict");
  release();
  expect((await refunding).ticket.status).toBe("refunded");
  const { paymentRef } = pending;
  expect(payments.calls).toEqual([
    { ticketId: sold.id, idempotencyKey: sold.id, paymentRef, amountMinor: 2000, currency: "EUR" },
  ]);
  expect((await ticket(sold)).refundPending).toBe(false);
  expect(await scan(sold)).toBe("refunded");
});

test("a double tap, a retry and an editor at once cause one call and one payment", async () => {
  const { server, owner, event, sold, payments, refund, read } = await withOnlineTicket();
  const editor = await addMember(server, owner, event, "editor");
  const release = payments.hold();
  const all = [owner, owner, editor].map((caller) => outcomeOf(refund(sold, {}, caller)));
  await expect.poll(() => payments.calls).toHaveLength(1);
  all.push(outcomeOf(refund(sold)));
  await read();
  release();
  expect([...(await Promise.all(all)), await outcomeOf(refund(sold))]).toEqual(Array(5).fill(200));
  expect(payments.calls).toHaveLength(1);
  expect((await read()).sold).toBe(0);
});

test.each(["payThenDrop", 500, 307, 429] as const)(
  "after the answer %s it stays pending, across a restart, until a retry settles it",
  async (answer) => {
    const { server, sold, payments, refund, ticket, stats } = await withOnlineTicket({
      file: true,
    });
    payments.answerNext(answer);
    expect(await outcomeOf(refund(sold))).toBe("payment_failed");
    expect(payments.calls).toHaveLength(1);
    await server.restart();
    expect(await ticket(sold)).toMatchObject({ status: "valid", refundPending: true });
    expect((await stats()).revenueMinor).toBe(2000);
    expect(await outcomeOf(refund(sold))).toBe(200);
    expect(payments.payments.size).toBe(1);
    expect((await stats()).revenueMinor).toBe(0);
  }
);

test("a retry takes over the call of a process that died", async () => {
  const { server, sold, payments, refund } = await withOnlineTicket();
  payments.answerNext(500);
  await refund(sold);
  const callEndsAt = toInstant(Date.now() + SECOND / 2);
  await server.context.db.updateTable("refunds").set({ callEndsAt }).execute();
  expect(await outcomeOf(refund(sold))).toBe(200);
  expect(payments.calls).toHaveLength(2);
});

test.each([
  ["a minute on", MINUTE],
  ["set back an hour", -HOUR],
])("with the clock %s, the server settles a pending refund by itself", async (_, step) => {
  const { server, sold, payments, refund, ticket, scan } = await withOnlineTicket({ file: true });
  payments.answerNext("payThenDrop");
  expect(await outcomeOf(refund(sold))).toBe("payment_failed");
  await server.restart(() => server.clock.advance(step));
  await expect.poll(() => ticket(sold)).toMatchObject({ status: "refunded", refundPending: false });
  expect(payments.calls.map(({ idempotencyKey }) => idempotencyKey)).toEqual([sold.id, sold.id]);
  expect(await scan(sold)).toBe("refunded");
});

test.each(["the payment service", "a retry", "the shop"])(
  "a ticket admitted while its refund is pending is a conflict once %s confirms",
  async (confirmer) => {
    const { server, event, sold, payments, refund, ticket, scan } = await withOnlineTicket();
    if (confirmer !== "the payment service") payments.answerNext("payThenDrop");
    const release = payments.hold();
    const refunding = refund(sold);
    await expect.poll(() => payments.calls).toHaveLength(1);
    expect(await scan(sold)).toBe("ok");
    server.clock.advance(SECOND);
    release();
    await refunding;
    if (confirmer === "a retry") await bodyOf(refund(sold));
    if (confirmer === "the shop") {
      await server.platform.post("/platform/refunds", { ticketId: sold.id });
    }
    const closed = await ticket(sold);
    expect(closed).toMatchObject({ status: "refunded", closedAfterUse: false });
    expect(conflictsOf(closed, judgePassages(closed, event).passages)).toMatchObject([
      { kind: "admittedButRefunded" },
    ]);
  }
);

test("a declined refund leaves the ticket as it was", async () => {
  const { sold, payments, refund, ticket, exchange } = await withOnlineTicket();
  payments.answerNext(422);
  expect(await outcomeOf(refund(sold))).toBe("payment_failed");
  expect(await ticket(sold)).toMatchObject({
    status: "valid",
    refundPending: false,
    refundDeclined: true,
  });
  expect(await outcomeOf(exchange(sold))).toBe(201);
});

test("after exchanges the payment service is told the ticket that it sold", async () => {
  const { sold, payments, refund, exchange } = await withOnlineTicket();
  const { ticket: second } = await bodyOf(exchange(sold));
  const { ticket: third } = await bodyOf(exchange(second));
  expect(await outcomeOf(refund(sold))).toBe("not_refundable");
  expect(await outcomeOf(refund(third))).toBe(200);
  expect(payments.calls).toMatchObject([{ ticketId: sold.id, idempotencyKey: sold.id }]);
});

test("a ticket that was passed on names its buyer, and the replaced one says so in words", async () => {
  const { sold, exchange, ticket } = await withOnlineTicket();
  const { ticket: kept } = await bodyOf(exchange(sold));
  expect((await ticket(kept)).buyerName).toBeNull();
  const { ticket: passedOn } = await bodyOf(exchange(kept, { guest: { name: "A friend" } }));
  expect(await ticket(passedOn)).toMatchObject({ buyerName: "Guest 1", refundDeclined: false });
  expect((await exchange(sold)).body.error.message).toContain("was replaced");
});

test("an exchange and a refund are mailed to the guests whom they concern", async () => {
  const { sold, exchange, refund, mailbox } = await withOnlineTicket();
  const guest = { name: "A friend", email: "friend@example.com" };
  const { ticket } = await bodyOf(exchange(sold, { guest }));
  await expect.poll(() => mailbox.mails).toHaveLength(2);
  await bodyOf(refund(ticket));
  await expect.poll(() => mailbox.mails).toHaveLength(4);
  const subjects = (address) => mailbox.to(address).map(({ subject }) => subject);
  expect(subjects("guest1@example.com").join()).toMatch(/replaced.*refund/i);
  expect(subjects(guest.email)[1]).toMatch(/refund/i);
});

test("a used ticket needs a confirmation", async () => {
  const { sold, payments, refund, scan } = await withOnlineTicket();
  await scan(sold);
  expect(await outcomeOf(refund(sold))).toBe("confirm_used");
  expect(payments.calls).toEqual([]);
  const { ticket } = await bodyOf(refund(sold, { confirmUsed: true }));
  expect(ticket).toMatchObject({ status: "refunded", closedAfterUse: true });
});

test("without a payment service, only cash and free tickets can be refunded", async () => {
  const office = await withOnlineTicket({ bare: true });
  const { server, owner, event, sold, refund } = office;
  const [free] = await buyTickets(server, event, [{ name: "Free", amountPaidMinor: 0 }]);
  const { ticket: cash } = await bodyOf(office.sell());
  const { ticket: invited } = await bodyOf(office.invite());
  expect(await outcomeOf(refund(sold))).toBe("not_configured");
  expect((await office.ticket(sold)).refundPending).toBe(false);
  expect(await outcomeOf(refund(free))).toBe(200);
  expect(await outcomeOf(owner.post(`/tickets/${cash.id}/refund`))).toBe(200);
  expect(await outcomeOf(refund(invited))).toBe("not_refundable");
  const { ticket: reinvited } = await bodyOf(office.exchange(invited));
  expect(await outcomeOf(refund(reinvited))).toBe("not_refundable");
});

test("a door that is waiting on the feed hears of a refund", async () => {
  const { server, owner, path, sold, refund } = await withOnlineTicket();
  const { cursor } = await bodyOf(owner.get(`${path}/tickets`));
  const poll = () => bodyOf(owner.get(`${path}/tickets?wait=12&since=${cursor}`));
  const { reply: waiting } = await held(server, poll);
  await bodyOf(refund(sold));
  expect((await waiting).tickets).toMatchObject([{ id: sold.id, status: "refunded" }]);
});
