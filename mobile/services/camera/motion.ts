/** The picture is compared in square cells of this many pixels a side. */
const CELL = 16;
/** Each cell's brightness is the mean of every fourth pixel each way, which evens out noise. */
const STEP = 4;
const SAMPLES = (CELL / STEP) ** 2;
/** Of 255. A sensor's noise and a lamp's flicker stay below it. */
const LEAST_CHANGE = 16;
const LEAST_CELLS = 2;

/** One channel of a picture, as it lies in memory. */
export interface Plane {
  bytes: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
  bytesPerPixel: number;
}

export function thumbnailOf(plane: Plane): Uint8Array {
  const { bytes, width, height, bytesPerRow, bytesPerPixel } = plane;
  const columns = Math.floor(width / CELL);
  const cells = new Uint8Array(columns * Math.floor(height / CELL));
  for (let cell = 0; cell < cells.length; cell++) {
    const [left, top] = [(cell % columns) * CELL, Math.floor(cell / columns) * CELL];
    let sum = 0;
    for (let y = top; y < top + CELL; y += STEP) {
      for (let x = left; x < left + CELL; x += STEP) {
        sum += bytes[y * bytesPerRow + x * bytesPerPixel] ?? 0;
      }
    }
    cells[cell] = sum / SAMPLES;
  }
  return cells;
}

export function hasMoved(before: Uint8Array, after: Uint8Array): boolean {
  let changed = 0;
  for (let cell = 0; cell < after.length; cell++) {
    if (Math.abs((after[cell] ?? 0) - (before[cell] ?? 0)) >= LEAST_CHANGE) changed++;
  }
  return changed >= LEAST_CELLS || before.length !== after.length;
}
