import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  conflictsOf,
  isInUndoWindow,
  judgePassages,
  packEntry,
  passageResults,
  signEntry,
  unpackEntry,
} from "../src";
import { entry, ticketOf, undoOf } from "./entries";
import { festival } from "./events";

const at = (minute: number) => new Date(Date.UTC(2027, 6, 9, 21, minute)).toISOString();
const admission = (id: string, minute: number, rest = {}) => entry(id, "in", at(minute), rest);
const ticket = (entries, rest = {}) => ticketOf("any day", entries, rest);
const results = (held) => Object.fromEntries(passageResults(held, festival));
const kinds = (held) =>
  conflictsOf(held, judgePassages(held, festival).passages).map(
    ({ kind, passage }) => `${passage.id} ${kind}`
  );

describe("settling", () => {
  test("the earliest admission wins, and the other is a conflict", () => {
    const held = ticket([admission("a", 5), admission("b", 0)]);
    expect(held).toMatchObject({ status: "used", checkedInAt: at(0), checkedInBy: "user-b" });
    expect(results(held)).toEqual({ a: "used", b: "ok" });
    expect(kinds(held)).toEqual(["a admittedTwice"]);
  });

  test("a tie goes to the earlier own time, then to the smaller id by code unit", () => {
    const ahead = admission("A", 9, { countsAt: at(0) });
    const held = ticket([ahead, admission("a", 0), admission("B", 0)]);
    expect(held.admissions.map(({ id }) => id)).toEqual(["B", "a", "A"]);
  });

  test("when the winner is undone the next one wins", () => {
    const held = ticket([admission("a", 0), undoOf("a", at(1)), admission("b", 5)]);
    expect([held.checkedInBy, results(held).b, kinds(held)]).toEqual(["user-b", "ok", []]);
  });

  test("undoing the only admission makes the ticket valid, and the earliest undo stands", () => {
    const held = ticket([...[9, 7, 8].map((minute) => undoOf("a", at(minute))), admission("a", 0)]);
    expect(held).toMatchObject({
      status: "valid",
      checkedInAt: null,
      admissions: [{ undoneAt: at(7) }],
    });
  });

  test("refusals, and kinds from a later version, change nothing", () => {
    const entries = [admission("a", 0, { refusal: "wrongDay" }), entry("b", "wristband", at(1))];
    expect(ticket(entries)).toEqual(ticket([]));
  });

  test.each([
    [10, false, "refunded", ["a admittedButRefunded"]],
    [11, false, "ok", ["a admittedButRefunded"]],
    [11, true, "ok", []],
  ])("scanned at 10, closed at %i, known as used %s: %s", (minute, known, result, conflicts) => {
    const closure = { closedAs: "refunded", closedAt: at(minute), closedAfterUse: known };
    const held = ticket([admission("a", 10)], closure);
    expect([held.status, results(held).a, kinds(held)]).toEqual(["refunded", result, conflicts]);
  });
});

test("undo is for ten minutes, and a former member's at any time", () => {
  const [own, former] = ticket([
    admission("a", 0),
    admission("b", 0, { afterRemoval: true }),
  ]).admissions;
  expect([10, 11].map((minute) => isInUndoWindow(own, at(minute)))).toEqual([true, false]);
  expect(isInUndoWindow(former, at(600))).toBe(true);
});

test("an entry survives packing, and its signature covers all that its author wrote", () => {
  const changes = fc.record(
    {
      id: fc.string(),
      kind: fc.constantFrom("out", "undo"),
      code: fc.string({ minLength: 5 }),
      madeAt: fc.constant(at(1)),
      deviceId: fc.string(),
      doorName: fc.string(),
      userId: fc.string(),
      manual: fc.constant(true),
      refusal: fc.constant("used"),
      undoes: fc.string(),
    },
    { requiredKeys: [] }
  );
  const plain = admission("the first", 0);
  const property = fc.property(
    changes,
    fc.boolean(),
    fc.boolean(),
    (change, afterRemoval, unverified) => {
      const changed = { ...plain, ...change, afterRemoval, unverified };
      expect(unpackEntry(packEntry(changed))).toEqual(changed);
      expect(signEntry("key", changed) === signEntry("key", plain)).toBe(
        Object.keys(change).length === 0
      );
    }
  );
  fc.assert(property, { seed: 1 });
  expect(signEntry("key", plain)).not.toBe(signEntry("another", plain));
});
