import { sql } from "kysely";
import { key, type Migrate, ofEvent, required } from "./columns";

const createRefunds: Migrate = async (db, { text }) => {
  const { schema } = db;
  await schema
    .createTable("refunds")
    .addColumn("ticketId", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("askedBy", text)
    .addColumn("usedWhenAsked", "integer", required)
    .addColumn("calls", "integer", required)
    .addColumn("callEndsAt", text)
    .addColumn("retryAt", text)
    .execute();
  await schema.createIndex("refundsByEvent").on("refunds").column("eventId").execute();
  await schema
    .createIndex("pendingRefunds")
    .on("refunds")
    .column("retryAt")
    .where("retryAt", "is not", null)
    .execute();

  // Nothing recorded whether these were used when asked for, so an admission counts as a conflict.
  await sql`
    insert into refunds ("ticketId", "eventId", "usedWhenAsked", calls, "retryAt")
    select id, "eventId", 0, 1, "issuedAt" from tickets where "refundPending" = 1`.execute(db);
  await schema.dropTable("refundCalls").execute();
};

const indexTakings: Migrate = async ({ schema }) => {
  await schema
    .createIndex("cashSalesBySeller")
    .on("tickets")
    .columns(["eventId", "issuedBy", "amountPaidMinor"])
    .where(sql.ref("source"), "=", "cash")
    .execute();
  await schema
    .createIndex("refundedTickets")
    .on("tickets")
    .column("eventId")
    .where(sql.ref("closedAs"), "=", "refunded")
    .execute();
};

export const refunds: Migrate = async (db, types) => {
  await createRefunds(db, types);
  await indexTakings(db, types);
  await db.schema.alterTable("orders").addColumn("unusableEmail", types.text).execute();
  await db.schema.alterTable("orders").addColumn("unusablePhone", types.text).execute();
};
