import { describe, expect, test } from "vitest";
import { eventDates, eventDays, instantAt, isOver, venueClock, wallClock } from "../src";
import { berlin, CLUB, FEST, schedule } from "./events";

describe("event days", () => {
  test("a club night is one day that closes two hours after the end", () => {
    expect(eventDays(CLUB)).toEqual([
      {
        date: "2027-06-11",
        startsAt: "2027-06-10T22:00:00.000Z",
        endsAt: "2027-06-12T05:00:00.000Z",
      },
    ]);
  });

  test("a festival's days each take in their night", () => {
    expect(eventDays(FEST).map(({ date, endsAt }) => [date, endsAt])).toEqual([
      ["2027-07-09", berlin("2027-07-10T06:00")],
      ["2027-07-10", berlin("2027-07-11T06:00")],
      ["2027-07-11", berlin("2027-07-12T04:00")],
    ]);
  });

  test("a matinee's day lasts until midnight", () => {
    const [day] = eventDays(schedule("2027-06-11T14:00", "2027-06-11T16:00"));
    expect(day.endsAt).toBe(berlin("2027-06-12T00:00"));
  });

  test.each([
    ["2027-06-11T22:00", "2027-06-12T08:00", ["2027-06-11"]],
    ["2027-06-11T22:00", "2027-06-12T08:01", ["2027-06-11", "2027-06-12"]],
    ["2027-06-12T01:00", "2027-06-12T05:00", ["2027-06-12"]],
  ])("%s to %s has the dates %j", (from, to, dates) => {
    expect(eventDates(schedule(from, to))).toEqual(dates);
  });

  test("an event is upcoming until two hours after its end", () => {
    const overAt = (wall) => isOver(CLUB, Date.parse(berlin(wall)));
    expect(["2027-06-12T04:59", "2027-06-12T06:59", "2027-06-12T07:00"].map(overAt)).toEqual([
      false,
      false,
      true,
    ]);
  });
});

describe("time zones", () => {
  test.each([
    ["2027-03-28T02:30", "Europe/Berlin", "2027-03-28T01:30:00.000Z"],
    ["2027-10-31T02:30", "Europe/Berlin", "2027-10-31T00:30:00.000Z"],
    ["2027-10-31T06:00", "Europe/Berlin", "2027-10-31T05:00:00.000Z"],
    ["2027-09-05T00:00", "America/Santiago", "2027-09-05T04:00:00.000Z"],
    ["2027-06-11T00:00", "Asia/Kathmandu", "2027-06-10T18:15:00.000Z"],
    ["2027-06-11T00:00", "Pacific/Kiritimati", "2027-06-10T10:00:00.000Z"],
  ])("%s in %s is %s", (wall, zone, instant) => {
    expect(instantAt(wall, zone)).toBe(instant);
  });

  test("midnight is on the new date", () => {
    expect(wallClock("2027-06-11T22:00:00Z", "Europe/Berlin").format("D HH:mm")).toBe("12 00:00");
  });

  test("a phone that lacks the zone still shows the venue's time", () => {
    const event = { timezone: "Europe/Not_On_This_Phone", days: eventDays(CLUB) };
    expect(venueClock(event, berlin("2027-06-12T00:30")).format("HH:mm")).toBe("00:30");
  });
});
