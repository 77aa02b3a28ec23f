import { SECOND } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { listEventTables } from "../db/event-tables";
import type { Db } from "../db/tables";
import { isNamedOrganizer } from "./named";

/** With its index entries, on average. */
const ROW_BYTES = 400;
const MEASURE_EVERY_MS = 5 * SECOND;

/** Posters and long texts count by their size, and every other row alike. */
async function measureStoredBytes(db: Db, ownerId: string): Promise<number> {
  const owned = sql`from events where "ownerId" = ${ownerId} and "deletedAt" is null`;
  const ofOwned = sql`where "eventId" in (select id ${owned})`;
  const parts = [
    sql`select sum(octet_length(days)) ${owned}`,
    sql`select sum(octet_length("validDates")) from "ticketTypes" ${ofOwned}`,
    sql`select sum(octet_length(body)) from messages ${ofOwned}`,
    sql`select sum(octet_length(image) + octet_length(thumbnail)) from posters
      where id in (select "posterId" ${owned})`,
    ...(await listEventTables(db)).map(
      (table) => sql`select count(*) * ${sql.lit(ROW_BYTES)} from ${sql.table(table)} ${ofOwned}`
    ),
  ];
  const total = sql.join(
    parts.map((part) => sql`coalesce((${part}), 0)`),
    sql` + `
  );
  const { rows } = await sql<{ bytes: number }>`select ${total} as bytes`.execute(db);
  return rows[0]?.bytes ?? 0;
}

interface Reading {
  /** Infinity while it is being taken. */
  takenAt: number;
  bytes: Promise<number>;
  /** The newest figure that is in already. */
  latest: number;
}

/** What each owner stores, measured at most every few seconds. A named organizer counts as 0. */
export class StorageMeter {
  readonly #readings = new Map<string, Reading>();

  constructor(private readonly context: Context) {}

  read(ownerId: string): Pick<Reading, "bytes" | "latest"> {
    const { clock, log } = this.context;
    const last = this.#readings.get(ownerId);
    const isStale = ({ takenAt }: Reading): boolean =>
      takenAt !== Infinity && Math.abs(clock.now() - takenAt) > MEASURE_EVERY_MS;
    if (last && !isStale(last)) return last;

    const reading: Reading = {
      takenAt: Infinity,
      latest: last?.latest ?? 0,
      bytes: this.#measure(ownerId)
        .then((bytes) => void (reading.latest = bytes))
        .catch((err: unknown) => log.warn({ err }, "An account's storage was not measured"))
        .then(() => {
          reading.takenAt = clock.now();
          return reading.latest;
        }),
    };
    this.#readings.set(ownerId, reading);
    return reading;
  }

  async #measure(ownerId: string): Promise<number> {
    if (await isNamedOrganizer(this.context, ownerId)) return 0;
    return measureStoredBytes(this.context.reader, ownerId);
  }
}
