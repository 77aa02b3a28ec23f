import { closingTime, type Event, type EventInput, isOver } from "@event-organizer/core";
import { formatDateTime, type Venue } from "@/utils/dates";

export type Plan = Venue & Pick<EventInput, "startsAt" | "endsAt" | "ticketTypes">;
type Type = Plan["ticketTypes"][number];
type Wave = Type["waves"][number];

const endOf = ({ endsAt }: Wave): number => (endsAt ? Date.parse(endsAt) : Infinity);

/** For each wave, the soonest that all those before it can have closed with a place still left. */
function soonestOpenings({ waves, capacity }: Type): number[] {
  let soonest = -Infinity;
  let places = capacity;
  return waves.map((wave) => {
    const opening = soonest;
    const limit = wave.quantityLimit ?? Infinity;
    if (limit >= places) soonest = Math.max(soonest, endOf(wave));
    else if (!wave.endsAt) places -= limit;
    return opening;
  });
}

function typeWarnings(plan: Plan, type: Type, onSale: Type | undefined, now: number): string[] {
  const lastEnd = Math.max(...type.waves.map(endOf));
  const openings = soonestOpenings(type);
  const warnings = type.waves.flatMap((wave, index) => {
    const name = `Price wave ${index + 1} of ${type.name}`;
    if ((openings[index] ?? 0) >= Math.min(endOf(wave), closingTime(plan))) {
      return `${name} can never open: the waves before it last as long, or take every place.`;
    }
    const hadItsTurn = onSale?.waves.some(
      ({ id, endsAt }) => id === wave.id && endsAt === wave.endsAt
    );
    const isMissed = endOf(wave) <= now && lastEnd > now && !hadItsTurn;
    return isMissed ? `${name} can never open: its end is in the past.` : [];
  });
  if (lastEnd <= now || lastEnd < Date.parse(plan.startsAt)) {
    const time = formatDateTime(plan, lastEnd);
    warnings.push(`${type.name} cannot be sold after ${time}, when its last price wave ends.`);
  }
  return warnings;
}

/** What is allowed but seldom meant. `original` is the event as it is saved now, if it is. */
export function warningsAbout(plan: Plan, original: Event | null, now: string): string[] {
  const time = Date.parse(now);
  const published = original?.status === "draft" ? null : original;
  const isNewStart = plan.startsAt !== published?.startsAt;
  if (isOver(plan, time)) return isNewStart ? ["The event is in the past."] : [];
  return [
    ...(isNewStart && Date.parse(plan.startsAt) < time ? ["The start is in the past."] : []),
    ...plan.ticketTypes.flatMap((type) => {
      const onSale = published?.ticketTypes.find(({ id }) => id === type.id);
      return typeWarnings(plan, type, onSale, time);
    }),
  ];
}
