import type { DoorStatus, Event, Member } from "@event-organizer/core";
import type { Sql } from "../ports";
import type { Transaction } from "./database";
import { dropLists } from "./lists";

export interface Team {
  members: Member[];
  doors: DoorStatus[];
}

/** The user's events, mirrored in memory so that a verdict does not parse one. */
export class Events {
  private readonly byId = new Map<string, { json: string; event: Event }>();
  private readonly lastWrite = new Map<string, number>();
  private writes = 0;
  private listed: Event[] | null = null;

  static async load(sql: Sql): Promise<Events> {
    const events = new Events();
    const rows = await sql.query<{ id: string; event: string }>("SELECT id, event FROM events");
    for (const { id, event: json } of rows) events.byId.set(id, { json, event: JSON.parse(json) });
    return events;
  }

  get(eventId: string): Event | null {
    return this.byId.get(eventId)?.event ?? null;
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

  async save(tx: Transaction, event: Event): Promise<void> {
    const json = JSON.stringify(event);
    if (this.byId.get(event.id)?.json === json) return;
    await tx.query(
      "INSERT INTO events (id, event) VALUES (?, ?) ON CONFLICT DO UPDATE SET event = excluded.event",
      [event.id, json]
    );
    this.mirror(tx, event.id, () => this.byId.set(event.id, { json, event }));
  }

  /** The queue stays. The ticket rows go at the next sweep. */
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

export async function saveTeam(tx: Transaction, eventId: string, team: Team): Promise<void> {
  const json = JSON.stringify({ members: team.members, doors: team.doors });
  await tx.query("UPDATE events SET team = ? WHERE id = ? AND team <> ?", [json, eventId, json]);
}

export async function readTeam(sql: Sql, eventId: string): Promise<Team> {
  const [row] = await sql.query<{ team: string }>("SELECT team FROM events WHERE id = ?", [
    eventId,
  ]);
  return row ? JSON.parse(row.team) : { members: [], doors: [] };
}
