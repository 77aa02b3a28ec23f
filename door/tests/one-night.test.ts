import { expect, onTestFinished, test } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { startMailbox } from "../../server/tests/support/mailbox";
import { startPaymentService } from "../../server/tests/support/payment-service";
import { at, startNight } from "./support/night";
import { LINKS } from "./support/phone";

test("one night at a club with three doors", async () => {
  const [mailbox, payments] = [await startMailbox(), await startPaymentService()];
  onTestFinished(() => Promise.all([mailbox.close(), payments.close()]));
  const ticketTypes = [
    { name: "Entry", capacity: 5, waves: [{ priceMinor: 2000, currency: "EUR" }] },
  ];
  const { server, owner, event, path, tickets, phone, member, feed } = await startNight({
    now: at("21:45"),
    env: { ...mailbox.env, ...payments.env },
    event: { ticketTypes },
    buyers: ["T1", "T2", "T3"].map((name) => ({ name, email: `${name}@example.com` })),
  });
  const [t1, t2, t3] = tickets;
  const issue = { eventId: event.id, ticketTypeId: event.ticketTypes[0].id };
  const guest = { name: "T4", email: "t4@example.com" };
  await bodyOf(owner.post("/tickets", { ...issue, mode: "invitation", guest }));
  const serverCount = async () => {
    const { arrived, sold } = (await feed()).event;
    return `${arrived}/${sold}`;
  };
  const revenue = async () => (await bodyOf(owner.get(`${path}/stats?days=7`))).revenueMinor;

  const staff = [await member("door"), await member("door"), await member("door")];
  const [a, b, c] = [await phone(staff[0]), await phone(staff[1]), await phone(staff[2])];
  b.link = c.link = LINKS.down;
  for (const door of [a, b, c]) expect(await door.count()).toBe("0/4");

  server.clock.set(at("23:00"));
  expect([await b.verdict(event, t1), await b.pending()]).toEqual(["ok", 1]);

  server.clock.set(at("23:05"));
  expect(await a.verdict(event, t1)).toBe("ok");
  await a.sync(event);
  expect(await serverCount()).toBe("1/4");

  server.clock.set(at("23:20"));
  await bodyOf(owner.post(`/tickets/${t2.id}/refund`, {}));
  expect([await serverCount(), await revenue()]).toEqual(["1/3", 4000]);

  server.clock.set(at("23:30"));
  expect(await c.verdict(event, t2)).toBe("ok");

  server.clock.set(at("23:45"));
  const sale = { ...issue, id: "t5", mode: "cash", guest: { name: "T5" }, cashReceivedMinor: 5000 };
  await bodyOf(staff[0].post("/tickets", sale));
  const { ticket: t5, changeMinor } = await bodyOf(staff[0].post("/tickets", sale));
  await a.door.rememberTicket(t5);
  expect([changeMinor, await a.verdict(event, t5)]).toEqual([3000, "ok"]);
  await a.sync(event);
  expect([await a.count(), await serverCount()]).toEqual(["2/4", "2/4"]);

  server.clock.set(at("00:30"));
  await b.restart(event);
  expect(await b.verdict(event, t3)).toBe("ok");
  expect(await b.door.scan(event.id, t1.code)).toMatchObject({
    result: "used",
    ticket: { checkedInAt: at("23:00") },
  });

  server.clock.set(at("01:00"));
  await bodyOf(owner.delete(`${path}/memberships/${staff[2].membershipId}`));
  expect(await c.count()).toBe("1/4");

  server.clock.set(at("02:00"));
  for (const door of [b, c]) {
    door.link = LINKS.losingReplies;
    await expect(door.door.upload()).rejects.toThrow("cannot be reached");
    await door.sync(event);
  }
  await a.sync(event);
  const settled = new Map((await feed()).tickets.map((ticket) => [ticket.guestName, ticket]));
  expect(settled.get("T1")).toMatchObject({
    checkedInAt: at("23:00"),
    checkedInBy: staff[1].user.id,
  });
  expect(settled.get("T2").status).toBe("refunded");
  expect((await a.door.history(event.id)).at(-1)).toMatchObject({ code: t1.code, result: "used" });
  expect(await c.state()).toMatchObject({ queues: [], events: [] });
  expect((await c.door.searchGuests(event.id, { query: "", filter: "all" })).guests).toEqual([]);

  server.clock.set(at("05:10"));
  expect([await a.count(), await serverCount(), await revenue()]).toEqual(["3/4", "3/4", 6000]);
  expect(await a.conflicts(event)).toEqual([
    "T2: admittedButRefunded",
    "T2: sentAfterRemoval",
    "T1: admittedTwice",
  ]);
  const message = {
    subject: "Missed you",
    body: "Next time",
    channels: ["email"],
    audience: "notCame",
  };
  expect((await bodyOf(owner.post(`${path}/messages`, message))).recipientCount).toBe(1);
  await expect
    .poll(async () => (await bodyOf(owner.get(`${path}/messages`))).messages)
    .toMatchObject([{ status: "done", sentCount: 1 }]);
});
