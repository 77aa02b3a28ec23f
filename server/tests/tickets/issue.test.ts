import { HOUR } from "@event-organizer/core";
import { describe, expect, test } from "vitest";
import { euros, openBoxOffice, withCapacity } from "../support/box-office";
import { addMember, buyTickets, createEvent } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";

describe("a cash sale", () => {
  test("charges the wave's price and gives change, with no amount shown to door staff", async () => {
    const { server, owner, event, sell, tickets } = await openBoxOffice();
    const door = await addMember(server, owner, event, "door");
    expect(await sell({}, door)).toMatchObject({
      status: 201,
      body: { changeMinor: 3000, ticket: { source: "cash", paid: true, amountPaidMinor: null } },
    });
    expect(await tickets()).toMatchObject([{ amountPaidMinor: 2000, status: "valid" }]);
  });

  test("with no cash received named, it is the exact price", async () => {
    const { sell } = await openBoxOffice({ bare: true });
    const sold = await bodyOf(sell({ cashReceivedMinor: undefined }));
    expect(sold).toMatchObject({ ticket: { amountPaidMinor: 2000 }, changeMinor: 0 });
  });

  test("is refused for too little cash, a phone that is no number, or a price that has moved on", async () => {
    const { sell, tickets } = await openBoxOffice();
    expect(await outcomeOf(sell({ cashReceivedMinor: 1999 }))).toBe("invalid");
    expect(await outcomeOf(sell({ guest: { name: "Ada", phone: "abc" } }))).toBe("invalid");
    expect(await outcomeOf(sell({ expectedPriceMinor: 1500 }))).toBe("conflict");
    expect(await tickets()).toEqual([]);
  });

  test("is made once however often it is retried, across a restart and a sell-out", async () => {
    const { server, owner, event, sell, stats } = await openBoxOffice({
      file: true,
      event: withCapacity(1),
    });
    const replies = await Promise.all([1, 2, 3].map(() => sell({ id: "sale" })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    await server.restart();
    expect(await sell({ id: "sale" })).toMatchObject({ status: 200, body: replies[0].body });
    expect(await stats()).toMatchObject({ ticketsSold: 1, revenueMinor: 2000 });

    const editor = await addMember(server, owner, event, "editor");
    expect(await outcomeOf(sell({ id: "sale" }, editor))).toBe("conflict");
    const other = await createEvent(owner);
    const elsewhere = { id: "sale", eventId: other.id, ticketTypeId: other.ticketTypes[0].id };
    expect(await outcomeOf(sell(elsewhere))).toBe("conflict");
  });

  test("gives the last place to one of three doors and the web", async () => {
    const { server, event, sell, place, order, read } = await openBoxOffice({
      event: withCapacity(100),
    });
    await buyTickets(server, event, 99);
    const outcomes = await Promise.all([
      ...[1, 2, 3].map(() => outcomeOf(sell())),
      place([order()]).then(([{ rejected }]) => rejected ?? 201),
    ]);
    expect(outcomes.sort()).toEqual([201, "sold_out", "sold_out", "sold_out"]);
    expect((await read()).sold).toBe(100);
  });

  test("follows the waves, which only sales move and no refund reopens", async () => {
    const deadline = "2027-06-12T01:00:00+02:00";
    const waves = [
      euros(1000, { quantityLimit: 2 }),
      euros(1500, { quantityLimit: 9, endsAt: deadline }),
    ];
    const { server, event, sell, invite, exchange, refund } = await openBoxOffice({
      event: { ticketTypes: [{ name: "Entry", capacity: 50, waves }] },
    });
    const [online] = await buyTickets(server, event, 1);
    await bodyOf(invite());
    await bodyOf(exchange(online));
    const { ticket } = await bodyOf(sell());
    expect(ticket.amountPaidMinor).toBe(1000);
    await bodyOf(refund(ticket));
    expect((await bodyOf(sell())).ticket.amountPaidMinor).toBe(1500);
    server.clock.set(deadline);
    expect(await outcomeOf(sell())).toBe("no_price");
  });

  test("stops two hours after the end, and never starts for a draft or cancelled event", async () => {
    const { server, owner, event, path, sell } = await openBoxOffice({
      event: { status: "draft" },
    });
    expect(await outcomeOf(sell())).toBe("conflict");
    await bodyOf(owner.patch(path, { status: "cancelled" }));
    expect(await outcomeOf(sell())).toBe("conflict");
    await bodyOf(owner.patch(path, { status: "published" }));
    server.clock.set(Date.parse(event.endsAt) + 2 * HOUR - 1);
    expect(await outcomeOf(sell())).toBe(201);
    server.clock.advance(1);
    expect(await outcomeOf(sell())).toBe("conflict");
  });
});

describe("an invitation", () => {
  test("passes the capacity only when the owner confirms", async () => {
    const { server, owner, event, invite, sell } = await openBoxOffice({ event: withCapacity(1) });
    const editor = await addMember(server, owner, event, "editor");
    expect(await bodyOf(invite({}, editor))).toMatchObject({
      changeMinor: null,
      ticket: { amountPaidMinor: 0, refundable: false },
    });
    expect(await outcomeOf(invite())).toBe("sold_out");
    expect(await outcomeOf(invite({ overCapacity: true }, editor))).toBe("forbidden");
    expect(await outcomeOf(sell({ overCapacity: true }))).toBe("sold_out");
    expect(await outcomeOf(invite({ overCapacity: true }))).toBe(201);
  });

  test("gives door staff no link to a guest's tickets afterwards", async () => {
    const { server, owner, event, invite, detail } = await openBoxOffice();
    const door = await addMember(server, owner, event, "door");
    const { guest, telegramLink } = await bodyOf(invite());
    expect((await detail(guest.id)).telegramLink).toBe(telegramLink);
    expect((await detail(guest.id, door)).telegramLink).toBeNull();
  });
});

describe("an exchange", () => {
  test("goes to a friend when sold out, and moves no figure", async () => {
    const office = await openBoxOffice({ event: withCapacity(1) });
    const [old] = await buyTickets(office.server, office.event, 1);
    office.server.clock.advance(2 * HOUR);
    const before = await office.stats();
    const { ticket } = await bodyOf(office.exchange(old, { guest: { name: "A friend" } }));
    expect(ticket).toMatchObject({
      guestName: "A friend",
      amountPaidMinor: 2000,
      paymentRef: (await office.ticket(old)).paymentRef,
      replacesTicketId: old.id,
    });
    expect(await office.stats()).toEqual(before);
    expect((await office.read()).sold).toBe(1);
    expect([await office.scan(old), await office.scan(ticket)]).toEqual(["refunded", "ok"]);
  });

  test("keeps the guest by default, and needs a place in another type", async () => {
    const ticketTypes = ["a", "b"].map((id) => ({
      id,
      name: id,
      capacity: 1,
      waves: [euros(2000)],
    }));
    const { sell, exchange, refund, read } = await openBoxOffice({ event: { ticketTypes } });
    const { ticket: old } = await bodyOf(sell());
    const { ticket: inTheWay } = await bodyOf(sell({ ticketTypeId: "b" }));
    expect(await outcomeOf(exchange(old, { ticketTypeId: "b" }))).toBe("sold_out");
    await bodyOf(refund(inTheWay));
    expect((await bodyOf(exchange(old, { ticketTypeId: "b" }))).guest.id).toBe(old.guestId);
    expect((await read()).ticketTypes.map(({ sold }) => sold)).toEqual([0, 1]);
  });

  test("takes a valid ticket of this event, once", async () => {
    const { server, owner, event, exchange, scan } = await openBoxOffice();
    const [used, contested] = await buyTickets(server, event, 2);
    const [foreign] = await buyTickets(server, await createEvent(owner), 1);
    await scan(used);
    expect(await outcomeOf(exchange(used))).toBe("conflict");
    expect(await outcomeOf(exchange(foreign))).toBe("not_found");
    const outcomes = await Promise.all([1, 2].map(() => outcomeOf(exchange(contested))));
    expect(outcomes.sort()).toEqual([201, "conflict"]);
  });
});

test("an id that two events take at once is a conflict in one of them", async () => {
  const { owner, sell, send } = await openBoxOffice();
  const other = await createEvent(owner);
  const news = { subject: "News", body: "Hello", channels: ["email"], audience: "all" };
  for (const id of ["a", "b", "c"]) {
    const elsewhere = { id, eventId: other.id, ticketTypeId: other.ticketTypes[0].id };
    const sales = await Promise.all([sell({ id }), sell(elsewhere)].map(outcomeOf));
    const messages = await Promise.all(
      [send({ id }), owner.post(`/events/${other.id}/messages`, { ...news, id })].map(outcomeOf)
    );
    expect([...sales.sort(), ...messages.sort()]).toEqual([201, "conflict", 201, "conflict"]);
  }
});
