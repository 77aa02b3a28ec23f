import {
  type DeletionPlan,
  type EventFate,
  isOver,
  obstacleToDeletion,
} from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, EventRow } from "../db/tables";
import { ApiError } from "../errors";
import { deleteEvent } from "../events/update";
import { readStock, sumOf } from "../events/view";
import { writeEvent } from "../events/write";

type Owned = Pick<EventRow, "id" | "status" | "endsAt">;

/** Only what was sold here can be refunded here. */
async function owesRefunds(db: Db, eventId: string): Promise<boolean> {
  const owed = await db
    .selectFrom("tickets")
    .select("id")
    .where("eventId", "=", eventId)
    .where("soldTicketId", "is not", null)
    .where("amountPaidMinor", ">", 0)
    .where("status", "=", "valid")
    .limit(1)
    .executeTakeFirst();
  return owed !== undefined;
}

async function fateOf(db: Db, event: Owned, now: number): Promise<EventFate> {
  const stock = await readStock(db, event.id);
  if (sumOf(stock, "total") === 0) return "deleted";
  if (isOver(event, now) || sumOf(stock, "sold") === 0) return "kept";
  if (event.status !== "cancelled") return "guestsExpected";
  return (await owesRefunds(db, event.id)) ? "refundsOwed" : "kept";
}

export async function planDeletion(
  { reader, clock }: Context,
  userId: string
): Promise<DeletionPlan> {
  const owned = await reader
    .selectFrom("events")
    .select(["id", "title", "status", "endsAt"])
    .where("ownerId", "=", userId)
    .where("deletedAt", "is", null)
    .orderBy("startsAt")
    .execute();
  const events: DeletionPlan["events"] = [];
  for (const event of owned) {
    const fate = await fateOf(reader, event, clock.now());
    events.push({ id: event.id, title: event.title, fate });
  }
  return { events };
}

function refuseIfNeeded(events: DeletionPlan["events"]): void {
  const obstacle = obstacleToDeletion({ events });
  if (obstacle) throw new ApiError("conflict", obstacle);
}

/** Deletes the user's events that have no tickets, and stops the sales of the others. */
export async function giveUpEvents(context: Context, userId: string): Promise<void> {
  const { events } = await planDeletion(context, userId);
  refuseIfNeeded(events);
  for (const { id, title } of events) {
    const outcome = await writeEvent(context, id, async ({ db, event, now }) => {
      // A ticket may have been sold since the plan.
      const fate = await fateOf(db, event, Date.parse(now));
      refuseIfNeeded([{ id, title, fate }]);
      if (fate === "deleted" || !isOver(event, Date.parse(now))) {
        await db
          .updateTable("events")
          .set({ status: "cancelled", revision: event.revision + 1 })
          .where("id", "=", id)
          .execute();
      }
      return fate;
    });
    if (outcome === "deleted") await deleteEvent(context, id);
  }
}
