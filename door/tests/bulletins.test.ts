import { SECOND } from "@event-organizer/core";
import { expect, test } from "vitest";
import { held } from "../../server/tests/support/holds";
import { startNight } from "./support/night";

/** Two doors, of which `far` follows the feed by itself and notes how each of its polls ends. */
async function startDoors() {
  const night = await startNight();
  const [near, far] = [await night.phone(), await night.phone()];
  const polls = [];
  far.link = async (config, send) => {
    const reply = await send(config);
    const { wait } = config.params ?? {};
    if (config.params?.brief)
      polls.push({ wait, isBulletin: !("event" in JSON.parse(reply.data)) });
    return reply;
  };
  await held(night.server, async () => far.door.start());
  /** Returns once the far door has heard of it and waits again. */
  async function relay(change) {
    await held(night.server, async () => change().then(() => near.door.upload()));
  }
  return { ...night, near, far, polls, relay };
}

test("a door that hears only bulletins knows all that a page would tell", async () => {
  const { event, tickets, near, far, polls, relay, phone } = await startDoors();
  await near.door.nameDevice("North gate");
  await relay(() => near.verdict(event, tickets[0]));
  await relay(() => near.verdict(event, tickets[1]));
  const [latest] = await near.door.history(event.id);
  await relay(() => near.door.undo(latest.ticket, latest));

  expect(polls.map(({ isBulletin }) => isBulletin)).toEqual([true, true, true]);
  const [heard, fresh] = [await far.state(), await (await phone()).state()];
  expect(heard.events).toEqual(fresh.events);
  expect(fresh.open.doors).toEqual(expect.arrayContaining(heard.open.doors));
  expect(heard.open).toMatchObject({ arrived: 1, doors: [{ name: "North gate" }, {}] });
  await far.door.stop();
  expect(await far.verdict(event, tickets[0])).toBe("used");
  expect(await far.verdict(event, tickets[1])).toBe("ok");
});

test("a steady line of guests does not put off the next whole page", async () => {
  const { server, event, tickets, near, far, polls, relay } = await startDoors();
  server.clock.advance(5 * SECOND);
  await relay(() => near.verdict(event, tickets[0]));
  server.clock.advance(7 * SECOND);
  await relay(() => near.verdict(event, tickets[1]));

  expect(polls).toEqual([
    { wait: 12, isBulletin: true },
    { wait: 7, isBulletin: true },
    { wait: 0, isBulletin: false },
  ]);
  expect(await far.count()).toBe("2/5");
});
