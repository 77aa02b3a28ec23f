import {
  type EntryFacts,
  isMalformed,
  type MalformedItem,
  type ParsedUpload,
  readCode,
  type Receipt,
  type Rejection,
  unpackFacts,
  type UploadedScan,
  type UploadedUndo,
} from "@event-organizer/core";
import type { SentSale } from "../tickets/door-sales";
import type { Author, Authors } from "./authors";
import type { Ledger } from "./ledger";

export type Answers = Pick<Receipt, "scans" | "undos" | "entries">;

/** One upload, and what is known of where it came from. */
export interface Delivery {
  upload: ParsedUpload;
  sender: Author;
  doorName: string | null;
}

interface Answer {
  id: string | null;
  rejected: Rejection | null;
}

/** A plain undo has no id, and must be the same entry each time that it is sent. */
function undoId({ scanId, undoneAt }: UploadedUndo): string {
  return `${scanId}@${undoneAt}`;
}

function wellFormed<Item extends object>(items: (Item | MalformedItem)[]): Item[] {
  return items.filter((item): item is Item => !isMalformed(item));
}

export function sizeOf({ sales, scans, undos, entries }: ParsedUpload): number {
  return sales.length + scans.length + undos.length + entries.length;
}

/** The ids of an upload's entries, and of those that they undo. */
export function idsIn({ scans, undos, entries }: ParsedUpload): string[] {
  return [
    ...wellFormed(scans).map(({ id }) => id),
    ...wellFormed(undos).flatMap((undo) => [undoId(undo), undo.scanId]),
    ...wellFormed(entries)
      .map(unpackFacts)
      .flatMap(({ id, undoes }) => (undoes === null ? id : [id, undoes])),
  ];
}

export function salesIn(authors: Authors, { upload, sender }: Delivery): SentSale[] {
  return wellFormed(upload.sales).map((sale) => ({ sale, seller: authors.ofSale(sale, sender) }));
}

export function answerSales({ sales }: ParsedUpload, stored: Set<string>): Receipt["sales"] {
  return sales.map(({ id }) =>
    id !== null && stored.has(id)
      ? { id, ticketId: id, rejected: null }
      : { id, ticketId: null, rejected: "invalid" }
  );
}

/** Enters an upload's items, and returns the function that answers them once the ledger is saved. */
export function enterItems(
  ledger: Ledger,
  authors: Authors,
  { upload, sender, doorName }: Delivery
): () => Answers {
  const origin = { deviceId: upload.deviceId, doorName, userId: sender.userId };
  const fromScan = (scan: UploadedScan): EntryFacts => ({
    ...origin,
    id: scan.id,
    kind: scan.direction ?? "in",
    code: readCode(scan.ticketCode),
    madeAt: scan.scannedAt,
    manual: scan.manual,
    refusal: scan.result === "ok" ? null : scan.result,
    undoes: null,
  });
  const fromUndo = (undo: UploadedUndo): EntryFacts => ({
    ...origin,
    id: undoId(undo),
    kind: "undo",
    code: ledger.codeOf(undo.scanId) ?? "",
    madeAt: undo.undoneAt,
    manual: false,
    refusal: null,
    undoes: undo.scanId,
  });
  const answerEach = <Item extends object>(
    items: (Item | MalformedItem)[],
    enter: (item: Item) => Answer
  ): Answer[] =>
    items.map((item) => (isMalformed(item) ? { id: item.id, rejected: "invalid" } : enter(item)));

  const scans = answerEach(upload.scans, (scan) => ({
    id: scan.id,
    rejected: ledger.enter(fromScan(scan), sender),
  }));
  const entries = answerEach(upload.entries, (signed) => {
    const facts = unpackFacts(signed);
    return { id: facts.id, rejected: ledger.enter(facts, authors.of(facts, signed[10], sender)) };
  });
  const undos = answerEach(upload.undos, (undo) => ({
    id: undo.scanId,
    rejected: ledger.enter(fromUndo(undo), sender),
  }));

  const withResult = ({ id, rejected }: Answer): Answers["entries"][number] => ({
    id,
    result: rejected || id === null ? null : ledger.resultOf(id),
    rejected,
  });
  return () =>
    ({
      scans: scans.map(withResult),
      undos: undos.map(({ id, rejected }) => ({ scanId: id, rejected })),
      entries: entries.map(withResult),
    }) as Answers;
}
