import { describe, expect, test } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { entriesOn } from "../../server/tests/support/door";
import { backUp } from "./support/backup";
import { contentsOf, startBasement } from "./support/hand-over";
import { LINKS } from "./support/phone";

test("a lost phone's scans and cash reach the server through a chain, under their author's name", async () => {
  const { server, owner, event, path, tickets, member, offline, hand } = await startBasement();
  const [seller, runner] = [await member("door"), await member("door")];
  const [a, b, c] = [await offline(seller, "Cellar"), await offline(runner), await offline()];
  const order = { ticketTypeId: event.ticketTypes[0].id, prices: [2000] };
  const [{ ticket: walkUp }] = (await a.door.sell(event.id, order)).sold;
  for (const ticket of [walkUp, tickets[0], tickets[0], { code: "no ticket" }]) {
    await a.verdict(event, ticket);
  }

  expect(await hand(a, b)).toEqual({ scans: 4, sales: 1 });
  await b.restart(event);
  expect([await b.count(), await b.pending()]).toEqual(["2/6", 5]);
  expect(await b.door.ticket(event.id, walkUp.code)).toMatchObject({
    status: "used",
    amountPaidMinor: null,
  });
  expect(await b.door.history(event.id)).toEqual([]);
  expect((await b.door.phoneCash(event.id)).all.tickets).toBe(0);

  await hand(b, c);
  const before = contentsOf(a);
  expect(await hand(c, a)).toEqual({});
  expect(contentsOf(a)).toEqual(before);

  await c.sync(event);
  await b.sync(event);
  const credited = { userId: seller.user.id, doorName: "Cellar", unverified: false };
  expect(await entriesOn(server)).toMatchObject(Array(4).fill(credited));
  expect((await bodyOf(owner.get(`${path}/takings`))).sellers).toMatchObject([
    { userId: seller.user.id, tickets: 1, soldMinor: 2000 },
  ]);
  expect([await b.count(), await b.pending(), await c.pending()]).toEqual(["2/6", 0, 0]);
});

test("verdicts and conflicts use a hand-over at once, other doors' check-ins included", async () => {
  const { event, tickets, phone, offline, hand } = await startBasement();
  const [upstairs, runner, cellar] = [await phone(), await offline(), await offline()];
  await upstairs.verdict(event, tickets[0]);
  await upstairs.sync(event);
  await runner.sync(event);
  await runner.verdict(event, tickets[1]);
  await cellar.verdict(event, tickets[1]);

  expect(await hand(runner, cellar)).toEqual({ scans: 1, confirmed: 1, newConflicts: 1 });
  expect(await cellar.conflicts(event)).toEqual(["Guest 2: admittedTwice"]);
  expect([await cellar.count(), await cellar.pending()]).toEqual(["2/5", 2]);
  expect(await cellar.verdict(event, tickets[0])).toBe("used");
  await cellar.sync(event);
  expect(await cellar.count()).toBe("2/5");
});

test("a hand-over holds all that is unsent, then the 500 latest confirmed, and each frame stands alone", async () => {
  const { event, tickets, offline, show } = await startBasement({
    buyers: 560,
    event: {
      ticketTypes: [{ name: "Entry", capacity: 600, waves: [{ priceMinor: 1, currency: "EUR" }] }],
    },
  });
  const [a, b] = [await offline(), await offline()];
  a.sqlite.pragma("synchronous = OFF");
  for (const ticket of tickets.slice(0, 510)) await a.verdict(event, ticket);
  a.link = LINKS.up;
  await a.door.upload();
  for (const ticket of tickets.slice(510)) await a.verdict(event, ticket);

  const { holds, frames, unsentFrames } = await a.door.handOver(event.id);
  expect(holds).toEqual({ scans: 50, sales: 0, confirmed: 500 });
  expect(unsentFrames).toBeLessThanOrEqual(6);
  for (const frame of frames) expect(frame).toMatch(/^[A-Z\d:-]{1,1153}$/);
  expect(await show(frames.slice(0, unsentFrames).reverse(), b)).toEqual({ scans: 50 });
  expect(await show(frames.toReversed(), b)).toEqual({ confirmed: 500 });
  expect(await b.verdict(event, tickets[9])).toBe("ok");
  expect(await b.verdict(event, tickets[10])).toBe("used");
});

