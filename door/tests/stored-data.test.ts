import { expect, onTestFinished, test } from "vitest";
import { bodyOf } from "../../server/tests/support/caller";
import { loadDump, startFromRelease } from "../../server/tests/support/stored-data";
import { LINKS, startPhone } from "./support/phone";

const event = { id: "club" };

async function startReleasedPhone(version) {
  const server = await startFromRelease(version);
  onTestFinished(() => server.close());
  const file = `${server.env.DATA_DIR}/phone.sqlite`;
  loadDump(new URL(`fixtures/release-${version}.sql`, import.meta.url), file);
  const phone = await startPhone(server, await server.signIn("owner@example.com"), { file });
  phone.door.follow(event.id);
  return phone;
}

test("a phone of release 0.1.0 scans offline, and sends the scans that it had queued", async () => {
  const phone = await startReleasedPhone("0.1.0");
  phone.link = LINKS.down;
  expect((await phone.state()).deviceName).toBe("North gate");
  expect([await phone.count(), await phone.pending()]).toEqual(["2/4", 4]);
  expect(await phone.conflicts(event)).toEqual(["Özge Müller: admittedTwice"]);
  const found = await phone.door.searchGuests(event.id, { query: "07700 900123", filter: "all" });
  expect(found.guests).toMatchObject([{ name: "Ana de la Vega", tickets: [{ status: "valid" }] }]);
  expect(await phone.verdict(event, { code: "2".repeat(32) })).toBe("used");

  await phone.sync(event);
  expect([await phone.count(), await phone.pending()]).toEqual(["2/4", 0]);
  expect((await bodyOf(phone.user.get("/events/club"))).arrived).toBe(2);
  expect((await phone.door.history(event.id)).map(({ result }) => result)).toEqual([
    "used",
    "refunded",
    "ok",
    "ok",
    "used",
  ]);
});

test("a database from a later release is refused, not damaged", async () => {
  const phone = await startReleasedPhone("0.1.0");
  phone.sqlite.pragma("user_version = 1000");
  await expect(phone.restart(event)).rejects.toThrow("Update the app");
  expect(phone.sqlite.prepare("SELECT count(*) FROM scans").pluck().get()).toBe(4);
});
