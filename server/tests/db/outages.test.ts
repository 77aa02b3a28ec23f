import { execFileSync } from "node:child_process";
import { setTimeout } from "node:timers/promises";
import { HOUR, MINUTE } from "@event-organizer/core";
import Database from "better-sqlite3";
import { Kysely, sql } from "kysely";
import pg from "pg";
import { describe, expect, type TestContext, test } from "vitest";
import { startPostgres } from "../../../scripts/postgres";
import { postgresDialect } from "../../src/db/postgres";
import { buyTickets, createEvent, scanOf } from "../support/builders";
import { bodyOf, callerOf } from "../support/caller";
import { createDatabase, POSTGRES_URL, queryPostgres, type Storage } from "../support/database";
import { doorOf } from "../support/door";
import { signedInAt, startIssuer } from "../support/issuer";
import { runCommand, spawnServer } from "../support/process";
import { startServer } from "../support/server";

const isLinux = process.platform === "linux";

/** A server in a process of its own, with an event of twenty tickets. */
async function stage(storage: Storage, { onTestFinished }: TestContext) {
  const [issuer, database] = [await startIssuer(), await createDatabase(storage)];
  onTestFinished(async () => void (await Promise.all([issuer.close(), database.remove()])));
  const env = { ...issuer.env, ...database.env, PLATFORM_API_KEY: "key" };
  async function start() {
    const started = await spawnServer(env);
    onTestFinished(async () => void (await started.stop("SIGKILL")));
    return started;
  }
  const server = await start();
  const owner = await issuer.signIn(server.url, "owner@example.com");
  const event = await createEvent(owner);
  return { env, start, server, owner, event, tickets: await buyTickets(server, event, 20) };
}

describe.concurrent.skipIf(POSTGRES_URL)("on SQLite", () => {
  test("a second server on one folder refuses, until the first is gone", async (context) => {
    const { env, start, server, owner, event } = await stage("file", context);
    await expect(runCommand([], { ...env, PORT: "0" })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /^Another server is using .*event-organizer\.sqlite.*PostgreSQL/
      ),
    });
    await server.stop("SIGKILL");
    expect((await doorOf(signedInAt((await start()).url, owner), event).read()).total).toBe(20);
  });

  test.runIf(isLinux)("with no room to write, health says so and reads go on", async (context) => {
    const { env, server, owner, event, tickets } = await stage("file", context);
    const file = new Database(`${env.DATA_DIR}/event-organizer.sqlite`);
    const longAgo = new Date(Date.now() - 2 * HOUR).toISOString();
    file.prepare(`update sessions set "lastUsedAt" = ?`).run(longAgo);
    file.close();
    const limitFiles = (bytes: string) =>
      execFileSync("prlimit", [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const message = expect.stringContaining("disk is full");

    limitFiles("1");
    expect(await callerOf(server.url).get("/health")).toMatchObject({
      status: 503,
      body: { ok: false, error: { message } },
    });
    for (const path of ["", "/tickets", "/tickets?deviceId=new", "/guests", "/stats"]) {
      expect((await owner.get(`/events/${event.id}${path}`)).status, path).toBe(200);
    }
    expect((await bodyOf(owner.get("/events"))).events).toHaveLength(1);
    const upload = { deviceId: "phone", scans: [scanOf(tickets[0]!, Date.now())] };
    expect((await owner.post(`/events/${event.id}/scans`, upload)).body.error.message).toEqual(
      message
    );

    limitFiles("unlimited");
    expect(await doorOf(owner, event).results(...upload.scans)).toEqual(["ok"]);
  });

  test("health remembers a large write that failed, though a small one fits", async (context) => {
    const server = await startServer({ file: true, now: Date.now(), env: { LOG_LEVEL: "silent" } });
    context.onTestFinished(server.close);
    const event = await createEvent(await server.signIn("owner@example.com"));
    await sql`pragma max_page_count = 200`.execute(server.context.db);
    await expect(buyTickets(server, event, 1000)).rejects.toThrow("disk is full");
    expect((await server.anonymous.get("/health")).status).toBe(503);
    server.clock.advance(MINUTE);
    expect((await server.anonymous.get("/health")).body).toEqual({ ok: true });
  });
});

describe.concurrent.runIf(POSTGRES_URL && isLinux)("on PostgreSQL", () => {
  test("a frozen process loses an event's lock, and other events never wait", async (context) => {
    const { env, server: frozen, owner, event, tickets } = await stage("postgres", context);
    const twin = await startServer({ storage: "memory", env });
    context.onTestFinished(twin.close);
    const atTwin = signedInAt(twin.url, owner);
    const other = await createEvent(atTwin);
    const rename = (caller, { id }, title: string) => caller.patch(`/events/${id}`, { title });

    // The process is frozen while it waits for the lock, and is then handed it.
    const holder = new pg.Client(env.DATABASE_URL);
    await holder.connect();
    await holder.query(`begin; select from events where id = '${event.id}' for update`);
    const lost = Array.from({ length: 5 }, () => rename(owner, event, "Frozen"));
    const waiting = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await queryPostgres(env.DATABASE_URL, waiting)).rowCount)
      .toBeGreaterThan(0);
    process.kill(frozen.pid, "SIGSTOP");
    await holder.end();

    const finished: string[] = [];
    const blocked = [
      doorOf(atTwin, event).results(scanOf(tickets[0]!, Date.now())),
      ...Array.from({ length: 15 }, () => bodyOf(rename(atTwin, event, "Healthy"))),
    ].map((call) => call.finally(() => finished.push("blocked")));
    await setTimeout(200);
    await bodyOf(rename(atTwin, other, "Other"));
    finished.push("other");
    expect((await Promise.all(blocked))[0]).toEqual(["ok"]);
    expect(finished[0]).toBe("other");

    process.kill(frozen.pid, "SIGCONT");
    expect((await Promise.all(lost)).map(({ status }) => status)).toContain(500);
    expect(await bodyOf(rename(owner, event, "Thawed"))).toMatchObject({ arrived: 1 });
  });

  test("while it is frozen, health says so and no transaction is left open", async (context) => {
    const cluster = (await startPostgres()) ?? context.skip("PostgreSQL is not installed");
    const env = { DATABASE_URL: cluster.url };
    const server = await startServer({ storage: "memory", env });
    const timeouts = { silenceMs: MINUTE, statementMs: MINUTE, heldMs: 2000 };
    const dialect = postgresDialect(cluster.url, { size: 1, timeouts }, server.context.log);
    const db = new Kysely({ dialect });
    context.onTestFinished(async () => {
      await Promise.all([server.close(), db.destroy()]).finally(cluster.stop);
    });

    let thaw = () => {};
    const cutOff = db.transaction().execute(async (transaction) => {
      await sql`create table uncommitted ()`.execute(transaction);
      thaw = cluster.freeze();
      await sql`select 1`.execute(transaction);
    });
    const health = await expect(cutOff)
      .rejects.toThrow(/closed|terminated/)
      .then(() => server.anonymous.get("/health"))
      .finally(() => thaw());
    expect([health.status, health.body.error.message]).toEqual([
      503,
      "The database did not answer in time",
    ]);

    await expect(sql`table uncommitted`.execute(db)).rejects.toThrow("does not exist");
    await expect.poll(async () => (await server.anonymous.get("/health")).status).toBe(200);
  });
});
