import { expect, onTestFinished, test } from "vitest";
import { buyTickets, createEvent, scanOf } from "./support/builders";
import { createDatabase, POSTGRES_URL } from "./support/database";
import { doorOf } from "./support/door";
import { signedInAt, startIssuer } from "./support/issuer";
import { runCommand, spawnServer } from "./support/process";

async function stage(ticketCount: number) {
  const [issuer, database] = [
    await startIssuer(),
    await createDatabase(POSTGRES_URL ? "postgres" : "file"),
  ];
  onTestFinished(async () => void (await Promise.all([issuer.close(), database.remove()])));
  async function start() {
    const server = await spawnServer({ ...issuer.env, ...database.env, PLATFORM_API_KEY: "key" });
    onTestFinished(async () => void (await server.stop("SIGKILL")));
    return server;
  }
  const server = await start();
  const owner = await issuer.signIn(server.url, "owner@example.com");
  const event = await createEvent(owner);
  return { start, server, owner, event, tickets: await buyTickets(server, event, ticketCount) };
}

test("kill -9 under load loses no acknowledged scan", async () => {
  const { start, server, owner, event, tickets } = await stage(1000);
  const acknowledged: string[] = [];
  const doors = Array.from({ length: 8 }, async () => {
    for (let ticket = tickets.pop(); ticket; ticket = tickets.pop()) {
      const { scans } = await doorOf(owner, event).send({ scans: [scanOf(ticket, Date.now())] });
      if (acknowledged.push(scans[0]!.id!) === 200) await server.stop("SIGKILL");
    }
  });
  await Promise.allSettled(doors);
  expect(acknowledged.length).toBeGreaterThanOrEqual(200);
  expect(tickets).not.toEqual([]);

  const feed = await doorOf(signedInAt((await start()).url, owner), event).read();
  const stored = feed.tickets.flatMap(({ admissions }) => admissions.map(({ id }) => id));
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  expect(feed.event.arrived).toBe(stored.length);
});

test("SIGTERM answers a held poll and ends the process cleanly", async () => {
  const { server, owner, event } = await stage(1);
  const door = doorOf(owner, event);
  const poll = door.read({ since: (await door.read()).cursor, wait: 12 });
  await door.read();
  await door.read();
  // The server cuts connections well before the poll's own time is up, so a reply means release.
  const [code, feed] = await Promise.all([server.stop("SIGTERM"), poll]);
  expect([code, feed.tickets]).toEqual([0, []]);
  expect(server.output()).not.toMatch(/"level":[45]0/);
});

test("a server with wrong settings does not start, and says why", async () => {
  await expect(runCommand([], { PLATFORM_API_KEY: "key" })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("set GOOGLE_CLIENT_IDS or APPLE_CLIENT_IDS"),
  });
});
