import { eventDays, instantAt } from "../src";

export const berlin = (wall: string) => instantAt(wall, "Europe/Berlin");

export function schedule(from: string, to: string, timezone = "Europe/Berlin") {
  return { startsAt: instantAt(from, timezone), endsAt: instantAt(to, timezone), timezone };
}

export const CLUB = schedule("2027-06-11T22:00", "2027-06-12T05:00");
export const FEST = schedule("2027-07-09T14:00", "2027-07-12T02:00");

const once = { validDates: [], admits: "once", reentry: false };

export const festival = {
  status: "published",
  timezone: FEST.timezone,
  days: eventDays(FEST),
  ticketTypes: [
    { ...once, id: "friday", validDates: ["2027-07-09"] },
    { ...once, id: "sunday", validDates: ["2027-07-11"] },
    { ...once, id: "any day" },
    { ...once, id: "any day, in and out", reentry: true },
    { ...once, id: "pass", admits: "daily" },
    { ...once, id: "pass, in and out", admits: "daily", reentry: true },
  ],
};
