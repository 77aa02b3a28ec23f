import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { euros, openBoxOffice } from "../support/box-office";
import { bodyOf, outcomeOf } from "../support/caller";
import { importList, numberedList, sendList } from "../support/imports";

const HEADINGS = "Order,Barcode,Name,Email,Ticket type,Price,Status";
const list = (...rows) => [HEADINGS, ...rows].join("\n");
const ANA = "A1,00Ab-1,Ana,ana@example.com,Entry,20.00,valid";
const BO = "B2,00Ab-2,Bo,bo@example.com,Entry,15.50,valid";
const type = (name, capacity) => ({ name, capacity, waves: [euros(2000)] });

async function open(ticketTypes = [type("Entry", 2), type("VIP", 1)]) {
  const office = await openBoxOffice({ event: { ticketTypes } });
  const held = async () => (await office.tickets()).sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    ...office,
    held,
    load: (file, how?) => importList(office.owner, office.event, file, how),
    all: async (field) => (await held()).map((ticket) => ticket[field]),
    correct: (guestId, patch) => office.owner.patch(`${office.path}/guests/${guestId}`, patch),
  };
}

test("a preview stores nothing, and says what the import then does", async () => {
  const { load, held, read, stats, scan, server } = await open();
  const file = list(ANA, BO, "C3,00Ab-3,,,Entry,?,scanned", "D4,00Ab-4,Di,,Entry,9,pending");

  const preview = await load(file, { commit: false });
  expect(preview).toMatchObject({
    added: 3,
    leftOut: 1,
    capacities: [{ name: "Entry", from: 2, to: 3 }],
    problems: [{ row: 4 }, { row: 5 }],
  });
  expect(await held()).toEqual([]);
  expect(await read()).toMatchObject({ capacity: 3, hasSellerCodes: false });

  expect(await load(file)).toEqual({ ...preview, stored: true });
  expect(await held()).toMatchObject([
    { code: "00Ab-1", source: "import", amountPaidMinor: 2000, refundable: false },
    { code: "00Ab-2", guestEmail: "bo@example.com" },
    { guestName: "No name", amountPaidMinor: 0, status: "valid" },
  ]);
  expect(await read()).toMatchObject({ sold: 3, capacity: 4, hasSellerCodes: true });
  expect(await stats()).toMatchObject({
    revenueMinor: 0,
    orders: 0,
    allTime: { ticketsSold: 3, revenueMinor: 3550 },
  });
  expect(await server.context.db.selectFrom("deliveries").selectAll().execute()).toEqual([]);
  expect(await scan({ code: "]C000Ab-1" })).toBe("ok");
  expect((await held())[0].status).toBe("used");
});

test("nothing is stored while a question is open", async () => {
  const { load, held } = await open();
  const file = list(ANA, BO.replace("valid", "on hold"));
  expect(await load(file)).toMatchObject({ stored: false, questions: [{ kind: "status" }] });
  expect(await held()).toEqual([]);
  expect(await load(file, { answers: { "status:on hold": "waiting" } })).toMatchObject({
    stored: true,
    added: 1,
    leftOut: 1,
  });
});

test("importing again adds, closes and changes, and keeps check-ins and absent rows", async () => {
  const { load, held, scan, read } = await open();
  const cy = "C3,00Ab-3,Cy,,Entry,20,valid";
  await load(list(ANA, BO, cy));
  await scan({ code: "00Ab-1" });
  expect(await load(list(BO, ANA))).toMatchObject({ added: 0, changed: 0, unchanged: 2 });

  const moved = "A1,00Ab-1,Ana Vega,,VIP,35,valid";
  const report = await load(
    list(moved, BO.replace("valid", "refunded"), "D4,00Ab-4,Di,,Entry,20,paid")
  );
  expect(report).toMatchObject({ added: 1, changed: 2, closed: 1, capacities: [] });
  expect(await held()).toMatchObject([
    { guestName: "Ana Vega", guestEmail: "ana@example.com", amountPaidMinor: 3500, status: "used" },
    { status: "refunded" },
    { guestName: "Cy", status: "valid" },
    { guestName: "Di" },
  ]);
  expect(await read()).toMatchObject({ arrived: 1, ticketTypes: [{ sold: 2 }, { sold: 1 }] });

  expect(await load(list(BO, cy.replace("valid", "pending")))).toMatchObject({
    unchanged: 2,
    problems: [
      { message: expect.stringMatching(/not reopened/) },
      { message: expect.stringMatching(/stays valid/) },
    ],
  });
  expect((await held())[1].status).toBe("refunded");
});

