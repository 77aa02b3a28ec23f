import {
  createApiClient,
  createDoorApi,
  type Door,
  openDoor,
  type Sql,
} from "@event-organizer/door";
import { nodeSql } from "@event-organizer/door/node";
import Sqlite from "better-sqlite3";
import type { SignedIn } from "../../server/tests/support/issuer";
import type { Chance } from "./chance";
import type { Network, Radio } from "./network";
import type { Time } from "./time";

interface Surroundings {
  eventId: string;
  chance: Chance;
  time: Time;
  network: Network;
}

/** The real engine and its sync loop on a SQLite file, in an app that can die at any statement. */
export class Phone implements Radio {
  hasSignal = true;
  canUpload = true;
  writesSeen = -1;
  skewMs = 0;
  /** After that many statements the app is killed, or the one statement fails. */
  fuse: { statements: number; effect: "kill" | "diskError" } | null = null;
  /** Null while the app is dead. */
  door: Door | null = null;
  readonly users = new Set<SignedIn>();
  /** Also those of scans that the app did not live to show. */
  readonly idsMade = new Set<string>();
  private sqlite: Sqlite.Database | null = null;

  constructor(
    private readonly file: string,
    public user: SignedIn,
    private readonly around: Surroundings
  ) {}

  async launch(): Promise<void> {
    const { chance, time } = this.around;
    this.fuse = null;
    this.sqlite = new Sqlite(this.file);
    this.door = await openDoor({
      sql: this.mortal(this.sqlite),
      clock: {
        now: () => time.now + this.skewMs,
        uptime: () => time.now,
        after: (ms, call) => time.after(ms, call),
        jitter: () => chance.fraction(),
      },
      newId: () => {
        const id = chance.hex(16);
        this.idsMade.add(id);
        return id;
      },
    });
    this.door.start();
    await this.signIn(this.user);
  }

  async signIn(user: SignedIn): Promise<void> {
    const { network, eventId } = this.around;
    const { door } = this;
    const transport = { adapter: network.adapterFor(this) };
    const client = createApiClient({ serverUrl: "", accessToken: user.token, transport });
    this.user = user;
    this.users.add(user);
    await door?.signIn(user.user.id, createDoorApi(client));
    door?.follow(eventId);
    this.refreshEvents();
  }

  refreshEvents(): void {
    this.door?.refreshEvents().catch(() => {});
  }

  /** Closing the connection takes back an open transaction, as the next start would. */
  kill(): void {
    this.sqlite?.close();
    void this.door?.stop();
    this.door = null;
  }

  private mortal(sqlite: Sqlite.Database): Sql {
    const sql = nodeSql(sqlite);
    const unlessDead = async <T>(statement: () => Promise<T>): Promise<T> => {
      const effect = this.fuse && this.fuse.statements-- === 0 ? this.fuse.effect : null;
      if (effect === "diskError") throw new Error("database or disk is full");
      if (effect === "kill") this.kill();
      return sqlite.open ? statement() : new Promise(() => {});
    };
    return {
      exec: (statements) => unlessDead(() => sql.exec(statements)),
      query: (statement, params) => unlessDead(() => sql.query(statement, params)),
    };
  }
}
