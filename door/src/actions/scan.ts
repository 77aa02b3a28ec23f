import { readCode, verdictFor } from "@event-organizer/core";
import { messageOf } from "../api/failure";
import { copyOf, type Engine } from "../engine";
import { PRIORITY, type Transaction } from "../store/database";
import { listsOf } from "../store/lists";
import { queueScan } from "../store/queue";
import { findByCode, ownAdmission, storeStates, withAdmissions } from "../store/tickets";
import type { ScanOutcome } from "../types";
import { forRole } from "../views/for-role";

/** A code that is not in half a list is not unknown. */
async function missingList(tx: Transaction, eventId: string): Promise<ScanOutcome | null> {
  const [list] = await listsOf(tx, eventId);
  if (!list?.cursor) return { kind: "noList" };
  if (list.state === "live") return null;
  return { kind: "listLoading", loaded: list.total, total: list.expected };
}

/** The lookup, the scan and the check-in are one transaction, committed before this returns. */
export async function scan(
  engine: Engine,
  eventId: string,
  input: string,
  manual: boolean
): Promise<ScanOutcome> {
  const code = readCode(input);
  const copy = copyOf(engine, eventId);

  async function judgeAndRecord(tx: Transaction): Promise<ScanOutcome> {
    const event = engine.events.get(eventId);
    const { userId } = engine.phone.record;
    if (!event || !userId) return { kind: "noList" };
    const found = await findByCode(tx, copy, code);
    const noVerdict = found.length === 0 && (await missingList(tx, eventId));
    if (noVerdict) return noVerdict;

    const id = engine.newId();
    const scannedAt = engine.phone.now();
    await engine.phone.saveCorrection(tx);
    const result = verdictFor(found[0]?.ticket ?? null, event, scannedAt);
    await queueScan(tx, eventId, userId, { id, ticketCode: code, scannedAt, result, manual });
    if (result === "ok") {
      const admission = ownAdmission(copy, [id, scannedAt, userId, manual ? 1 : 0]);
      for (const stored of found) stored.ticket = withAdmissions(stored.ticket, [admission], []);
      await storeStates(tx, found);
    }
    const ticket = found[0] ? forRole(engine, found[0].ticket) : null;
    return { kind: "verdict", result, scanId: id, scannedAt, ticket };
  }

  try {
    return await engine.database.write(PRIORITY.verdict, judgeAndRecord);
  } catch (error) {
    return { kind: "notSaved", reason: messageOf(error) };
  }
}
