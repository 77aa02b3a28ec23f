import { type DoorSale, LIMITS } from "@event-organizer/core";
import { insertMany, isAmongInEvent } from "../db/bulk";
import type { RemovedTypeRow } from "../db/sales-tables";
import type { Db, TicketTypeRow } from "../db/tables";
import { newId } from "../ids";
import type { EventWrite } from "./write";

/** A door without signal may be selling them still. */
export async function keepRemovedTypes(
  db: Db,
  eventId: string,
  types: readonly TicketTypeRow[]
): Promise<void> {
  if (types.length === 0) return;
  const ids = types.map(({ id }) => id);
  await db
    .deleteFrom("removedTypes")
    .where(isAmongInEvent(eventId, "id", ids))
    .execute();
  await insertMany(
    db,
    "removedTypes",
    types.map(({ id, name, validDates, admits, reentry }) => ({
      eventId,
      id,
      name,
      validDates,
      admits,
      reentry,
    }))
  );
}

/**
 * Brings back the types that these sales name and the event lacks, with places for just these
 * sales, so that none goes on sale again. One that a restore took is made from the sale's name for it.
 */
export async function returnTypes(
  { db, event }: EventWrite,
  stock: readonly TicketTypeRow[],
  sales: readonly DoorSale[]
): Promise<boolean> {
  const strays = sales.filter((sale) => !stock.some(({ id }) => id === sale.ticketTypeId));
  if (strays.length === 0) return false;
  const ids = [...new Set(strays.map(({ ticketTypeId }) => ticketTypeId))];
  const removed = await db
    .selectFrom("removedTypes")
    .selectAll()
    .where(isAmongInEvent(event.id, "id", ids))
    .execute();

  let position = stock.length;
  for (const id of ids) {
    const own = strays.filter(({ ticketTypeId }) => ticketTypeId === id);
    const { typeName: name, priceMinor } = own[0] as DoorSale;
    const madeUp: RemovedTypeRow | null =
      name && position < LIMITS.ticketTypes
        ? { eventId: event.id, id, name, validDates: "[]", admits: "once", reentry: 0 }
        : null;
    const type = removed.find((row) => row.id === id) ?? madeUp;
    if (!type) continue;
    const counts = { capacity: own.length, sold: 0, arrived: 0, total: 0 };
    await insertMany(db, "ticketTypes", [
      { ...type, ...counts, position: position++, soldAtDoor: 0 },
    ]);
    const limits = { endsAt: null, quantityLimit: null, sold: 0 };
    await insertMany(db, "waves", [
      { eventId: event.id, id: newId(), ticketTypeId: id, position: 0, priceMinor, ...limits },
    ]);
  }
  return true;
}
