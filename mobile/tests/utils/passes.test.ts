import { bannerFor } from "@/utils/banner";
import { arrivalMark, cardMark } from "@/utils/guest-words";
import { passageAt, sceneAt, ticketWith } from "../support/scene";

/** Admissions and exits take turns, unless a time is null. */
function ticketOf(ticketTypeId, ...times) {
  const passages = times.flatMap((time, turn) =>
    time ? [passageAt(time, { direction: turn % 2 ? "out" : "in" })] : []
  );
  const going = (way) => passages.filter(({ direction }) => direction === way);
  return ticketWith({ ticketTypeId, status: "used", admissions: going("in"), exits: going("out") });
}
const [FRIDAY, LATER, SATURDAY] = ["09T20:14:00", "09T22:00:00", "10T15:00:00"];
const NIGHT = "10T01:30:00";

test.each([
  ["ok", ["weekend", FRIDAY], FRIDAY, ""],
  ["ok", ["weekend", FRIDAY, LATER, NIGHT], NIGHT, "Welcome back"],
  ["ok", ["daily", FRIDAY, null, SATURDAY], SATURDAY, "Welcome back · Last here Fri 9 Jul"],
  ["used", ["daily", FRIDAY], NIGHT, "Came in today at 20:14, North gate"],
  ["used", ["weekend", FRIDAY], NIGHT, "Came in today at 20:14, North gate · Not scanned out"],
  [
    "used",
    ["pass", FRIDAY, LATER],
    "09T23:00:00",
    "20:14 · North gate · Left at 22:00. No re-entry",
  ],
  ["used", ["pass", FRIDAY], SATURDAY, "Fri 9 Jul, 20:14 · North gate · Kim"],
])("%s for %j at %s says %j", (result, history, now, detail) => {
  const outcome = { kind: "verdict", result, direction: "in", ticket: ticketOf(...history) };
  expect(bannerFor(outcome, sceneAt(now)).detail).toBe(detail);
});

test.each([
  ["weekend", "Can come back in"],
  ["daily", "No re-entry"],
])("an exit on a %s ticket has its own colour, and says %s", (type, detail) => {
  const ticket = ticketOf(type, FRIDAY, LATER);
  const outcome = { kind: "verdict", result: "ok", direction: "out", ticket };
  expect(bannerFor(outcome, sceneAt(LATER))).toMatchObject({ signal: "out", word: "Out", detail });
});

test("the wrong entrance names the ticket's type and the door's", () => {
  const scene = sceneAt(FRIDAY);
  scene.state.open.entrance = ["weekend", "daily"];
  expect(
    bannerFor({ kind: "verdict", result: "wrongDoor", ticket: ticketWith() }, scene)
  ).toMatchObject({ signal: "red", detail: "Pass ticket. Only Weekend, Daily at this door" });
});

test.each([
  [["weekend", FRIDAY], NIGHT, "In", "Checked in"],
  [["weekend", FRIDAY, LATER], NIGHT, "Out", "Checked out"],
  [["weekend", FRIDAY], SATURDAY, undefined, "Not checked in today"],
  [["weekend", FRIDAY], "13T12:00:00", "In", "Checked in"],
  [["pass", FRIDAY], SATURDAY, "In", "Checked in"],
])("%j at %s is marked %s in a row, and %s on its card", (history, now, row, card) => {
  const [ticket, scene] = [ticketOf(...history), sceneAt(now)];
  expect([arrivalMark([ticket], scene)?.label, cardMark(ticket, scene).label]).toEqual([row, card]);
});
