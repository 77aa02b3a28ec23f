export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A code in one of the camera's frames. */
export interface SeenCode {
  /** Null for a code that was found but could not be read. */
  text: string | null;
  /** From the preview's top left. Empty where the camera gives no position that can be trusted. */
  corners: Point[];
}

/** A code's centre, from the preview's centre. Lengths are shares of the preview's shorter side. */
interface Spot extends Point {
  text: string | null;
  radius: number;
  seenAt: number;
}

/** How far from the centre a code is plainly the one that is meant. */
const ON_TARGET = 0.3;
/** In a millisecond. A faster code is passing, and may be the first of several. */
const PASSING_SPEED = 0.0004;
/** A code that some frames fail to read has not left. */
const REMEMBERED_MS = 400;
const STEADY_MS = 250;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
const offCentre = ({ x, y }: Point): number => Math.hypot(x, y);

/** Nothing, for a code whose centre is in the part of the picture that the preview crops. */
function locate({ text, corners }: SeenCode, { width, height }: Size, seenAt: number): Spot[] {
  const centre = {
    x: corners.reduce((sum, { x }) => sum + x, 0) / corners.length,
    y: corners.reduce((sum, { y }) => sum + y, 0) / corners.length,
  };
  if (centre.x < 0 || centre.x > width || centre.y < 0 || centre.y > height) return [];
  const unit = Math.min(width, height);
  const radius = Math.max(...corners.map((corner) => distance(corner, centre))) / unit;
  const [x, y] = [(centre.x - width / 2) / unit, (centre.y - height / 2) / unit];
  return [{ text, x, y, radius, seenAt }];
}

const isSamePlace = (a: Spot, b: Spot): boolean => distance(a, b) < Math.max(a.radius, b.radius);

/**
 * The returned function takes each frame's codes and gives the texts that count. Reading a ticket
 * uses it up, so of several only the one nearest the centre counts, and not while an unreadable one
 * is nearer. A lone code on the target counts at once, unless it is sweeping past. Any other must
 * first hold its place for a moment, or a sheet of tickets would lose each one that crosses the
 * centre on its way in or out. It is the place that must hold, so a code that changes on a screen
 * counts with each new text.
 */
export function createAim(): (codes: SeenCode[], preview: Size, now: number) => string[] {
  let spots: Spot[] = [];
  let held: Spot | null = null;

  return (codes, preview, now) => {
    const unplaced = codes.flatMap(({ text, corners }) => (corners.length ? [] : (text ?? [])));
    const found = codes.flatMap((code) => (code.corners.length ? locate(code, preview, now) : []));
    // A decoder can report one code twice: as a failed try, and as read.
    const seen = found.filter(
      (spot) => spot.text !== null || !found.some((read) => read.text && isSamePlace(read, spot))
    );
    const recent = spots.filter(({ seenAt }) => now - seenAt < REMEMBERED_MS);
    const missed = recent.filter(
      (old) => !seen.some((spot) => (spot.text && spot.text === old.text) || isSamePlace(spot, old))
    );
    spots = [...seen, ...missed].sort((a, b) => offCentre(a) - offCentre(b));

    const [nearest] = spots;
    if (!nearest || !seen.includes(nearest)) return unplaced;
    // A phone repeats a code that is perfectly still only twice a second.
    const hasLeft = recent.length === 0 && held?.text !== nearest.text;
    if (!held || hasLeft || distance(held, nearest) > nearest.radius / 2) held = nearest;
    const isPassing = recent.some(
      (old) =>
        old.text === nearest.text && distance(old, nearest) > PASSING_SPEED * (now - old.seenAt)
    );
    const isPlain = spots.length === 1 && offCentre(nearest) <= ON_TARGET && !isPassing;
    const counts = isPlain || now - held.seenAt >= STEADY_MS;
    return counts && nearest.text ? [nearest.text, ...unplaced] : unplaced;
  };
}
