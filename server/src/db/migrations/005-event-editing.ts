import { sql } from "kysely";
import { isSqlite } from "../spellings";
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

const MONEY_COLUMNS = [
  ["waves", "priceMinor"],
  ["tickets", "amountPaidMinor"],
  ["tickets", "cashReceivedMinor"],
  ["notifications", "amountMinor"],
] as const;

/** SQLite's integers have 64 bits already. */
const widenMoney: Migrate = async (db) => {
  if (isSqlite(db)) return;
  for (const [table, name] of MONEY_COLUMNS) {
    await db.schema
      .alterTable(table)
      .alterColumn(name, (column) => column.setDataType("bigint"))
      .execute();
  }
};

const sharePosters: Migrate = async ({ schema }) => {
  await schema.dropIndex("postersByEvent").execute();
  await schema.alterTable("posters").dropColumn("eventId").execute();
  await schema.createIndex("eventsByPoster").on("events").column("posterId").execute();
};

export const eventEditing: Migrate = async (db, types) => {
  await addDoorRules(db, types);
  await widenMoney(db, types);
  await sharePosters(db, types);
  await db.schema
    .alterTable("events")
    .addColumn("revision", "integer", (column) => column.notNull().defaultTo(1))
    .execute();
  await sql`
    create index "ticketsOnRecord" on tickets ("eventId")
    where "amountPaidMinor" > 0 or "closedAfterUse" = 1
  `.execute(db);
};
