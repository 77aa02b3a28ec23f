import { randomUUID } from "node:crypto";
import { DAY, MINUTE, signEntry, toInstant, withSignature } from "@event-organizer/core";
import { afterAll, beforeEach, expect, test } from "vitest";
import { addMember, buyTickets, createEvent, FEST, scanOf } from "../support/builders";
import { bodyOf } from "../support/caller";
import { doorOf } from "../support/door";
import { startServer } from "../support/server";

const at = (minute: number) => toInstant(Date.parse("2027-06-11T21:00:00Z") + minute * MINUTE);
const server = await startServer({ now: at(60) });
const owner = await server.signIn("owner@example.com");
beforeEach(() => server.clock.set(at(60)));
afterAll(server.close);

async function stage() {
  const event = await createEvent(owner);
  const [ticket] = await buyTickets(server, event, 1);
  async function person(member) {
    const door = doorOf(member, event);
    const { keys } = (await door.page()).team;
    return {
      ...member,
      keys,
      write(changes = {}, key = keys.member) {
        const facts = {
          id: randomUUID(),
          kind: "in",
          code: ticket.code,
          madeAt: at(0),
          manual: false,
          deviceId: "north",
          doorName: "North gate",
          userId: member.user.id,
          refusal: null,
          undoes: null,
          ...changes,
        };
        return withSignature(facts, key && signEntry(key, facts));
      },
      deliver: async (...entries) =>
        (await door.send({ entries })).entries.map(({ result, rejected }) => rejected ?? result),
      remove: () => bodyOf(owner.delete(`/events/${event.id}/memberships/${member.membershipId}`)),
    };
  }
  return {
    event,
    editor: await person(await addMember(server, owner, event, "editor")),
    staff: await person(await addMember(server, owner, event, "door")),
    admissions: async () => (await doorOf(owner, event).ticket(ticket)).admissions,
  };
}

test("each member has a key of their own for each event, and the team shares one", async () => {
  const [{ editor, staff }, other] = [await stage(), await stage()];
  expect(editor.keys.team).toBe(staff.keys.team);
  const keys = [editor, staff, other.editor].flatMap(({ keys }) => Object.values(keys));
  expect(new Set(keys).size).toBe(5);
});

test("a signed entry is its author's, and judged by their standing, whoever delivers it", async () => {
  const { editor, staff, admissions } = await stage();
  const scan = editor.write();
  const undoBy = (author) => author.write({ kind: "undo", undoes: scan[0], madeAt: at(1) });
  expect(await staff.deliver(scan)).toEqual(["ok"]);
  expect(await editor.deliver(undoBy(staff))).toEqual(["forbidden"]);
  expect(await staff.deliver(undoBy(editor))).toEqual([null]);
  expect(await admissions()).toMatchObject([
    { userId: editor.user.id, deviceId: "north", doorName: "North gate", undoneAt: at(1) },
  ]);
});

test("removal follows the author, not the sender", async () => {
  const { event, editor, staff, admissions } = await stage();
  await editor.remove();
  await staff.deliver(editor.write());
  await editor.deliver(staff.write({ madeAt: at(1) }));
  expect((await admissions()).map(({ afterRemoval }) => afterRemoval)).toEqual([true, false]);
  server.clock.set(Date.parse(event.endsAt) + 7 * DAY);
  expect(await staff.deliver(editor.write())).toEqual(["access_ended"]);
});

test("an unsigned entry is the sender's; one whose signature fails is too, and is marked", async () => {
  const { editor, staff, admissions } = await stage();
  const altered = editor.write({ madeAt: at(1) }).with(5, "South gate");
  const scans = [
    editor.write({}, null),
    altered,
    editor.write({ madeAt: at(2) }, staff.keys.member),
  ];
  expect(await staff.deliver(...scans)).toEqual(["ok", "used", "used"]);
  expect((await admissions()).map(({ userId, unverified }) => [userId, unverified])).toEqual(
    [false, true, true].map((unverified) => [staff.user.id, unverified])
  );
  const undo = { kind: "undo", undoes: scans[0][0] };
  expect(await editor.deliver(editor.write(undo, "a wrong key"))).toEqual(["forbidden"]);
});

test("a malformed entry is rejected alone, and items from a later version are passed over", async () => {
  const { editor } = await stage();
  const scan = editor.write();
  const entries = [
    editor.write({ madeAt: "noon" }),
    editor.write({ kind: "undo" }),
    [...scan, "from a later version"],
    editor.write({ kind: "undo", undoes: scan[0], code: "another" }),
  ];
  expect(await editor.deliver(...entries)).toEqual(["invalid", "invalid", "ok", "invalid"]);
});

test("a phone whose clock ran ahead keeps its undo, though it arrives much later", async () => {
  const { editor } = await stage();
  const scan = editor.write({ madeAt: at(600) });
  await editor.deliver(scan);
  server.clock.set(at(120));
  const undo = editor.write({ kind: "undo", undoes: scan[0], madeAt: at(605) });
  expect(await editor.deliver(undo)).toEqual([null]);
});

test("a pass's scans are judged by day and direction, and anew when its type changes", async () => {
  server.clock.set(FEST.endsAt);
  const ticketTypes = [{ ...FEST.ticketTypes[3], id: "pass", admits: "daily", reentry: true }];
  const event = await createEvent(owner, { ...FEST, ticketTypes });
  const [ticket] = await buyTickets(server, event, 1);
  const door = doorOf(owner, event);
  const scans = ["in 09T20", "out 09T21", "in 09T22", "in 09T23", "in 10T20"].map((step) => {
    const [direction, hour] = step.split(" ");
    return scanOf(ticket, `2027-07-${hour}:00+02:00`, { direction });
  });
  expect(await door.results(...scans)).toEqual(["ok", "ok", "ok", "used", "ok"]);
  expect(await door.ticket(ticket)).toMatchObject({ status: "used", exits: [{ id: scans[1].id }] });

  const single = [{ ...ticketTypes[0], admits: "once", reentry: false }];
  await bodyOf(owner.patch(`/events/${event.id}`, { ticketTypes: single }));
  expect(await door.results(...scans)).toEqual(["ok", "ok", "used", "used", "used"]);
  expect((await door.read()).event.arrived).toBe(1);
});

test("a guest's scans come in pages, the latest first", async () => {
  const event = await createEvent(owner);
  const [ticket] = await buyTickets(server, event, 1);
  const door = doorOf(owner, event);
  for (const [minute, count] of [
    [0, 1],
    [1, 999],
    [2, 500],
  ]) {
    await door.send({ scans: Array.from({ length: count }, () => scanOf(ticket, at(minute))) });
  }
  const path = `/events/${event.id}/guests/${(await door.ticket(ticket)).guestId}`;
  const latest = await bodyOf(owner.get(path));
  const earlier = await bodyOf(owner.get(`${path}?before=${latest.earlierScans}`));
  expect([latest.scans.length, latest.scans.at(-1).scannedAt]).toEqual([1000, at(2)]);
  expect([earlier.scans.length, earlier.scans[0].result, earlier.earlierScans]).toEqual([
    500,
    "ok",
    null,
  ]);
});
