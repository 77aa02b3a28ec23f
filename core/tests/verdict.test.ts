import { expect, test } from "vitest";
import { verdictFor } from "../src";
import { berlin, festival } from "./events";

test.each([
  ["sunday", "valid", "2027-07-09T20:00", "wrongDay"],
  ["friday", "valid", "2027-07-08T23:59", "wrongDay"],
  ["friday", "valid", "2027-07-09T00:00", "ok"],
  ["friday", "valid", "2027-07-10T05:59", "ok"],
  ["friday", "valid", "2027-07-10T06:00", "wrongDay"],
  ["pass", "valid", "2027-07-12T03:59", "ok"],
  ["pass", "valid", "2027-07-12T04:00", "wrongDay"],
  ["pass", "used", "2027-07-10T20:00", "used"],
  ["friday", "used", "2027-07-10T20:00", "wrongDay"],
  ["sunday", "refunded", "2027-07-09T20:00", "refunded"],
  ["friday", "void", "2027-07-09T20:00", "refunded"],
])("a %s ticket that is %s, at %s, is %s", (ticketTypeId, status, at, result) => {
  expect(verdictFor({ ticketTypeId, status }, festival, berlin(at))).toBe(result);
});

test("no ticket is unknown", () => {
  expect(verdictFor(null, festival, berlin("2027-07-09T20:00"))).toBe("unknown");
});
