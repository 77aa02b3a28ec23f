import { DAY, MINUTE } from "@event-organizer/core";
import { expect, test } from "vitest";
import { buyTickets, FEST } from "../../server/tests/support/builders";
import { bodyOf } from "../../server/tests/support/caller";
import { at, berlin, startNight } from "./support/night";
import { LINKS } from "./support/phone";

test("with no signal a ticket is green, then yellow with its first time", async () => {
  const { server, event, tickets, phone } = await startNight();
  const a = await phone();
  a.link = LINKS.down;
  server.clock.set(at("23:00"));
  expect(await a.verdict(event, tickets[0])).toBe("ok");
  server.clock.advance(MINUTE);
  expect(await a.door.scan(event.id, ` ]Q1${tickets[0].code.toUpperCase()}\r\n`)).toMatchObject({
    result: "used",
    ticket: { guestName: "Guest 1", checkedInAt: at("23:00") },
  });
  expect([await a.count(), await a.pending()]).toEqual(["1/5", 2]);
});

test("reads of one code in the same instant give one green", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  const verdicts = await Promise.all([1, 2, 3].map(() => a.verdict(event, tickets[0])));
  expect(verdicts).toEqual(["ok", "used", "used"]);
});

test("any text is unknown, and reaches the server as history", async () => {
  const { event, phone, serverScans } = await startNight();
  const a = await phone();
  const texts = ["", "'); DROP TABLE scans;--", "a\0b\ud800", "🎫".repeat(3000), "%", "null"];
  for (const code of texts) expect(await a.verdict(event, { code })).toBe("unknown");
  await a.sync(event);
  expect(await a.pending()).toBe(0);
  expect((await serverScans()).map(({ code }) => code).sort()).toEqual(
    ["", "'); DROP TABLE scans;--", "ab", `${"🎫".repeat(500)}🚫`, "%", "null"].sort()
  );
});

test("a phone that is a day slow dates and judges by the server's time, after a restart too", async () => {
  const { server, owner, event, tickets, phone } = await startNight();
  const a = await phone(owner, { skewMs: -DAY });
  a.link = LINKS.down;
  server.clock.set(at("00:30"));
  await a.restart(event);
  expect(await a.door.scan(event.id, tickets[0].code)).toMatchObject({
    result: "ok",
    scannedAt: at("00:30"),
  });
  expect((await a.state()).clockOffsetMs).toBe(DAY);
});

test.each([-DAY, DAY])(
  "a clock that is %i ms off and is put right offline is not corrected twice",
  async (skewMs) => {
    const { server, owner, event, tickets, phone } = await startNight();
    const a = await phone(owner, { skewMs });
    a.skewMs = 0;
    server.clock.set(at("23:30"));
    expect(await a.door.scan(event.id, tickets[0].code)).toMatchObject({
      result: "ok",
      scannedAt: at("23:30"),
    });
    await a.restart(event);
    expect([a.door.now(), (await a.state()).clockOffsetMs]).toEqual([at("23:30"), 0]);
  }
);

test("a reply that a suspended app handles late does not set its clock back", async () => {
  const { server, event, phone } = await startNight();
  const a = await phone();
  a.link = (config, send) => send(config).finally(() => server.clock.advance(20 * MINUTE));
  await a.door.upload();
  await a.door.download(event.id);
  expect(a.door.now()).toBe(at("22:40"));
});

test("a clock that jumps back does not date a scan before the last contact", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  a.skewMs = -400 * DAY;
  expect(await a.door.scan(event.id, tickets[0].code)).toMatchObject({
    result: "ok",
    scannedAt: at("22:00"),
  });
});

test("a clock that is set back offline brings back no undo, and wins no conflict", async () => {
  const { server, event, tickets, phone } = await startNight();
  const [a, b] = [await phone(), await phone()];
  server.clock.set(at("23:00"));
  const { scanId, ticket } = await a.door.scan(event.id, tickets[0].code);
  server.clock.set(at("23:15"));
  await b.verdict(event, tickets[1]);
  server.clock.set(at("23:20"));
  a.skewMs = -15 * MINUTE;
  await expect(a.door.undo(ticket, { id: scanId })).rejects.toThrow("within 10 minutes");
  await a.verdict(event, tickets[1]);
  server.clock.set(at("23:21"));
  await a.restart(event);
  expect(a.door.now()).toBe(at("23:21"));
  for (const door of [b, a]) await door.sync(event);
  expect((await a.door.history(event.id))[0]).toMatchObject({
    scannedAt: at("23:20"),
    result: "used",
  });
});

