import { expect, test } from "vitest";
import { verdictFor } from "../src";
import { entry, ticketOf } from "./entries";
import { berlin, festival } from "./events";

const FRIDAY = berlin("2027-07-09T20:00");

function ticket(type: string, status: string) {
  if (status === "used") return ticketOf(type, [entry("a", "in", FRIDAY)]);
  return ticketOf(type, [], { closedAs: status === "valid" ? null : status });
}

test.each([
  ["sunday", "valid", "2027-07-09T20:00", "wrongDay"],
  ["friday", "valid", "2027-07-08T23:59", "wrongDay"],
  ["friday", "valid", "2027-07-09T00:00", "ok"],
  ["friday", "valid", "2027-07-10T05:59", "ok"],
  ["friday", "valid", "2027-07-10T06:00", "wrongDay"],
  ["any day", "valid", "2027-07-12T03:59", "ok"],
  ["any day", "valid", "2027-07-12T04:00", "wrongDay"],
  ["any day", "used", "2027-07-10T20:00", "used"],
  ["any day", "used", "2027-07-09T15:00", "used"],
  ["friday", "used", "2027-07-10T20:00", "wrongDay"],
  ["sunday", "refunded", "2027-07-09T20:00", "refunded"],
  ["friday", "void", "2027-07-09T20:00", "refunded"],
  ["pass", "used", "2027-07-10T01:30", "used"],
  ["pass", "used", "2027-07-10T05:59", "used"],
  ["pass", "used", "2027-07-10T06:00", "ok"],
])("a %s ticket that is %s, at %s, is %s", (type, status, at, result) => {
  expect(verdictFor(ticket(type, status), festival, berlin(at))).toBe(result);
});

test("the order is unknown, cancelled, refunded, wrong day, wrong door, used", () => {
  const cancelled = { ...festival, status: "cancelled" };
  const gate = { entrance: ["pass"] };
  expect([
    verdictFor(null, cancelled, FRIDAY, gate),
    verdictFor(ticket("sunday", "refunded"), cancelled, FRIDAY, gate),
    verdictFor(ticket("sunday", "refunded"), festival, FRIDAY, gate),
    verdictFor(ticket("sunday", "used"), festival, FRIDAY, gate),
    verdictFor(ticket("friday", "used"), festival, FRIDAY, gate),
    verdictFor(ticket("pass", "used"), festival, FRIDAY, gate),
  ]).toEqual(["unknown", "cancelled", "refunded", "wrongDay", "wrongDoor", "used"]);
});

test("any open ticket may go out", () => {
  const gate = { direction: "out", entrance: ["pass"] } as const;
  expect(verdictFor(ticket("sunday", "valid"), festival, FRIDAY, gate)).toBe("ok");
  expect(verdictFor(ticket("friday", "void"), festival, FRIDAY, gate)).toBe("refunded");
});