describe("undos", () => {
  async function startUndo() {
    const night = await startBasement();
    const { event, tickets, member, offline } = night;
    const editor = await member("editor");
    const [a, b] = [await offline(editor), await offline(await member("door"))];
    const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
    await a.door.undo(ticket, { id: scanId });
    const membership = `${night.path}/memberships/${editor.membershipId}`;
    const demote = () => bodyOf(night.owner.patch(membership, { role: "door" }));
    return { ...night, a, b, demote };
  }

  test("door staff deliver an editor's undo", async () => {
    const { server, event, a, b, hand } = await startUndo();
    await hand(a, b);
    expect(await b.count()).toBe("0/5");
    await b.sync(event);
    expect((await entriesOn(server)).map(({ kind }) => kind).sort()).toEqual(["in", "undo"]);
  });

  test("one whose author may not undo is ignored", async () => {
    const { event, a, b, hand, demote } = await startUndo();
    await demote();
    await b.sync(event);
    expect(await hand(a, b)).toEqual({ scans: 1, ignored: 1 });
    expect(await b.count()).toBe("1/5");
  });

  test("one that the server has rejected stays rejected, and is not handed on", async () => {
    const { event, a, b, hand, demote } = await startUndo();
    await hand(a, b);
    await demote();
    b.link = LINKS.up;
    await b.door.upload();
    expect(await hand(a, b)).toEqual({});
    expect(await b.count()).toBe("1/5");
    expect((await b.door.handOver(event.id)).holds).toEqual({ scans: 1, sales: 0, confirmed: 0 });
  });

  test("one without a signature stays behind, and its scan goes", async () => {
    const { event, a, b, hand } = await startUndo();
    a.sqlite.exec("UPDATE entries SET signature = NULL");
    expect(await a.door.handOver(event.id)).toMatchObject({ withheld: 1, holds: { scans: 1 } });
    expect(await hand(a, b)).toEqual({ scans: 1 });
  });
});

describe("around a restore", () => {
  const ON_FILE = { storage: "file" };

  test("a carrier sends again what the server has forgotten", async () => {
    const { server, event, tickets, offline, hand, serverScans } = await startBasement(ON_FILE);
    const [a, b] = [await offline(), await offline()];
    const restore = backUp(server);
    await a.verdict(event, tickets[0]);
    await hand(a, b);
    await b.sync(event);
    await restore();
    await b.sync(event);
    expect([await b.count(), (await serverScans()).length]).toEqual(["1/5", 1]);
  });

  test("a phone that had only heard of an entry becomes its carrier", async () => {
    const { server, event, tickets, offline, hand, serverScans } = await startBasement(ON_FILE);
    const [a, b, c] = [await offline(), await offline(), await offline()];
    const restore = backUp(server);
    await a.verdict(event, tickets[0]);
    a.link = LINKS.losingReplies;
    await a.door.upload().catch(() => {});
    await b.sync(event);
    await restore();
    await hand(a, b);
    await hand(b, c);
    await c.sync(event);
    expect(await serverScans()).toHaveLength(1);
  });

  test("what the restore took back does not stay on a phone that has read the new log", async () => {
    const { server, event, tickets, offline, hand } = await startBasement(ON_FILE);
    const [a, b] = [await offline(), await offline()];
    const restore = backUp(server);
    await a.verdict(event, tickets[0]);
    await a.sync(event);
    await restore();
    await b.sync(event);
    expect(await hand(a, b)).toEqual({ confirmed: 1 });
    expect(await b.count()).toBe("1/5");
    await b.sync(event);
    expect(await b.count()).toBe("0/5");
  });

  test("a reply that left the server before a hand-over drops none of it", async () => {
    const { server, event, tickets, offline, hand } = await startBasement(ON_FILE);
    const restore = backUp(server);
    const [a, b] = [await offline(), await offline()];
    await a.verdict(event, tickets[0]);
    await a.sync(event);
    await b.sync(event);
    await restore();
    b.link = async (config, send) => {
      const reply = await send(config);
      await a.verdict(event, tickets[1]);
      await a.sync(event);
      await hand(a, b);
      return reply;
    };
    await b.door.download(event.id);
    expect(await b.door.ticket(event.id, tickets[1].code)).toMatchObject({ status: "used" });
  });
});

test("a sale that is handed over during a new download does not reopen its refunded ticket", async () => {
  const { owner, event, path, member, offline, hand } = await startBasement();
  const editor = await member("editor");
  const [a, b] = [await offline(), await offline(editor)];
  const order = { ticketTypeId: event.ticketTypes[0].id, prices: [2000] };
  const [{ ticket }] = (await a.door.sell(event.id, order)).sold;
  a.link = LINKS.losingReplies;
  await a.door.upload().catch(() => {});
  await bodyOf(owner.post(`/tickets/${ticket.id}/refund`, {}));
  await b.sync(event);
  await bodyOf(owner.patch(`${path}/memberships/${editor.membershipId}`, { role: "door" }));
  b.link = LINKS.cutAfter(1);
  await b.door.download(event.id).catch(() => {});

  await hand(a, b);
  expect(await b.verdict(event, ticket)).toBe("refunded");
});

test("sign-out keeps what a phone carries, and wipes what it heard and the key", async () => {
  const { event, tickets, member, offline, framesOf, show, serverScans } = await startBasement();
  const [a, b] = [await offline(), await offline()];
  await a.verdict(event, tickets[0]);
  await a.sync(event);
  await a.verdict(event, tickets[1]);
  const frames = await framesOf(a);
  await show(frames, b);
  await b.door.signOut();
  expect(contentsOf(b)[0]).toMatchObject([{ code: tickets[1].code }]);
  expect(await b.door.takeFrame(event.id, frames[0])).toMatchObject({ problem: "noKey" });
  await expect(b.door.handOver(event.id)).rejects.toThrow("reach the server once");

  await b.signIn(await member("door"));
  b.link = LINKS.up;
  await b.door.upload();
  expect(await serverScans()).toHaveLength(2);
});
