import type { DoorStatus, Event, FeedPage, Team } from "@event-organizer/core";
import type { Sql } from "../ports";
import type { Transaction } from "./database";
import { dropLists } from "./lists";

export interface Crew {
  members: Team["members"];
  doors: DoorStatus[];
}

interface HeldEvent {
  json: string;
  event: Event;
  keys: Team["keys"] | null;
}

function rulesIn({ timezone, days, ticketTypes }: Event): string {
  const types = ticketTypes.map((type) => [type.id, type.validDates, type.admits, type.reentry]);
  return JSON.stringify([timezone, days, types]);
}

/** The user's events, mirrored in memory so that a verdict does not parse one. */
export class Events {
  private readonly byId = new Map<string, HeldEvent>();
  private readonly lastWrite = new Map<string, number>();
  private writes = 0;
  private listed: Event[] | null = null;

  static async load(sql: Sql): Promise<Events> {
    const events = new Events();
    const rows = await sql.query<{ id: string; json: string; keys: string | null }>(
      "SELECT id, event AS json, keys FROM events"
    );
    for (const { id, json, keys } of rows) {
      events.byId.set(id, { json, event: JSON.parse(json), keys: JSON.parse(keys ?? "null") });
    }
    return events;
  }

  get(eventId: string): Event | null {
    return this.byId.get(eventId)?.event ?? null;
  }

  /** Null until the feed has given them. */
  keysOf(eventId: string): Team["keys"] | null {
    return this.byId.get(eventId)?.keys ?? null;
  }

  /** By start time. The same array until an event changes. */
  all(): Event[] {
    this.listed ??= Array.from(this.byId.values(), ({ event }) => event).sort(
      (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)
    );
    return this.listed;
  }

  /** Returns a test for events written from now on, which a reply already under way predates. */
  watchWrites(): (eventId: string) => boolean {
    const from = this.writes;
    return (eventId) => (this.lastWrite.get(eventId) ?? 0) > from;
  }

  /** Forgets the feed's tags, since this may be older than what they name. Call `tidyUp` after it. */
  async save(tx: Transaction, event: Event): Promise<void> {
    const json = JSON.stringify(event);
    const held = this.byId.get(event.id);
    if (held?.json === json) return;
    await tx.query(
      `INSERT INTO events (id, event) VALUES (?, ?)
      ON CONFLICT DO UPDATE SET event = excluded.event, tags = NULL`,
      [event.id, json]
    );
    if (held && rulesIn(held.event) !== rulesIn(event)) {
      await tx.query("UPDATE lists SET settled_to = 0 WHERE event_id = ?", [event.id]);
    }
    this.mirror(tx, event.id, () => {
      this.byId.set(event.id, { json, event, keys: this.keysOf(event.id) });
    });
  }

  /**
   * Stores the parts that a page brought, and returns the event as it now is. `asked` are the tags
   * that the page was asked for with: it left out what they name, so the new ones hold only if they did.
   */
  async saveParts(
    tx: Transaction,
    held: Event,
    page: FeedPage,
    asked: string | null
  ): Promise<Event> {
    const { team, doors, arrived } = page;
    const areTagsTrue = page.event !== undefined || (await readTags(tx, held.id)) === asked;
    const event = page.event ?? (held.arrived === arrived ? held : { ...held, arrived });
    if (event !== held) await this.save(tx, event);
    const asJson = (part: unknown): string | null => (part ? JSON.stringify(part) : null);
    await tx.query(
      `UPDATE events SET tags = ?, members = ifnull(?, members), keys = ifnull(?, keys),
        doors = ifnull(?, doors) WHERE id = ?`,
      [
        areTagsTrue ? page.tags : null,
        asJson(team?.members),
        asJson(team?.keys),
        asJson(doors),
        held.id,
      ]
    );
    if (team)
      tx.afterCommit(() => Object.assign(this.byId.get(held.id) ?? {}, { keys: team.keys }));
    return event;
  }

  /** The queue stays. The tickets and other doors' entries go with `tidyUp`. */
  async drop(tx: Transaction, eventId: string): Promise<void> {
    await tx.query("DELETE FROM events WHERE id = ?", [eventId]);
    await tx.query("DELETE FROM seen_conflicts WHERE event_id = ?", [eventId]);
    await dropLists(tx, eventId, "live", "loading");
    this.mirror(tx, eventId, () => this.byId.delete(eventId));
  }

  private mirror(tx: Transaction, eventId: string, change: () => void): void {
    tx.afterCommit(() => {
      change();
      this.lastWrite.set(eventId, ++this.writes);
      this.listed = null;
    });
  }
}

export async function readTags(sql: Sql, eventId: string): Promise<string | null> {
  const [row] = await sql.query<{ tags: string | null }>("SELECT tags FROM events WHERE id = ?", [
    eventId,
  ]);
  return row?.tags ?? null;
}

export async function readCrew(sql: Sql, eventId: string): Promise<Crew> {
  const [row] = await sql.query<Record<keyof Crew, string>>(
    "SELECT members, doors FROM events WHERE id = ?",
    [eventId]
  );
  return { members: JSON.parse(row?.members ?? "[]"), doors: JSON.parse(row?.doors ?? "[]") };
}
