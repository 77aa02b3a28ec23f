import type { Schedule } from "@event-organizer/core";
import { isSame, type TypeVersion, type Version } from "./version";

export type Side = "mine" | "theirs";
/** Two versions, and the one that both began from. */
export type Sides<T> = Record<Side | "base", T>;

export interface Merge {
  version: Version;
  /** What both changed, in different ways, such as "the title". */
  collisions: string[];
}

interface Referee {
  winner: Side;
  collisions: Set<string>;
}

const EVENT_PARTS = {
  title: "the title",
  venue: "the venue",
  currency: "the currency",
  posterId: "the poster",
};

const TYPE_PARTS = {
  name: "the name",
  capacity: "the capacity",
  validDates: "the days",
  admits: "the door rules",
  reentry: "the door rules",
  soldAtDoor: "the door rules",
  waves: "the prices",
};

function mapSides<T, Part>(
  { base, mine, theirs }: Sides<T>,
  part: (whole: T) => Part
): Sides<Part> {
  return { base: part(base), mine: part(mine), theirs: part(theirs) };
}

function scheduleOf({ startsAt, endsAt, timezone }: Version): Schedule {
  return { startsAt, endsAt, timezone };
}

function mergeValue<T>(sides: Sides<T>, name: string, referee: Referee): T {
  const { base, mine, theirs } = sides;
  if (isSame(mine, base)) return theirs;
  if (isSame(theirs, base) || isSame(theirs, mine)) return mine;
  referee.collisions.add(name);
  return sides[referee.winner];
}

function mergeParts<T>(
  sides: Sides<T>,
  names: Partial<Record<keyof T, string>>,
  owner: string,
  referee: Referee
): T {
  const merged = { ...sides.mine };
  for (const key of Object.keys(names) as (keyof T)[]) {
    merged[key] = mergeValue(
      mapSides(sides, (whole) => whole[key]),
      names[key] + owner,
      referee
    );
  }
  return merged;
}

function mergeTypes(lists: Sides<TypeVersion[]>, referee: Referee): TypeVersion[] {
  const names = new Map([...lists.theirs, ...lists.mine].map(({ id, name }) => [id, name]));
  return [...names].flatMap(([id, name]) => {
    const sides = mapSides(lists, (types) => types.find((type) => type.id === id));
    const { base, mine, theirs } = sides;
    return base && mine && theirs
      ? mergeParts({ base, mine, theirs }, TYPE_PARTS, ` of ${name}`, referee)
      : (mergeValue(sides, `whether there is ${name}`, referee) ?? []);
  });
}

/**
 * Takes from each editor what they changed. Where both changed one thing, `winner`'s is taken and
 * the collision is named. The dates count as one thing, and so do a type's waves.
 */
export function mergeVersions(sides: Sides<Version>, winner: Side): Merge {
  const referee = { winner, collisions: new Set<string>() };
  const event = mergeParts(sides, EVENT_PARTS, "", referee);
  const schedule = mergeValue(mapSides(sides, scheduleOf), "the dates", referee);
  const ticketTypes = mergeTypes(
    mapSides(sides, (side) => side.ticketTypes),
    referee
  ).map((type) => ({
    ...type,
    waves: type.waves.map((wave) => ({ ...wave, currency: event.currency })),
  }));
  return { version: { ...event, ...schedule, ticketTypes }, collisions: [...referee.collisions] };
}

/** Changes that do not collide can still misfit, such as new dates here and a new wave end there. */
export function needsSecondLook(sides: Sides<Version>): boolean {
  const frames = mapSides(sides, (side) => [scheduleOf(side), side.currency]);
  const types = mapSides(sides, (side) => side.ticketTypes);
  const isChanged = (parts: Sides<unknown>, side: Side): boolean =>
    !isSame(parts[side], parts.base);
  const reframes = (side: Side, other: Side): boolean =>
    isChanged(frames, side) && (isChanged(frames, other) || isChanged(types, other));
  const { base, mine, theirs } = sides;
  const hasOtherStatus = theirs.status !== base.status && theirs.status !== mine.status;
  return hasOtherStatus || reframes("mine", "theirs") || reframes("theirs", "mine");
}
