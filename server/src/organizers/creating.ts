import type { Context } from "../context";
import { ApiError } from "../errors";
import { ANYONE } from "../settings";
import { isNamedOrganizer } from "./named";

/** Why the user may not create an event, or null. `eventId` may be one whose creation is repeated. */
export async function refusalToCreate(
  context: Context,
  userId: string,
  eventId = ""
): Promise<ApiError | null> {
  const { organizers, accountLimits } = context.settings;
  if (await isNamedOrganizer(context, userId)) return null;
  if (!organizers.includes(ANYONE)) {
    const message =
      "Only this server's organizers can create events. Its operator can add your verified email address to them.";
    return new ApiError("forbidden", message);
  }
  const { count } = await context.db
    .selectFrom("events")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("ownerId", "=", userId)
    .where("id", "!=", eventId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow();
  if (count < accountLimits.events) return null;
  const message = `An account can own ${accountLimits.events} events. Delete one, or ask this server's operator to lift the limit.`;
  return new ApiError("too_large", message);
}