test("a refund follows exchanges, and nothing else touches a ticket that no import made", async () => {
  const { load, held, all, exchange, place, order, stats } = await open([type("Entry", 9)]);
  await load(list(ANA));
  const { ticket: first } = await bodyOf(exchange((await held())[0]));
  await bodyOf(exchange(first));
  await place([order({}, { code: "00Ab-2" })]);
  expect((await stats()).allTime.revenueMinor).toBe(4000);

  const before = await held();
  const report = await load(list(ANA.replace("Ana", "Anna"), BO.replace("valid", "refunded")));
  expect(report).toMatchObject({ unchanged: 1, leftOut: 1, problems: [{ row: 3 }] });
  expect(await held()).toEqual(before);

  await load(list(ANA.replace("valid", "refunded")));
  expect((await all("status")).sort()).toEqual(["refunded", "valid", "void", "void"]);
});

test("rows of an order are one guest where they name one person, until a ticket is passed on", async () => {
  const { load, all, owner, path } = await open();
  const names = async () => (await bodyOf(owner.get(`${path}/guests`))).guests.map((g) => g.name);
  const row = (order, n, name) => `${order},code-${n},${name},,Entry,20,valid`;
  await load(list(row("A", 1, "Bo"), row("A", 2, "Ana"), row("A", 3, "ANA"), row("B", 4, "Ana")));
  expect(await names()).toEqual(["Ana", "Ana", "Bo"]);
  await load(list(row("A", 2, "Ana"), row("A", 3, "Ana"), row("A", 5, "Ana")));
  expect(await names()).toEqual(["Ana", "Ana", "Bo"]);

  await load(list(row("A", 2, "Cy"), row("A", 3, "Di"), row("A", 5, "Ed")));
  expect(await all("guestName")).toEqual(["Bo", "Cy", "Di", "Ana", "Ed"]);
  expect(await names()).toEqual(["Ana", "Bo", "Cy", "Di", "Ed"]);
});

test("rows without a code are the same by guest, type and occurrence", async () => {
  const { load, held, all, read, event } = await open();
  const as = (n) => ({ answers: { "ticketType:": event.ticketTypes[n].id } });
  expect(await load("Ana O'Hara +1\nBo\nBo", as(0))).toMatchObject({ added: 4, newCodes: 4 });
  expect(new Set(await all("source"))).toEqual(new Set(["invitation"]));
  expect(new Set(await all("guestId")).size).toBe(3);
  expect((await read()).hasSellerCodes).toBe(false);

  expect(await load("Bo\nAna O’Hara +2\nBo\nBo", as(0))).toMatchObject({ added: 2 });
  expect(new Set(await all("guestId")).size).toBe(4);
  expect(await load("Ana O’Hara", as(0))).toMatchObject({
    problems: [{ message: expect.stringMatching(/more tickets/) }],
  });
  expect(await load("Bo", as(1))).toMatchObject({ added: 1 });
  expect(await load("Name,RSVP,Guests\nAna O'Hara,No,0", as(0))).toMatchObject({ closed: 3 });

  await load("Name,Quantity,Amount\nCy,3,10", as(0));
  expect((await held()).slice(-3)).toMatchObject(
    [334, 333, 333].map((amountPaidMinor) => ({ source: "import", amountPaidMinor }))
  );
});

