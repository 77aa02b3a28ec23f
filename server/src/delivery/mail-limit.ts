import { DAY, SECOND, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { GuestRow, TicketRecord } from "../db/tables";
import { ApiError } from "../errors";
import type { EventWrite } from "../events/write";

/** Once an organizer has edited a buyer's details, the address is no longer the platform's. */
export function isPlatformAddress(
  { orderId }: Pick<TicketRecord, "orderId">,
  { uncorrected }: Pick<GuestRow, "uncorrected">
): boolean {
  return orderId !== null && uncorrected === null;
}

/**
 * Counts mails to addresses that the platform did not supply, so that an account cannot turn the
 * server into a spam relay. Past the limit it counts nothing and returns the refusal.
 */
export async function spendMails(
  { settings }: Context,
  { db, event, now }: EventWrite,
  count: number
): Promise<ApiError | null> {
  if (count === 0) return null;
  const limit = settings.mailDailyLimit;
  const spent =
    count <= limit &&
    (await db
      .insertInto("mailUsage")
      .values({ ownerId: event.ownerId, date: now.slice(0, 10), mails: count })
      .onConflict((conflict) =>
        conflict
          .columns(["ownerId", "date"])
          .doUpdateSet((eb) => ({ mails: eb("mailUsage.mails", "+", count) }))
          .where("mailUsage.mails", "<=", limit - count)
      )
      .returning("mails")
      .executeTakeFirst());
  if (spent) return null;
  return new ApiError(
    "rate_limited",
    `This would pass the limit of ${limit} mails a day to guests who did not buy online. The count starts again at 00:00 UTC`,
    Math.ceil((DAY - (Date.parse(now) % DAY)) / SECOND)
  );
}

/** For mails that never left. They come off today's count, whichever day they were counted on. */
export async function returnMails(
  { db, clock }: Context,
  eventId: string,
  count: number
): Promise<void> {
  if (count === 0) return;
  await db
    .updateTable("mailUsage")
    .set((eb) => ({
      mails: eb
        .case()
        .when("mails", ">", count)
        .then(eb("mails", "-", count))
        .else(0)
        .end(),
    }))
    .where("ownerId", "=", db.selectFrom("events").select("ownerId").where("id", "=", eventId))
    .where("date", "=", toInstant(clock.now()).slice(0, 10))
    .execute();
}
