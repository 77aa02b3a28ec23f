import { bulletinSchema } from "@event-organizer/core";
import { afterAll, expect, test } from "vitest";
import { addMember, buyTickets, createEvent, scanOf } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { doorOf } from "../support/door";
import { held } from "../support/holds";
import { startServer } from "../support/server";

const NOW = "2027-06-11T22:00:00.000Z";
const server = await startServer({ now: NOW });
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

async function stage() {
  const event = await createEvent(owner);
  const tickets = await buyTickets(server, event, 3);
  const door = doorOf(owner, event);
  async function poll(query = "&brief=true", caller = owner) {
    const { cursor } = await door.read();
    const path = `/events/${event.id}/tickets?format=compact&wait=12&since=${cursor}${query}`;
    return held(server, () => caller.get(path));
  }
  return { event, tickets, door, poll };
}

test("a poll that allows it ends with just what an upload changed", async () => {
  const { tickets, door, poll } = await stage();
  const undone = scanOf(tickets[2]!, NOW);
  await door.send({ deviceName: "North gate", scans: [undone] });
  const { reply } = await poll();
  await door.results(scanOf({ code: "junk" }, NOW, { result: "unknown" }));
  const scans = [0, 0, 1].map((index) => scanOf(tickets[index]!, NOW));
  await door.send({ scans, undos: [{ scanId: undone.id, undoneAt: NOW }], pending: 2 });

  const page = await door.read();
  expect(bulletinSchema.strict().parse(await bodyOf(reply))).toEqual({
    checkIns: page.tickets.map(({ id, admissions }) => [id, admissions]),
    cursor: page.cursor,
    serverTime: NOW,
    arrivedSince: 1,
    senders: [{ deviceId: "phone", name: "North gate", lastSeenAt: NOW, pending: 2 }],
  });
});

test.each(["", "&brief=false", "&brief=true&limit=1"])(
  "a poll with the query '%s' ends with a page",
  async (query) => {
    const { tickets, door, poll } = await stage();
    const { reply } = await poll(query);
    await door.results(scanOf(tickets[0]!, NOW), scanOf(tickets[1]!, NOW));
    expect(await bodyOf(reply)).toMatchObject({ total: 3, event: { arrived: 2 } });
  }
);

test("no bulletin passes over a change whose wake-up has not come", async () => {
  const { event, tickets, door, poll } = await stage();
  const staff = await addMember(server, owner, event, "door");
  const [forOwner, forStaff] = [await poll(), await poll("&brief=true", staff)];
  // As when another process makes the changes, and its notice is still on the way.
  const { wakeups } = server.context;
  const wake = wakeups.wake;
  wakeups.wake = () => {};
  await buyTickets(server, event, 1);
  await bodyOf(owner.delete(`/events/${event.id}/memberships/${staff.membershipId}`));
  wakeups.wake = wake;
  await door.results(scanOf(tickets[0]!, NOW));

  const page = await bodyOf(forOwner.reply);
  expect([page.total, page.tickets.length, page.checkIns.length]).toEqual([4, 1, 1]);
  expect(await outcomeOf(forStaff.reply)).toBe("not_member");
});
