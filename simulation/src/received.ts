import type { EntryRow, FeedPage, TicketRow } from "@event-organizer/core";
import type { ModelEntry, ModelTicket } from "./model";

export function toModelEntry(row: EntryRow): ModelEntry {
  const [id, kind, code, madeAt, , , , , refusal, undoes, countsAt] = row;
  return { id, kind, code, madeAt, refusal, undoes, countsAt: countsAt ?? madeAt };
}

function toModelTicket(row: TicketRow): ModelTicket {
  return { code: row[1], typeId: row[6], closedAs: row[11], closedAt: row[12] };
}

/**
 * What a phone must know, worked out from the pages that reached it and not from its database, which
 * is only asked for its cursor: that tells which of those pages the app lived to store.
 */
export class Received {
  cursor: string | undefined;
  /** The latest page to reach this run of the app. */
  latest: { page: FeedPage; at: number } | null = null;
  readonly entries = new Map<string, ModelEntry>();
  private live = new Map<string, ModelTicket>();
  private loading: Map<string, ModelTicket> | null = null;
  /** The entries that the log has named since it was last begun anew. */
  private logged = new Set<string>();
  private unstored: { since: string | undefined; page: FeedPage }[] = [];

  hear(since: string | undefined, page: FeedPage, at: number): void {
    this.unstored.push({ since, page });
    this.latest = { page, at };
  }

  /** Takes the phone's cursor after each commit in which it stored a page or dropped the event. */
  follow(cursor: string | undefined): void {
    const since = this.cursor;
    const place = this.unstored.findLastIndex(
      (each) => each.since === since && each.page.cursor === cursor
    );
    const stored = this.unstored.splice(0, place + 1).at(-1);
    this.cursor = cursor;
    if (stored) return this.apply(stored.page, since === undefined);
    if (cursor) throw new Error("A phone's cursor moved with no page to move it");
    this.entries.clear();
    [this.live, this.loading] = [new Map(), null];
  }

  ticket(code: string): ModelTicket | undefined {
    return this.loading?.get(code) ?? this.live.get(code);
  }

  private apply(page: FeedPage, isFirst: boolean): void {
    if (isFirst || page.reset) this.logged = new Set();
    if (page.isNewList) this.loading = new Map();
    for (const entry of page.entries.map(toModelEntry)) {
      this.entries.set(entry.id, entry);
      this.logged.add(entry.id);
    }
    const list = this.loading ?? this.live;
    for (const ticket of page.tickets.map(toModelTicket)) list.set(ticket.code, ticket);
    if (page.more) return;
    [this.live, this.loading] = [list, null];
    for (const id of this.entries.keys()) if (!this.logged.has(id)) this.entries.delete(id);
  }
}
