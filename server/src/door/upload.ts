import {
  DAY,
  type DoorStatus,
  isMalformed,
  may,
  type ParsedUpload,
  readCode,
  type Receipt,
  type ScanRejection,
  toInstant,
} from "@event-organizer/core";
import type { Context } from "../context";
import { lookupInEvent } from "../db/bulk";
import type { Db, EventRow, MembershipRow } from "../db/tables";
import { readEventRow } from "../events/view";
import { type EventWrite, writeEvent } from "../events/write";
import { notMember } from "../team/access";
import { noteContacts } from "./doors";
import { readMark, recall, writeMark } from "./history";
import { Ledger } from "./ledger";
import { UploadNews } from "./upload-news";

const FORMER_MEMBERS_GRACE_MS = 7 * DAY;

export interface SentUpload {
  userId: string;
  upload: ParsedUpload;
}

interface Accepted extends SentUpload {
  member: Pick<MembershipRow, "role" | "status">;
  hasAccess: boolean;
}

type Scene = Pick<EventWrite, "db" | "event" | "now">;
type Outcome = Pick<Receipt, "scans" | "undos">;

const selectMembers = lookupInEvent("userId", (db, isWanted) =>
  db.selectFrom("memberships").select(["userId", "role", "status"]).where(isWanted)
);

/** The uploads of present and former members, by their place in `sent`. */
async function accept(
  db: Db,
  event: EventRow,
  sent: SentUpload[],
  now: string
): Promise<Map<number, Accepted>> {
  const members = await selectMembers(db, event.id, [...new Set(sent.map(({ userId }) => userId))]);
  // Throwing takes the write back, so that a stranger's upload leaves no trace.
  if (members.length === 0) throw notMember();
  const isInGrace = Date.parse(now) < Date.parse(event.endsAt) + FORMER_MEMBERS_GRACE_MS;
  const accepted = new Map<number, Accepted>();
  sent.forEach((one, index) => {
    const member = members.find(({ userId }) => userId === one.userId);
    if (member)
      accepted.set(index, { ...one, member, hasAccess: member.status === "active" || isInGrace });
  });
  return accepted;
}

/** Returns the function that gives the outcome, once the ledger is saved. */
function enter(
  ledger: Ledger,
  { event, now }: Scene,
  { userId, upload, member, hasAccess }: Accepted
): () => Outcome {
  const isFormer = member.status !== "active";
  const noLaterThanNow = (instant: string): string => (instant < now ? instant : now);

  const rejections = upload.scans.map((scan): ScanRejection | null => {
    if (isMalformed(scan)) return "invalid";
    if (ledger.has(scan.id)) return null;
    if (!hasAccess) return "access_ended";
    ledger.add({
      eventId: event.id,
      id: scan.id,
      ticketCode: readCode(scan.ticketCode),
      deviceId: upload.deviceId,
      userId,
      scannedAt: noLaterThanNow(scan.scannedAt),
      shown: scan.result,
      manual: scan.manual ? 1 : 0,
      undoneAt: null,
      afterRemoval: isFormer ? 1 : 0,
    });
    return null;
  });

  const undos = upload.undos.map((undo): Outcome["undos"][number] => {
    if (isMalformed(undo)) return { scanId: undo.id, rejected: "invalid" };
    const { scanId } = undo;
    if (ledger.hasUndo(undo)) return { scanId, rejected: null };
    if (isFormer || !may(member.role, "undo")) return { scanId, rejected: "forbidden" };
    return { scanId, rejected: ledger.undo({ scanId, undoneAt: noLaterThanNow(undo.undoneAt) }) };
  });

  return () => ({
    scans: upload.scans.map(({ id }, index) => {
      const rejected = rejections[index] ?? null;
      return { id, result: rejected || id === null ? null : ledger.resultOf(id), rejected };
    }),
    undos,
  });
}

function noteSenders(
  { db, event, now }: Scene,
  accepted: Map<number, Accepted>
): Promise<DoorStatus[]> {
  const contacts = [...accepted.values()]
    .filter(({ hasAccess }) => hasAccess)
    .map(({ upload: { deviceId, deviceName, pending } }) => ({
      eventId: event.id,
      deviceId,
      name: deviceName,
      lastSeenAt: now,
      pending: pending ?? null,
    }));
  return noteContacts(db, contacts);
}

async function acknowledge(
  { db, event, now }: Scene,
  accepted: Map<number, Accepted>,
  outcomeOf: (index: number) => Outcome | undefined
): Promise<Map<number, Receipt>> {
  const marks = [...accepted].map(([index, { upload }]) => ({
    index,
    isGiven: Boolean(upload.mark),
    head: upload.mark ? readMark(upload.mark) : null,
  }));
  const isKnown = await recall(
    db,
    event,
    marks.flatMap(({ head }) => head ?? [])
  );
  const common = { scans: [], undos: [], serverTime: now, mark: writeMark(event) };
  return new Map(
    marks.map(({ index, isGiven, head }) => [
      index,
      { ...common, ...outcomeOf(index), forgotten: isGiven && !(head && isKnown(head)) },
    ])
  );
}

function scanIdsIn({ upload }: SentUpload): string[] {
  return [
    ...upload.scans.flatMap((scan) => (isMalformed(scan) ? [] : scan.id)),
    ...upload.undos.flatMap((undo) => (isMalformed(undo) ? [] : undo.scanId)),
  ];
}

export function sizeOf({ upload }: SentUpload): number {
  return upload.scans.length + upload.undos.length;
}

/**
 * Takes any number of one event's uploads in one commit. The receipts are keyed by the upload's
 * place in `sent`; someone who was never on the team gets none.
 */
export async function receiveUploads(
  context: Context,
  eventId: string,
  sent: SentUpload[]
): Promise<Map<number, Receipt>> {
  if (sent.every((one) => sizeOf(one) === 0)) {
    const { db, clock } = context;
    const heartbeat = { db, event: await readEventRow(db, eventId), now: toInstant(clock.now()) };
    const accepted = await accept(db, heartbeat.event, sent, heartbeat.now);
    await noteSenders(heartbeat, accepted);
    return acknowledge(heartbeat, accepted, () => undefined);
  }
  return writeEvent(context, eventId, async (write) => {
    const accepted = await accept(write.db, write.event, sent, write.now);
    const ledger = await Ledger.open(write, [...accepted.values()].flatMap(scanIdsIn));
    const outcomes = new Map(
      [...accepted].map(([index, one]) => [index, enter(ledger, write, one)])
    );
    const settled = await ledger.save();
    write.quiet = settled.tickets.length === 0;
    write.note = new UploadNews(write, settled, await noteSenders(write, accepted));
    return acknowledge(write, accepted, (index) => outcomes.get(index)?.());
  });
}
