import { describe, expect, onTestFinished, test } from "vitest";
import { buyTickets, createEvent, scanOf } from "../support/builders";
import { createDatabase, POSTGRES_URL, queryPostgres } from "../support/database";
import { doorOf } from "../support/door";
import { held } from "../support/holds";
import { signedInAt, startIssuer } from "../support/issuer";
import { spawnServer } from "../support/process";
import { startServer } from "../support/server";

describe.skipIf(!POSTGRES_URL)("several processes on PostgreSQL", () => {
  test("start together, race on the same tickets, and agree", async () => {
    const [issuer, database] = [await startIssuer(), await createDatabase("postgres")];
    onTestFinished(async () => void (await Promise.all([issuer.close(), database.remove()])));
    const env = { ...issuer.env, ...database.env, PLATFORM_API_KEY: "key" };
    const servers = await Promise.all([spawnServer(env), spawnServer(env)]);
    onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop()))));
    const owner = await issuer.signIn(servers[0].url, "owner@example.com");
    const event = await createEvent(owner);
    const tickets = await buyTickets(servers[1], event, 40);
    const doors = servers.map(({ url }, side) => doorOf(signedInAt(url, owner), event, `${side}`));

    const time = Date.now() - 1000;
    for (const [index, ticket] of tickets.entries()) {
      const shared = scanOf(ticket, time + 2);
      await Promise.all(
        doors.map((door, side) => door.results(scanOf(ticket, time + ((index + side) % 2)), shared))
      );
    }
    const [one, other] = await Promise.all(doors.map((door) => door.read()));
    expect(one!.tickets).toEqual(other!.tickets);
    expect(one!.event.arrived).toBe(40);
    expect(
      one!.tickets.map(({ admissions }) => [admissions.length, admissions[0]!.deviceId])
    ).toEqual(tickets.map((_, index) => [3, `${index % 2}`]));
  });

  test("wake each other's polls, also across dropped connections", async () => {
    const here = await startServer();
    onTestFinished(here.close);
    const there = await spawnServer(here.env);
    onTestFinished(async () => void (await there.stop()));
    const owner = await here.signIn("owner@example.com");
    const event = await createEvent(owner);
    const tickets = await buyTickets(here, event, 3);
    const listener = doorOf(owner, event);
    const scanner = doorOf(signedInAt(there.url, owner), event);
    const listening =
      "from pg_stat_activity where datname = current_database() and query = 'listen wakeups'";
    const ask = (what: string) =>
      queryPostgres(here.env.DATABASE_URL, `select ${what} ${listening}`);

    async function hear(ticket: (typeof tickets)[number], meanwhile?: () => Promise<unknown>) {
      const { cursor: since } = await listener.read();
      const poll = await held(here, () => listener.read({ since, wait: 12 }));
      await meanwhile?.();
      await scanner.results(scanOf(ticket, Date.now()));
      expect((await poll.reply).tickets).toMatchObject([{ id: ticket.id, status: "used" }]);
    }
    await hear(tickets[0]!);
    await hear(tickets[1]!, async () =>
      expect((await ask("pg_terminate_backend(pid, 5000)")).rowCount).toBe(2)
    );
    await expect.poll(async () => (await ask("pid")).rowCount).toBe(2);
    await hear(tickets[2]!);
  });
});
