import {
  asSeenBy,
  dayOfAdmission,
  type Direction,
  type Event,
  isStanding,
  passagesOf,
  readCode,
  SECOND,
  type Ticket,
  toInstant,
  verdictFor,
} from "@event-organizer/core";
import { messageOf } from "../api/failure";
import type { Engine } from "../engine";
import { PRIORITY, type Transaction } from "../store/database";
import { listsOf } from "../store/lists";
import { findByCode } from "../store/tickets";
import type { ScanOptions, ScanOutcome } from "../types";
import { record } from "./record";

/** A code is not unknown while the phone knows that it lacks tickets, or is still being sent some. */
async function missingList(
  tx: Transaction,
  eventId: string,
  isCatchingUp: boolean
): Promise<ScanOutcome | null> {
  const lists = await listsOf(tx, eventId);
  const [answering, newest] = [lists[0], lists.at(-1)];
  if (!answering || !newest) return { kind: "noList" };
  const isWhole = answering.state === "live" && answering.total >= newest.expected;
  if (isWhole && !isCatchingUp) return null;
  return { kind: "listLoading", loaded: newest.total, total: newest.expected };
}

/** Now, or just after the ticket's last passage of the day, which the verdict took to be before it. */
function timeOfPassage(ticket: Ticket, event: Event, direction: Direction, now: string): string {
  const last = passagesOf(ticket).findLast(isStanding);
  if (!last) return now;
  const lastAt = Math.min(Date.parse(last.madeAt), Date.parse(last.scannedAt) + SECOND);
  const next = toInstant(lastAt + 1);
  const dayOf = (at: string): string => dayOfAdmission(event, ticket.ticketTypeId, at);
  return next > now && (direction === "out" || dayOf(next) === dayOf(now)) ? next : now;
}

/** The lookup, the entry and the ticket's new state are one transaction, committed before this returns. */
export async function scan(
  engine: Engine,
  eventId: string,
  input: string,
  { manual = false, direction = "in", isCatchingUp }: ScanOptions & { isCatchingUp: boolean }
): Promise<ScanOutcome> {
  const code = readCode(input);

  async function judgeAndRecord(tx: Transaction): Promise<ScanOutcome> {
    const event = engine.events.get(eventId);
    const { userId } = engine.phone.record;
    if (!event || !userId) return { kind: "noList" };
    const found = await findByCode(tx, eventId, code);
    const [stored] = found;
    const noVerdict = !stored && (await missingList(tx, eventId, isCatchingUp));
    if (noVerdict) return noVerdict;

    const now = engine.phone.now();
    const entrance = engine.entrances.get(eventId);
    const result = verdictFor(stored?.ticket ?? null, event, now, { direction, entrance });
    const refusal = result === "ok" ? null : result;
    const madeAt = stored && !refusal ? timeOfPassage(stored.ticket, event, direction, now) : now;
    const deed = { kind: direction, code, madeAt, userId, manual, refusal, undoes: null };
    const scanId = await record(engine, tx, event, found, deed);
    const ticket = stored ? asSeenBy(event.role, stored.ticket) : null;
    return { kind: "verdict", result, direction, scanId, scannedAt: madeAt, ticket };
  }

  try {
    return await engine.database.write(PRIORITY.verdict, judgeAndRecord);
  } catch (error) {
    return { kind: "notSaved", reason: messageOf(error) };
  }
}
