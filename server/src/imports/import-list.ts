import type { ImportAnswers, ImportReport } from "@event-organizer/core";
import type { Context } from "../context";
import { insertMany, updateMany } from "../db/bulk";
import { giveWay } from "../db/slices";
import type { Db, EventRow } from "../db/tables";
import { ApiError } from "../errors";
import { readEventRow, readStock, type StockedType } from "../events/view";
import { type EventWrite, writeEvent } from "../events/write";
import { changeGuests, insertGuests } from "../store/guests";
import { reviseTickets } from "../store/revisions";
import { markSellerCodes } from "../store/seller-codes";
import { closeTickets, insertTickets } from "../store/tickets";
import { Changes } from "./changes";
import { readList } from "./file/read-list";
import { readHeld } from "./held";
import { type Party, slicesOf } from "./parties";
import { Problems } from "./problems";
import { Questions } from "./questions";

export interface ImportRequest {
  eventId: string;
  userId: string;
  file: Buffer;
  answers: ImportAnswers;
  commit: boolean;
}

function requirePublished({ status }: EventRow): void {
  if (status === "published") return;
  const advice = status === "draft" ? ". Publish it first" : "";
  throw new ApiError("conflict", `A ${status} event takes no tickets${advice}`);
}

/** These tickets are sold already, so a type grows to hold them. Returns the types that did. */
function makeRoom(stock: StockedType[], changes: Changes): StockedType[] {
  return [...changes.placesTaken].flatMap(([typeId, places]) => {
    const type = stock.find(({ id }) => id === typeId);
    if (!type) throw new ApiError("conflict", "A ticket type was removed meanwhile. Import again");
    type.sold += places;
    if (places <= 0 || type.sold <= type.capacity) return [];
    type.capacity = type.sold;
    return type;
  });
}

async function store(
  write: EventWrite,
  changes: Changes,
  grown: StockedType[],
  issuedBy: string
): Promise<void> {
  const { db, event } = write;
  const { newTickets, revisions, closings } = changes;
  write.quiet = newTickets.length + revisions.length + closings.length === 0;
  if (write.quiet) return;
  await updateMany(
    db,
    "ticketTypes",
    grown.map(({ id, capacity }) => ({ where: { eventId: event.id, id }, set: { capacity } }))
  );
  if (newTickets.some(({ code }) => code)) await markSellerCodes(write);
  await insertGuests(write, changes.newGuests);
  await changeGuests(write, changes.guestChanges);
  await reviseTickets(write, revisions);
  for (const how of ["refunded", "cancelled"] as const) {
    const tickets = closings.filter(({ as }) => as === how).map(({ ticket }) => ticket);
    await closeTickets(write, tickets, how);
  }
  await insertTickets(
    write,
    newTickets.map((ticket) => ({ ...ticket, issuedBy }))
  );
  await insertMany(
    db,
    "importKeys",
    changes.newKeys.map((key) => ({ eventId: event.id, ...key }))
  );
}

/**
 * Reads the whole file before it stores anything, and then works in slices of whole guests. Each
 * slice is compared with the event and stored under the event's lock, along with the capacity that
 * it needs. So the event is whole after every slice, two imports at once add nothing twice, and an
 * import that breaks off is finished by its repeat. A preview makes the same comparison.
 */
export async function importList(context: Context, request: ImportRequest): Promise<ImportReport> {
  const { eventId, userId, file, answers, commit } = request;
  const event = await readEventRow(context.db, eventId);
  requirePublished(event);
  const types = await readStock(context.db, eventId);
  const [questions, problems] = [new Questions(answers), new Problems()];
  const list = await readList(file, { currency: event.currency, types }, questions, problems);
  const stored = commit && questions.open.length === 0;

  const counts = { added: 0, changed: 0, unchanged: 0, closed: 0, newCodes: 0 };
  const capacities = new Map<string, ImportReport["capacities"][number]>();
  const previewStock = types.map((type) => ({ ...type }));

  async function compare(db: Db, stock: StockedType[], parties: Party[]) {
    const changes = new Changes(await readHeld(db, eventId, parties.flat()), problems, parties);
    counts.added += changes.newTickets.length;
    counts.changed += changes.revisions.length + changes.closings.length;
    counts.unchanged += changes.unchanged;
    counts.closed += changes.closings.length;
    counts.newCodes += changes.newKeys.length;
    const grown = makeRoom(stock, changes);
    for (const { id, name, capacity: to } of grown) {
      const from = types.find((type) => type.id === id)?.capacity ?? 0;
      capacities.set(id, { ticketTypeId: id, name, from, to });
    }
    return { changes, grown };
  }

  async function storeSlice(write: EventWrite, parties: Party[]): Promise<void> {
    requirePublished(write.event);
    if (write.event.currency !== event.currency) {
      throw new ApiError("conflict", "The event's currency was changed meanwhile. Import again");
    }
    const { changes, grown } = await compare(write.db, await readStock(write.db, eventId), parties);
    await store(write, changes, grown, userId);
  }

  for (const parties of await slicesOf(list.entries)) {
    await giveWay();
    if (stored) await writeEvent(context, eventId, (write) => storeSlice(write, parties));
    else await compare(context.reader, previewStock, parties);
  }
  return {
    stored,
    ...counts,
    capacities: [...capacities.values()],
    columns: list.columns,
    ...problems.summary,
    questions: questions.open,
  };
}
