import { mergeVersions, needsSecondLook } from "@/components/event-form/merge";
import { type Version, versionOf } from "@/components/event-form/version";
import { festival } from "../../support/festival";

type Change = (version: Version) => unknown;

function sidesOf(...changes: Change[]) {
  const [base, mine, theirs] = [() => {}, ...changes].map((change) => {
    const version = versionOf(festival());
    change(version);
    return version;
  });
  return { base, mine, theirs };
}

const price =
  (index: number, priceMinor: number): Change =>
  ({ ticketTypes }) =>
    (ticketTypes[index].waves[0].priceMinor = priceMinor);
const add =
  (name: string): Change =>
  ({ ticketTypes }) =>
    ticketTypes.push({ ...ticketTypes[0], id: name, name });
const removePass: Change = ({ ticketTypes }) => ticketTypes.pop();
const set =
  (fields: Partial<Version>): Change =>
  (version) =>
    Object.assign(version, fields);
const offer = ({ ticketTypes }: Version) =>
  ticketTypes.map(({ name, waves }) => `${name} ${waves[0].priceMinor}`).join(", ");

test.each([
  ["prices of different types", price(0, 1), price(1, 2), "Friday 1, Pass 2"],
  ["the same change", price(0, 1), price(0, 1), "Friday 1, Pass 2000"],
  ["two new types", add("Mine"), add("Theirs"), "Friday 2000, Pass 2000, Theirs 2000, Mine 2000"],
  ["a removal and a price", removePass, price(0, 2), "Friday 2"],
  ["a price and a removal", price(0, 1), removePass, "Friday 1"],
  [
    "a name and a price of one type",
    ({ ticketTypes }) => (ticketTypes[0].name = "Fri"),
    price(0, 2),
    "Fri 2, Pass 2000",
  ],
])("%s are both kept", (_, mine, theirs, expected) => {
  const sides = sidesOf(mine, theirs);
  const { version, collisions } = mergeVersions(sides, "mine");
  expect([offer(version), collisions, needsSecondLook(sides)]).toEqual([expected, [], false]);
});

test.each([
  ["the prices of Pass", price(1, 1), price(1, 2), "Friday 2000, Pass 1", "Friday 2000, Pass 2"],
  ["whether there is Pass", removePass, price(1, 2), "Friday 2000", "Friday 2000, Pass 2"],
  ["whether there is Pass", price(1, 1), removePass, "Friday 2000, Pass 1", "Friday 2000"],
])("a collision over %s is named, and goes to either side", (name, mine, theirs, ...offers) => {
  const merges = (["mine", "theirs"] as const).map((side) =>
    mergeVersions(sidesOf(mine, theirs), side)
  );
  expect(merges.map(({ version }) => offer(version))).toEqual(offers);
  expect(merges[0].collisions).toEqual([name]);
});

test("one editor's start is never paired with the other's end", () => {
  const sides = sidesOf(
    set({ startsAt: "2027-07-11T12:00:00.000Z" }),
    set({ endsAt: "2027-07-10T12:00:00.000Z" })
  );
  const { version, collisions } = mergeVersions(sides, "mine");
  expect([version, collisions]).toEqual([sides.mine, ["the dates"]]);
});

test.each([
  [true, set({ startsAt: "2027-07-09T13:00:00.000Z" }), price(0, 1)],
  [true, price(0, 1), set({ currency: "JPY" })],
  [true, set({ title: "Mine" }), set({ status: "cancelled" })],
  [false, set({ startsAt: "2027-07-09T13:00:00.000Z" }), set({ venue: "Theirs" })],
])("changes that may not fit need a second look: %s", (expected, mine, theirs) => {
  expect(needsSecondLook(sidesOf(mine, theirs))).toBe(expected);
});
