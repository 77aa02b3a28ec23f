import { expect, test } from "vitest";
import { buyTickets, scanOf } from "../../server/tests/support/builders";
import { bodyOf } from "../../server/tests/support/caller";
import { doorOf } from "../../server/tests/support/door";
import { held } from "../../server/tests/support/holds";
import { startNight } from "./support/night";
import { LINKS, startPhone } from "./support/phone";

const { cutAfter } = LINKS;
/** The order in which the list brings tickets that were sold together. */
const inListOrder = (tickets) => tickets.sort((a, b) => (a.id < b.id ? -1 : 1));

test("without a list, or with half of one, a missing code gets no verdict", async () => {
  const { server, owner, event, tickets } = await startNight();
  inListOrder(tickets);
  const a = await startPhone(server, owner);
  await a.door.refreshEvents();
  a.door.follow(event.id);
  a.link = LINKS.down;
  await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
  expect(await a.verdict(event, tickets[0])).toBe("noList");

  a.link = cutAfter(1);
  await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
  expect(await a.door.scan(event.id, tickets[4].code)).toEqual({
    kind: "listLoading",
    loaded: 2,
    total: 5,
  });
  expect(await a.pending()).toBe(0);
  expect(await a.verdict(event, tickets[0])).toBe("ok");

  await a.restart(event);
  a.link = cutAfter(2);
  await a.door.download(event.id);
  expect((await a.state()).open).toMatchObject({
    ready: true,
    download: null,
    arrived: 1,
    sold: 5,
  });
});

test("after a change of role the old list answers, without amounts, until the new one is whole", async () => {
  const { owner, event, path, tickets, phone, member } = await startNight();
  const editor = await member("editor");
  const a = await phone(editor);
  await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "door" }));
  a.link = cutAfter(1);
  await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
  expect((await a.state()).open).toMatchObject({ ready: true, download: { loaded: 2, total: 5 } });
  for (const ticket of [tickets[0], tickets[4]]) {
    expect(await a.door.scan(event.id, ticket.code)).toMatchObject({
      result: "ok",
      ticket: { amountPaidMinor: null },
    });
  }

  a.link = LINKS.up;
  await a.door.download(event.id);
  expect(await a.count()).toBe("2/5");
  const rows = a.sqlite.prepare("SELECT data FROM tickets").pluck().all();
  expect(rows).toHaveLength(5);
  expect(rows.join()).not.toContain("pay_");

  await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "editor" }));
  await a.door.download(event.id);
  expect((await a.door.scan(event.id, tickets[1].code)).ticket.amountPaidMinor).toBe(2000);
});

test("a refresh does not erase a check-in that the server has not heard of", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  await a.verdict(event, tickets[0]);
  const { scanId } = await b.door.scan(event.id, tickets[0].code);
  await b.door.undo({ eventId: event.id, code: tickets[0].code }, { id: scanId });
  await b.sync(event);
  await buyTickets(server, event, 1);
  await a.door.download(event.id);
  expect([await a.verdict(event, tickets[0]), await a.count()]).toEqual(["used", "1/6"]);
});

test("a list that differs from the server's total is downloaded afresh", async () => {
  const { event, phone, feed } = await startNight();
  const a = await phone();
  const [real] = (await feed()).tickets;
  const phantom = { ...real, id: "lost-in-a-restore", code: "f".repeat(32) };
  await a.door.rememberTicket(phantom);
  expect(await a.count()).toBe("0/6");
  await a.door.download(event.id);
  expect([await a.count(), await a.verdict(event, phantom)]).toEqual(["0/5", "unknown"]);
});

test("an exchange goes into the copy at once, and voids the old ticket", async () => {
  const { owner, event, tickets, phone } = await startNight();
  const a = await phone();
  const { ticket, replaced } = await bodyOf(
    owner.post("/tickets", {
      eventId: event.id,
      ticketTypeId: event.ticketTypes[0].id,
      mode: "exchange",
      replacesTicketId: tickets[0].id,
    })
  );
  await a.door.rememberTicket(ticket);
  await a.door.rememberTicket(replaced);
  expect((await a.door.scan(event.id, tickets[0].code)).ticket.status).toBe("void");
  expect([await a.verdict(event, ticket), await a.count()]).toEqual(["ok", "1/5"]);
});

test("greens given while a large list is being written survive a killed app", async () => {
  const { server, owner, event, tickets, serverScans } = await startNight({ buyers: 20_000 });
  const a = await startPhone(server, owner);
  await a.door.refreshEvents();
  a.door.follow(event.id);
  const verdicts = [];

  const killed = new Promise((resolve) => {
    // Each write of a page is met by five scans, and the fifth write by the end of the app.
    let pages = 0;
    a.sqlite.function("on_page", () => {
      const batch = tickets.slice(pages * 5, ++pages * 5);
      if (pages <= 4) verdicts.push(...batch.map((ticket) => a.verdict(event, ticket)));
      else queueMicrotask(() => resolve(a.kill()));
    });
  });
  a.sqlite.exec(
    "CREATE TEMP TRIGGER paged AFTER UPDATE OF cursor ON lists BEGIN SELECT on_page(); END"
  );
  a.link = (config, send) => send({ ...config, params: { ...config.params, limit: 3000 } });
  await expect(a.door.download(event.id)).rejects.toThrow("not open");
  await killed;
  expect(await Promise.all(verdicts)).toEqual(Array(20).fill("ok"));

  await a.restart(event);
  expect([await a.count(), await a.pending()]).toEqual(["20/12000", 20]);
  await a.sync(event);
  expect(await a.count()).toBe("20/20000");
  expect(await serverScans()).toHaveLength(20);
});

