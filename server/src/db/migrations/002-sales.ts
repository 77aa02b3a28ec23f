import { sql } from "kysely";
import { key, type Migrate, ofEvent, ofUser, required } from "./columns";

const createSales: Migrate = async (db, { text }) => {
  const { schema } = db;
  await schema
    .createTable("orders")
    .addColumn("eventId", text, ofEvent)
    .addColumn("id", text, required)
    .addColumn("guestId", text, required)
    .addColumn("orderedAt", text, required)
    .addPrimaryKeyConstraint("ordersKey", ["eventId", "id"])
    .execute();
  await schema.createIndex("ordersByTime").on("orders").columns(["eventId", "orderedAt"]).execute();

  // The figures are summed from this index alone. A check-in changes none of its columns.
  await schema
    .createIndex("openTicketsBySale")
    .on("tickets")
    .columns(["eventId", "soldAt", "amountPaidMinor"])
    .where(sql.ref("closedAt"), "is", null)
    .execute();
  await schema
    .createIndex("exchangesBySale")
    .on("tickets")
    .column("soldTicketId")
    .where(sql.ref("replacesTicketId"), "is not", null)
    .execute();

  await schema
    .createTable("pageVisits")
    .addColumn("eventId", text, ofEvent)
    .addColumn("date", text, required)
    .addColumn("visits", "integer", required)
    .addPrimaryKeyConstraint("pageVisitsKey", ["eventId", "date"])
    .execute();

  await schema
    .createTable("refundCalls")
    .addColumn("ticketId", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("expiresAt", text, required)
    .execute();

  await schema.createTable("notificationHead").addColumn("position", "bigint", required).execute();
  await sql`insert into "notificationHead" values (0)`.execute(db);
  await schema
    .createTable("notifications")
    .addColumn("eventId", text, ofEvent)
    .addColumn("position", "bigint", required)
    .addColumn("ticketId", text, required)
    .addColumn("amountMinor", "integer", required)
    .addPrimaryKeyConstraint("notificationsKey", ["eventId", "position"])
    .execute();
};

const createOutbox: Migrate = async ({ schema }, { text }) => {
  await schema
    .createTable("messages")
    .addColumn("id", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("version", "integer", required)
    .addColumn("subject", text, required)
    .addColumn("body", text, required)
    .addColumn("channels", text, required)
    .addColumn("audience", text, required)
    .addColumn("recipientCount", "integer", required)
    .addColumn("sentCount", "integer", required)
    .addColumn("failedCount", "integer", required)
    .addColumn("createdBy", text, ofUser)
    .addColumn("createdAt", text, required)
    .execute();
  await schema.createIndex("messagesByEvent").on("messages").columns(["eventId"]).execute();

  await schema
    .createTable("deliveries")
    .addColumn("id", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("ticketId", text)
    .addColumn("messageId", text)
    .addColumn("person", text)
    .addColumn("channel", text, required)
    .addColumn("address", text, required)
    .addColumn("name", text, required)
    .addColumn("metered", "integer", required)
    .addColumn("priority", "integer", required)
    .addColumn("status", text, required)
    .addColumn("error", text)
    .addColumn("attempts", "integer", required)
    .addColumn("dueAt", text, required)
    .addColumn("claim", text)
    .execute();
  await schema
    .createIndex("deliveriesDue")
    .on("deliveries")
    .columns(["channel", "priority", "dueAt"])
    .where(sql.ref("status"), "=", "queued")
    .execute();
  await schema
    .createIndex("deliveriesByTicket")
    .on("deliveries")
    .column("ticketId")
    .where("ticketId", "is not", null)
    .execute();
  await schema
    .createIndex("deliveriesByPerson")
    .on("deliveries")
    .columns(["messageId", "person"])
    .where("messageId", "is not", null)
    .execute();

  await schema
    .createTable("mailUsage")
    .addColumn("ownerId", text, ofUser)
    .addColumn("date", text, required)
    .addColumn("mails", "integer", required)
    .addPrimaryKeyConstraint("mailUsageKey", ["ownerId", "date"])
    .execute();

  await schema
    .createTable("leases")
    .addColumn("name", text, key)
    .addColumn("holder", text, required)
    .addColumn("expiresAt", text, required)
    .execute();
};

export const sales: Migrate = async (db, types) => {
  await createSales(db, types);
  await createOutbox(db, types);
};
