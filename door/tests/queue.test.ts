import { readFileSync } from "node:fs";
import { DAY, MINUTE, unpackFacts } from "@event-organizer/core";
import { describe, expect, test } from "vitest";
import { addMember, buyTickets, createEvent } from "../../server/tests/support/builders";
import { bodyOf } from "../../server/tests/support/caller";
import { startNight } from "./support/night";
import { LINKS } from "./support/phone";

const refusal = (code) => ({ error: { code, message: "Refused" } });

test("scans outlast a restart and a lost reply, and arrive once", async () => {
  const { event, tickets, phone, serverScans } = await startNight();
  const a = await phone();
  a.link = LINKS.down;
  for (const ticket of tickets.slice(0, 3)) await a.verdict(event, ticket);
  await a.restart(event);
  a.link = LINKS.losingReplies;
  await expect(a.door.upload()).rejects.toThrow("cannot be reached");
  expect([await a.pending(), (await serverScans()).length]).toEqual([3, 3]);

  await a.sync(event);
  expect([await a.pending(), (await serverScans()).length]).toEqual([0, 3]);
  expect((await a.door.history(event.id)).map(({ result }) => result)).toEqual(["ok", "ok", "ok"]);
});

test.each([
  ["a captive portal", 200, "<html>Log in</html>", "offline"],
  ["a portal's redirect", 302, "", "offline"],
  ["a proxy's 401", 401, "<html>Who?</html>", "offline"],
  ["a proxy's 403", 403, "<html>No</html>", "offline"],
  ["a proxy's 404", 404, { message: "Not found" }, "offline"],
  ["other JSON", 200, { ok: true }, "offline"],
  ["a server fault", 500, refusal("internal"), "failing"],
  ["a refusal of the batch", 400, refusal("invalid"), "failing"],
  ["a rate limit", 429, refusal("rate_limited"), "failing"],
])("%s removes no scan, event or session", async (_, status, body, link) => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  await a.verdict(event, tickets[0]);
  a.link = LINKS.answering(status, body);
  const calls = [a.door.upload(), a.door.download(event.id), a.door.refreshEvents()];
  for (const call of await Promise.allSettled(calls)) expect(call.status).toBe("rejected");
  expect(await a.state()).toMatchObject({
    link,
    events: [{ id: event.id }],
    open: { ready: true },
  });
  expect([await a.pending(), a.unauthorized]).toEqual([1, 0]);

  await a.sync(event);
  expect(await a.state()).toMatchObject({ link: "online", queues: [] });
});

test("a scan that the receipt does not name stays queued", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  for (const ticket of tickets.slice(0, 2)) await a.verdict(event, ticket);
  a.link = LINKS.rewriting((receipt) => receipt.entries.shift());
  await expect(a.door.upload()).rejects.toThrow("leaves out");
  expect(await a.pending()).toBe(1);
});

test("one bad item is rejected alone and stays in the history with its reason", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  for (const ticket of tickets.slice(0, 3)) await a.verdict(event, ticket);
  a.sqlite.exec("UPDATE entries SET data = json_set(data, '$[3]', 'damaged') WHERE key = 2");
  await a.sync(event);
  expect([await a.pending(), await a.count()]).toEqual([0, "2/5"]);
  expect((await a.door.history(event.id)).map(({ rejection }) => rejection)).toEqual([
    null,
    "invalid",
    null,
  ]);
});

test("a long queue goes oldest first, in batches that the server accepts", async () => {
  const { server, event, tickets, phone } = await startNight({ buyers: 1100 });
  const a = await phone();
  const scanIds = [];
  for (const { code } of tickets) {
    server.clock.advance(10);
    scanIds.push((await a.door.scan(event.id, code)).scanId);
  }
  await a.door.undo({ eventId: event.id, code: tickets.at(-1).code }, { id: scanIds.at(-1) });
  const uploads = [];
  a.link = (config, send) => uploads.push(JSON.parse(config.data)) && send(config);
  await a.door.upload();
  const sent = uploads.flatMap(({ entries }) => entries.map(unpackFacts));
  expect(sent.map(({ id, undoes }) => undoes ?? id)).toEqual([...scanIds, scanIds.at(-1)]);
  expect(uploads.map(({ entries, pending }) => [entries.length, pending])).toEqual([
    [1000, 101],
    [101, 0],
  ]);
});

