import { expect, test, vi } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { startNight } from "./support/night";
import { LINKS, startPhone } from "./support/phone";

const names = ({ guests }) => guests.map(({ name }) => name);

test("a search finds the same guest offline as the server does", async () => {
  const buyers = [
    { name: "Özge Müller", email: "om@example.org" },
    { name: "Иван Петров" },
    { name: "Ana de la Vega", phone: "+44 7700 900-123" },
  ];
  const { owner, event, path, phone, tickets } = await startNight({ buyers });
  const a = await phone();
  a.link = LINKS.down;
  const [ozge, ivan, ana] = buyers.map(({ name }) => [name]);
  const expected = {
    ozge,
    MÜLLER: ozge,
    "OM@example": ozge,
    иван: ivan,
    "vega ana": ana,
    "900123": ana,
    "07700 900123": ana,
    "07700 9": ana,
    mueller: ozge,
    [tickets[1].code.toUpperCase().replace(/.{8}/g, "$& ")]: ivan,
    [tickets[1].code.slice(0, 12)]: ivan,
    vegas: [],
    zz: [],
    "%": [],
    _: [],
    " ": [...ana, ...ozge, ...ivan],
  };
  for (const [query, found] of Object.entries(expected)) {
    const online = await bodyOf(owner.get(`${path}/guests?q=${encodeURIComponent(query)}`));
    const offline = await a.door.searchGuests(event.id, { query, filter: "all" });
    expect([query, names(offline), names(online)]).toEqual([query, found, found]);
  }
  const online = await bodyOf(owner.get(`${path}/guests?q=vegas&near=true`));
  const offline = await a.door.searchGuests(event.id, {
    query: "vegas",
    near: true,
    filter: "all",
  });
  expect([names(offline), names(online)]).toEqual([ana, ana]);
});

test("pages skip and repeat no one, namesakes included", async () => {
  const buyers = Array.from({ length: 25 }, (_, index) => ({ name: `Name ${index % 3}` }));
  const { event, phone } = await startNight({ buyers });
  const a = await phone();
  const guests = [];
  let after = null;
  do {
    const page = await a.door.searchGuests(event.id, { query: "", filter: "all", after, limit: 4 });
    guests.push(...page.guests);
    after = page.next;
  } while (after);
  expect(names({ guests })).toEqual(names({ guests: buyers }).sort());
  expect(new Set(guests.map(({ id }) => id)).size).toBe(25);
});

test("a guest with several tickets is under each filter that one of them meets", async () => {
  const { server, event, phone } = await startNight({ buyers: [{ name: "Single" }] });
  const ticket = { ticketTypeId: event.ticketTypes[0].id, amountPaidMinor: 2000, currency: "EUR" };
  const order = {
    id: "o",
    paymentRef: "p",
    guest: { name: "Party" },
    tickets: Array(3).fill(ticket),
  };
  const { orders } = await bodyOf(
    server.platform.post("/platform/orders", { eventId: event.id, deliver: false, orders: [order] })
  );
  const [first, second] = orders[0].tickets;
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: second.id }));
  const a = await phone();
  const { ticket: admitted } = await a.door.scan(event.id, first.code);

  const under = async (filter) => names(await a.door.searchGuests(event.id, { query: "", filter }));
  expect(await Promise.all(["all", "checkedIn", "notCheckedIn", "refunded"].map(under))).toEqual([
    ["Party", "Single"],
    ["Party"],
    ["Party", "Single"],
    ["Party"],
  ]);
  const { tickets } = await a.door.guest(event.id, admitted.guestId);
  expect(tickets.map(({ status }) => status)).toEqual(["used", "refunded", "valid"]);
});

test("a long list pages in the server's order, and every part of it answers", async () => {
  const buyers = Array.from({ length: 12_000 }, (_, n) => ({ name: `Guest ${(n * 7919) % 9000}` }));
  const { server, owner, event, path, tickets } = await startNight({ buyers });
  const a = await startPhone(server, owner);
  a.link = (config, send) => send({ ...config, params: { ...config.params, limit: 3000 } });
  await a.open(event);
  expect(a.sqlite.prepare("SELECT * FROM parts").all()).toHaveLength(2);
  for (const ticket of [tickets[0], tickets.at(-1)]) {
    expect([await a.verdict(event, ticket), await a.verdict(event, ticket)]).toEqual([
      "ok",
      "used",
    ]);
  }
  await a.sync(event);

  for (const [query, filter] of [
    ["77", "all"],
    ["777", "notCheckedIn"],
    ["", "checkedIn"],
  ]) {
    const ids = [];
    let after = null;
    do {
      const page = await a.door.searchGuests(event.id, { query, filter, after, limit: 70 });
      ids.push(...page.guests.map(({ id }) => id));
      after = page.next;
    } while (after);
    const { guests } = await bodyOf(
      owner.get(`${path}/guests?q=${query}&filter=${filter}&limit=1000`)
    );
    expect(ids.length).toBeGreaterThan(1);
    expect(ids).toEqual(guests.map(({ id }) => id));
  }
});

test("a search looks a code up once, however many parts the list has", async () => {
  const { event, phone } = await startNight();
  const a = await phone();
  const prepare = vi.spyOn(a.sqlite, "prepare");
  await a.door.searchGuests(event.id, { query: "abcdef12", filter: "all" });
  const [text] = prepare.mock.calls.find(([statement]) => statement.includes("AS range"));
  const params = text.match(/\?/g).map(() => null);
  const plan = a.sqlite.prepare(`EXPLAIN QUERY PLAN ${text}`).all(params);
  const lookUp = plan.find(({ detail }) => detail.startsWith("SCAN range"));
  expect(plan.find(({ id }) => id === lookUp.parent).detail).toMatch(/^LIST SUBQUERY/);
});
