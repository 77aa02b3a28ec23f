import type { Audience, Channel } from "@event-organizer/core";
import { type RawBuilder, sql } from "kysely";
import type { Db } from "../db/tables";
import { PRIORITY } from "../delivery/outbox";
import type { EventWrite } from "../events/write";
import { newId } from "../ids";
import { STATUS } from "../store/ticket-view";

type Fragment = RawBuilder<unknown>;

/** Guests who share an email address are one person. Addresses are stored in lower case. */
const PERSON = sql`coalesce(email, "telegramChatId")`;

const ADDRESS: Record<Channel, Fragment> = { email: sql`email`, telegram: sql`"telegramChatId"` };

/** Of a person's open tickets, "used" sorts before "valid". */
const BELONGS: Record<Audience, Fragment> = {
  all: sql`true`,
  came: sql`min(${STATUS}) = 'used'`,
  notCame: sql`min(${STATUS}) = 'valid'`,
};

function openTickets(eventId: string): Fragment {
  return sql`tickets join guests on guests.id = tickets."guestId"
    left join "checkIns" on "ticketId" = tickets.id
    where tickets."eventId" = ${eventId} and "closedAt" is null`;
}

/** The `from` clause of a query with one row for each reachable person. */
function people(eventId: string, audience: Audience, channels: readonly Channel[]): Fragment {
  const reachable = channels.map((channel) => sql`count(${ADDRESS[channel]}) > 0`);
  return sql`${openTickets(eventId)} group by ${PERSON}
    having ${BELONGS[audience]} and (${sql.join(reachable, sql` or `)})`;
}

export async function countRecipients(
  db: Db,
  eventId: string,
  audience: Audience,
  channels: readonly Channel[]
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from (select 1 from ${people(eventId, audience, channels)}) as people
  `.execute(db);
  return rows[0]?.count ?? 0;
}

function addressees(eventId: string, audience: Audience, channel: Channel): Fragment {
  const everyone = people(eventId, audience, [channel]);
  if (channel === "email") {
    return sql`select ${PERSON} as person, ${PERSON} as address, min(name) as name,
      case when count("orderId") = 0 then 1 else 0 end as metered from ${everyone}`;
  }
  return sql`select distinct ${PERSON} as person, "telegramChatId" as address, '' as name,
      0 as metered
    from ${openTickets(eventId)} and "telegramChatId" is not null
      and ${PERSON} in (select ${PERSON} from ${everyone})`;
}

/** Fixes the list: one row in the outbox for each address of each person. */
export async function queueMessage(
  { db, event, now }: EventWrite,
  message: { id: string; audience: Audience; channels: readonly Channel[] }
): Promise<void> {
  for (const channel of message.channels) {
    await sql`
      insert into deliveries (id, "eventId", "messageId", person, channel, address, name, metered,
        priority, status, attempts, "dueAt")
      select ${newId()} || row_number() over (), ${event.id}, ${message.id}, person, ${channel},
        address, name, metered, ${sql.lit(PRIORITY.message)}, 'queued', 0, ${now}
      from (${addressees(event.id, message.audience, channel)}) as addressees
    `.execute(db);
  }
}
