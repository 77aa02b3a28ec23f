import { MINUTE } from "@event-organizer/core";
import { describe, expect, test } from "vitest";
import { buyTickets } from "../../server/tests/support/builders";
import { bodyOf } from "../../server/tests/support/caller";
import { backUp } from "./support/backup";
import { at, startNight } from "./support/night";
import { LINKS } from "./support/phone";

const ticketIn = async (feed, { id }) => (await feed()).tickets.find((ticket) => ticket.id === id);

test.each(["earlier", "later"])("two doors agree when the %s one syncs first", async (first) => {
  const { server, event, tickets, phone } = await startNight();
  const doors = { earlier: await phone(), later: await phone() };
  server.clock.set(at("23:00"));
  await doors.earlier.verdict(event, tickets[0]);
  server.clock.set(at("23:05"));
  await doors.later.verdict(event, tickets[0]);
  for (const door of [doors[first], doors.earlier, doors.later, doors.earlier])
    await door.sync(event);

  for (const door of Object.values(doors)) {
    expect(await door.conflicts(event)).toEqual(["Guest 1: admittedTwice"]);
    expect((await door.state()).open).toMatchObject({ arrived: 1, conflicts: 1, newConflicts: 1 });
  }
  expect(await doors.later.door.history(event.id)).toMatchObject([
    { shown: "ok", result: "used", ticket: { checkedInAt: at("23:00") } },
  ]);
  expect(await doors.earlier.door.history(event.id)).toMatchObject([{ result: "ok" }]);
});

test("a check-in that comes for a refunded ticket leaves it refunded, and is a conflict", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [offline, online] = [await phone(), await phone()];
  await bodyOf(server.platform.post("/platform/refunds", { ticketId: tickets[0].id }));
  await online.sync(event);
  for (const ticket of tickets.slice(0, 2)) await offline.verdict(event, ticket);
  await offline.sync(event);
  await online.sync(event);

  expect(await online.count()).toBe("1/4");
  expect(await online.conflicts(event)).toEqual(["Guest 1: admittedButRefunded"]);
  expect(await online.verdict(event, tickets[0])).toBe("refunded");
});

test("a conflict that was seen is new again when a third door joins it", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [a, b, c] = [await phone(), await phone(), await phone()];
  for (const door of [a, b, c]) {
    server.clock.advance(MINUTE);
    await door.verdict(event, tickets[0]);
  }
  await b.sync(event);
  await a.sync(event);
  await a.door.markConflictsSeen(event.id);
  await a.restart(event);
  expect((await a.state()).open).toMatchObject({ conflicts: 1, newConflicts: 0 });
  await c.sync(event);
  await a.sync(event);
  expect((await a.state()).open).toMatchObject({ conflicts: 1, newConflicts: 1 });
});

test("check-ins and conflicts keep the name that their door had", async () => {
  const { event, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  await a.door.nameDevice("North gate");
  for (const door of [a, b]) await door.verdict(event, tickets[0]);
  await a.door.nameDevice("Cloakroom");
  for (const door of [a, b]) await door.sync(event);
  const [{ ticket }] = await b.door.conflicts(event.id);
  expect(ticket.admissions.map(({ doorName }) => doorName).sort()).toEqual(["North gate", null]);
});

test("conflicts come in pages, the latest first", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  for (const ticket of tickets) {
    server.clock.advance(MINUTE);
    for (const door of [a, b]) await door.verdict(event, ticket);
  }
  for (const door of [a, b]) await door.sync(event);
  const page = await b.door.conflicts(event.id, { offset: 1, limit: 2 });
  expect(page.map(({ ticket }) => ticket.guestName)).toEqual(["Guest 4", "Guest 3"]);
  expect(await b.door.conflicts(event.id, { kind: "sentAfterRemoval" })).toEqual([]);
});

describe("undo", () => {
  test("works offline, is measured by when it was made, and lets the ticket in again", async () => {
    const { server, event, tickets, phone, feed } = await startNight();
    const a = await phone();
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code, { manual: true });
    server.clock.advance(10 * MINUTE);
    await a.door.undo(ticket, { id: scanId });
    await a.door.undo(ticket, { id: scanId });
    expect([await a.count(), await a.pending()]).toEqual(["0/5", 2]);
    server.clock.set(at("01:00"));
    expect(await a.verdict(event, ticket)).toBe("ok");
    await a.sync(event);
    expect(await ticketIn(feed, tickets[0])).toMatchObject({
      checkedInAt: at("01:00"),
      admissions: [{ manual: true, undoneAt: at("22:10") }, { undoneAt: null }],
    });
    expect(await a.conflicts(event)).toEqual([]);
  });

  test("is refused after ten minutes, and to door staff", async () => {
    const { server, event, tickets, phone, member } = await startNight();
    const [a, staff] = [await phone(), await phone(await member("door"))];
    const own = await staff.door.scan(event.id, tickets[1].code);
    await expect(staff.door.undo(own.ticket, { id: own.scanId })).rejects.toThrow(
      "owner or an editor"
    );
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
    server.clock.advance(10 * MINUTE + 1);
    await expect(a.door.undo(ticket, { id: scanId })).rejects.toThrow("within 10 minutes");
  });

  test("by an editor who was demoted meanwhile is taken back and listed", async () => {
    const { owner, event, path, tickets, phone, member } = await startNight();
    const editor = await member("editor");
    const a = await phone(editor);
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
    await a.door.undo(ticket, { id: scanId });
    await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "door" }));
    await a.door.upload();
    expect(await a.count()).toBe("1/5");
    expect(await a.door.rejectedUndos(event.id)).toMatchObject([
      { scanId, rejection: "forbidden" },
    ]);
    expect((await a.state()).open.newRejectedUndos).toBe(1);
    await a.door.markRejectedUndosSeen(event.id);
    expect((await a.state()).open.newRejectedUndos).toBe(0);
  });

  test.each([0, 1])("takes back either of two doors' admissions (%i)", async (which) => {
    const { server, event, tickets, phone, feed } = await startNight();
    const doors = [await phone(), await phone()];
    const scans = [];
    for (const { door } of doors) {
      server.clock.advance(MINUTE);
      scans.push(await door.scan(event.id, tickets[0].code));
    }
    for (const door of [...doors, doors[0]]) await door.sync(event);
    await doors[0].door.undo(scans[0].ticket, { id: scans[which].scanId });
    await doors[0].sync(event);
    expect(await doors[0].conflicts(event)).toEqual([]);
    expect(await ticketIn(feed, tickets[0])).toMatchObject({
      checkedInAt: scans[1 - which].scannedAt,
    });
  });
});

