import { sql } from "kysely";
import type { Migrate } from "./columns";

const addDoorRules: Migrate = async (db, { text }) => {
  const types = db.schema.alterTable("ticketTypes");
  await types.addColumn("admits", text, (column) => column.notNull().defaultTo("once")).execute();
  for (const flag of ["reentry", "soldAtDoor"]) {
    await types.addColumn(flag, "integer", (column) => column.notNull().defaultTo(0)).execute();
  }
  await sql`
    update "ticketTypes" set "soldAtDoor" = 1
    where ("eventId", id) in (select "eventId", "ticketTypeId" from waves where "priceMinor" > 0)
  `.execute(db);
};

export const eventEditing: Migrate = async (db, types) => {
  await addDoorRules(db, types);
};
