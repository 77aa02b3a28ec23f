import type { visitsSchema } from "@event-organizer/core";
import type { z } from "zod";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { readEventRow } from "../events/view";
import { writeEvent } from "../events/write";
import { closeAsRefunded } from "../tickets/close-refunded";
import { readTicket } from "../tickets/read";

/** The money went back at the platform, so whichever ticket now stands for the sale is closed. */
export async function recordRefund(context: Context, ticketId: string): Promise<void> {
  const { eventId, soldTicketId, paymentRef } = await readTicket(context.db, ticketId);
  if (soldTicketId === null || paymentRef === null) {
    throw new ApiError("not_refundable", "That ticket was not sold online");
  }
  await writeEvent(context, eventId, async (write) => {
    const open = await write.db
      .selectFrom("tickets")
      .select(["id", "ticketTypeId", "status"])
      .where("closedAt", "is", null)
      .where((eb) =>
        eb("id", "=", soldTicketId).or(
          eb("soldTicketId", "=", soldTicketId).and("replacesTicketId", "is not", null)
        )
      )
      .executeTakeFirst();
    write.quiet = !open;
    if (open) await closeAsRefunded(context, write, open, null);
  });
}

export async function recordVisits(
  { db }: Pick<Context, "db">,
  { eventId, date, pageVisits: visits }: z.output<typeof visitsSchema>
): Promise<void> {
  await readEventRow(db, eventId);
  await db
    .insertInto("pageVisits")
    .values({ eventId, date, visits })
    .onConflict((conflict) => conflict.columns(["eventId", "date"]).doUpdateSet({ visits }))
    .execute();
}