describe("a server restored from a backup", () => {
  test("gets back admissions and refusals from a phone that never saw the lost changes", async () => {
    const { server, event, tickets, phone, serverScans } = await startNight({ storage: "file" });
    const a = await phone();
    const restore = backUp(server);
    await a.verdict(event, tickets[0]);
    await a.verdict(event, tickets[0]);
    await a.door.upload();
    await restore();
    for (let sale = 0; sale < 5; sale++) await buyTickets(server, event, 1);
    expect(await serverScans()).toEqual([]);
    await a.sync(event);
    expect((await serverScans()).map(({ refusal }) => refusal ?? "ok").sort()).toEqual([
      "ok",
      "used",
    ]);
    expect([await a.count(), await a.pending()]).toEqual(["1/10", 0]);
  });

  test("gets back a scan whose receipt was lost, though the log had named it", async () => {
    const { server, event, tickets, phone, serverScans } = await startNight({ storage: "file" });
    const a = await phone();
    await a.door.upload();
    const restore = backUp(server);
    await a.verdict(event, tickets[0]);
    a.link = LINKS.losingReplies;
    await expect(a.door.upload()).rejects.toThrow("cannot be reached");
    a.link = LINKS.up;
    await a.door.download(event.id);
    expect(await a.pending()).toBe(0);
    await restore();
    await a.sync(event);
    expect([await a.count(), (await serverScans()).length]).toEqual(["1/5", 1]);
  });

  test("makes a phone forget another door's entry only once the log has been read again", async () => {
    const { server, event, tickets, phone } = await startNight({ storage: "file" });
    const [a, lost] = [await phone(), await phone()];
    const restore = backUp(server);
    await lost.verdict(event, tickets[0]);
    await lost.sync(event);
    await a.sync(event);
    await restore();
    a.link = LINKS.cutAfter(1);
    await expect(a.door.download(event.id)).rejects.toThrow("cannot be reached");
    expect(await a.count()).toBe("1/5");
    await a.sync(event);
    expect(await a.count()).toBe("0/5");
  });

  test("takes back a refund that the phone had applied ahead of the feed", async () => {
    const buyers = [{ name: "Free", amountPaidMinor: 0 }];
    const { server, owner, event, tickets, phone } = await startNight({ storage: "file", buyers });
    const a = await phone();
    const restore = backUp(server);
    const { ticket } = await bodyOf(owner.post(`/tickets/${tickets[0].id}/refund`));
    await a.door.rememberTicket(ticket);
    expect(await a.count()).toBe("0/0");
    await restore();
    await a.sync(event);
    expect(await a.count()).toBe("0/1");
  });

  test("still acknowledges an undo that it holds from an editor who has been demoted", async () => {
    const { server, owner, event, path, tickets, phone, member } = await startNight({
      storage: "file",
    });
    const editor = await member("editor");
    const a = await phone(editor);
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
    await a.door.undo(ticket, { id: scanId });
    await a.sync(event);
    await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "door" }));
    const restore = backUp(server);
    await a.verdict(event, tickets[1]);
    await a.sync(event);
    await restore();
    await a.sync(event);
    expect([await a.count(), await a.door.rejectedUndos(event.id)]).toEqual(["1/5", []]);
  });

  test("takes an undo once another door has sent the lost scan again", async () => {
    const { server, event, tickets, phone, feed } = await startNight({ storage: "file" });
    const [a, b] = [await phone(), await phone()];
    const restore = backUp(server);
    const [lostSale] = await buyTickets(server, event, 1);
    const { scanId, ticket } = await b.door.scan(event.id, tickets[0].code);
    await b.sync(event);
    await a.sync(event);
    await a.door.undo(ticket, { id: scanId });
    await restore();

    await a.sync(event);
    expect([await a.pending(), await a.verdict(event, lostSale)]).toEqual([0, "unknown"]);
    await b.sync(event);
    await a.door.download(event.id);
    expect(await a.count()).toBe("0/5");
    await a.sync(event);
    expect((await ticketIn(feed, tickets[0])).admissions).toMatchObject([
      { undoneAt: at("22:00") },
    ]);
  });
});
