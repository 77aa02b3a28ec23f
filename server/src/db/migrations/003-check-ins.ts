import { sql } from "kysely";
import { type Migrate, ofEvent, required } from "./columns";

/** Moves admissions, and whether a ticket is used, out of `feed` and `tickets`. */
export const checkIns: Migrate = async (db, { text, inKeyOrder }) => {
  await db.schema
    .createTable("checkIns")
    .addColumn("eventId", text, ofEvent)
    .addColumn("version", "integer", required)
    .addColumn("ticketId", text, required)
    .addColumn("ticketVersion", "integer", required)
    .addColumn("status", text, required)
    .addColumn("admissions", text, required)
    .addPrimaryKeyConstraint("checkInsKey", ["eventId", "version", "ticketId"])
    .addUniqueConstraint("checkInsByTicket", ["ticketId"])
    .modifyEnd(inKeyOrder)
    .execute();
  await sql`
    insert into "checkIns"
    select feed."eventId", feed.version, id, feed.version, status, admissions
    from feed join tickets on id = "ticketId" where admissions <> '[]'
  `.execute(db);
  await db.schema.alterTable("feed").dropColumn("admissions").execute();

  await db.schema.alterTable("tickets").addColumn("closedAs", text).execute();
  await sql`update tickets set "closedAs" = status where "closedAt" is not null`.execute(db);
  await db.schema.alterTable("tickets").dropColumn("status").execute();
  await db.schema
    .createIndex("closedTicketsByGuest")
    .on("tickets")
    .columns(["guestId", "closedAs"])
    .where("closedAs", "is not", null)
    .execute();
};
