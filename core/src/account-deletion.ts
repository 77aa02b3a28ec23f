import { z } from "zod";

/** What deleting an account does to an event that it owns. The last two stand in the way. */
const eventFateSchema = z.enum(["deleted", "kept", "guestsExpected", "refundsOwed"]);
export type EventFate = z.infer<typeof eventFateSchema>;

export const deletionPlanSchema = z.object({
  events: z.array(z.object({ id: z.string(), title: z.string(), fate: eventFateSchema })),
});
export type DeletionPlan = z.infer<typeof deletionPlanSchema>;

const NAMED_EVENTS = 3;

/** "“A”, “B”, “C” and 2 more", or empty when no event has that fate. */
export function titlesWith({ events }: DeletionPlan, fate: EventFate): string {
  const titles = events.filter((event) => event.fate === fate).map(({ title }) => `“${title}”`);
  const more = titles.length - NAMED_EVENTS;
  return titles.slice(0, NAMED_EVENTS).join(", ") + (more > 0 ? ` and ${more} more` : "");
}

/** Why the account cannot be deleted yet, and what to do. Empty when it can. */
export function obstacleToDeletion(plan: DeletionPlan): string {
  const expected = titlesWith(plan, "guestsExpected");
  const owed = titlesWith(plan, "refundsOwed");
  return [
    expected &&
      `Guests hold tickets for ${expected}. Cancel, tell them and refund them, or wait until it is over.`,
    owed && `Guests of ${owed} have paid and are not refunded yet. Refund them first.`,
  ]
    .filter(Boolean)
    .join(" ");
}
