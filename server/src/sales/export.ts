import { Readable } from "node:stream";
import {
  isClosed,
  priceText,
  type TicketSource,
  type TicketStatus,
  unnamedDoor,
  wallClock,
  winnerOf,
} from "@event-organizer/core";
import { sql } from "kysely";
import Papa from "papaparse";
import type { Context } from "../context";
import { giveWay, SLICE_ROWS } from "../db/slices";
import type { Db, EventRow } from "../db/tables";
import { readEventRow, readTypes } from "../events/view";
import { type GuestTicket, selectTickets, toTicket } from "../store/ticket-view";
import { listMembers } from "../team/memberships";

const SOURCES: Record<TicketSource, string> = {
  online: "Online",
  cash: "Cash",
  invitation: "Invitation",
  exchange: "Exchange",
  import: "Imported",
};

const STATUSES: Record<TicketStatus, string> = {
  valid: "Not checked in",
  used: "Checked in",
  refunded: "Refunded",
  void: "Replaced",
};

const COLUMNS = [
  "Guest",
  "Email",
  "Phone",
  "Ticket type",
  "Source",
  "Amount",
  "Revenue",
  "Currency",
  "Status",
  "Seller",
  "First check-in",
  "Door",
  "Payment reference",
  "Ticket id",
] as const;

type Row = Record<(typeof COLUMNS)[number], string | null | undefined>;

/** Apple's Numbers also takes the full-width forms. */
const FORMULA = /^[=+\-@＝＋－＠\t\r]/;
/** Where a spreadsheet splits on semicolons, a formula could start in the middle of a value. */
const INNER_FORMULA = /;(?=[\s"]*[=+\-@])/g;

function toCsv(rows: Row[]): string {
  const cells = rows.map((row) =>
    COLUMNS.map((column) => row[column]?.replace(INNER_FORMULA, ";'"))
  );
  return `${Papa.unparse(cells, { escapeFormulae: FORMULA })}\r\n`;
}

/** A spreadsheet would read these as numbers, and drop their leading zeros. */
const asText = (value: string | null): string | null =>
  value && /^\d+$/.test(value) ? `'${value}` : value;

function byId(rows: { id: string; name: string | null }[]): Map<string | null, string | null> {
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function rowWriter(db: Db, event: EventRow): Promise<(record: GuestTicket) => Row> {
  const types = byId(await readTypes(db, event.id));
  const team = await listMembers(db, event.id);
  const members = byId(team.map(({ userId, displayName }) => ({ id: userId, name: displayName })));
  const doors = byId(
    await db
      .selectFrom("doors")
      .select(["deviceId as id", "name"])
      .where("eventId", "=", event.id)
      .execute()
  );

  return (record) => {
    const { id, status, amountPaidMinor, currency } = record;
    const first = winnerOf(toTicket(record, "owner").admissions);
    return {
      Guest: record.guestName,
      Email: record.guestEmail,
      Phone: asText(record.guestPhone),
      "Ticket type": types.get(record.ticketTypeId),
      Source: SOURCES[record.source],
      Amount: priceText(amountPaidMinor, currency),
      Revenue: priceText(isClosed(status) ? 0 : amountPaidMinor, currency),
      Currency: currency,
      Status: record.cancelled ? "Cancelled" : STATUSES[status],
      Seller: members.get(record.issuedBy),
      "First check-in":
        first && wallClock(first.scannedAt, event.timezone).format("YYYY-MM-DD HH:mm:ss"),
      Door: first && (first.doorName ?? doors.get(first.deviceId) ?? unnamedDoor(first.deviceId)),
      "Payment reference": asText(record.paymentRef),
      "Ticket id": id,
    };
  };
}

/** By guest's name. No transaction is held, since the reader may be on a slow link. */
async function* pagesOf(db: Db, eventId: string): AsyncGenerator<GuestTicket[]> {
  let last = { sortKey: "", guestId: "", id: "" };
  for (;;) {
    const { sortKey, guestId, id } = last;
    const page = await selectTickets(db)
      .select("guests.sortKey")
      .where("guests.eventId", "=", eventId)
      .where(sql<boolean>`(guests."sortKey", guests.id) >= (${sortKey}, ${guestId})`)
      .where((eb) => eb("guests.id", "!=", guestId).or("tickets.id", ">", id))
      .orderBy("guests.sortKey")
      .orderBy("guests.id")
      .orderBy("tickets.id")
      .limit(SLICE_ROWS)
      .execute();
    const end = page.at(-1);
    if (!end) return;
    await giveWay();
    yield page;
    last = end;
  }
}

/** A row for each ticket. The byte order mark makes spreadsheets read it as UTF-8. */
export async function exportTickets({ reader }: Context, eventId: string): Promise<Readable> {
  const toRow = await rowWriter(reader, await readEventRow(reader, eventId));
  async function* chunks(): AsyncGenerator<string> {
    yield `${Papa.BYTE_ORDER_MARK}${COLUMNS.join()}\r\n`;
    for await (const page of pagesOf(reader, eventId)) yield toCsv(page.map(toRow));
  }
  return Readable.from(chunks(), { objectMode: false });
}
