import { serve } from "../../src/app";
import { type Environment, readSettings } from "../../src/settings";
import { callerOf } from "./caller";
import { createDatabase, POSTGRES_URL, type Storage } from "./database";
import { type SignInOptions, startIssuer, tokensOf } from "./issuer";

export const PLATFORM_KEY = "the-platform-key-of-the-tests";

export interface TestServerOptions {
  /** Stops the clock at this instant. Without it the clock runs, until it is set. */
  now?: string | number;
  env?: Environment;
  /** Keeps the data on disk, so that it outlasts `restart`. */
  file?: boolean;
  /** By default PostgreSQL when TEST_DATABASE_URL is set, and otherwise as `file` says. */
  storage?: Storage;
  demo?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export function testClock(start?: string | number) {
  let stopped = start === undefined ? undefined : new Date(start).getTime();
  const now = () => stopped ?? Date.now();
  return {
    now,
    set: (time: string | number) => void (stopped = new Date(time).getTime()),
    advance: (ms: number) => void (stopped = now() + ms),
  };
}

function storageFor({ demo, storage, file }: TestServerOptions): Storage {
  if (demo) return "file";
  return storage ?? (POSTGRES_URL ? "postgres" : file ? "file" : "memory");
}

/** Until then `fetch` may still hold a kept-alive connection that the server has closed. */
async function untilRefused(url: string) {
  const knock = () => fetch(url).catch((error) => error.cause?.code);
  while ((await knock()) !== "ECONNREFUSED");
}

/** The real server on a free port, with a database and an OpenID issuer of its own. */
export async function startServer(options: TestServerOptions = {}) {
  const clock = testClock(options.now);
  const database = await createDatabase(storageFor(options));
  const issuer = options.demo ? null : await startIssuer(clock);
  const env = {
    PORT: "0",
    ...database.env,
    ...(issuer && { ...issuer.env, PLATFORM_API_KEY: PLATFORM_KEY }),
    ...options.env,
  };
  const logs: string[] = [];
  const logStream = {
    write(line: string) {
      logs.push(line);
      if (line.includes('"level":50')) process.stderr.write(line);
    },
  };
  const start = (changes?: Environment) =>
    serve(readSettings({ ...env, ...changes }), { clock, logStream });

  let running = await start();
  const { url } = running;
  const tokens = issuer ?? tokensOf(url, clock);
  return {
    url,
    env,
    clock,
    logs,
    get app() {
      return running.app;
    },
    get context() {
      return running.context;
    },
    anonymous: callerOf(url),
    platform: callerOf(url, env.PLATFORM_API_KEY),
    credentials: tokens.credentials,
    signIn: (email: string, how?: SignInOptions) => tokens.signIn(url, email, how),
    /** Comes back at the same address. `whileStopped` may swap the database's file. */
    async restart(whileStopped?: () => unknown) {
      await running.close();
      await untilRefused(url);
      await whileStopped?.();
      running = await start({ PORT: new URL(url).port });
    },
    async close() {
      await running.close();
      await issuer?.close();
      await database.remove();
    },
  };
}
