import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export type Storage = "memory" | "file" | "postgres";

export interface TestDatabase {
  env: { DATABASE_URL?: string; DATA_DIR?: string };
  remove(): Promise<void>;
}

export async function queryPostgres(url: string | undefined, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export async function createDatabase(storage: Storage): Promise<TestDatabase> {
  if (storage === "memory") return { env: { DATABASE_URL: ":memory:" }, remove: async () => {} };
  if (storage === "file") {
    const folder = await mkdtemp(join(tmpdir(), "event-organizer-"));
    return {
      env: { DATA_DIR: folder },
      remove: () => rm(folder, { recursive: true, force: true }),
    };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(POSTGRES_URL, `create database ${name}`);
  return {
    env: { DATABASE_URL: Object.assign(new URL(POSTGRES_URL!), { pathname: name }).href },
    remove: async () =>
      void (await queryPostgres(POSTGRES_URL, `drop database ${name} with (force)`)),
  };
}
