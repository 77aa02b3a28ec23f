import { DAY, MINUTE, toInstant } from "@event-organizer/core";
import fc from "fast-check";
import { afterAll, beforeEach, expect, test } from "vitest";
import { addMember, buyTickets, createEvent, scanOf } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const at = (minute: number) => toInstant(Date.parse("2027-06-11T21:00:00Z") + minute * MINUTE);
const server = await startServer({ now: at(60) });
const owner = await server.signIn("owner@example.com");
beforeEach(() => server.clock.set(at(60)));
afterAll(server.close);

async function stage() {
  const event = await createEvent(owner);
  const [ticket, second] = await buyTickets(server, event, 2);
  return { event, ticket: ticket!, second: second!, door: doorOf(owner, event) };
}

test("the earliest admission wins, also when it arrives last", async () => {
  const { event, ticket, door } = await stage();
  const staff = await addMember(server, owner, event, "door");
  const [late, early] = [scanOf(ticket, at(5)), scanOf(ticket, at(0))];
  expect(await door.results(late)).toEqual(["ok"]);
  expect(await doorOf(staff, event, "north").results(early)).toEqual(["ok"]);
  expect(await door.results(late)).toEqual(["used"]);
  expect(await door.ticket(ticket)).toMatchObject({
    status: "used",
    checkedInAt: at(0),
    checkedInBy: staff.user.id,
    admissions: [
      { id: early.id, deviceId: "north" },
      { id: late.id, deviceId: "phone" },
    ],
  });
  expect((await door.read()).event).toMatchObject({ arrived: 1, sold: 2 });
});

test("a repeated id changes nothing, whoever sends it and whatever it says", async () => {
  const { event, ticket, second, door } = await stage();
  const scan = scanOf(ticket, at(1));
  const altered = scanOf(second, at(0), { id: scan.id });
  expect(await door.results(scan, altered)).toEqual(["ok", "ok"]);
  const { cursor } = await door.read();
  await doorOf(await addMember(server, owner, event, "door"), event).results(altered);
  expect(await door.read({ since: cursor })).toMatchObject({ tickets: [], event: { arrived: 1 } });
});

test("scan ids and codes belong to one event", async () => {
  const [one, other] = [await stage(), await stage()];
  await one.door.results(scanOf(one.ticket, at(0), { id: "1" }));
  const results = await other.door.results(
    scanOf(other.ticket, at(0), { id: "1" }),
    scanOf(one.second, at(0))
  );
  expect(results).toEqual(["ok", "unknown"]);
  expect((await other.door.read()).event.arrived).toBe(1);
});

test("a bad item is rejected alone, and any text is a code", async () => {
  const { ticket, door } = await stage();
  const typed = { code: ` ]Q1${ticket.code.toUpperCase()}\r\n` };
  const scans = [
    null,
    { ...scanOf(ticket, at(0)), id: "bad", scannedAt: "noon" },
    scanOf({ code: "\0\ud800'\"".repeat(500) }, at(0)),
    scanOf(typed, at(0)),
  ];
  const receipt = await door.send({ scans: scans as never, undos: [{ scanId: "x" }] as never });
  expect(receipt.scans).toMatchObject([
    { id: null, result: null, rejected: "invalid" },
    { id: "bad", result: null, rejected: "invalid" },
    { result: "unknown", rejected: null },
    { result: "ok", rejected: null },
  ]);
  expect(receipt.undos).toEqual([{ scanId: "x", rejected: "invalid" }]);
});

test("a refusal checks no one in, and no scan revives a refunded ticket", async () => {
  const { ticket, second, door } = await stage();
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: second.id }));
  const results = await door.results(
    scanOf(ticket, at(0), { result: "wrongDay" }),
    scanOf(second, at(60)),
    scanOf(second, at(59))
  );
  expect(results).toEqual(["wrongDay", "refunded", "ok"]);
  const { tickets, event } = await door.read();
  expect(tickets.map(({ status }) => status).sort()).toEqual(["refunded", "valid"]);
  expect(event).toMatchObject({ sold: 1, arrived: 0 });
});

test("a ticket that is loaded later picks up its code's admissions", async () => {
  const { event, door } = await stage();
  const code = "ab".repeat(16);
  const scan = scanOf({ code }, at(0));
  expect(await door.results(scan)).toEqual(["unknown"]);
  const [ticket] = await buyTickets(server, event, [{ name: "Late", code }]);
  expect(await door.ticket(ticket!)).toMatchObject({ status: "used", checkedInAt: at(0) });
  expect(await door.results(scan)).toEqual(["ok"]);
  expect((await door.read()).event.arrived).toBe(1);
});