describe("when the user changes", () => {
  test("a 401 keeps the queue and the list for the next sign-in", async () => {
    const { server, event, tickets, phone, serverScans } = await startNight();
    const a = await phone(await server.signIn("owner@example.com"));
    await a.verdict(event, tickets[0]);
    await a.user.delete("/auth/session");
    await expect(a.door.upload()).rejects.toMatchObject({ reason: "unauthorized" });
    expect(a.unauthorized).toBe(1);
    a.door.suspend();

    await a.signIn(await server.signIn("owner@example.com"));
    expect([await a.count(), await a.pending()]).toEqual(["1/5", 1]);
    await a.door.upload();
    expect(await serverScans()).toHaveLength(1);
  });

  test("signing out leaves no guest in the file, even from a page that was on its way", async () => {
    const { server, event, tickets, phone } = await startNight();
    const a = await phone();
    await a.verdict(event, tickets[0]);
    await buyTickets(server, event, 1);
    a.link = async (config, send) => {
      const response = await send({ ...config, signal: undefined });
      await a.door.signOut();
      return response;
    };
    await a.door.download(event.id).catch(() => {});
    expect(await a.state()).toMatchObject({ events: null, open: null, queues: [{ pending: 1 }] });
    for (const file of [a.file, `${a.file}-wal`]) {
      expect(readFileSync(file, "latin1")).not.toContain("example.com");
    }
  });

  test("a stranger's sign-in parks the queue, and shows no title", async () => {
    const { server, event, tickets, phone } = await startNight();
    const a = await phone();
    await a.verdict(event, tickets[0]);
    await a.signIn(await server.signIn("stranger@example.com"));
    await a.door.upload();
    expect((await a.state()).queues).toMatchObject([
      { title: null, pending: 1, parked: "not_member" },
    ]);
    expect((await a.door.searchGuests(event.id, { query: "", filter: "all" })).guests).toEqual([]);
    await expect(a.door.discardQueue(event.id)).rejects.toThrow("deleted event");
    expect(readFileSync(a.file, "latin1")).not.toContain(event.title);
  });

  test("the next member sends a scan as its author's, who has been removed meanwhile", async () => {
    const { owner, event, path, tickets, phone, member, serverScans } = await startNight();
    const first = await member("door");
    const a = await phone(first);
    await a.verdict(event, tickets[0]);
    await a.door.signOut();
    await bodyOf(owner.delete(`${path}/memberships/${first.membershipId}`));
    await a.signIn(await member("door"));
    await a.door.upload();
    expect(await serverScans()).toMatchObject([{ userId: first.user.id, afterRemoval: true }]);
  });

  test("door staff send the owner's undo, and show it until then", async () => {
    const { event, tickets, phone, member, feed } = await startNight();
    const a = await phone();
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
    await a.sync(event);
    await a.door.undo(ticket, { id: scanId });
    await a.door.signOut();
    await a.signIn(await member("door"));
    expect(await a.pending()).toBe(1);
    await a.door.upload();
    await a.open(event);
    expect([await a.pending(), await a.count(), (await feed()).event.arrived]).toEqual([
      0,
      "0/5",
      0,
    ]);
  });

  test("signing out wipes the keys and other doors' entries", async () => {
    const { event, tickets, phone } = await startNight();
    const [a, b] = [await phone(), await phone()];
    await b.verdict(event, tickets[1]);
    await b.sync(event);
    await a.sync(event);
    const keys = JSON.parse(a.sqlite.prepare("SELECT keys FROM events").pluck().get());
    await a.door.signOut();
    const file = readFileSync(a.file, "latin1") + readFileSync(`${a.file}-wal`, "latin1");
    for (const secret of [keys.member, keys.team, tickets[1].code])
      expect(file).not.toContain(secret);
  });

  test("a phone made from another's backup is a door of its own, and keeps the queue", async () => {
    const { owner, event, tickets, phone, serverScans } = await startNight();
    const a = await phone(owner, { installId: "first" });
    await a.door.nameDevice("North gate");
    await a.verdict(event, tickets[0]);
    const { deviceId } = await a.state();
    await a.restart(event);
    expect((await a.state()).deviceId).toBe(deviceId);
    a.installId = "second";
    await a.restart(event);
    expect(await a.state()).toMatchObject({
      deviceId: expect.not.stringMatching(deviceId),
      deviceName: null,
    });
    await a.door.upload();
    expect(await serverScans()).toMatchObject([{ deviceId, doorName: "North gate" }]);
  });
});

