import {
  type Admission,
  isInUndoWindow,
  mergeAdmissions,
  type ScanResult,
  settleAdmission,
  type Undo,
  type UndoRejection,
} from "@event-organizer/core";
import { insertMany, isAmongInEvent, updateMany } from "../db/bulk";
import type { ScanRow } from "../db/tables";
import type { EventWrite } from "../events/write";
import { admissionsOf, type GuestTicket, selectTickets, toAdmission } from "../store/ticket-view";
import { saveAdmissions } from "../store/tickets";

interface LedgerTicket {
  ticket: GuestTicket;
  closedAt: string | null;
  admissions: Admission[];
}

/** A refusal keeps the door's verdict. */
export function settleScan(
  ticket: Pick<LedgerTicket, "closedAt" | "admissions"> | undefined,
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
  readonly #tickets = new Map<string, LedgerTicket>();

  private constructor(
    private readonly write: EventWrite,
    private readonly scans: Map<string, ScanRow>
  ) {}

  static async open(write: EventWrite, scanIds: readonly string[]): Promise<Ledger> {
    const known = await write.db
      .selectFrom("scans")
      .selectAll()
      .where(isAmongInEvent(write.event.id, "id", scanIds))
      .execute();
    return new Ledger(write, new Map(known.map((scan) => [scan.id, scan])));
  }

  has(scanId: string): boolean {
    return this.scans.has(scanId);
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

  /** Stores the changes and settles their tickets. Returns whether any ticket changed. */
  async save(): Promise<boolean> {
    const { db } = this.write;
    await this.#readTickets();
    await insertMany(db, "scans", [...this.#added]);
    const undone = [...this.#undone].map(({ eventId, id, undoneAt }) => ({
      eventId,
      id,
      undoneAt,
    }));
    await updateMany(db, "scans", ["eventId", "id"], undone);

    const news = new Map<LedgerTicket, Admission[]>();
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
    await saveAdmissions(this.write, [...news.keys()]);
    return news.size > 0;
  }

  /** After `save`. Null for a scan that was not taken. */
  resultOf(scanId: string): ScanResult | null {
    const scan = this.scans.get(scanId);
    return scan ? settleScan(this.#tickets.get(scan.ticketCode), scan) : null;
  }

  async #readTickets(): Promise<void> {
    const admitted = [...this.scans.values()].filter(({ shown }) => shown === "ok");
    const codes = admitted.map(({ ticketCode }) => ticketCode);
    const tickets = await selectTickets(this.write.db)
      .where(isAmongInEvent(this.write.event.id, "tickets.code", codes))
      .execute();
    for (const ticket of tickets) {
      const { code, closedAt } = ticket;
      this.#tickets.set(code, { ticket, closedAt, admissions: admissionsOf(ticket) });
    }
  }
}
