import type { Migrate } from "./columns";

export const deletion: Migrate = async ({ schema }, { text }) => {
  await schema.alterTable("events").addColumn("deletedAt", text).execute();
  await schema
    .createIndex("deletedEvents")
    .on("events")
    .column("deletedAt")
    .where("deletedAt", "is not", null)
    .execute();
  await schema.createIndex("eventsByOwner").on("events").column("ownerId").execute();
};
