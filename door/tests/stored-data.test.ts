import { expect, onTestFinished, test } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { entriesOn } from "../../server/tests/support/door";
import { loadDump, startFromFixture } from "../../server/tests/support/stored-data";
import { LINKS, startPhone } from "./support/phone";

const event = { id: "club" };
const CONFLICTS = ["Late guest: sentAfterRemoval", "Özge Müller: admittedTwice"];

async function startStoredPhone(fixture) {
  const server = await startFromFixture(fixture);
  onTestFinished(() => server.close());
  const file = `${server.env.DATA_DIR}/phone.sqlite`;
  loadDump(new URL(`fixtures/${fixture}.sql`, import.meta.url), file);
  const phone = await startPhone(server, await server.signIn("owner@example.com"), { file });
  phone.door.follow(event.id);
  return { server, phone };
}

test("a phone of format 1 scans offline, and sends the scans and the undo that it had queued", async () => {
  const { server, phone } = await startStoredPhone("format-1");
  phone.link = LINKS.down;
  expect(await phone.state()).toMatchObject({
    deviceName: "North gate",
    open: { ready: true, newConflicts: 0 },
  });
  expect([await phone.count(), await phone.pending()]).toEqual(["4/10", 5]);
  expect((await phone.conflicts(event)).sort()).toEqual(CONFLICTS);
  const found = await phone.door.searchGuests(event.id, { query: "07700 900123", filter: "all" });
  expect(found.guests).toMatchObject([{ name: "Ana de la Vega", tickets: [{ status: "valid" }] }]);
  const refolded = await phone.door.searchGuests(event.id, { query: "mueller", filter: "all" });
  expect(refolded.guests).toMatchObject([{ name: "Özge Müller" }]);
  const verdicts = ["2", "7", "4", "6"].map((digit) =>
    phone.verdict(event, { code: digit.repeat(32) })
  );
  expect(await Promise.all(verdicts)).toEqual(["used", "used", "refunded", "ok"]);

  await phone.sync(event);
  expect([await phone.count(), await phone.pending()]).toEqual(["5/10", 0]);
  expect((await bodyOf(phone.user.get("/events/club"))).arrived).toBe(5);
  expect((await phone.conflicts(event)).sort()).toEqual(CONFLICTS);
  expect(
    (await phone.door.history(event.id))
      .slice(4)
      .map(({ result }) => result)
      .join()
  ).toBe("refunded,ok,ok,ok,ok,unknown,used");
  const inLog = (await entriesOn(server)).filter(({ refusal }) => refusal === null);
  const held = phone.sqlite.prepare("SELECT data ->> 0 FROM entries WHERE NOT is_refusal").pluck();
  expect(held.all().sort()).toEqual(inLog.map(({ id }) => id).sort());
});

test("an undo of format 1 waits, visibly, until its author's key has signed it", async () => {
  const { server, phone } = await startStoredPhone("format-1");
  const [owner, staff] = [phone.user, await server.signIn("door@example.com")];
  await phone.signIn(staff);
  await phone.open(event);
  await phone.door.upload();
  expect((await phone.state()).queues).toMatchObject([{ pending: 1, awaitingAuthor: 1 }]);

  await phone.signIn(owner);
  await phone.open(event);
  await phone.signIn(staff);
  await phone.door.upload();
  expect([await phone.pending(), (await bodyOf(staff.get("/events/club"))).arrived]).toEqual([
    0, 4,
  ]);
});

test("a phone of format 2 scans offline, and sends what it had queued and what it carried", async () => {
  const { server, phone } = await startStoredPhone("format-2");
  phone.link = LINKS.down;
  expect((await phone.state()).open).toMatchObject({ ready: true, entrance: ["pass"] });
  expect([await phone.count(), await phone.pending()]).toEqual(["4/8", 5]);
  expect(await phone.conflicts(event)).toEqual(["Özge Müller: admittedTwice"]);
  const verdicts = ["1".repeat(32), "2".repeat(32), "00Seller-7"].map((code) =>
    phone.verdict(event, { code })
  );
  expect(await Promise.all(verdicts)).toEqual(["used", "ok", "wrongDoor"]);

  await phone.sync(event);
  expect([await phone.count(), await phone.pending()]).toEqual(["4/8", 0]);
  expect((await entriesOn(server)).filter(({ unverified }) => unverified)).toEqual([]);
  const { sellers } = await bodyOf(phone.user.get("/events/club/takings"));
  const cashOf = Object.fromEntries(sellers.map(({ userId, soldMinor }) => [userId, soldMinor]));
  const staff = await server.signIn("door@example.com");
  expect(cashOf).toEqual({ [phone.user.user.id]: 2000, [staff.user.id]: 4000 });
});

test("a database from a later release is refused, not damaged", async () => {
  const { phone } = await startStoredPhone("format-1");
  phone.sqlite.pragma("user_version = 1000");
  await expect(phone.restart(event)).rejects.toThrow("Update the app");
  expect(
    phone.sqlite.prepare("SELECT count(*) FROM entries WHERE origin = 'here'").pluck().get()
  ).toBe(9);
});
