import {
  may,
  type Role,
  SALE_CHANNELS,
  type SaleChannel,
  type Takings,
} from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { isAmong } from "../db/bulk";
import { readSnapshot } from "../db/open";
import type { Db } from "../db/tables";
import { readEventRow, readTypes } from "../events/view";

const FIRST_SOURCE = sql`(
  with recursive earlier (source, replaces) as (
    select tickets.source, tickets."replacesTicketId"
    union all
    select replaced.source, replaced."replacesTicketId"
    from earlier join tickets as replaced on replaced.id = earlier.replaces
  ) select source from earlier where replaces is null)`;

/**
 * An exchange carries these columns over, so it counts where its first ticket came from. What an
 * import made has none of them, whether it is a seller's ticket or a guest list's invitation.
 */
const CHANNEL = sql<SaleChannel>`case
  when "soldTicketId" is not null and "paymentRef" is not null then 'online'
  when "soldTicketId" is not null then 'cash'
  when "soldAt" is not null then 'invitation'
  when tickets.source = 'exchange' then ${FIRST_SOURCE}
  else tickets.source end`;

const COUNT = sql<number>`count(*)`;
const AMOUNT = sql<number>`sum("amountPaidMinor")`;

/**
 * What went into and out of each member's hands. A sale stays its seller's after a refund, which
 * counts against whoever paid it out. The literals let both databases use the partial indexes.
 */
async function readSellers(db: Db, eventId: string): Promise<Takings["sellers"]> {
  const sales = await db
    .selectFrom("tickets")
    .select(["issuedBy as userId", COUNT.as("tickets"), AMOUNT.as("minor")])
    .where("eventId", "=", eventId)
    .where("source", "=", sql.lit("cash"))
    .groupBy("issuedBy")
    .execute();
  const refunds = await db
    .selectFrom("tickets")
    .leftJoin("refunds", "refunds.ticketId", "tickets.id")
    .select(["askedBy as userId", AMOUNT.as("minor")])
    .where("tickets.eventId", "=", eventId)
    .where("closedAs", "=", sql.lit("refunded"))
    .where(CHANNEL, "=", "cash")
    .groupBy("askedBy")
    .execute();
  const userIds = [...new Set([...sales, ...refunds].map(({ userId }) => userId))];
  const users = await db
    .selectFrom("users")
    .select(["id", "displayName"])
    .where(
      isAmong(
        "id",
        userIds.filter((id) => id !== null)
      )
    )
    .execute();

  const sellers = userIds.map((userId) => {
    const sold = sales.find((row) => row.userId === userId);
    return {
      userId,
      displayName: users.find(({ id }) => id === userId)?.displayName ?? "Not recorded",
      tickets: sold?.tickets ?? 0,
      soldMinor: sold?.minor ?? 0,
      refundedMinor: refunds.find((row) => row.userId === userId)?.minor ?? 0,
    };
  });
  return sellers.sort((a, b) => a.displayName.localeCompare(b.displayName));
}

async function readTotals(db: Db, eventId: string): Promise<Takings["totals"]> {
  const sums = await db
    .selectFrom("tickets")
    .select([CHANNEL.as("channel"), "ticketTypeId", COUNT.as("tickets"), AMOUNT.as("minor")])
    .where("eventId", "=", eventId)
    .where("closedAt", "is", null)
    .groupBy(["channel", "ticketTypeId"])
    .execute();
  const types = await readTypes(db, eventId);
  const total = (figure: "tickets" | "minor", rows: typeof sums): number =>
    rows.reduce((sum, row) => sum + row[figure], 0);

  return {
    revenueMinor: total("minor", sums),
    channels: SALE_CHANNELS.map((channel) => {
      const rows = sums.filter((row) => row.channel === channel);
      return { channel, tickets: total("tickets", rows), revenueMinor: total("minor", rows) };
    }),
    ticketTypes: types.map(({ id, name, sold, arrived }) => {
      const rows = sums.filter(({ ticketTypeId }) => ticketTypeId === id);
      return { id, name, sold, arrived, revenueMinor: total("minor", rows) };
    }),
  };
}

/** With `own`, and always for door staff, it is the caller's cash alone. */
export function readTakings(
  { reader }: Context,
  eventId: string,
  { userId, role, own }: { userId: string; role: Role; own: boolean }
): Promise<Takings> {
  return readSnapshot(reader, async (db) => {
    const { currency } = await readEventRow(db, eventId);
    const sellers = await readSellers(db, eventId);
    return own || !may(role, "seeFigures")
      ? { currency, sellers: sellers.filter((row) => row.userId === userId), totals: null }
      : { currency, sellers, totals: await readTotals(db, eventId) };
  });
}
