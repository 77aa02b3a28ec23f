import { readFileSync } from "node:fs";
import { DAY, MINUTE } from "@event-organizer/core";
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
  a.link = async (config, send) => {
    const response = await send(config);
    const receipt = JSON.parse(response.data);
    return { ...response, data: JSON.stringify({ ...receipt, scans: receipt.scans.slice(1) }) };
  };
  await expect(a.door.upload()).rejects.toThrow("leaves out");
  expect(await a.pending()).toBe(1);
});

test("one bad item is rejected alone and stays in the history with its reason", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  for (const ticket of tickets.slice(0, 3)) await a.verdict(event, ticket);
  a.sqlite.exec("UPDATE scans SET scanned_at = 'damaged' WHERE position = 2");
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
  expect(uploads.flatMap(({ scans }) => scans.map(({ id }) => id))).toEqual(scanIds);
  expect(uploads.map(({ scans, undos, pending }) => [scans.length, undos.length, pending])).toEqual(
    [
      [1000, 0, 101],
      [100, 1, 0],
    ]
  );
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

  test("a stranger's sign-in parks the queue; the next member sends the scans, not the undos", async () => {
    const { server, owner, event, tickets, phone, member, feed } = await startNight();
    const a = await phone();
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
    await a.door.undo(ticket, { id: scanId });

    await a.signIn(await server.signIn("stranger@example.com"));
    await a.door.upload();
    expect((await a.state()).queues).toEqual([
      { eventId: event.id, title: event.title, pending: 1, parked: "not_member" },
    ]);
    expect((await a.door.searchGuests(event.id, { query: "", filter: "all" })).guests).toEqual([]);

    await a.signIn(await member("editor"));
    await a.door.refreshEvents();
    await a.door.upload();
    expect([await a.pending(), (await feed()).event.arrived]).toEqual([0, 1]);

    await a.signIn(owner);
    await a.door.upload();
    expect((await feed()).event.arrived).toBe(0);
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
    await a.door.undo(ticket, conflicts[0].admission);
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

  test("a former member who signs in leaves another's scans for a member to send", async () => {
    const { owner, event, path, tickets, phone, member, feed } = await startNight();
    const staff = await member("door");
    await bodyOf(owner.delete(`${path}/memberships/${staff.membershipId}`));
    const a = await phone();
    await a.verdict(event, tickets[0]);
    await a.signIn(staff);
    await a.door.refreshEvents();
    await a.door.upload();
    expect((await a.state()).queues).toMatchObject([{ pending: 1, parked: "not_member" }]);

    await a.signIn(owner);
    a.door.start();
    await a.door.refreshEvents();
    await expect.poll(a.pending).toBe(0);
    expect((await feed()).tickets[0].admissions).toMatchObject([{ afterRemoval: false }]);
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
  });
});
