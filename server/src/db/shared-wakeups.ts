import { SECOND } from "@event-organizer/core";
import type { FastifyBaseLogger } from "fastify";
import { sql } from "kysely";
import pg from "pg";
import { newSecret } from "../ids";
import { connectionOptions } from "./postgres";
import type { Db } from "./tables";
import { Wakeups } from "./wakeups";

const CHANNEL = "wakeups";
const RECONNECT_MS = SECOND / 4;
/** A connection that a firewall dropped in silence shows only when it is used. */
const PROBE_MS = 5 * SECOND;

/** Carries wake-ups between the processes of one PostgreSQL database, by LISTEN and NOTIFY. */
export class SharedWakeups extends Wakeups {
  readonly #sender = newSecret(6);
  #client: pg.Client | undefined;
  #timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Db,
    private readonly url: string,
    private readonly log: FastifyBaseLogger
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ ...connectionOptions(this.url), query_timeout: PROBE_MS });
    this.#client = client;
    const replace = (err: unknown): void => {
      if (this.#client !== client) return;
      this.log.warn({ err }, "The connection for wake-ups dropped");
      void this.#disconnect();
      this.#timer = setTimeout(() => void this.connect(), RECONNECT_MS);
    };
    client.on("error", replace);
    client.on("notification", ({ payload = "" }) => {
      if (!payload.startsWith(this.#sender)) this.wakeHere(payload.slice(this.#sender.length));
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      if (this.#client !== client) return;
      this.#timer = setInterval(() => client.query(`listen ${CHANNEL}`).catch(replace), PROBE_MS);
      // Anything may have changed while no one was listening.
      this.wakeAllHere();
    } catch (error) {
      replace(error);
    }
  }

  override wake(topic: string): void {
    super.wake(topic);
    sql`select pg_notify(${CHANNEL}, ${this.#sender + topic})`
      .execute(this.db)
      .catch((err: unknown) => this.log.warn({ err }, "A wake-up was not sent"));
  }

  override async close(): Promise<void> {
    await super.close();
    await this.#disconnect();
  }

  async #disconnect(): Promise<void> {
    const client = this.#client;
    this.#client = undefined;
    clearTimeout(this.#timer);
    await client?.end();
  }
}
