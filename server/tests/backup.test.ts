import { copyFileSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { buyTickets, createEvent, scanOf } from "./support/builders";
import { doorOf } from "./support/door";
import { runCommand } from "./support/process";
import { startServer } from "./support/server";

test("a running server's backup restores, and phones learn what it has forgotten", async () => {
  const server = await startServer({ storage: "file" });
  onTestFinished(server.close);
  const DATA_DIR = server.env.DATA_DIR!;
  const [live, copy] = [
    join(DATA_DIR, "event-organizer.sqlite"),
    join(DATA_DIR, "copies/1.sqlite"),
  ];
  const owner = await server.signIn("owner@example.com");
  const event = await createEvent(owner);
  const [kept, lost, later] = await buyTickets(server, event, 3);
  const door = doorOf(owner, event);
  const scan = async (ticket: typeof kept) => {
    const { mark } = await door.send({ scans: [scanOf(ticket!, Date.now())] });
    return { mark, since: (await door.read()).cursor };
  };
  const known = async ({ mark, since }: { mark: string; since: string }) => ({
    reset: (await door.read({ since })).reset,
    forgotten: (await door.send({ mark })).forgotten,
  });

  const before = await scan(kept);
  await runCommand(["backup", copy], { DATA_DIR });
  await expect(runCommand(["backup", copy], { DATA_DIR })).rejects.toThrow("already exists");
  expect(readdirSync(join(DATA_DIR, "copies"))).toEqual(["1.sqlite"]);
  const after = await scan(lost);
  await server.restart(() => {
    rmSync(live);
    copyFileSync(copy, live);
  });

  expect([(await door.ticket(kept!)).status, (await door.ticket(lost!)).status]).toEqual([
    "used",
    "valid",
  ]);
  // The restored history is first behind the phone's position, then level with it, then past it.
  for (let writes = 0; writes < 3; writes++) {
    expect(await known(before)).toEqual({ reset: false, forgotten: false });
    expect(await known(after)).toEqual({ reset: true, forgotten: true });
    await scan(later);
  }

  const elsewhere = join(DATA_DIR, "elsewhere");
  mkdirSync(elsewhere);
  writeFileSync(join(elsewhere, ".env"), `DATA_DIR=${DATA_DIR}`);
  expect((await runCommand(["backup", "2.sqlite"], {}, elsewhere)).stdout).toContain(live);
});

test("a backup says why it cannot be made", async () => {
  const backUp = (env: Record<string, string>) => runCommand(["backup", "never.sqlite"], env);
  await Promise.all([
    expect(backUp({ DATA_DIR: "no-such-folder" })).rejects.toThrow("There is no database at"),
    expect(backUp({ DATABASE_URL: "postgres://db.example.com/a" })).rejects.toThrow("pg_dump"),
  ]);
});
