import { expect, onTestFinished, test } from "vitest";
import { bodyOf } from "../support/caller";
import { startFromFixture } from "../support/stored-data";

test("a database of format 1 opens whole", async () => {
  const server = await startFromFixture("format-1");
  onTestFinished(() => server.close());
  const owner = await server.signIn("owner@example.com");
  const read = (path) => bodyOf(owner.get(`/events/club${path}`));

  const { event, tickets, doors } = await read("/tickets");
  expect(owner.user.pushDeviceIds).toEqual(["device"]);
  expect(event).toMatchObject({ title: "Club night", sold: 10, arrived: 2, posterAspect: 2 });
  expect(event.ticketTypes).toMatchObject([
    { admits: "once", reentry: false, soldAtDoor: true },
    { admits: "once", reentry: false, soldAtDoor: false },
  ]);
  expect((await fetch(server.url + event.posterUrl)).status).toBe(200);
  expect(doors.map(({ name }) => name).sort()).toEqual(["North gate", "South gate"]);
  const passage = ({ doorName, undoneAt, afterRemoval }) =>
    [doorName, undoneAt && "undone", afterRemoval && "removed"].filter(Boolean).join(" ");
  expect(
    tickets
      .map((each) => [each.guestName, each.status, ...each.admissions.map(passage)].join(", "))
      .sort()
  ).toEqual([
    "Ana de la Vega, valid",
    "Cash guest, valid",
    "Exchanged guest, valid",
    "Exchanged guest, void",
    "Invited guest, valid",
    "Late guest, used, South gate removed",
    "Refunded guest, refunded",
    "Sam O'Neill, valid",
    "Undone guest, valid, North gate undone",
    "Özge Müller, used, South gate, North gate",
    "Иван Петров, valid",
    "佐藤 花子, valid",
  ]);

  const found = async (query) => (await read(`/guests?${query}`)).guests.map(({ name }) => name);
  for (const q of ["ozge", "mueller"]) expect(await found(`q=${q}`)).toEqual(["Özge Müller"]);
  expect(await found("filter=checkedIn")).toEqual(["Late guest", "Özge Müller"]);
  expect(await found("filter=refunded")).toEqual(["Refunded guest"]);
  const twice = tickets.find(({ admissions }) => admissions.length === 2);
  expect((await read(`/guests/${twice.guestId}`)).scans).toMatchObject([
    { shown: "ok", result: "ok" },
    { shown: "ok", result: "used" },
  ]);
  const staff = await server.signIn("door@example.com");
  const { tickets: rows } = await bodyOf(staff.get("/events/club/tickets?format=2"));
  expect([rows.length, JSON.stringify(rows).includes("pay_")]).toEqual([12, false]);

  expect(await read("/stats?days=7")).toMatchObject({ revenueMinor: 18_000, conversion: 0.1 });
  expect((await read("/messages")).messages).toMatchObject([{ status: "done", sentCount: 9 }]);
  expect(
    (await read("/memberships")).memberships.map(({ role, status }) => `${role} ${status}`).sort()
  ).toEqual(["door active", "editor pending", "owner active"]);
});

test("a database of format 2 opens whole", async () => {
  const server = await startFromFixture("format-2");
  onTestFinished(() => server.close());
  const owner = await server.signIn("owner@example.com");
  const read = (path) => bodyOf(owner.get(`/events/club${path}`));

  const { event, tickets } = await read("/tickets");
  expect(event).toMatchObject({ sold: 6, arrived: 3, hasSellerCodes: true });
  expect(event.ticketTypes).toMatchObject([{ admits: "daily", reentry: true }, { admits: "once" }]);
  expect((await fetch(server.url + event.posterUrl)).status).toBe(200);
  expect(
    tickets
      .map(({ guestName, source, status, guestNote, admissions, exits }) =>
        [guestName, source, status, admissions.length, exits.length, guestNote].join(" ").trim()
      )
      .sort()
  ).toEqual([
    "Ana de la Vega online valid 0 0 Step-free entrance",
    "Imported guest import valid 0 0",
    "Refunded guest online refunded 0 0",
    "Sent sale cash valid 0 0",
    "Undone guest online used 1 0",
    "Özge Müller online used 2 0",
    "Иван Петров online used 1 1",
  ]);
  expect((await read("/guests?q=mueller")).guests).toMatchObject([{ name: "Özge Müller" }]);
  expect(await read("/stats?days=7")).toMatchObject({ allTime: { revenueMinor: 19_000 } });
  expect((await read("/takings")).sellers).toMatchObject([{ tickets: 1, soldMinor: 2000 }]);
  expect((await read("/messages")).messages).toMatchObject([{ status: "done", sentCount: 4 }]);
});
