import { type Migrate, ofEvent, required } from "./columns";

export const doorSales: Migrate = async ({ schema }, { text }) => {
  await schema.alterTable("tickets").addColumn("saleConflict", text).execute();
  await schema
    .createTable("removedTypes")
    .addColumn("eventId", text, ofEvent)
    .addColumn("id", text, required)
    .addColumn("name", text, required)
    .addColumn("validDates", text, required)
    .addColumn("admits", text, required)
    .addColumn("reentry", "integer", required)
    .addPrimaryKeyConstraint("removedTypesKey", ["eventId", "id"])
    .execute();
};
