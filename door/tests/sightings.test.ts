import { expect, test } from "vitest";
import { createSightingFilter } from "../src";

const held = (code, from, to) =>
  Array.from({ length: (to - from) * 30 }, (_, frame) => [code, from * 1000 + frame * 33]);

function counted(reports) {
  const isNew = createSightingFilter();
  return reports.filter(([code, time]) => isNew(code, time));
}

test("a held code counts once, another at once, and the first again after a pause", () => {
  expect(counted([...held("X", 0, 4), ...held("Y", 4, 5), ...held("X", 10, 11)])).toEqual([
    ["X", 0],
    ["Y", 4000],
    ["X", 10_000],
  ]);
});

test("two codes in view together count once each", () => {
  const reports = held("X", 0, 5).map(([, time], frame) => [frame % 2 ? "X" : "Y", time]);
  expect(counted(reports).map(([code]) => code)).toEqual(["Y", "X"]);
});
