import { expect, onTestFinished, test } from "vitest";
import { bodyOf } from "../support/caller";
import { startFromRelease } from "../support/stored-data";

test("the database of release 0.1.0 opens whole", async () => {
  const server = await startFromRelease("0.1.0");
  onTestFinished(() => server.close());
  const owner = await server.signIn("owner@example.com");
  const read = (path) => bodyOf(owner.get(`/events/club${path}`));

  const { event, tickets, doors } = await read("/tickets");
  expect(owner.user.pushDeviceIds).toEqual(["device"]);
  expect(event).toMatchObject({ title: "Club night", sold: 4, arrived: 1, posterAspect: 2 });
  expect(event.ticketTypes).toMatchObject([{ admits: "once", reentry: false, soldAtDoor: true }]);
  expect((await fetch(server.url + event.posterUrl)).status).toBe(200);
  expect(doors.map(({ name }) => name)).toContain("North gate");
  expect(tickets.map((each) => [each.guestName, each.status, each.admissions.length])).toEqual([
    ["Иван Петров", "valid", 0],
    ["Ana de la Vega", "valid", 0],
    ["Refunded guest", "refunded", 0],
    ["Cash guest", "valid", 0],
    ["Özge Müller", "used", 2],
  ]);
  for (const q of ["ozge", "mueller"]) {
    expect((await read(`/guests?q=${q}`)).guests).toMatchObject([{ email: "guest1@example.com" }]);
  }
  expect(await read("/stats?days=7")).toMatchObject({ revenueMinor: 8000, conversion: 0.1 });
  expect((await read("/messages")).messages).toMatchObject([{ status: "done", sentCount: 4 }]);
  expect(
    (await read("/memberships")).memberships.map(({ role, status }) => `${role} ${status}`).sort()
  ).toEqual(["door active", "editor pending", "owner active"]);
});
