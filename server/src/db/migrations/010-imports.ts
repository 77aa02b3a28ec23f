import { type Migrate, ofEvent, required } from "./columns";

export const imports: Migrate = async ({ schema }, { text, inKeyOrder }) => {
  await schema.alterTable("guests").addColumn("note", text).execute();
  await schema.alterTable("guests").addColumn("uncorrected", text).execute();
  await schema
    .alterTable("events")
    .addColumn("hasSellerCodes", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .alterTable("tickets")
    .addColumn("cancelled", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .createTable("importKeys")
    .addColumn("eventId", text, ofEvent)
    .addColumn("key", text, required)
    .addColumn("place", "integer", required)
    .addColumn("ticketId", text, required)
    .addPrimaryKeyConstraint("importKeysKey", ["eventId", "key", "place"])
    .modifyEnd(inKeyOrder)
    .execute();
  await schema
    .createIndex("exchangesByReplaced")
    .on("tickets")
    .column("replacesTicketId")
    .where("replacesTicketId", "is not", null)
    .execute();
};
