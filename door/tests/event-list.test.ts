import { expect, test } from "vitest";
import { createEvent } from "../../server/tests/support/builders";
import { bodyOf } from "../../server/tests/support/caller";
import { startNight } from "./support/night";

test("an abridged listing updates a huge event and leaves its days and types", async () => {
  const waves = Array(20).fill({ priceMinor: 2000, currency: "EUR" });
  const ticketTypes = Array(100).fill({ name: "Entry", capacity: 5, waves });
  const { owner, event, path, tickets, phone } = await startNight({ event: { ticketTypes } });
  const a = await phone();
  await bodyOf(owner.patch(path, { title: "Renamed" }));
  await a.door.refreshEvents();
  const [held] = (await a.state()).events;
  expect(held).toMatchObject({ title: "Renamed", abridged: false, days: event.days });
  expect(held.ticketTypes).toHaveLength(100);
  expect(await a.verdict(event, tickets[0])).toBe("ok");
});

test("a verdict does not wait until a long list of events is stored", async () => {
  const { owner, event, tickets, phone } = await startNight();
  const a = await phone();
  for (let count = 0; count < 80; count++) await createEvent(owner);
  const storedEvents = a.sqlite.prepare("SELECT count(*) FROM events").pluck();
  let verdict;
  a.sqlite.function("scanNow", () => {
    verdict ??= Promise.resolve()
      .then(() => a.verdict(event, tickets[0]))
      .then((result) => ({ result, stored: storedEvents.get() }));
  });
  a.sqlite.exec("CREATE TEMP TRIGGER meanwhile AFTER INSERT ON events BEGIN SELECT scanNow(); END");
  await a.door.refreshEvents();
  const { result, stored } = await verdict;
  expect([result, stored < 81, storedEvents.get()]).toEqual(["ok", true, 81]);
});
