import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, test } from "vitest";
import { readSnapshot } from "../../src/db/open";
import { inSlices } from "../../src/db/slices";
import { startServer, type TestServer } from "../support/server";

let server: TestServer;
beforeAll(async () => void (server = await startServer({ file: true })));
afterAll(() => server.close());

const countUsers = async (db) => (await db.selectFrom("users").select("id").execute()).length;

test("writes go on during a reader's snapshot, and the next read sees them", async () => {
  const { reader } = server.context;
  const counts = await readSnapshot(reader, async (snapshot) => {
    const before = await countUsers(snapshot);
    await server.signIn("first@example.test");
    return [before, await countUsers(snapshot)];
  });
  expect([...counts, await countUsers(reader)]).toEqual([0, 0, 1]);
});

test("more reads than readers each get their own answer, also after a failure", async () => {
  const { reader } = server.context;
  await expect(sql`select * from nowhere`.execute(reader)).rejects.toThrow("nowhere");
  const words = [..."abcdefghij"];
  const answers = words.map((word) => sql`select cast(${word} as text) as word`.execute(reader));
  expect((await Promise.all(answers)).flatMap(({ rows }) => rows)).toEqual(
    words.map((word) => ({ word }))
  );
});

test("the event loop turns between any two slices, however many jobs run", async () => {
  const happened: string[] = [];
  const job = (items: string) => inSlices([...items], (slice) => happened.push(slice.join("")), 2);
  const done = new AbortController();
  void Promise.all([job("abc"), job("xyz")]).then(() => done.abort());
  while (!done.signal.aborted) happened.push(await setImmediate("."));
  expect(happened.join("")).toMatch(/^\.*ab\.+xy\.+c\.+z\.*$/);
});
