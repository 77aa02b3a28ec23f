import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  conflictsOf,
  mergeAdmissions,
  settleAdmission,
  settleTicket,
  undoableAdmissions,
} from "../src";

const at = (minute: number) => new Date(Date.UTC(2027, 5, 11, 21, minute)).toISOString();
const admission = (id: string, minute: number, rest = {}) => ({
  id,
  scannedAt: at(minute),
  deviceId: `door-${id}`,
  userId: `user-${id}`,
  manual: false,
  undoneAt: null,
  afterRemoval: false,
  ...rest,
});
const ticket = (admissions, rest = {}) => ({
  status: "valid",
  closedAt: null,
  closedAfterUse: false,
  admissions,
  ...rest,
});
const results = (held) => held.admissions.map((each) => settleAdmission(held, each));
const kinds = (held) => conflictsOf(held).map(({ kind, admission: { id } }) => `${id} ${kind}`);

describe("settling", () => {
  test("the earliest admission wins, and the other is a conflict", () => {
    const held = ticket([admission("a", 5), admission("b", 0)]);
    expect(settleTicket(held)).toEqual({
      status: "used",
      checkedInAt: at(0),
      checkedInBy: "user-b",
    });
    expect(results(held)).toEqual(["used", "ok"]);
    expect(kinds(held)).toEqual(["a admittedTwice"]);
  });

  test("a tie goes to the smaller id by code unit, not by locale", () => {
    expect(results(ticket([admission("a", 0), admission("B", 0)]))).toEqual(["used", "ok"]);
  });

  test("when the winner is undone the next one wins", () => {
    const held = ticket([admission("a", 0, { undoneAt: at(1) }), admission("b", 5)]);
    expect(settleTicket(held).checkedInBy).toBe("user-b");
    expect(settleAdmission(held, held.admissions[1])).toBe("ok");
    expect(kinds(held)).toEqual([]);
  });

  test("undoing the only admission makes the ticket valid again", () => {
    const held = ticket([admission("a", 0, { undoneAt: at(1) })], { status: "used" });
    expect(settleTicket(held)).toEqual({ status: "valid", checkedInAt: null, checkedInBy: null });
  });

  test.each([
    [10, false, "refunded", ["a admittedButRefunded"]],
    [11, false, "ok", ["a admittedButRefunded"]],
    [11, true, "ok", []],
  ])("scanned at 10, closed at %i, known as used %s: %s", (minute, known, result, conflicts) => {
    const closure = { status: "refunded", closedAt: at(minute), closedAfterUse: known };
    const held = ticket([admission("a", 10)], closure);
    expect(settleTicket(held).status).toBe("refunded");
    expect(results(held)).toEqual([result]);
    expect(kinds(held)).toEqual(conflicts);
  });
});

describe("merging", () => {
  test("the server's time wins for the same id, and the earlier undo stands", () => {
    const undos = [9, 7, 8].map((minute) => ({ scanId: "a", undoneAt: at(minute) }));
    expect(mergeAdmissions([admission("a", 1)], [admission("a", 3)], undos)).toEqual([
      admission("a", 1, { undoneAt: at(7) }),
    ]);
  });

  test("order and repeats make no difference", () => {
    const minute = fc.integer({ min: 0, max: 3 });
    const id = fc.constantFrom("a", "b", "c", "d", "e");
    const admissions = fc.uniqueArray(
      fc.tuple(id, minute).map(([name, time]) => admission(name, time)),
      { selector: (each) => each.id }
    );
    const undos = fc.array(fc.record({ scanId: id, undoneAt: minute.map(at) }));
    fc.assert(
      fc.property(admissions, undos, (scans, cancels) => {
        const atOnce = mergeAdmissions([], scans, cancels);
        let oneByOne = [];
        for (const scan of [...scans.toReversed(), ...scans]) {
          oneByOne = mergeAdmissions(oneByOne, [scan], cancels.toReversed());
        }
        expect(oneByOne).toEqual(atOnce);
      }),
      { seed: 1 }
    );
  });
});

test("undo is for the winner within ten minutes, and a former member's at any time", () => {
  const admissions = [
    admission("a", 0),
    admission("b", 5),
    admission("c", 6, { afterRemoval: true }),
  ];
  const undoable = (minute) => undoableAdmissions(admissions, at(minute)).map(({ id }) => id);
  expect(undoable(10)).toEqual(["a", "c"]);
  expect(undoable(11)).toEqual(["c"]);
});
