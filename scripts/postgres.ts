import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

export interface Cluster {
  url: string;
  /** Suspends its processes, and returns the function that resumes them. Linux only. */
  freeze(): () => void;
  stop(): void;
}

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function findPrograms(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, "bin")),
    ...(process.env.PATH?.split(delimiter) ?? []),
  ];
  return folders.find((folder) => existsSync(join(folder, "postgres")));
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** A throwaway PostgreSQL on loopback, or null when its programs are not installed. */
export async function startPostgres({ fsync = false } = {}): Promise<Cluster | null> {
  const programs = findPrograms();
  if (!programs) return null;
  const folder = mkdtempSync(join(tmpdir(), "event-organizer-pg-"));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string): number => Number(spawnSync("id", [flag, "nobody"]).stdout);
  const user = process.getuid?.() === 0 ? { uid: idOfNobody("-u"), gid: idOfNobody("-g") } : null;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(programs, program), ["-D", "data", ...args], { cwd: folder, ...user });

  const port = await freePort();
  run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  const options = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=300 -c fsync=${fsync}`;
  run("pg_ctl", "--log=postgres.log", "--options", options, "start");
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    freeze() {
      const main = parseInt(readFileSync(join(folder, "data/postmaster.pid"), "utf8"));
      process.kill(main, "SIGSTOP");
      const children =
        readFileSync(`/proc/${main}/task/${main}/children`, "utf8").match(/\d+/g) ?? [];
      for (const pid of children) process.kill(Number(pid), "SIGSTOP");
      return () => [...children, main].forEach((pid) => process.kill(Number(pid), "SIGCONT"));
    },
    stop() {
      run("pg_ctl", "--mode=immediate", "stop");
      rmSync(folder, { recursive: true });
    },
  };
}
