import { eventDays, instantAt } from "../src";

export const berlin = (wall: string) => instantAt(wall, "Europe/Berlin");

export function schedule(from: string, to: string, timezone = "Europe/Berlin") {
  return { startsAt: instantAt(from, timezone), endsAt: instantAt(to, timezone), timezone };
}

export const CLUB = schedule("2027-06-11T22:00", "2027-06-12T05:00");
export const FEST = schedule("2027-07-09T14:00", "2027-07-12T02:00");

export const festival = {
  days: eventDays(FEST),
  ticketTypes: [
    { id: "friday", validDates: ["2027-07-09"] },
    { id: "sunday", validDates: ["2027-07-11"] },
    { id: "pass", validDates: [] },
  ],
};
