import { sql } from "kysely";
import { key, type Migrate, required } from "./columns";

const extendOutbox: Migrate = async ({ schema }, { text }) => {
  await schema.alterTable("deliveries").addColumn("notice", text).execute();
  await schema.alterTable("deliveries").addColumn("link", text).execute();
  await schema.createIndex("deliveriesByEvent").on("deliveries").column("eventId").execute();
  await schema.dropIndex("deliveriesDue").execute();
  await schema
    .createIndex("deliveriesInTurn")
    .on("deliveries")
    .columns(["channel", "eventId", "priority", "dueAt"])
    .where(sql.ref("status"), "=", "queued")
    .execute();
  await schema
    .createIndex("deliveriesSetAside")
    .on("deliveries")
    .column("channel")
    .where(sql.ref("priority"), "=", 2)
    .execute();
  await schema.dropIndex("deliveriesByPerson").execute();
  await schema
    .createIndex("deliveriesByStatus")
    .on("deliveries")
    .columns(["messageId", "status", "person"])
    .where("messageId", "is not", null)
    .execute();

  await schema.alterTable("messages").addColumn("stoppedAt", text).execute();
  await schema.alterTable("messages").addColumn("listedTo", text).execute();
  await schema.alterTable("messages").addColumn("listedCount", "integer").execute();

  await schema
    .createTable("channelPauses")
    .addColumn("channel", text, key)
    .addColumn("reason", text, required)
    .addColumn("tries", "integer", required)
    .addColumn("resumeAt", text, required)
    .execute();
};

const createSaleAlerts: Migrate = async ({ schema }, { text }) => {
  await schema
    .createTable("saleAlerts")
    .addColumn("userId", text, (column) => key(column).references("users.id").onDelete("cascade"))
    .addColumn("linkToken", text, (column) => column.unique())
    .addColumn("chatId", text)
    .addColumn("position", "bigint", required)
    .execute();
};

export const delivery: Migrate = async (db, types) => {
  await extendOutbox(db, types);
  await createSaleAlerts(db, types);
};
