import type { Sql } from "../ports";
import type { Transaction } from "./database";

/** The ticket types that this phone takes at each event where it does not take all. */
export class Entrances {
  private constructor(private readonly byEvent: Map<string, string[] | null>) {}

  static async load(sql: Sql): Promise<Entrances> {
    const rows = await sql.query<{ eventId: string; typeIds: string }>(
      "SELECT event_id AS eventId, type_ids AS typeIds FROM entrances"
    );
    return new Entrances(new Map(rows.map((row) => [row.eventId, JSON.parse(row.typeIds)])));
  }

  get(eventId: string): string[] | null {
    return this.byEvent.get(eventId) ?? null;
  }

  async save(tx: Transaction, eventId: string, typeIds: string[] | null): Promise<void> {
    await tx.query("INSERT OR REPLACE INTO entrances VALUES (?, ?)", [
      eventId,
      JSON.stringify(typeIds),
    ]);
    tx.afterCommit(() => this.byEvent.set(eventId, typeIds));
  }
}
