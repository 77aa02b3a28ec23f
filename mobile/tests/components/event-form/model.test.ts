import { eventFormSchema } from "@/components/event-form/schema";
import { blankValues, copyOf, type EventValues, valuesOf } from "@/components/event-form/values";
import { toVersion } from "@/components/event-form/version";
import { festival, ticketType } from "../../support/festival";

jest.mock("expo-crypto", () => require("node:crypto"));

function problems(values: EventValues, original = festival()) {
  const issues = eventFormSchema(original).safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path.join("."), message]));
}

function edited(change: (values: EventValues) => void, event = festival()) {
  const values = valuesOf(event);
  change(values);
  return values;
}

const read = (values: EventValues) => eventFormSchema(null).parse(values);

test.each([
  ["8,50", "EUR", 850],
  ["8.5", "EUR", 850],
  ["19.99", " eur ", 1999],
  ["2,500.00", "EUR", 250000],
  ["2,500", "JPY", 2500],
  ["1.25", "KWD", 1250],
])("%s %s is %d, also when saved, reopened and saved", (price, currency, priceMinor) => {
  const typed = edited((values) => {
    values.currency = currency;
    values.ticketTypes.forEach((type) => (type.waves[0].price = price));
  });
  const [saved] = read(typed).ticketTypes[0].waves;
  const reopened = festival({
    currency: saved.currency,
    ticketTypes: [ticketType("Entry", { waves: [saved as never] })],
  });
  expect(saved.priceMinor).toBe(priceMinor);
  expect(read(valuesOf(reopened)).ticketTypes[0].waves[0].priceMinor).toBe(priceMinor);
});

test.each(["1000", " 1,000", "1.000", "1 000"])("a capacity of %j is a thousand", (capacity) => {
  const values = edited((values) => (values.ticketTypes[0].capacity = capacity));
  expect(read(values).ticketTypes[0].capacity).toBe(1000);
});

test("every wrong field has its own message at once", () => {
  const values = edited((values) => {
    const [type] = values.ticketTypes;
    Object.assign(values, { title: " ", endsAt: values.startsAt, currency: "euro" });
    Object.assign(type, { name: "", capacity: "1.5" });
    type.waves = [
      { id: "a", price: "-1", endsAt: "", quantityLimit: "" },
      { id: "b", price: "", endsAt: "", quantityLimit: "0" },
    ];
  });
  expect(problems(values)).toEqual({
    title: "Enter a title",
    endsAt: "The end must be after the start",
    currency: expect.stringContaining("three-letter"),
    "ticketTypes.0.name": "Name this ticket type",
    "ticketTypes.0.capacity": "Enter a whole number",
    "ticketTypes.0.waves.0.price": "A price cannot be negative",
    "ticketTypes.0.waves.0.endsAt": expect.stringContaining("never starts"),
    "ticketTypes.0.waves.1.price": "Enter a price, or 0 for free",
    "ticketTypes.0.waves.1.quantityLimit": "Enter 1 or more",
  });
});

test("a capacity cannot fall below sold, but may stay there after invitations", () => {
  const event = festival({ ticketTypes: [ticketType("Entry", { capacity: 10, sold: 12 })] });
  const lowered = edited((values) => (values.ticketTypes[0].capacity = "9"), event);
  expect(problems(lowered, event)).toEqual({ "ticketTypes.0.capacity": "12 are already sold" });
  expect(problems(valuesOf(event), event)).toEqual({});
});

test("an endless wave that came through the API blocks no other change", () => {
  const [wave] = ticketType("Entry").waves;
  const waves = [wave, { ...wave, id: "second", order: 1 }];
  const event = festival({ ticketTypes: [ticketType("Entry", { waves })] });
  expect(problems({ ...valuesOf(event), title: "Renamed" }, event)).toEqual({});
  const third = { id: "third", price: "1", endsAt: "", quantityLimit: "" };
  const longer = edited((values) => values.ticketTypes[0].waves.push(third), event);
  expect(Object.keys(problems(longer, event))).toEqual(["ticketTypes.0.waves.1.endsAt"]);
});

test("times are the wall clock of the event's zone", () => {
  expect(valuesOf(festival()).startsAt).toBe("2027-07-09T14:00");
  const inTokyo = edited((values) => (values.timezone = "Asia/Tokyo"));
  expect(read(inTokyo).startsAt).toBe("2027-07-09T05:00:00.000Z");
  expect(blankValues("2027-07-09T23:30:00Z", "America/Los_Angeles", "USD")).toMatchObject({
    startsAt: "2027-07-09T19:00",
    endsAt: "2027-07-09T23:00",
  });
});

test("a time that the clocks skip is refused, and one that repeats is kept as it was", () => {
  const skipped = edited((values) => (values.startsAt = "2027-03-28T02:30"));
  expect(problems(skipped)).toEqual({ startsAt: expect.stringContaining("clocks skip") });
  const event = festival({ endsAt: "2027-10-31T01:30:15.000Z" });
  expect(eventFormSchema(event).parse(valuesOf(event)).endsAt).toBe(event.endsAt);
});

test("a copy keeps no date and no id of its source", () => {
  const [wave] = ticketType("Friday").waves;
  const waves = [{ ...wave, endsAt: "2027-07-01T00:00:00.000Z" }];
  const source = festival({
    ticketTypes: [ticketType("Friday", { validDates: ["2027-07-09"], waves })],
  });
  const copy = copyOf(source);
  expect(copy).toMatchObject({ title: source.title, copiedFromId: source.id, startsAt: "" });
  expect(JSON.stringify(copy)).not.toMatch(/2027-|"id":"Friday/);
  expect(Object.keys(problems(copy))).toEqual(["endsAt", "startsAt"]);
});

describe("door rules", () => {
  const rulesOf = (values: EventValues) =>
    toVersion(read(values), null).ticketTypes.map(({ admits, reentry, soldAtDoor }) => [
      admits,
      reentry,
      soldAtDoor,
    ]);
  const NEXT_YEAR = { startsAt: "2028-07-07T14:00", endsAt: "2028-07-10T02:00" };

  test("are carried through an edit and a copy", () => {
    const pass = ticketType("Pass", { admits: "daily", reentry: true, soldAtDoor: false });
    const event = festival({ ticketTypes: [festival().ticketTypes[0], pass] });
    const rules = [
      ["once", false, true],
      ["daily", true, false],
    ];
    expect(rulesOf(valuesOf(event))).toEqual(rules);
    expect(rulesOf({ ...copyOf(event), ...NEXT_YEAR })).toEqual(rules);
  });

  test("a type that comes to cover several days must say how often it admits", () => {
    const widened = edited(
      (values) => (values.ticketTypes[0].validDates = ["2027-07-09", "2027-07-10"])
    );
    expect(problems(widened)).toEqual({
      "ticketTypes.0.admits": "Choose how often this ticket admits",
    });
  });

  test("a type that becomes free is no longer sold at the door, unless that was chosen", () => {
    const free = edited((values) =>
      values.ticketTypes.forEach((type) => (type.waves[0].price = "0"))
    );
    free.ticketTypes[1].soldAtDoor = true;
    expect(rulesOf(free).map((rules) => rules[2])).toEqual([false, true]);
  });
});
