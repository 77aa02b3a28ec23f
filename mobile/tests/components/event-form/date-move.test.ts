import { endAfterMove, followingTheMove } from "@/components/event-form/date-move";
import { copyOf, valuesOf } from "@/components/event-form/values";
import { festival } from "../../support/festival";

jest.mock("expo-crypto", () => require("node:crypto"));

const NOW = "2027-06-01T10:00:00Z";

/** The festival, whose Friday ticket has waves with these ends. */
function withWaves(...ends: string[]) {
  const values = valuesOf(festival());
  const [friday] = values.ticketTypes;
  friday.waves = ends.map((endsAt) => ({ ...friday.waves[0], endsAt }));
  return values;
}

function fridayAfter(values, now = NOW) {
  const [friday] = followingTheMove(values, now);
  return [...friday.validDates, ...friday.waves.map(({ endsAt }) => endsAt)];
}

test("a later start takes the end, the ticket days and the wave ends along, over a change of the clocks", () => {
  const values = withWaves("2027-07-01T12:00", "2027-07-09T14:00", "");
  const startsAt = "2027-11-05T15:00";
  const endsAt = endAfterMove(values, startsAt);
  expect(endsAt).toBe("2027-11-08T02:00");
  expect(fridayAfter({ ...values, startsAt, endsAt })).toEqual([
    "2027-11-05",
    "2027-10-28T13:00",
    "2027-11-05T15:00",
    "",
  ]);
});

test("a wave that lasted to the end follows the end", () => {
  const values = {
    ...withWaves("2027-07-01T12:00", "2027-07-12T02:00"),
    endsAt: "2027-07-13T02:00",
  };
  expect(fridayAfter(values)).toEqual(["2027-07-09", "2027-07-01T12:00", "2027-07-13T02:00"]);
});

test("an early price that is over does not come back, but the last price does", () => {
  const values = {
    ...withWaves("2027-07-01T12:00", "2027-07-09T14:00"),
    startsAt: "2027-08-09T14:00",
  };
  expect(fridayAfter(values, "2027-07-09T20:00:00Z")).toEqual([
    "2027-08-09",
    "2027-07-01T12:00",
    "2027-08-09T14:00",
  ]);
});

test("nothing is asked where nothing would move", () => {
  expect(followingTheMove(withWaves("2027-07-01T12:00"), NOW)).toBeNull();
  expect(followingTheMove({ ...withWaves(""), startsAt: "2027-07-09T16:00" }, NOW)).toBeNull();
  const copy = { ...copyOf(festival()), startsAt: "2028-07-07T14:00", endsAt: "2028-07-08T02:00" };
  expect(followingTheMove(copy, NOW)).toBeNull();
});
