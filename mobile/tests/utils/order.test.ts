import { bannerForAll, splitOrder } from "@/utils/order";
import { passageAt, sceneAt, ticketWith } from "../support/scene";

const verdict = (result, changes = {}) => ({
  kind: "verdict",
  result,
  ticket: ticketWith(changes),
});

const came = { status: "used", admissions: [passageAt("09T20:00:00")] };
const left = { ...came, exits: [passageAt("09T21:00:00", { direction: "out" })] };
const ORDER = Object.entries({
  in: came,
  waiting: {},
  gone: left,
  "back soon": { ...left, ticketTypeId: "weekend" },
  sunday: { ticketTypeId: "sunday" },
  refunded: { status: "refunded" },
  replaced: { status: "void" },
}).map(([id, changes]) => ticketWith({ id, ...changes }));

test.each([
  ["09T22:00:00", "in", null, ["waiting", "back soon"], "1 of 4"],
  ["09T22:00:00", "in", ["weekend"], ["back soon"], "0 of 1"],
  ["09T22:00:00", "out", ["weekend"], ["in"], "1 of 4"],
  ["10T15:00:00", "in", null, ["waiting", "back soon"], "0 of 2"],
])("on %s, going %s through %j, %j are next", (now, direction, entrance, ids, count) => {
  const { next, inside, total } = splitOrder(ORDER, sceneAt(now), { direction, entrance });
  expect([next.map(({ id }) => id), `${inside} of ${total}`]).toEqual([ids, count]);
});

test("several at once are green only if each is, and name their types", () => {
  const scene = sceneAt("11T18:00:00");
  const [pass, sunday] = [verdict("ok"), verdict("ok", { ticketTypeId: "sunday" })];
  expect(bannerForAll([pass, pass], scene)).toMatchObject({ word: "2 valid", type: "Pass" });
  expect(bannerForAll([pass, sunday, pass], scene)).toMatchObject({
    signal: "green",
    type: "2 × Pass, 1 × Sunday",
  });
  expect(bannerForAll([pass, verdict("refunded", { status: "refunded" })], scene)).toMatchObject({
    signal: "red",
    detail: "1 of these 2 went through · This ticket no longer admits",
  });
  expect(bannerForAll([pass, { kind: "notSaved", reason: "" }], scene).signal).toBe("none");
});
