import { type Kysely, type RawBuilder, sql } from "kysely";
import { newSecret } from "../../ids";
import { jsonOf } from "../spellings";
import { key, type Migrate, ofEvent, required } from "./columns";

type Sql = RawBuilder<unknown>;

/** The JSON of an array of text, where `literal` marks what is JSON already. */
function jsonArray(db: Kysely<unknown>, items: (Sql | { literal: Sql })[]): Sql {
  const parts = items.map((item) =>
    "literal" in item ? item.literal : sql`coalesce(${jsonOf(db, item)}, 'null')`
  );
  return sql`'[' || ${sql.join(parts, sql` || ',' || `)} || ']'`;
}

const createLog: Migrate = async (db, { text }) => {
  await db.schema
    .createTable("entries")
    .addColumn("eventId", text, ofEvent)
    .addColumn("id", text, required)
    .addColumn("version", "integer", required)
    .addColumn("code", text, required)
    .addColumn("isRefusal", "integer", required)
    .addColumn("data", text, required)
    .addPrimaryKeyConstraint("entriesKey", ["id", "eventId"])
    .execute();

  const scan = jsonArray(db, [
    sql`scans.id`,
    { literal: sql`'"in"'` },
    sql`"ticketCode"`,
    sql`"scannedAt"`,
    sql`scans."deviceId"`,
    sql`doors.name`,
    sql`"userId"`,
    { literal: sql`manual` },
    sql`nullif(shown, 'ok')`,
    { literal: sql`'null,null,' || "afterRemoval"` },
  ]);
  await sql`
    insert into entries
    select events.id, scans.id, version, "ticketCode", case when shown = 'ok' then 0 else 1 end, ${scan}
    from scans join events on events.id = scans."eventId"
    left join doors on doors."eventId" = events.id and doors."deviceId" = scans."deviceId"
  `.execute(db);

  // Who undid a scan, and on which phone, was not recorded.
  const undoId = sql`scans.id || '@' || "undoneAt"`;
  const undo = jsonArray(db, [
    undoId,
    { literal: sql`'"undo"'` },
    sql`"ticketCode"`,
    sql`"undoneAt"`,
    { literal: sql`'"",null,"",0,null'` },
    sql`scans.id`,
    { literal: sql`'null,0'` },
  ]);
  await sql`
    insert into entries select events.id, ${undoId}, version, "ticketCode", 0, ${undo}
    from scans join events on events.id = scans."eventId" where "undoneAt" is not null
  `.execute(db);

  await sql`create index "entriesByCode" on entries ("eventId", code, "isRefusal")`.execute(db);
  await sql`create index "entriesInLog" on entries ("eventId", version, id) where "isRefusal" = 0`.execute(
    db
  );
  await db.schema.dropTable("scans").execute();
};

const storeStatuses: Migrate = async (db, { text }) => {
  await db.schema
    .alterTable("tickets")
    .addColumn("status", text, (column) => column.notNull().defaultTo("valid"))
    .execute();
  await sql`
    update tickets set status = coalesce("closedAs", 'used')
    where "closedAs" is not null or id in (select "ticketId" from "checkIns" where status = 'used')
  `.execute(db);
  await db.schema.dropTable("checkIns").execute();
  await db.schema.dropIndex("closedTicketsByGuest").execute();
  await db.schema.dropIndex("ticketsByGuest").execute();
  await sql`create index "ticketsByGuest" on tickets ("guestId", status)`.execute(db);
};

const createTicketList: Migrate = async (db, { text, inKeyOrder }) => {
  await db.schema
    .createTable("ticketList")
    .addColumn("eventId", text, ofEvent)
    .addColumn("version", "integer", required)
    .addColumn("id", text, required)
    .addColumn("forOrganizers", text, required)
    .addColumn("forDoorStaff", text, required)
    .addPrimaryKeyConstraint("ticketListKey", ["eventId", "version", "id"])
    .modifyEnd(inKeyOrder)
    .execute();
  await sql`
    insert into "ticketList" select "eventId", version, "ticketId",
      '[' || facts || ',' || amounts || ']', '[' || facts || ',null,null]' from feed
  `.execute(db);
  await db.schema.dropTable("feed").execute();
};

/** Parts the door log from the ticket list, and adds the secret behind the members' keys. */
export const doorLog: Migrate = async (db, types) => {
  await createLog(db, types);
  await storeStatuses(db, types);
  await createTicketList(db, types);
  await db.schema.alterTable("doors").addColumn("userId", types.text).execute();
  await db.schema.createTable("doorSecret").addColumn("secret", types.text, key).execute();
  await sql`insert into "doorSecret" values (${newSecret(32)})`.execute(db);
};
