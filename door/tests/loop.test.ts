import { expect, test } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { createEvent } from "../../server/tests/support/builders";
import { held } from "../../server/tests/support/holds";
import { startNight } from "./support/night";
import { LINKS, startPhone } from "./support/phone";

/** A poll that the phone gives up on is followed by one that needs no wake-up. */
const BEFORE_THE_TIME_OUT = { timeout: 10_000 };

test("a scan at one door reaches another by itself, and so does the door's name", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  await held(server, async () => b.door.start());
  a.door.start();
  await a.door.nameDevice("  North gate ");
  await a.verdict(event, tickets[0]);
  await expect.poll(b.count, BEFORE_THE_TIME_OUT).toBe("1/5");
  expect(await b.verdict(event, tickets[0])).toBe("used");
  expect((await b.state()).open.doors).toContainEqual(
    expect.objectContaining({ deviceId: a.door.getState().deviceId, name: "North gate" })
  );
});

test("the loop keeps trying, and sends the queue of an event that is not open", async () => {
  const { event, tickets, phone, serverScans } = await startNight();
  const a = await phone();
  a.link = LINKS.down;
  a.door.start();
  await a.verdict(event, tickets[0]);
  await expect.poll(async () => (await a.state()).link).toBe("offline");
  a.door.follow(null);
  a.link = LINKS.up;
  await expect.poll(a.pending).toBe(0);
  expect(await serverScans()).toHaveLength(1);
});

test("on a network that hangs, a reopened app scans at once, and Sync now does not wait", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  a.link = LINKS.hanging;
  await a.restart(event);
  a.door.start();
  expect((await a.state()).events).toMatchObject([{ id: event.id }]);
  expect([await a.verdict(event, tickets[0]), await a.pending()]).toEqual(["ok", 1]);
  a.link = LINKS.up;
  a.door.syncNow();
  await expect.poll(a.pending, { timeout: 10_000 }).toBe(0);
});

test("a stream of network hints does not keep cutting off a slow upload", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  a.link = async (config, send) => {
    await Promise.resolve();
    a.door.syncNow();
    return send(config);
  };
  a.door.start();
  await a.verdict(event, tickets[0]);
  await expect.poll(a.pending).toBe(0);
});

test("a removal reaches a phone that is waiting on the feed", async () => {
  const { server, owner, path, phone, member } = await startNight();
  const staff = await member("door");
  const a = await phone(staff);
  await held(server, async () => a.door.start());
  await bodyOf(owner.delete(`${path}/memberships/${staff.membershipId}`));
  await expect.poll(async () => (await a.state()).events, BEFORE_THE_TIME_OUT).toEqual([]);
});

test("a failed first load is not an empty list, and a slow one does not drop a newer event", async () => {
  const { server, owner, event } = await startNight();
  const a = await startPhone(server, owner);
  a.link = LINKS.down;
  await expect(a.door.refreshEvents()).rejects.toThrow("cannot be reached");
  expect((await a.state()).events).toBeNull();

  a.link = async (config, send) => {
    const response = await send(config);
    await a.door.rememberEvent(await createEvent(owner, { title: "Newer" }));
    return response;
  };
  await a.door.refreshEvents();
  expect((await a.state()).events.map(({ title }) => title).sort()).toEqual([event.title, "Newer"]);
});