describe("when access ends", () => {
  test("a removed member's phone drops the event and still sends its scans", async () => {
    const { server, owner, event, path, tickets, phone, member } = await startNight();
    const staff = await member("door");
    const [a, c] = [await phone(), await phone(staff)];
    await c.verdict(event, tickets[0]);
    await bodyOf(owner.delete(`${path}/memberships/${staff.membershipId}`));
    await c.door.download(event.id);
    expect(await c.state()).toMatchObject({ events: [], open: null, queues: [{ pending: 1 }] });
    expect(c.sqlite.prepare("SELECT * FROM tickets").all()).toEqual([]);
    await c.door.upload();
    expect(await c.pending()).toBe(0);

    server.clock.advance(60 * MINUTE);
    await a.sync(event);
    const [{ ticket, conflicts }] = await a.door.conflicts(event.id);
    expect(conflicts.map(({ kind }) => kind)).toEqual(["sentAfterRemoval"]);
    await a.door.undo(ticket, conflicts[0].passage);
    await a.sync(event);
    expect([await a.count(), await a.conflicts(event)]).toEqual(["0/5", []]);
  });

  test("another's scans go once the user joins their event, also while leaving another", async () => {
    const { server, owner, event, tickets, phone } = await startNight();
    const other = await createEvent(owner);
    const staff = await addMember(server, owner, other, "door", "staff@example.com");
    const a = await phone();
    await a.verdict(event, tickets[0]);
    a.door.follow(null);
    await a.signIn(staff);
    await a.door.refreshEvents();
    a.door.start();
    await expect.poll(async () => (await a.state()).queues[0].parked).toBe("not_member");

    await bodyOf(owner.delete(`/events/${other.id}/memberships/${staff.membershipId}`));
    await addMember(server, owner, event, "door", "staff@example.com");
    await a.door.refreshEvents();
    await expect.poll(a.pending).toBe(0);
  });

  test("a former member who signs in sends another's scans as that person's", async () => {
    const { owner, event, path, tickets, phone, member, serverScans } = await startNight();
    const staff = await member("door");
    await bodyOf(owner.delete(`${path}/memberships/${staff.membershipId}`));
    const a = await phone();
    await a.verdict(event, tickets[0]);
    await a.signIn(staff);
    await a.door.upload();
    expect(await serverScans()).toMatchObject([{ userId: owner.user.id, afterRemoval: false }]);
  });

  test("a week after the event a former member's scans are rejected, and kept", async () => {
    const { server, owner, event, path, tickets, phone, member } = await startNight();
    const staff = await member("door");
    const c = await phone(staff);
    await c.verdict(event, tickets[0]);
    await bodyOf(owner.delete(`${path}/memberships/${staff.membershipId}`));
    server.clock.advance(8 * DAY);
    await c.sync(event);
    expect(await c.door.history(event.id)).toMatchObject([{ rejection: "access_ended" }]);
  });

  test("a deleted event's queue is parked and does not hold up another's", async () => {
    const { server, owner, event, tickets, phone, member } = await startNight();
    const staff = await member("door");
    const free = await createEvent(owner, { title: "Free entry" });
    await addMember(server, owner, free, "door", staff.user.email);
    const a = await phone(staff);
    await a.verdict(event, tickets[0]);
    await a.open(free);
    await a.verdict(free, { code: "flyer" });
    await bodyOf(owner.delete(`/events/${free.id}`));
    await a.sync(free);
    expect(await a.state()).toMatchObject({
      events: [{ id: event.id }],
      queues: [{ title: "Free entry", pending: 1, parked: "not_found" }],
    });
    await a.door.discardQueue(free.id);
    expect((await a.state()).queues).toEqual([]);
  });
});
