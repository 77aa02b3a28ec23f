import { MINUTE } from "@event-organizer/core";
import { expect, test } from "vitest";
import { buyTickets, FEST } from "../../server/tests/support/builders";
import { bodyOf } from "../../server/tests/support/caller";
import { berlin, startNight } from "./support/night";

const july = (dayAndTime) => berlin(`2027-07-${dayAndTime}`);
const OUT = { direction: "out" };

async function startFestival() {
  const { waves } = FEST.ticketTypes[0];
  const ticketTypes = [
    { id: "Pass", admits: "daily", reentry: true },
    { id: "Any day" },
    { id: "Saturday", validDates: ["2027-07-10"] },
  ].map((type) => ({ ...type, name: type.id, capacity: 5000, waves }));
  const night = await startNight({
    now: july("09T20:00"),
    event: { ...FEST, ticketTypes },
    buyers: 0,
  });
  const buyers = ticketTypes.map(({ id }) => ({ name: id, ticketTypeId: id }));
  const [pass, anyDay, saturday] = await buyTickets(night.server, night.event, buyers);
  const change = (changes) =>
    bodyOf(
      night.owner.patch(night.path, {
        ticketTypes: ticketTypes.with(0, { ...ticketTypes[0], ...changes }),
      })
    );
  return { ...night, pass, anyDay, saturday, change };
}

async function figures(phone, event) {
  // A scan or a call would read the state again; here only the clock has moved.
  await phone.door.markConflictsSeen(event.id);
  const { today, inside } = (await phone.state()).open;
  const { guests } = await phone.door.searchGuests(event.id, { query: "", filter: "checkedIn" });
  return [`${today.admitted}/${today.valid}`, inside, guests.map(({ name }) => name)];
}

test("the counter and the filters count the day", async () => {
  const { server, event, pass, anyDay, saturday, phone } = await startFestival();
  const a = await phone();
  for (const ticket of [pass, anyDay]) await a.verdict(event, ticket);
  expect(await figures(a, event)).toEqual(["2/2", 2, ["Any day", "Pass"]]);
  server.clock.set(july("10T01:30"));
  await a.verdict(event, pass, OUT);
  expect(await figures(a, event)).toEqual(["2/2", 1, ["Any day", "Pass"]]);

  server.clock.set(july("10T12:00"));
  expect(await figures(a, event)).toEqual(["0/2", 0, ["Any day"]]);
  const verdicts = [pass, pass, anyDay, saturday].map((ticket) => a.verdict(event, ticket));
  expect(await Promise.all(verdicts)).toEqual(["ok", "used", "used", "ok"]);
  expect(await figures(a, event)).toEqual(["2/2", 2, ["Any day", "Pass", "Saturday"]]);
  expect(Object.values((await a.state()).open.admittedByDevice)).toEqual([2]);
});

test("in, out and in again within one millisecond keep their order, also on the server", async () => {
  const { event, pass, phone } = await startFestival();
  const [a, b] = [await phone(), await phone()];
  for (let round = 0; round < 4; round++) {
    expect([await a.verdict(event, pass), await a.verdict(event, pass)]).toEqual(["ok", "used"]);
    await a.sync(event);
    await a.verdict(event, pass, OUT);
  }
  for (const door of [a, b]) await door.sync(event);
  expect([await b.conflicts(event), await b.verdict(event, pass)]).toEqual([[], "ok"]);
});

test("an entrance turns other types away without using them up, after a restart too", async () => {
  const { event, pass, anyDay, phone } = await startFestival();
  const a = await phone();
  await a.door.limitEntrance(event.id, ["Pass"]);
  await a.restart(event);
  expect([await a.verdict(event, anyDay), await a.verdict(event, pass)]).toEqual([
    "wrongDoor",
    "ok",
  ]);
  await a.door.limitEntrance(event.id, null);
  expect(await a.verdict(event, anyDay)).toBe("ok");
});

test("a change of the rule in mid-event settles everything anew", async () => {
  const { server, event, change, phone } = await startFestival();
  const buyers = Array.from({ length: 1100 }, (_, index) => ({ name: `Guest ${index}` }));
  const passes = await buyTickets(server, event, buyers);
  const a = await phone();
  for (const day of ["09", "10"]) {
    server.clock.set(july(`${day}T20:00`));
    for (const pass of passes) await a.verdict(event, pass);
  }
  server.clock.advance(MINUTE);
  const counts = async () => {
    await a.sync(event);
    const { conflicts, today } = (await a.state()).open;
    return [conflicts, today.admitted];
  };
  expect(await counts()).toEqual([0, 1100]);
  await change({ admits: "once" });
  expect(await counts()).toEqual([1100, 1100]);
  await change({ admits: "daily" });
  expect(await counts()).toEqual([0, 1100]);
});
