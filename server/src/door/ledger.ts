import {
  type Entry,
  type EntryFacts,
  isInUndoWindow,
  may,
  passageResults,
  type Rejection,
  type ScanResult,
  type UndoRejection,
} from "@event-organizer/core";
import { isAmongInEvent } from "../db/bulk";
import { readRules } from "../events/view";
import type { EventWrite } from "../events/write";
import { appendEntries, parseEntry, settleCodes } from "../store/entries";
import type { Author } from "./authors";

/**
 * The entries that one write touches. It gathers the new ones in memory, so that a batch of any
 * size takes the same few statements.
 */
export class Ledger {
  readonly #added: Entry[] = [];
  readonly #results = new Map<string, ScanResult>();

  private constructor(
    private readonly write: EventWrite,
    private readonly entries: Map<string, Entry>
  ) {}

  /** `ids` are those of the entries to come, and of those that they undo. */
  static async open(write: EventWrite, ids: readonly string[]): Promise<Ledger> {
    const rows = await write.db
      .selectFrom("entries")
      .select(["id", "data"])
      .where(isAmongInEvent(write.event.id, "id", ids))
      .execute();
    return new Ledger(write, new Map(rows.map((row) => [row.id, parseEntry(row)])));
  }

  codeOf(id: string): string | undefined {
    return this.entries.get(id)?.code;
  }

  /** An entry that is sent again is acknowledged, whatever its author's standing has become. */
  enter(facts: EntryFacts, author: Author): Rejection | null {
    if (this.entries.has(facts.id)) return null;
    const { now } = this.write;
    const entry: Entry = {
      ...facts,
      userId: author.userId,
      countsAt: facts.madeAt < now ? facts.madeAt : now,
      afterRemoval: author.role === null,
      unverified: author.isUnverified,
    };
    const scanRejection = author.hasAccess ? null : "access_ended";
    const rejection = entry.kind === "undo" ? this.#judgeUndo(entry, author) : scanRejection;
    if (rejection) return rejection;
    this.entries.set(entry.id, entry);
    this.#added.push(entry);
    return null;
  }

  /** Stores the new entries, settles their tickets, and returns whether the log has grown. */
  async save(): Promise<boolean> {
    const { db, event } = this.write;
    await appendEntries(this.write, this.#added);
    const logged = [...this.entries.values()].filter(({ refusal }) => refusal === null);
    const tickets = await settleCodes(this.write, [...new Set(logged.map(({ code }) => code))]);
    const rules = await readRules(db, event);
    for (const ticket of tickets) {
      for (const [id, result] of passageResults(ticket, rules)) this.#results.set(id, result);
    }
    return this.#added.some(({ refusal }) => refusal === null);
  }

  /** After `save`. A refusal keeps the door's verdict, and an undo has none. */
  resultOf(id: string): ScanResult | null {
    const entry = this.entries.get(id);
    if (!entry || entry.kind === "undo") return null;
    return entry.refusal ?? this.#results.get(id) ?? "unknown";
  }

  #judgeUndo(undo: Entry, { role, isUnverified }: Author): UndoRejection | null {
    if (isUnverified || !role || !may(role, "undo")) return "forbidden";
    if (undo.undoes === null || undo.refusal !== null) return "invalid";
    const scan = this.entries.get(undo.undoes);
    if (!scan) return "unknown_scan";
    if (scan.kind === "undo" || scan.refusal !== null || scan.code !== undo.code) return "invalid";
    // A phone whose clock runs ahead has its two entries dated by their arrivals, however far apart.
    const isInTime =
      isInUndoWindow({ ...scan, scannedAt: scan.countsAt }, undo.countsAt) ||
      (scan.deviceId === undo.deviceId &&
        isInUndoWindow({ ...scan, scannedAt: scan.madeAt }, undo.madeAt));
    return isInTime ? null : "too_late";
  }
}
