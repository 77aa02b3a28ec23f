import { eventDays } from "@event-organizer/core";

const schedule = {
  startsAt: "2027-07-09T12:00:00.000Z",
  endsAt: "2027-07-12T00:00:00.000Z",
  timezone: "Europe/Berlin",
};

export const berlin = (dayAndTime: string) => new Date(`2027-07-${dayAndTime}+02:00`).toISOString();

/** A festival from Friday 9 July, as the phone `here` knows it. */
export function sceneAt(dayAndTime: string, state = {}) {
  return {
    now: berlin(dayAndTime),
    event: {
      ...schedule,
      days: eventDays(schedule),
      ticketTypes: [
        { id: "pass", name: "Pass", validDates: [] },
        { id: "sunday", name: "Sunday", validDates: ["2027-07-11"] },
        { id: "weekend", name: "Weekend", validDates: [], admits: "daily", reentry: true },
        { id: "daily", name: "Daily", validDates: [], admits: "daily", reentry: false },
      ],
    },
    state: {
      deviceId: "here",
      deviceName: null,
      link: "online",
      open: {
        ready: true,
        listTime: berlin("09T21:04:00"),
        members: [{ userId: "kim", displayName: "Kim" }],
        doors: [{ deviceId: "north", name: "North gate" }],
      },
      ...state,
    },
  };
}

export function ticketWith(changes = {}) {
  return {
    guestName: "Özge Müller",
    ticketTypeId: "pass",
    status: "valid",
    admissions: [],
    exits: [],
    amountPaidMinor: 2000,
    paid: true,
    currency: "EUR",
    ...changes,
  };
}

export function passageAt(dayAndTime: string, changes = {}) {
  const [scannedAt, madeAt] = [berlin(dayAndTime), berlin(dayAndTime)];
  const door = { deviceId: "north", doorName: null, userId: "kim" };
  return {
    id: dayAndTime,
    direction: "in",
    scannedAt,
    madeAt,
    undoneAt: null,
    ...door,
    ...changes,
  };
}
