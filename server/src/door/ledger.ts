import {
  type Admission,
  isInUndoWindow,
  mergeAdmissions,
  type ScanResult,
  settleAdmission,
  type Undo,
  type UndoRejection,
} from "@event-organizer/core";
import { insertMany, lookupInEvent, updateMany } from "../db/bulk";
import type { ScanRow } from "../db/tables";
import type { EventWrite } from "../events/write";
import {
  type DoorTicket,
  readDoorTickets,
  saveAdmissions,
  type Settled,
} from "../store/admissions";
import { toAdmission } from "../store/ticket-view";

const selectScans = lookupInEvent("id", (db, isWanted) =>
  db.selectFrom("scans").selectAll().where(isWanted)
);

/** A refusal keeps the door's verdict. */
export function settleScan(
  ticket: Pick<DoorTicket, "closedAt" | "admissions"> | undefined,
  scan: ScanRow
): ScanResult {
  return scan.shown === "ok" ? settleAdmission(ticket ?? null, toAdmission(scan)) : scan.shown;
}

/**
 * The scans that one write touches. It gathers their changes in memory, so a batch of any size
 * takes the same few statements.
 */
export class Ledger {
  readonly #added = new Set<ScanRow>();
  readonly #undone = new Set<ScanRow>();
  readonly #tickets = new Map<string, DoorTicket>();

  private constructor(
    private readonly write: EventWrite,
    private readonly scans: Map<string, ScanRow>
  ) {}

  static async open(write: EventWrite, scanIds: readonly string[]): Promise<Ledger> {
    const known = await selectScans(write.db, write.event.id, scanIds);
    return new Ledger(write, new Map(known.map((scan) => [scan.id, scan])));
  }

  has(scanId: string): boolean {
    return this.scans.has(scanId);
  }

  /** The very same undo, sent again, is acknowledged whatever its sender's role has become. */
  hasUndo({ scanId, undoneAt }: Undo): boolean {
    return this.scans.get(scanId)?.undoneAt === undoneAt;
  }

  add(scan: ScanRow): void {
    this.scans.set(scan.id, scan);
    this.#added.add(scan);
  }

  undo(undo: Undo): UndoRejection | null {
    const scan = this.scans.get(undo.scanId);
    if (!scan) return "unknown_scan";
    if (scan.shown !== "ok") return "invalid";
    const admission = toAdmission(scan);
    if (scan.undoneAt === null && !isInUndoWindow(admission, undo.undoneAt)) return "too_late";
    const undoneAt = mergeAdmissions([admission], [], [undo])[0]?.undoneAt ?? null;
    if (undoneAt !== scan.undoneAt) this.#undone.add(Object.assign(scan, { undoneAt }));
    return null;
  }

  /** Stores the changes and settles their tickets. */
  async save(): Promise<Settled> {
    const { db } = this.write;
    await this.#readTickets();
    await insertMany(db, "scans", [...this.#added]);
    const undone = [...this.#undone].map(({ eventId, id, undoneAt }) => ({
      where: { eventId, id },
      set: { undoneAt },
    }));
    await updateMany(db, "scans", undone);

    const news = new Map<DoorTicket, Admission[]>();
    for (const scan of new Set([...this.#added, ...this.#undone])) {
      const ticket = scan.shown === "ok" && this.#tickets.get(scan.ticketCode);
      if (!ticket) continue;
      const admissions = news.get(ticket) ?? [];
      admissions.push(toAdmission(scan));
      news.set(ticket, admissions);
    }
    for (const [ticket, admissions] of news) {
      ticket.admissions = mergeAdmissions(admissions, ticket.admissions, []);
    }
    return saveAdmissions(this.write, [...news.keys()]);
  }

  /** After `save`. Null for a scan that was not taken. */
  resultOf(scanId: string): ScanResult | null {
    const scan = this.scans.get(scanId);
    return scan ? settleScan(this.#tickets.get(scan.ticketCode), scan) : null;
  }

  async #readTickets(): Promise<void> {
    const admitted = [...this.scans.values()].filter(({ shown }) => shown === "ok");
    const codes = admitted.map(({ ticketCode }) => ticketCode);
    for (const ticket of await readDoorTickets(this.write, codes)) {
      this.#tickets.set(ticket.code, ticket);
    }
  }
}
