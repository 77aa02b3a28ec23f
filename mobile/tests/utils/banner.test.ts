import { afterRecheck, bannerFor, spoken } from "@/utils/banner";
import { passageAt, sceneAt, ticketWith } from "../support/scene";

const friday = sceneAt("09T22:04:08");
const banner = (result, ticket, scene = friday) =>
  bannerFor({ kind: "verdict", result, ticket }, scene);
const usedAt = (deviceId, changes = {}) =>
  ticketWith({ status: "used", admissions: [passageAt("09T22:04:00", { deviceId, ...changes })] });

test("green names the guest and the type", () => {
  const green = banner("ok", ticketWith());
  expect(green.signal).toBe("green");
  expect(spoken(green)).toBe("Valid. Özge Müller. Pass");
});

test.each([
  ["here", "09T22:04:08", "22:04 · This phone, 8 s ago · Kim"],
  ["here", "09T23:30:00", "22:04 · This phone · Kim"],
  ["north", "09T22:04:08", "22:04 · North gate · Kim"],
  ["north", "10T15:00:00", "Fri 9 Jul, 22:04 · North gate · Kim"],
  ["0c1d9f3a", "09T22:04:08", "22:04 · Phone 9F3A · Kim"],
])("yellow for a ticket used at %s, on %s, says %s", (deviceId, now, detail) => {
  expect(banner("used", usedAt(deviceId), sceneAt(now))).toMatchObject({
    signal: "yellow",
    detail,
  });
});

test.each([
  ["wrongDay", { ticketTypeId: "sunday" }, "Wrong day", "Valid Sun 11 Jul"],
  ["wrongDay", {}, "Wrong day", "Valid Fri 9 Jul, Sat 10 Jul, Sun 11 Jul"],
  ["cancelled", {}, "Event cancelled", "Its tickets no longer admit"],
  ["refunded", { status: "refunded" }, "Refunded", "This ticket no longer admits"],
  ["refunded", { status: "void" }, "Replaced", "Replaced by a newer ticket"],
])("red for %s %j gives the reason", (result, changes, word, detail) => {
  expect(banner(result, ticketWith(changes))).toMatchObject({ signal: "red", word, detail });
});

test("yellow names the door as it was called then", () => {
  const detail = banner("used", usedAt("north", { doorName: "Side door" })).detail;
  expect(detail).toBe("22:04 · Side door · Kim");
});

test("an unknown code gives the list's age until the feed has answered again", () => {
  const unknown = banner("unknown", null, sceneAt("09T21:40:00"));
  expect(unknown.detail).toContain("list from 21:04 (36 min ago)");
  expect(afterRecheck(unknown, "absent")).toMatchObject({
    signal: "red",
    detail: "This code is not a ticket for this event",
  });
  expect(afterRecheck(unknown, "arrived").signal).toBe("none");
});

test.each([
  [{ kind: "noList" }, "No ticket list on this phone"],
  [{ kind: "listLoading", loaded: 200, total: 900 }, "List still loading. 200 of 900"],
  [{ kind: "notSaved", reason: "disk is full" }, "Scan not saved"],
])("%j is no verdict", (outcome, words) => {
  expect(bannerFor(outcome, friday).signal).toBe("none");
  expect(spoken(bannerFor(outcome, friday))).toContain(words);
});
