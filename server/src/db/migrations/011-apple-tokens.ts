import type { Migrate } from "./columns";

export const appleTokens: Migrate = async ({ schema }, { text }) => {
  await schema.alterTable("users").addColumn("appleToken", text).execute();
};
