import { key, type Migrate, ofEvent, ofUser, required } from "./columns";

const createAccounts: Migrate = async ({ schema }, { text }) => {
  await schema
    .createTable("users")
    .addColumn("id", text, key)
    .addColumn("provider", text, required)
    .addColumn("subject", text, required)
    .addColumn("displayName", text, required)
    .addColumn("email", text)
    .addColumn("emailVerified", "integer", required)
    .addColumn("signedInAt", text, required)
    .addUniqueConstraint("usersBySubject", ["provider", "subject"])
    .execute();
  await schema.createIndex("usersByEmail").on("users").columns(["email"]).execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", text, key)
    .addColumn("userId", text, ofUser)
    .addColumn("lastUsedAt", text, required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").columns(["userId"]).execute();

  await schema
    .createTable("spentNonces")
    .addColumn("userId", text, ofUser)
    .addColumn("nonceHash", text, required)
    .addColumn("expiresAt", text, required)
    .addPrimaryKeyConstraint("spentNoncesKey", ["userId", "nonceHash"])
    .execute();

  await schema
    .createTable("pushDevices")
    .addColumn("userId", text, ofUser)
    .addColumn("deviceId", text, required)
    .addColumn("registeredAt", text, required)
    .addPrimaryKeyConstraint("pushDevicesKey", ["userId", "deviceId"])
    .execute();
};

const createEvents: Migrate = async ({ schema }, { text, bytes, inKeyOrder }) => {
  await schema
    .createTable("events")
    .addColumn("id", text, key)
    .addColumn("ownerId", text, ofUser)
    .addColumn("title", text, required)
    .addColumn("venue", text, required)
    .addColumn("startsAt", text, required)
    .addColumn("endsAt", text, required)
    .addColumn("timezone", text, required)
    .addColumn("status", text, required)
    .addColumn("currency", text, required)
    .addColumn("days", text, required)
    .addColumn("posterId", text)
    .addColumn("posterAspect", "double precision")
    .addColumn("copiedFromId", text)
    .addColumn("createdAt", text, required)
    .addColumn("version", "integer", required)
    .addColumn("token", text, required)
    .addColumn("shownVersion", "integer", required)
    .execute();

  await schema
    .createTable("history")
    .addColumn("eventId", text, ofEvent)
    .addColumn("version", "integer", required)
    .addColumn("token", text, required)
    .addPrimaryKeyConstraint("historyKey", ["eventId", "version"])
    .modifyEnd(inKeyOrder)
    .execute();

  await schema
    .createTable("posters")
    .addColumn("id", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("thumbnail", bytes, required)
    .addColumn("image", bytes, required)
    .execute();
  await schema.createIndex("postersByEvent").on("posters").columns(["eventId"]).execute();

  await schema
    .createTable("ticketTypes")
    .addColumn("eventId", text, ofEvent)
    .addColumn("id", text, required)
    .addColumn("position", "integer", required)
    .addColumn("name", text, required)
    .addColumn("capacity", "integer", required)
    .addColumn("validDates", text, required)
    .addColumn("sold", "integer", required)
    .addColumn("arrived", "integer", required)
    .addColumn("total", "integer", required)
    .addPrimaryKeyConstraint("ticketTypesKey", ["eventId", "id"])
    .execute();

  await schema
    .createTable("waves")
    .addColumn("eventId", text, ofEvent)
    .addColumn("id", text, required)
    .addColumn("ticketTypeId", text, required)
    .addColumn("position", "integer", required)
    .addColumn("priceMinor", "integer", required)
    .addColumn("endsAt", text)
    .addColumn("quantityLimit", "integer")
    .addColumn("sold", "integer", required)
    .addPrimaryKeyConstraint("wavesKey", ["eventId", "id"])
    .execute();

  await schema
    .createTable("memberships")
    .addColumn("id", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("userId", text)
    .addColumn("role", text, required)
    .addColumn("invitedEmail", text)
    .addColumn("status", text, required)
    .addUniqueConstraint("membershipsByEvent", ["eventId", "userId"])
    .execute();
  await schema.createIndex("membershipsByUser").on("memberships").columns(["userId"]).execute();
  await schema
    .createIndex("membershipsByEmail")
    .on("memberships")
    .columns(["invitedEmail"])
    .execute();
};

const createTickets: Migrate = async ({ schema }, { text, inKeyOrder }) => {
  await schema
    .createTable("guests")
    .addColumn("id", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("name", text, required)
    .addColumn("email", text)
    .addColumn("phone", text)
    .addColumn("telegramHandle", text)
    .addColumn("telegramLinkToken", text)
    .addColumn("telegramChatId", text)
    .addColumn("searchText", text, required)
    .addColumn("sortKey", text, required)
    .addColumn("phoneDigits", text, required)
    .execute();
  await schema
    .createIndex("guestsByName")
    .on("guests")
    .columns(["eventId", "sortKey", "id", "phoneDigits"])
    .execute();
  await schema
    .createIndex("guestsByLinkToken")
    .on("guests")
    .column("telegramLinkToken")
    .where("telegramLinkToken", "is not", null)
    .execute();

  await schema
    .createTable("tickets")
    .addColumn("id", text, key)
    .addColumn("eventId", text, ofEvent)
    .addColumn("ticketTypeId", text, required)
    .addColumn("guestId", text, required)
    .addColumn("code", text, required)
    .addColumn("source", text, required)
    .addColumn("amountPaidMinor", "integer", required)
    .addColumn("currency", text, required)
    .addColumn("paymentRef", text)
    .addColumn("status", text, required)
    .addColumn("replacesTicketId", text)
    .addColumn("issuedAt", text, required)
    .addColumn("issuedBy", text)
    .addColumn("closedAt", text)
    .addColumn("closedAfterUse", "integer", required)
    .addColumn("version", "integer", required)
    .addColumn("orderId", text)
    .addColumn("waveId", text)
    .addColumn("soldTicketId", text)
    .addColumn("soldAt", text)
    .addColumn("cashReceivedMinor", "integer")
    .addColumn("refundPending", "integer", required)
    .addUniqueConstraint("ticketsByCode", ["eventId", "code"])
    .execute();
  await schema.createIndex("ticketsByGuest").on("tickets").columns(["guestId"]).execute();

  await schema
    .createTable("feed")
    .addColumn("eventId", text, ofEvent)
    .addColumn("version", "integer", required)
    .addColumn("ticketId", text, required)
    .addColumn("facts", text, required)
    .addColumn("amounts", text, required)
    .addColumn("admissions", text, required)
    .addPrimaryKeyConstraint("feedKey", ["eventId", "version", "ticketId"])
    .modifyEnd(inKeyOrder)
    .execute();

  await schema
    .createTable("scans")
    .addColumn("eventId", text, ofEvent)
    .addColumn("id", text, required)
    .addColumn("ticketCode", text, required)
    .addColumn("deviceId", text, required)
    .addColumn("userId", text, required)
    .addColumn("scannedAt", text, required)
    .addColumn("shown", text, required)
    .addColumn("manual", "integer", required)
    .addColumn("undoneAt", text)
    .addColumn("afterRemoval", "integer", required)
    .addPrimaryKeyConstraint("scansKey", ["eventId", "id"])
    .execute();
  await schema.createIndex("scansByCode").on("scans").columns(["eventId", "ticketCode"]).execute();

  await schema
    .createTable("doors")
    .addColumn("eventId", text, ofEvent)
    .addColumn("deviceId", text, required)
    .addColumn("name", text)
    .addColumn("lastSeenAt", text, required)
    .addColumn("pending", "integer")
    .addPrimaryKeyConstraint("doorsKey", ["eventId", "deviceId"])
    .execute();
};

export const eventsAndDoor: Migrate = async (db, types) => {
  await createAccounts(db, types);
  await createEvents(db, types);
  await createTickets(db, types);
};