test("a clock that is set back while the app is closed stops at the phone's last scan", async () => {
  const { server, event, tickets, phone } = await startNight();
  const a = await phone();
  server.clock.set(at("23:00"));
  await a.verdict(event, tickets[0]);
  a.skewMs = -15 * MINUTE;
  await a.restart(event);
  expect(a.door.now()).toBe(at("23:00"));
});

test("a clock that slips a year ahead offline and is put back admits again", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  a.skewMs = 365 * DAY;
  expect(await a.verdict(event, tickets[0])).toBe("wrongDay");
  a.skewMs = 0;
  expect(await a.verdict(event, tickets[0])).toBe("ok");
});

test("a cancelled event admits no one, by camera or by hand", async () => {
  const { owner, event, path, tickets, phone, feed } = await startNight();
  const a = await phone();
  await bodyOf(owner.patch(path, { status: "cancelled" }));
  await a.sync(event);
  for (const manual of [false, true]) {
    expect(await a.verdict(event, tickets[0], { manual })).toBe("cancelled");
  }
  await a.sync(event);
  expect([await a.count(), await a.pending(), (await feed()).event.arrived]).toEqual(["0/5", 0, 0]);
});

test("a club night scans past midnight, and a door may sync on Sunday", async () => {
  const { server, event, tickets, phone, feed } = await startNight();
  const a = await phone();
  for (const [index, time] of ["22:01", "00:01", "04:59"].entries()) {
    server.clock.set(at(time));
    expect(await a.verdict(event, tickets[index])).toBe("ok");
  }
  server.clock.set(berlin("2027-06-13T15:00"));
  await a.sync(event);
  expect((await feed()).event).toMatchObject({ arrived: 3, status: "ended" });
});

test("festival tickets are good for their day and its night, and a pass admits once", async () => {
  const { server, event, phone } = await startNight({ event: FEST, buyers: 0 });
  const [friday, , sunday, pass] = event.ticketTypes;
  const [early, late, forSunday, forAll] = await buyTickets(
    server,
    event,
    [friday, friday, sunday, pass].map(({ id, name }) => ({ name, ticketTypeId: id }))
  );
  const a = await phone();
  const scanAt = (wall, ticket) => {
    server.clock.set(berlin(wall));
    return a.door.scan(event.id, ticket.code);
  };
  expect(await scanAt("2027-07-09T20:00", forSunday)).toMatchObject({
    result: "wrongDay",
    ticket: { status: "valid" },
  });
  expect((await scanAt("2027-07-09T20:00", forAll)).result).toBe("ok");
  expect((await scanAt("2027-07-10T05:59", early)).result).toBe("ok");
  expect((await scanAt("2027-07-10T06:00", late)).result).toBe("wrongDay");
  expect(await scanAt("2027-07-10T20:00", forAll)).toMatchObject({
    result: "used",
    ticket: { checkedInAt: berlin("2027-07-09T20:00") },
  });
  expect((await scanAt("2027-07-11T20:00", forSunday)).result).toBe("ok");
});

test("a rollback that fails does not cost the next guest their verdict", async () => {
  const { event, tickets, phone } = await startNight();
  const a = await phone();
  const { sqlite } = a;
  const exec = sqlite.exec.bind(sqlite);
  sqlite.exec = (statement) => {
    if (statement !== "ROLLBACK") return exec(statement);
    sqlite.exec = exec;
    throw new Error("disk I/O error");
  };
  const refused = a.door.undo({ eventId: event.id, code: tickets[0].code }, { id: "none" });
  await expect(refused).rejects.toThrow("no longer has that check-in");
  expect(await a.verdict(event, tickets[0])).toBe("ok");
});

test("on a full disk a scan is not saved and never green, and works once there is room", async () => {
  const { event, tickets, phone, serverScans } = await startNight({ buyers: 300 });
  const a = await phone();
  a.sqlite.pragma(`max_page_count = ${a.sqlite.pragma("page_count", { simple: true })}`);
  const outcomes = [];
  for (const { code } of tickets) outcomes.push(await a.door.scan(event.id, code));
  const refused = outcomes.findIndex(({ kind }) => kind === "notSaved");
  const greens = outcomes.filter(({ result }) => result === "ok").length;
  expect(outcomes[refused].reason).toMatch(/disk is full/);
  expect([await a.count(), await a.pending()]).toEqual([`${greens}/300`, greens]);

  a.sqlite.pragma("max_page_count = 1000000");
  expect(await a.verdict(event, tickets[refused])).toBe("ok");
  await a.sync(event);
  expect(await serverScans()).toHaveLength(greens + 1);
});
