import fc from "fast-check";
import { expect, test } from "vitest";
import { admissionBefore, countedDay, HOUR, judgePassages, toInstant, verdictFor } from "../src";
import { entry, ticketOf, undoOf } from "./entries";
import { berlin, CLUB, festival } from "./events";

const july = (dayAndTime: string) => berlin(`2027-07-${dayAndTime}`);

/** Takes steps such as "in 09T20:00", and gives each one's day with "!" for a repeat. */
function judged(type: string, steps: string[], more = []) {
  const entries = steps.map((step, index) => {
    const [kind, time] = step.split(" ");
    return entry(String(index), kind, july(time));
  });
  const { passages } = judgePassages(ticketOf(type, [...entries, ...more]), festival);
  return passages.map(({ day, isRepeat }) => day.slice(-2) + (isRepeat ? "!" : "")).join(" ");
}

test.each([
  ["pass", ["in 09T20:00", "in 10T01:30", "in 10T06:00", "in 11T12:00"], "09 09! 10 11"],
  ["pass", ["in 09T20:00", "out 09T21:00", "in 09T22:00"], "09 09 09!"],
  [
    "pass, in and out",
    ["in 09T20:00", "out 09T21:00", "in 09T22:00", "in 09T23:00"],
    "09 09 09 09!",
  ],
  ["pass, in and out", ["in 09T20:00", "out 10T07:00", "in 10T08:00"], "09 09 10"],
  ["pass, in and out", ["out 09T19:00", "in 09T20:00", "in 09T21:00"], "09 09 09!"],
  ["any day", ["in 09T20:00", "in 10T20:00"], "09 10!"],
  ["any day, in and out", ["in 09T20:00", "out 09T21:00", "in 10T01:00"], "09 09 09"],
  ["any day, in and out", ["in 09T20:00", "out 09T21:00", "in 10T20:00"], "09 09 10!"],
  ["sunday", ["in 11T01:00"], "11"],
  ["sunday", ["in 10T01:00"], "10"],
])("%s: %j is %s", (type, steps, expected) => {
  expect(judged(type, steps)).toBe(expected);
});

test("an exit that is undone lets no one back in", () => {
  const steps = ["in 09T20:00", "out 09T21:00", "in 09T22:00"];
  expect(judged("pass, in and out", steps, [undoOf("1", july("09T21:05"))])).toBe("09 09 09!");
});

test("a refusal names the admission by which the guest last came in", () => {
  const steps = ["in 09T20:00", "in 10T20:00", "out 10T21:00", "in 10T22:00", "in 10T22:30"];
  const entries = steps.map((step) => entry(step, step.split(" ")[0], july(step.split(" ")[1])));
  const before = (type, time) => admissionBefore(ticketOf(type, entries), festival, july(time)).id;
  expect(before("pass, in and out", "10T23:00")).toBe("in 10T22:00");
  expect(before("pass", "10T23:00")).toBe("in 10T20:00");
  expect(before("any day", "10T23:00")).toBe("in 09T20:00");
});

test("the day that is counted keeps its night, and a one-day event has none", () => {
  const times = ["08T23:00", "09T12:00", "10T05:59", "10T06:00", "12T04:00"];
  expect(times.map((time) => countedDay(festival, july(time))?.slice(-2) ?? null)).toEqual([
    null,
    "09",
    "09",
    "10",
    null,
  ]);
  expect(countedDay({ days: festival.days.slice(0, 1) }, CLUB.startsAt)).toBeNull();
});

const types = fc.constantFrom(...festival.ticketTypes.map(({ id }) => id));
const hourOf = (hour: number) => toInstant(Date.parse(july("09T00:00")) + hour * HOUR);

test("entries settle alike in any order of arrival", () => {
  const drawn = fc.array(
    fc.tuple(fc.constantFrom("in", "in", "out", "undo"), fc.nat(80), fc.nat(8))
  );
  const logs = drawn.map((items) =>
    items.map(([kind, hour, target], index) =>
      entry(String(index), kind, hourOf(hour), { undoes: kind === "undo" ? String(target) : null })
    )
  );
  const orders = logs.chain((log) =>
    fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length }))
  );
  const property = fc.property(types, orders, (type, [log, shuffled]) => {
    const [one, other] = [ticketOf(type, log), ticketOf(type, shuffled)];
    expect(other).toEqual(one);
    expect(judgePassages(other, festival)).toEqual(judgePassages(one, festival));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("one door never gives two greens for a ticket and day without an exit between them", () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom("in", "in", "out"), fc.integer({ min: 1, max: 9 })),
    {
      minLength: 5,
      maxLength: 30,
    }
  );
  const property = fc.property(types, steps, (type, drawn) => {
    const entries = [];
    let [hour, dayInside] = [0, null];
    for (const [direction, pause] of drawn) {
      const at = hourOf((hour += pause));
      if (verdictFor(ticketOf(type, entries), festival, at, { direction }) !== "ok") continue;
      entries.push(entry(at, direction, at));
      const { day, isRepeat } = judgePassages(ticketOf(type, entries), festival).passages.at(-1);
      expect(isRepeat).toBe(false);
      if (direction === "in") expect(day).not.toBe(dayInside);
      dayInside = direction === "in" ? day : null;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
