import type { Audience, Channel } from "@event-organizer/core";
import { type RawBuilder, sql } from "kysely";
import { SLICE_ROWS } from "../db/slices";
import { jsonOf } from "../db/spellings";
import type { Db } from "../db/tables";

// These read a whole event, so they are for `context.reader`.

type Fragment = RawBuilder<unknown>;

export interface Selection {
  eventId: string;
  audience: Audience;
  channels: readonly Channel[];
}

export interface Addressee {
  person: string;
  channel: Channel;
  address: string;
  name: string;
  metered: 0 | 1;
}

/** The addressees of some hundred people, kept as text until they are needed. */
export interface ListSlice {
  people: number;
  metered: number;
  lastPerson: string;
  packed: string;
}

/** Guests who share an email address are one person. Addresses are stored in lower case. */
const PERSON = sql`coalesce(email, chat)`;

/** Of a person's open tickets, "used" sorts before "valid". */
const BELONGS: Record<Audience, Fragment> = {
  all: sql`true`,
  came: sql`min(status) = 'used'`,
  notCame: sql`min(status) = 'valid'`,
};

/** A query with one row for each address. A chat that several guests linked is the first one's. */
function addressees(db: Db, { eventId, audience, channels }: Selection): Fragment {
  const open = db
    .selectFrom("tickets")
    .innerJoin("guests", "guests.id", "tickets.guestId")
    .select(["email", "telegramChatId as chat", "name", "orderId", "uncorrected", "status"])
    .where("tickets.eventId", "=", eventId)
    .where("closedAt", "is", null);
  const byChannel: Record<Channel, Fragment> = {
    email: sql`select email as person, 'email' as channel, email as address, min(name) as name,
        min(case when "orderId" is null or uncorrected is not null then 1 else 0 end) as metered
      from ${open} as open where email is not null group by email having ${BELONGS[audience]}`,
    telegram: sql`select coalesce(min(email), chat) as person, 'telegram' as channel,
        chat as address, min(name) as name, 0 as metered
      from ${open} as open where chat is not null and ${PERSON} in
        (select ${PERSON} from ${open} as open group by ${PERSON} having ${BELONGS[audience]})
      group by chat`,
  };
  const queries = channels.map((channel) => byChannel[channel]);
  return sql`(${sql.join(queries, sql` union all `)}) as addressees`;
}

export async function countRecipients(reader: Db, selection: Selection): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(distinct person) as count from ${addressees(reader, selection)}
  `.execute(reader);
  return rows[0]?.count ?? 0;
}

/**
 * The list as it stands, from the person after `after` on. One statement reads it, so it is of one
 * moment, and each slice comes back as one string, since a million rows would hold up the thread
 * that receives them.
 */
export async function readList(reader: Db, selection: Selection, after = ""): Promise<ListSlice[]> {
  // A mail's address is its person.
  const chat = sql`case when channel = 'email' then '' else address end`;
  const texts = [sql`person`, chat, sql`name`].map((text) => jsonOf(reader, text));
  const { rows } = await sql<ListSlice>`
    select count(distinct person) as people, sum(metered) as metered, max(person) as "lastPerson",
      string_agg('[' || ${sql.join(texts, sql` || ',' || `)} || ',' || metered || ']', ',') as packed
    from (
      select *, (dense_rank() over (order by person) - 1) / ${sql.lit(SLICE_ROWS)} as slice
      from ${addressees(reader, selection)} where person > ${after}
    ) as ranked
    group by slice order by slice
  `.execute(reader);
  return rows;
}

export function unpack({ packed }: ListSlice): Addressee[] {
  const rows = JSON.parse(`[${packed}]`) as [string, string, string, 0 | 1][];
  return rows.map(([person, chat, name, metered]) => ({
    person,
    channel: chat ? "telegram" : "email",
    address: chat || person,
    name,
    metered,
  }));
}

export function total(list: readonly ListSlice[], what: "people" | "metered"): number {
  return list.reduce((sum, slice) => sum + slice[what], 0);
}

/** The message's failed addresses at which no one holds an open ticket any more. */
export async function formerAddresses(
  reader: Db,
  message: Omit<Selection, "audience"> & { id: string }
): Promise<Set<string>> {
  const { rows } = await sql<{ address: string }>`
    select address from deliveries where "messageId" = ${message.id} and status = 'failed'
    except select address from ${addressees(reader, { ...message, audience: "all" })}
  `.execute(reader);
  return new Set(rows.map(({ address }) => address));
}
