import { describe, expect, test } from "vitest";
import {
  describeIssues,
  eventInputSchema,
  guestInputSchema,
  packTicket,
  settleTicket,
  ticketRowSchema,
  unpackTicket,
  uploadSchema,
} from "../src";
import { entry } from "./entries";
import { CLUB } from "./events";

const wave = { priceMinor: 2000, currency: "EUR" };
const type = { name: "Entry", capacity: 5, waves: [wave] };
const event = { ...CLUB, title: "Club", venue: "", status: "draft", ticketTypes: [type] };

describe("an event", () => {
  test.each(["22:00+02:00", "22:00:00+0200", "22:00:00.000000+02", "20:00Z", "16:30-0330"])(
    "may start at %s",
    (time) => {
      const startsAt = `2027-06-11T${time}`;
      expect(eventInputSchema.parse({ ...event, startsAt }).startsAt).toBe(CLUB.startsAt);
    }
  );

  test("is cleaned as it is read", () => {
    const typed = { ...event, title: " Club ", startsAt: "2027-06-11T22:00:00+02:00" };
    expect(eventInputSchema.parse(typed)).toMatchObject({ title: "Club", startsAt: CLUB.startsAt });
  });

  test.each([
    [{ title: " " }, "title: Enter a title"],
    [{ title: "x".repeat(121) }, "title: Use at most 120 characters"],
    [{ title: "a\0b" }, "title: Remove the unreadable character"],
    [{ endsAt: CLUB.startsAt }, "endsAt: The end must be after the start"],
    [{ endsAt: "2029-01-01T00:00:00Z" }, "endsAt: An event lasts at most 366 days"],
    [{ endsAt: "tomorrow" }, "endsAt: Choose a date and time"],
    [{ endsAt: "2027-02-30T00:00:00Z" }, "endsAt: Choose a date and time"],
    [{ timezone: "Mars/Olympus" }, "timezone: Choose a time zone, such as Europe/Berlin"],
    [{ ticketTypes: [] }, "ticketTypes: Add a ticket type"],
    [{ ticketTypes: [{ ...type, capacity: 0 }] }, "ticketTypes.0.capacity: Enter 1 or more"],
    [
      { ticketTypes: [{ ...type, validDates: ["2027-06-12"] }] },
      "ticketTypes.0.validDates: Entry: 2027-06-12 is not a day of the event",
    ],
    [
      { ticketTypes: [{ ...type, waves: [wave, { ...wave, currency: "usd" }] }] },
      "ticketTypes.0.waves.1.currency: An event has one currency",
    ],
  ])("with %j is refused", (change, message) => {
    expect(describeIssues(eventInputSchema.safeParse({ ...event, ...change }).error)).toBe(message);
  });
});

test("a guest's contacts are read as people type them", () => {
  const typed = { name: " Ana ", email: " Ana@Example.COM ", phone: "", telegramHandle: "@ana_v" };
  expect(guestInputSchema.parse(typed)).toEqual({
    name: "Ana",
    email: "ana@example.com",
    phone: null,
    telegramHandle: "ana_v",
  });
});

test("a malformed scan is kept under its id, beside the good ones", () => {
  const scan = { id: "a", ticketCode: "x", scannedAt: CLUB.startsAt, result: "ok", manual: false };
  const scans = [{ ...scan, id: "b", scannedAt: "late" }, null, scan];
  expect(uploadSchema.parse({ deviceId: "door", scans }).scans).toMatchObject([
    { malformed: true, id: "b" },
    { malformed: true, id: null },
    scan,
  ]);
});

test("the compact row loses nothing", () => {
  const entries = [entry("scan", "in", CLUB.startsAt)];
  const ticket = {
    id: "ticket",
    eventId: "event",
    ticketTypeId: "type",
    guestId: "guest",
    code: "code",
    source: "exchange",
    amountPaidMinor: 850,
    currency: "EUR",
    paymentRef: "payment",
    replacesTicketId: "old",
    issuedAt: "2027-06-01T00:00:00.000Z",
    guestName: "Ana",
    guestEmail: "ana@example.com",
    guestPhone: "+1",
    telegramLinked: false,
    paid: true,
    refundable: false,
    closedAt: CLUB.endsAt,
    closedAfterUse: true,
    cancelled: true,
    guestNote: "Plus one",
    saleConflict: { sellerId: "seller", kinds: ["soldPastCapacity"] },
    ...settleTicket("refunded", entries),
  };
  expect(unpackTicket(ticketRowSchema.parse(packTicket(ticket)), "event", entries)).toEqual(ticket);
});