test("a correction reaches the doors and the search, and outlasts the next import", async () => {
  const { load, held, correct, owner, path } = await open();
  await load(list(ANA));
  const [{ guestId }] = await held();
  const { cursor } = await bodyOf(owner.get(`${path}/tickets`));

  await bodyOf(correct(guestId, { name: " Anna Vega ", phone: "0170 1234567" }));
  expect(await bodyOf(correct(guestId, { note: "Backstage", phone: "" }))).toMatchObject({
    name: "Anna Vega",
    email: "ana@example.com",
    phone: null,
    note: "Backstage",
  });
  expect((await bodyOf(owner.get(`${path}/tickets?since=${cursor}`))).tickets).toMatchObject([
    { guestName: "Anna Vega" },
  ]);
  expect((await bodyOf(owner.get(`${path}/guests?q=vega`))).guests).toHaveLength(1);
  expect(await outcomeOf(correct(guestId, { name: " " }))).toBe("invalid");
  expect(await outcomeOf(correct("nobody", {}))).toBe("not_found");

  expect(await load(list(ANA))).toMatchObject({ changed: 0 });
  await load(list(ANA.replace("ana@", "vega@")));
  expect(await held()).toMatchObject([{ guestName: "Anna Vega", guestEmail: "vega@example.com" }]);
});

test("an order with a seller's code turns the other symbologies on", async () => {
  const { place, order, read, scan } = await open();
  await place([order({}, { code: "A".repeat(32) })]);
  expect((await read()).hasSellerCodes).toBe(false);
  const code = `${randomBytes(747).toString("base64")}é🎫 x`;
  const [taken, short] = await place([order({}, { code }), order({}, { code: "abc" })]);
  expect([taken.tickets[0].code, short.rejected]).toEqual([code, "invalid"]);
  expect((await read()).hasSellerCodes).toBe(true);
  expect(await scan({ code })).toBe("ok");
});

test("mail to a buyer's corrected address counts toward the daily limit", async () => {
  const office = await openBoxOffice({ env: { MAIL_DAILY_LIMIT: "1" } });
  const { place, order, tickets, owner, path, resend, send } = office;
  await place([order()], { deliver: false });
  const [ticket] = await tickets();
  await bodyOf(owner.patch(`${path}/guests/${ticket.guestId}`, { email: "other@example.com" }));
  expect(await outcomeOf(resend(ticket, "email"))).toBe(204);
  expect(await outcomeOf(resend(ticket, "email"))).toBe("rate_limited");
  expect(await outcomeOf(send())).toBe("rate_limited");
});

test("between slices the event is whole, and a broken-off import is finished by its repeat", async () => {
  const { server, event, owner, load, read } = await open([type("Entry", 10)]);
  const { db } = server.context;
  const file = numberedList(3000);
  const setStatus = (status) => db.updateTable("events").set({ status }).execute();
  const stock = () => db.selectFrom("ticketTypes").selectAll().executeTakeFirstOrThrow();

  const broken = outcomeOf(sendList(owner, event, file));
  while ((await stock()).sold === 0) await new Promise(setImmediate);
  await setStatus("cancelled");
  expect(await broken).toBe("conflict");
  const { sold, capacity } = await read();
  expect(sold).toBeLessThan(3000);
  expect(capacity).toBe(sold);

  await setStatus("published");
  const [first, second] = await Promise.all([load(file), load(file)]);
  expect(first.added + second.added).toBe(3000 - sold);
  expect(await read()).toMatchObject({ sold: 3000, capacity: 3000 });
});

test("a file may come as text, and a call without one is told what to send", async () => {
  const { owner, path } = await open([type("Entry", 10)]);
  const send = (parts) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(parts)) form.append(name, value);
    return owner.post(`${path}/imports`, form);
  };
  expect(await bodyOf(send({ file: "Zoë +1" }))).toMatchObject({ added: 2, stored: false });
  for (const parts of [{}, { list: "Ana" }, { file: "Ana", answers: "{" }]) {
    expect(await outcomeOf(send(parts))).toBe("invalid");
  }
  expect(await outcomeOf(owner.post(`${path}/imports`, { file: "Ana" }))).toBe("invalid");
});
