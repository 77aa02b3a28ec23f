import { expect, test } from "vitest";
import { buyTickets } from "../../server/tests/support/builders";
import { held } from "../../server/tests/support/holds";
import { startNight } from "./support/night";
import { LINKS } from "./support/phone";

const freshness = async (phone) => (await phone.state()).open.freshness;
const feedOnly = (link) => (config, send) => (config.data ? send(config) : link(config, send));

test("an upload says nothing about the list, and a list that is known to be short gives no verdict", async () => {
  const { server, event, tickets, phone } = await startNight();
  const a = await phone();
  expect(await freshness(a)).toBe("current");
  const sold = await buyTickets(server, event, 5);
  await a.verdict(event, tickets[0]);
  await a.restart(event);
  await a.door.upload();
  expect([(await a.state()).link, await freshness(a)]).toEqual(["online", "unknown"]);

  const short = LINKS.cutAfter(1);
  a.link = feedOnly((config, send) => short(config, send).catch(() => LINKS.hanging(config)));
  a.door.start();
  await expect.poll(() => freshness(a)).toBe("behind");
  expect((await a.state()).open.download).toEqual({ loaded: 6, total: 10 });
  await a.restart(event);
  const verdicts = await Promise.all(sold.map((ticket) => a.verdict(event, ticket)));
  expect(verdicts.sort()).toEqual([...Array(4).fill("listLoading"), "ok"]);

  await a.sync(event);
  expect((await a.state()).open).toMatchObject({ freshness: "current", download: null });
  expect(await a.verdict(event, { code: "flyer" })).toBe("unknown");
});

test("an unknown code makes the phone ask the feed at once", async () => {
  const { server, event, phone } = await startNight();
  const a = await phone();
  await held(server, async () => a.door.start());
  expect(await a.door.recheck(event.id, "flyer")).toBe("absent");

  // The poll that is held from here on is cut off without a word.
  a.link = feedOnly((config, send) => (config.params.wait ? LINKS.hanging(config) : send(config)));
  await a.door.recheck(event.id, "flyer");
  const [late] = await buyTickets(server, event, 1);
  expect([await a.verdict(event, late), await a.door.recheck(event.id, late.code)]).toEqual([
    "unknown",
    "arrived",
  ]);
});

test("a question that hangs ends the claim to be up to date, long before the time-out", async () => {
  const { event, phone } = await startNight();
  const a = await phone();
  a.link = LINKS.hanging;
  a.door.start();
  const answer = a.door.recheck(event.id, "flyer");
  await expect.poll(() => freshness(a), { timeout: 10_000 }).toBe("unknown");
  await a.door.stop();
  expect(await answer).toBe("unanswered");
});

test("a reply that a suspended app handles late does not count as an answer", async () => {
  const { server, event, phone } = await startNight();
  const a = await phone();
  a.link = (config, send) => send(config).finally(() => server.clock.advance(60_000));
  await a.door.download(event.id);
  expect(await freshness(a)).toBe("unknown");
});

test("the feed goes on past fields and words from a later server", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  const [sold, chargedBack] = await buyTickets(server, event, 2);
  for (const ticket of tickets.slice(0, 2)) await b.verdict(event, ticket);
  await b.sync(event);
  a.link = LINKS.rewriting((page) => {
    Object.assign(page, { weather: "rain" }).event.status = "postponed";
    page.event.ticketTypes[0].admits = "hourly";
    for (const row of page.tickets) {
      Object.assign(row, { 7: "raffle", 16: null, 17: { seat: 12 } });
      if (row[1] === chargedBack.code) row[11] = "charged back";
    }
    for (const row of page.entries) {
      row.push("more");
      if (row[2] === tickets[1].code) row[1] = "wristband";
    }
  });
  await a.door.download(event.id);
  const verdicts = [sold, chargedBack, tickets[0], tickets[1]].map((each) =>
    a.verdict(event, each)
  );
  expect(await Promise.all(verdicts)).toEqual(["ok", "refunded", "used", "ok"]);
  expect(await a.state()).toMatchObject({ link: "online", open: { freshness: "current" } });
});

test("a server that no longer speaks the app's format says so, and still takes its scans", async () => {
  const { event, tickets, phone, serverScans } = await startNight();
  const a = await phone();
  a.link = feedOnly((config, send) => send({ ...config, params: { ...config.params, format: 1 } }));
  await expect(a.door.download(event.id)).rejects.toThrow("Update the app");
  expect(await a.verdict(event, tickets[0])).toBe("ok");
  await a.door.upload();
  expect(await a.state()).toMatchObject({ link: "outdated", open: { freshness: "unknown" } });
  expect(await serverScans()).toHaveLength(1);
});

test("a door whose uploads hang reports what it holds through the feed", async () => {
  const { event, tickets, phone, member } = await startNight();
  const staff = await member("door");
  const [a, b] = [await phone(staff), await phone()];
  await a.verdict(event, tickets[0]);
  await a.sync(event);
  for (const ticket of tickets.slice(1, 4)) await a.verdict(event, ticket);
  await a.door.download(event.id);
  const { deviceId } = await a.state();
  await expect
    .poll(() => b.door.download(event.id).then(async () => (await b.state()).open.doors))
    .toContainEqual(expect.objectContaining({ deviceId, userId: staff.user.id, pending: 3 }));
  expect((await b.state()).open.admittedByDevice).toEqual({ [deviceId]: 1 });
});
