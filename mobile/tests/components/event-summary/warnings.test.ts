import { warningsAbout } from "@/components/event-summary/warnings";
import { festival, ticketType } from "../../support/festival";

const NOW = "2027-06-01T10:00:00.000Z";
const on = (day: string) => `2027-${day}T10:00:00.000Z`;

function withWaves(...limits: object[]) {
  const [wave] = ticketType("Entry").waves;
  const waves = limits.map((limit, index) => ({ ...wave, id: String(index), ...limit }));
  return festival({ ticketTypes: [ticketType("Entry", { waves })] });
}

test.each([
  [[{ endsAt: on("07-01") }, { endsAt: on("06-20") }, {}], /wave 2 of Entry can never open/],
  [[{ quantityLimit: 100 }, {}], /wave 2 of Entry can never open/],
  [[{ quantityLimit: 60 }, { quantityLimit: 40 }, {}], /wave 3 of Entry can never open/],
  [[{ endsAt: on("08-01") }, {}], /wave 2 of Entry can never open/],
  [[{ endsAt: on("05-01") }, {}], /wave 1 of Entry can never open: its end is in the past/],
  [[{ endsAt: on("07-01") }], /^Entry cannot be sold after Thu 1 Jul 2027, 12:00/],
])("the waves %j get a warning", (waves, warning) => {
  expect(warningsAbout(withWaves(...waves), null, NOW)).toEqual([expect.stringMatching(warning)]);
});

test.each([
  [[{ quantityLimit: 99 }, {}]],
  [[{ endsAt: on("07-01"), quantityLimit: 10 }, { endsAt: on("06-20") }, {}]],
  [[{ endsAt: on("07-01"), quantityLimit: 100 }, {}]],
  [[{ endsAt: festival().startsAt }]],
])("the waves %j get none", (waves) => {
  expect(warningsAbout(withWaves(...waves), null, NOW)).toEqual([]);
});

test("the past is news only where it has not been published", () => {
  const event = withWaves({ endsAt: on("05-01") }, {});
  expect(warningsAbout(event, event, on("07-10"))).toEqual([]);
  expect(warningsAbout(event, event, on("08-01"))).toEqual([]);
  expect(warningsAbout(event, { ...event, status: "draft" }, on("07-10"))[0]).toBe(
    "The start is in the past."
  );
  expect(warningsAbout(event, null, on("08-01"))).toEqual(["The event is in the past."]);
});
