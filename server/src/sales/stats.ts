import { addDays, dateIn, instantAt, type Stats } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { readSnapshot } from "../db/open";
import type { Db } from "../db/tables";
import { readEventRow } from "../events/view";

interface Period {
  from: string;
  /** Exclusive. */
  until: string;
}

type Sales = Stats["allTime"];

/**
 * The sales of all time, then those of each period. An exchange carries `soldAt` and the amount
 * over, so open tickets are all there is to add. An imported ticket has no `soldAt`, and so no day.
 */
async function salesIn(db: Db, eventId: string, periods: readonly Period[]): Promise<Sales[]> {
  const limits = periods.map(
    ({ from, until }) => sql`and "soldAt" >= ${from} and "soldAt" < ${until}`
  );
  const sums = [sql``, ...limits].map(
    (limit, place) => sql`
      select ${sql.lit(place)} as place, count(*) as "ticketsSold",
        coalesce(sum("amountPaidMinor"), 0) as "revenueMinor"
      from tickets
      where "eventId" = ${eventId} and "closedAt" is null ${limit}`
  );
  const all = sql<Sales>`${sql.join(sums, sql` union all `)} order by place`;
  const { rows } = await all.execute(db);
  return rows.map(({ ticketsSold, revenueMinor }) => ({ ticketsSold, revenueMinor }));
}

export function readStats(
  { reader, clock }: Context,
  eventId: string,
  length: number
): Promise<Stats> {
  return readSnapshot(reader, async (snapshot) => {
    const { timezone, currency } = await readEventRow(snapshot, eventId);
    const first = addDays(dateIn(clock.now(), timezone), 1 - length);
    const midnight = (date: string): string => instantAt(`${date}T00:00`, timezone);
    const rangeStart = midnight(first);
    let rangeEnd = rangeStart;
    const periods = Array.from({ length }, (_, index) => {
      const from = rangeEnd;
      rangeEnd = midnight(addDays(first, index + 1));
      return { date: addDays(first, index), from, until: rangeEnd };
    });

    const none: Sales = { ticketsSold: 0, revenueMinor: 0 };
    const [allTime = none, ...daily] = await salesIn(snapshot, eventId, periods);
    const { orders } = await snapshot
      .selectFrom("orders")
      .select((eb) => eb.fn.countAll<number>().as("orders"))
      .where("eventId", "=", eventId)
      .where("orderedAt", ">=", rangeStart)
      .where("orderedAt", "<", rangeEnd)
      .executeTakeFirstOrThrow();
    const visits = await snapshot
      .selectFrom("pageVisits")
      .select(["date", "visits"])
      .where("eventId", "=", eventId)
      .where("date", ">=", first)
      .execute();

    const days = periods.map(({ date }, index) => ({
      eventId,
      date,
      ...(daily[index] ?? none),
      pageVisits: visits.find((row) => row.date === date)?.visits ?? 0,
    }));
    const total = (figure: keyof Sales | "pageVisits"): number =>
      days.reduce((sum, day) => sum + day[figure], 0);
    const pageVisits = total("pageVisits");
    return {
      ticketsSold: total("ticketsSold"),
      revenueMinor: total("revenueMinor"),
      currency,
      orders,
      pageVisits,
      conversion: pageVisits === 0 ? null : orders / pageVisits,
      days,
      allTime,
    };
  });
}