test("a download ends although another door scans before each of its pages", async () => {
  const { server, owner, event, tickets } = await startNight({ buyers: 20 });
  const a = await startPhone(server, owner);
  let pages = 0;
  a.link = async (config, send) => {
    if (!config.params) return send(config);
    await doorOf(owner, event).results(scanOf(tickets[pages++], server.clock.now()));
    return send({ ...config, params: { ...config.params, limit: 8 } });
  };
  await a.open(event);
  expect([pages, await a.count()]).toEqual([3, "3/20"]);
});

test("while a list is replaced, other doors' entries and the newer row answer", async () => {
  const { server, owner, event, path, tickets, phone, member } = await startNight();
  const editor = await member("editor");
  const [a, b] = [await phone(editor), await phone()];
  await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "door" }));
  const last = inListOrder(tickets).pop();
  for (const { id } of tickets) await server.platform.post("/platform/refunds", { ticketId: id });
  await b.verdict(event, last);
  await b.sync(event);

  a.link = cutAfter(2);
  await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
  expect((await a.state()).open.download).toEqual({ loaded: 3, total: 5 });
  expect([await a.verdict(event, last), await a.verdict(event, tickets[0])]).toEqual([
    "used",
    "refunded",
  ]);
});

test("a first download brings no ticket ahead of its admission", async () => {
  const { server, owner, event, tickets, phone } = await startNight();
  const b = await phone();
  for (const ticket of tickets) await b.verdict(event, ticket);
  await b.sync(event);
  const a = await startPhone(server, owner);
  await a.door.refreshEvents();
  a.link = cutAfter(3);
  await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
  const verdicts = await Promise.all(tickets.map((ticket) => a.verdict(event, ticket)));
  expect(verdicts.sort()).toEqual([...Array(4).fill("listLoading"), "used"]);
});

test.each([0, 1, 2, 3])("a sale after %i pages of a new list is kept", async (pages) => {
  const { owner, event, path, phone, member } = await startNight();
  const editor = await member("editor");
  const a = await phone(editor);
  const sale = { eventId: event.id, ticketTypeId: event.ticketTypes[0].id, mode: "cash" };
  const { ticket } = await bodyOf(
    editor.post("/tickets", { ...sale, guest: { name: "Walk-up" }, cashReceivedMinor: 2000 })
  );
  await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "door" }));
  await bodyOf(owner.post("/tickets", { ...sale, mode: "invitation", guest: { name: "Later" } }));
  a.link = cutAfter(pages);
  await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
  await a.door.rememberTicket(ticket);
  expect(await a.verdict(event, ticket)).toBe("ok");
  await a.sync(event);
  expect(await a.count()).toBe("1/7");
});

async function cutAfterFirstPage() {
  const night = await startNight();
  const a = await startPhone(night.server, night.owner);
  await a.door.refreshEvents();
  a.door.follow(night.event.id);
  a.link = cutAfter(1);
  await expect(a.door.download(night.event.id)).rejects.toThrow("cannot be reached");
  inListOrder(night.tickets);
  return { ...night, a };
}

test("a ticket that is refunded during the first download is held once", async () => {
  const { server, event, tickets, a } = await cutAfterFirstPage();
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: tickets[0].id }));
  a.link = cutAfter(2);
  await a.door.download(event.id);
  expect([await a.verdict(event, tickets[0]), await a.count()]).toEqual(["refunded", "0/4"]);
});

test("a ticket that is known before its page of the first download is held once", async () => {
  const { event, tickets, feed, a } = await cutAfterFirstPage();
  await a.door.rememberTicket((await feed()).tickets.find(({ id }) => id === tickets[4].id));
  expect(await a.verdict(event, tickets[4])).toBe("ok");
  a.link = cutAfter(2);
  await a.door.download(event.id);
  expect([await a.verdict(event, tickets[4]), await a.count()]).toEqual(["used", "1/5"]);
});

test("a new price stays when another door's scan follows it", async () => {
  const { server, owner, event, path, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  await held(server, async () => a.door.start());
  const [type] = event.ticketTypes;
  const ticketTypes = [{ ...type, waves: [{ ...type.waves[0], priceMinor: 3000 }] }];
  await held(server, async () =>
    a.door.rememberEvent(await bodyOf(owner.patch(path, { ticketTypes })))
  );
  const prices = new Set();
  a.door.subscribe(() =>
    prices.add(a.door.getState().events[0].ticketTypes[0].currentWave.priceMinor)
  );
  await b.verdict(event, tickets[0]);
  await b.door.upload();
  await expect.poll(a.count).toBe("1/5");
  expect([...prices]).toEqual([3000]);
});

test("an event that a late reply has put back is brought up to date by the next page", async () => {
  const { owner, event, path, phone } = await startNight();
  const a = await phone();
  await bodyOf(owner.patch(path, { title: "Moved" }));
  await a.sync(event);
  await a.door.rememberEvent(event);
  await a.sync(event);
  expect((await a.state()).events).toMatchObject([{ title: "Moved" }]);
});