test("a scan and an undo from the future are dated on arrival, and their repeat is taken", async () => {
  const { ticket, door } = await stage();
  const scan = scanOf(ticket, at(9000));
  const upload = { scans: [scan], undos: [{ scanId: scan.id, undoneAt: at(9001) }] };
  await door.send(upload);
  server.clock.set(at(120));
  expect((await door.send(upload)).undos[0]!.rejected).toBeNull();
  expect((await door.ticket(ticket)).admissions).toMatchObject([
    { scannedAt: at(60), undoneAt: at(60) },
  ]);
});

test("an undo needs the role and its ten minutes, and hands the ticket to the next admission", async () => {
  const { event, ticket, door } = await stage();
  const [first, next, refusal] = [
    scanOf(ticket, at(0)),
    scanOf(ticket, at(1)),
    scanOf(ticket, at(2), { result: "used" }),
  ];
  await door.results(first, next, refusal);
  const staff = doorOf(await addMember(server, owner, event, "door"), event);
  expect(await staff.undo(first.id, at(1))).toBe("forbidden");
  expect(await door.undo(first.id, at(10.01))).toBe("too_late");
  expect(await door.undo("never sent", at(1))).toBe("unknown_scan");
  expect(await door.undo(refusal.id, at(3))).toBe("invalid");
  for (const minute of [10, 4, 6]) expect(await door.undo(first.id, at(minute))).toBeNull();
  expect(await door.results(next)).toEqual(["ok"]);
  expect(await door.ticket(ticket)).toMatchObject({
    checkedInAt: at(1),
    admissions: [{ undoneAt: at(4) }, {}],
  });
  await door.undo(next.id, at(5));
  expect([(await door.ticket(ticket)).status, (await door.read()).event.arrived]).toEqual([
    "valid",
    0,
  ]);
});

test("a former member's scans are marked, undoable at any time, and taken for seven days", async () => {
  const { event, ticket, second, door } = await stage();
  const editor = await addMember(server, owner, event, "editor");
  await bodyOf(owner.delete(`/events/${event.id}/memberships/${editor.membershipId}`));
  const former = doorOf(editor, event, "theirs");
  const scan = scanOf(ticket, at(0));
  server.clock.set(Date.parse(event.endsAt) + 7 * DAY - 1);
  expect(await former.results(scan)).toEqual(["ok"]);
  expect(await former.undo(scan.id, at(1))).toBe("forbidden");
  server.clock.advance(1);
  expect(await former.results(scan, scanOf(second, at(0)))).toEqual(["ok", "access_ended"]);
  expect(await door.undo(scan.id, toInstant(server.clock.now()))).toBeNull();
  expect(await door.ticket(ticket)).toMatchObject({
    status: "valid",
    admissions: [{ afterRemoval: true }],
  });
  expect((await door.read()).members).toContainEqual({
    userId: editor.user.id,
    displayName: editor.user.displayName,
  });
});

test("uploads that arrive together each get their own answer", async () => {
  const { event, ticket, door } = await stage();
  const stranger = await server.signIn("stranger@example.com");
  const scans = Array.from({ length: 30 }, (_, index) => scanOf(ticket, at(index + 1)));
  const [refused, ...receipts] = await Promise.all([
    outcomeOf(
      stranger.post(`/events/${event.id}/scans`, { deviceId: "s", scans: [scanOf(ticket, at(0))] })
    ),
    ...scans.map((scan) => door.send({ scans: [scan] }).then((receipt) => receipt.scans)),
  ]);
  expect(refused).toBe("not_member");
  expect(receipts).toMatchObject(scans.map(({ id }) => [{ id, rejected: null }]));
  expect((await door.ticket(ticket)).admissions.map(({ id }) => id)).toEqual(
    scans.map(({ id }) => id)
  );
});

test("the order in which doors sync does not matter", async () => {
  const items = fc.array(fc.record({ minute: fc.nat(5), undo: fc.boolean(), turn: fc.nat(9) }), {
    minLength: 1,
    maxLength: 6,
  });
  const property = fc.asyncProperty(items, async (drawn) => {
    const { ticket, door } = await stage();
    const named = drawn.map((item, index) => ({ ...item, id: `scan-${index}` }));
    for (const { id, minute, undo } of named.toSorted((a, b) => a.turn - b.turn)) {
      const undos = undo ? [{ scanId: id, undoneAt: at(minute + 1) }] : [];
      await door.send({ scans: [scanOf(ticket, at(minute), { id })], undos });
    }
    const standing = named.filter(({ undo }) => !undo).sort((a, b) => a.minute - b.minute);
    expect((await door.ticket(ticket)).checkedInAt).toBe(
      standing[0] ? at(standing[0].minute) : null
    );
    expect((await door.read()).event.arrived).toBe(Math.min(1, standing.length));
    const results = await door.results(...standing.map(({ id }) => scanOf(ticket, at(0), { id })));
    expect(results).toEqual(standing.map((_, place) => (place === 0 ? "ok" : "used")));
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
