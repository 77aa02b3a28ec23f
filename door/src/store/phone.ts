import { toInstant } from "@event-organizer/core";
import type { DoorPorts, Sql } from "../ports";
import { isTimely, ServerClock, type TimeReading } from "../server-clock";
import { type Database, PRIORITY, type Transaction } from "./database";

interface PhoneRecord {
  deviceId: string;
  deviceName: string | null;
  userId: string | null;
  eventsLoaded: 0 | 1;
}

interface StoredPhone extends PhoneRecord {
  clockOffset: number;
  serverTime: number;
  /** Of what was made here since the server's last reply. */
  latestEntryAt: string | null;
}

const SELECT_PHONE = `
  SELECT device_id AS deviceId, device_name AS deviceName, user_id AS userId,
    events_loaded AS eventsLoaded, clock_offset AS clockOffset, server_time AS serverTime,
    (SELECT data ->> 3 FROM entries WHERE key > heard_key AND origin = 'here'
      ORDER BY key DESC LIMIT 1) AS latestEntryAt
  FROM phone`;

/** A database that came from another phone's backup must not speak as that door. */
async function claimIdentity(sql: Sql, { newId, installId }: DoorPorts): Promise<void> {
  const [stored] = await sql.query<{ id: string | null }>("SELECT install_id AS id FROM phone");
  if (!stored) await sql.query("INSERT INTO phone (id, device_id) VALUES (1, ?)", [newId()]);
  if (!installId || installId === stored?.id) return;
  if (stored?.id) {
    await sql.query("UPDATE phone SET device_id = ?, device_name = NULL", [newId()]);
    await sql.exec("DELETE FROM entrances");
  }
  await sql.query("UPDATE phone SET install_id = ?", [installId]);
}

/** What this phone knows of itself and of the time, mirrored in memory. */
export class Phone {
  private constructor(
    public record: Readonly<PhoneRecord>,
    private readonly clock: ServerClock,
    private savedOffset: number
  ) {}

  static load(database: Database, ports: DoorPorts): Promise<Phone> {
    return database.write(PRIORITY.screen, async (tx) => {
      await claimIdentity(tx, ports);
      const [stored] = await tx.query<StoredPhone>(SELECT_PHONE);
      const { clockOffset, serverTime, latestEntryAt, ...record } = stored as StoredPhone;
      const latest = Math.max(serverTime, Date.parse(latestEntryAt ?? "") || 0);
      const clock = new ServerClock(ports.clock, clockOffset, serverTime, latest);
      return new Phone(record, clock, clockOffset);
    });
  }

  get clockOffset(): number {
    return this.clock.offset;
  }

  now(): string {
    return toInstant(Math.round(this.clock.now()));
  }

  /** At most once in a transaction. */
  async save(tx: Transaction, change: Partial<PhoneRecord>): Promise<void> {
    const next = { ...this.record, ...change };
    await tx.query("UPDATE phone SET device_name = ?, user_id = ?, events_loaded = ?", [
      next.deviceName,
      next.userId,
      next.eventsLoaded,
    ]);
    tx.afterCommit(() => (this.record = next));
  }

  /** So that a restart does not forget that the clock was set. */
  async saveOffset(tx: Transaction): Promise<void> {
    const { offset } = this.clock;
    if (offset === this.savedOffset) return;
    await tx.query("UPDATE phone SET clock_offset = ?", [Math.round(offset)]);
    tx.afterCommit(() => (this.savedOffset = offset));
  }

  async setClock(tx: Transaction, reading: TimeReading): Promise<void> {
    if (!isTimely(reading)) return;
    const serverTime = Date.parse(reading.serverTime);
    const offset = serverTime - reading.receivedAt;
    await tx.query(
      `UPDATE phone SET server_time = ?, clock_offset = ?,
        heard_key = (SELECT ifnull(max(key), 0) FROM entries)`,
      [serverTime, offset]
    );
    tx.afterCommit(() => {
      this.clock.heard(reading);
      this.savedOffset = offset;
    });
  }
}
