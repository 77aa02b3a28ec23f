import type { FeedPage } from "@event-organizer/core";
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
import type { ModelEntry, ModelRules, ModelTicket } from "./model";
import type { Network, Radio } from "./network";
import { Received, toModelEntry } from "./received";
import type { Time } from "./time";

interface Surroundings {
  eventId: string;
  chance: Chance;
  time: Time;
  network: Network;
}

/** What a phone had of one code at the moment that it made an entry. */
export interface Knowledge {
  /** `unsure` where it had the ticket from a sale or a call's reply, and not from the feed. */
  ticket: ModelTicket | undefined | "unsure";
  entries: ModelEntry[];
  ticketTypes: ModelRules["ticketTypes"];
  entrance: string[] | null;
}

/** The real engine and its sync loop on a SQLite file, in an app that can die at any statement. */
export class Phone implements Radio {
  hasSignal = true;
  canUpload = true;
  canDownload = true;
  skewMs = 0;
  /** After that many statements the app is killed, or the one statement fails. */
  fuse: { statements: number; effect: "kill" | "diskError" } | null = null;
  lastDiskErrorAt = -Infinity;
  /** Null while the app is dead. */
  door: Door | null = null;
  readonly received = new Received();
  /** Also those of scans that the app did not live to show. */
  readonly idsMade = new Set<string>();
  /** The codes being scanned, and what the phone knew of each when it made an id, by id and code. */
  readonly shownCodes = new Set<string>();
  readonly knew = new Map<string, Knowledge>();
  private sqlite: Sqlite.Database | null = null;

  constructor(
    private readonly file: string,
    public user: SignedIn,
    private readonly around: Surroundings
  ) {}

  async launch(): Promise<void> {
    const { chance, time } = this.around;
    this.fuse = null;
    this.received.latest = null;
    this.shownCodes.clear();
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
        for (const code of this.shownCodes) this.knew.set(id + code, this.knowledgeOf(code));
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
    await door?.signIn(user.user.id, createDoorApi(client));
    door?.follow(eventId);
    this.refreshEvents();
  }

  refreshEvents(): void {
    this.door?.refreshEvents().catch(() => {});
  }

  onPage(since: string | undefined, page: FeedPage): void {
    this.received.hear(since, page, this.around.time.now);
  }

  /** Closing the connection takes back an open transaction, as the next start would. */
  kill(): void {
    this.sqlite?.close();
    void this.door?.stop();
    this.door = null;
  }

  private column(query: string, ...values: string[]): string[] {
    return (this.sqlite?.prepare(query).pluck().all(values) ?? []) as string[];
  }

  /** Other doors' confirmed entries and the ticket come from the wire; the rest only the phone has. */
  private knowledgeOf(code: string): Knowledge {
    const held = this.column(
      `SELECT data FROM entries
      WHERE code = ? AND (origin <> 'heard' OR log_id IS NULL) AND delivery <> 'rejected'`,
      code
    ).map((data) => toModelEntry(JSON.parse(data)));
    const rejected = this.column("SELECT data ->> 0 FROM entries WHERE delivery = 'rejected'");
    const heard = [...this.received.entries.values()].filter(
      ({ id }) => !rejected.includes(id) && !held.some((entry) => entry.id === id)
    );
    const provisional = this.column(
      "SELECT code FROM provisional_tickets JOIN tickets USING (list_id, id) WHERE code = ?",
      code
    );
    const [event = "{}"] = this.column("SELECT event FROM events");
    const [entrance = "null"] = this.column("SELECT type_ids FROM entrances");
    return {
      ticket: provisional.length > 0 ? "unsure" : this.received.ticket(code),
      entries: [...held, ...heard],
      ticketTypes: JSON.parse(event).ticketTypes,
      entrance: JSON.parse(entrance),
    };
  }

  private mortal(sqlite: Sqlite.Database): Sql {
    const sql = nodeSql(sqlite);
    const unlessDead = async <T>(statement: () => Promise<T>): Promise<T> => {
      const effect = this.fuse && this.fuse.statements-- === 0 ? this.fuse.effect : null;
      if (effect === "diskError") {
        this.lastDiskErrorAt = this.around.time.now;
        throw new Error("database or disk is full");
      }
      if (effect === "kill") this.kill();
      return sqlite.open ? statement() : new Promise(() => {});
    };
    let lastList = "";
    const exec = async (statements: string): Promise<void> => {
      await sql.exec(statements);
      if (statements !== "COMMIT") return;
      const [list = "[]"] = this.column(
        "SELECT json_array(cursor, id) FROM lists WHERE state <> 'dropped' ORDER BY id DESC"
      );
      if (lastList && list !== lastList) this.received.follow(JSON.parse(list)[0]);
      lastList = list;
    };
    return {
      exec: (statements) => unlessDead(() => exec(statements)),
      query: (statement, params) => unlessDead(() => sql.query(statement, params)),
    };
  }
}
