import {
  type DoorSale,
  type EntryRow,
  type Event,
  packEntry,
  type SignedEntry,
  unconfirmed,
  unpackFacts,
} from "@event-organizer/core";
import { runOverRows } from "../store/bulk";
import type { Transaction } from "../store/database";
import { heldEntries } from "../store/log";
import { addSales } from "../store/sales";
import { settleCodes } from "../store/states";
import { IN_JSON } from "../store/tickets";

/** No index has refusals by their code, so they are looked for only when a frame brings some. */
async function heldRefusals(
  tx: Transaction,
  eventId: string,
  ids: string[]
): Promise<{ id: string; key: number }[]> {
  if (ids.length === 0) return [];
  return tx.query(
    `SELECT data ->> 0 AS id, key FROM entries INDEXED BY entries_held
    WHERE event_id = ? AND origin <> 'heard' AND is_refusal = 1 AND data ->> 0 ${IN_JSON}`,
    [eventId, JSON.stringify(ids)]
  );
}

/**
 * Makes this phone a holder of another's unsent entries, and returns how many it did not hold. One
 * that it has as confirmed is sent again too, since the other phone may know of a restore that this
 * one has yet to hear of. One that the server has rejected stays rejected.
 */
export async function carryEntries(
  tx: Transaction,
  event: Event,
  entries: SignedEntry[]
): Promise<number> {
  const offered = entries.map((signed) => ({ ...unpackFacts(signed), signature: signed[10] }));
  const codes = offered.map(({ code }) => code);
  const refusalIds = offered.flatMap(({ id, refusal }) => (refusal ? id : []));
  const held = [
    ...(await heldEntries(tx, event.id, codes)).values(),
    ...(await heldRefusals(tx, event.id, refusalIds)),
  ];
  const keys = new Map(held.map(({ id, key }) => [id, key]));
  const added = offered.filter(({ id }) => !keys.has(id));
  await runOverRows(
    tx,
    (rows) => `UPDATE entries SET signature = ifnull(signature, column2),
        origin = iif(origin = 'heard', 'carried', origin),
        delivery = iif(delivery = 'sent', 'logged', delivery)
      FROM ${rows} WHERE key = column1`,
    [],
    offered.filter(({ id }) => keys.has(id)),
    ({ id, signature }) => [keys.get(id) ?? null, signature]
  );
  await runOverRows(
    tx,
    (rows) => `INSERT INTO entries (event_id, origin, delivery, code, data, is_refusal, signature)
      SELECT ?, 'carried', 'pending', * FROM ${rows}`,
    [event.id],
    added,
    (entry) => [
      entry.code,
      JSON.stringify(packEntry(unconfirmed(entry))),
      Number(entry.refusal !== null),
      entry.signature,
    ]
  );
  await settleCodes(
    tx,
    event,
    added.map(({ code }) => code)
  );
  return added.length;
}

/** Adds the confirmed entries that the phone lacks. They stand until its own feed has had its say. */
export async function hearEntries(
  tx: Transaction,
  event: Event,
  rows: EntryRow[]
): Promise<number> {
  const codesOf = (some: EntryRow[]): string[] => some.map(([, , code]) => code);
  const held = await heldEntries(tx, event.id, codesOf(rows));
  const added = rows.filter(([id]) => !held.has(id));
  await runOverRows(
    tx,
    (page) => `INSERT INTO entries (event_id, origin, delivery, code, data)
      SELECT ?, 'heard', 'sent', * FROM ${page}`,
    [event.id],
    added,
    (row) => [row[2], JSON.stringify(row)]
  );
  await settleCodes(tx, event, codesOf(added));
  return added.length;
}

/** As `carryEntries` does. */
export async function carrySales(
  tx: Transaction,
  event: Event,
  sales: DoorSale[]
): Promise<number> {
  if (sales.length === 0) return 0;
  const held = await tx.query(
    `UPDATE sales SET delivery = iif(delivery = 'sent', 'logged', delivery)
    WHERE event_id = ? AND id ${IN_JSON} RETURNING 1`,
    [event.id, JSON.stringify(sales.map(({ id }) => id))]
  );
  await addSales(
    tx,
    event,
    sales.map((sale) => ({ sale, origin: "carried", delivery: "pending" }))
  );
  return sales.length - held.length;
}
