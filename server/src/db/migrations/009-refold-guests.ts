import { phoneDigits, searchText } from "@event-organizer/core";
import { updateMany } from "../bulk";
import type { Db } from "../tables";
import type { Migrate } from "./columns";

const GUESTS_AT_ONCE = 5000;
const SORTED_CHARACTERS = /^.{0,200}/su;

/** Computes again what a search looks through, since more spellings now fold together. */
export const refoldGuests: Migrate = async (transaction) => {
  const db = transaction as unknown as Db;
  for (let after: string | undefined = ""; after !== undefined;) {
    const guests = await db
      .selectFrom("guests")
      .select(["id", "name", "email", "phone", "searchText", "phoneDigits"])
      .where("id", ">", after)
      .orderBy("id")
      .limit(GUESTS_AT_ONCE)
      .execute();
    const changes = guests.flatMap((guest) => {
      const [text, digits] = [searchText(guest.name, guest.email), phoneDigits(guest.phone)];
      if (text === guest.searchText && digits === guest.phoneDigits) return [];
      const sortKey = SORTED_CHARACTERS.exec(text)?.[0] ?? "";
      return { where: { id: guest.id }, set: { searchText: text, sortKey, phoneDigits: digits } };
    });
    await updateMany(db, "guests", changes);
    after = guests.at(-1)?.id;
  }
};
