import { bannerForAll, splitOrder } from "@/utils/order";
import { passageAt, sceneAt, ticketWith } from "../support/scene";

const verdict = (result, changes = {}) => ({
  kind: "verdict",
  result,
  ticket: ticketWith(changes),
});

test("only the tickets that would be green now are waiting", () => {
  const tickets = [
    ticketWith({ id: "in", status: "used", admissions: [passageAt("09T21:00:00")] }),
    ticketWith({ id: "waiting" }),
    ticketWith({ id: "sunday", ticketTypeId: "sunday" }),
    ticketWith({ id: "refunded", status: "refunded" }),
    ticketWith({ id: "replaced", status: "void" }),
  ];
  expect(splitOrder(tickets, sceneAt("09T22:00:00"))).toMatchObject({
    waiting: [{ id: "waiting" }],
    inside: [{ id: "in" }],
  });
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
    detail: "1 of these 2 admitted · This ticket no longer admits",
  });
  expect(bannerForAll([pass, { kind: "notSaved", reason: "" }], scene).signal).toBe("none");
});
