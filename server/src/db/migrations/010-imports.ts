import type { Migrate } from "./columns";

export const imports: Migrate = async ({ schema }, { text }) => {
  await schema.alterTable("guests").addColumn("note", text).execute();
  await schema
    .alterTable("events")
    .addColumn("hasSellerCodes", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
};
