import { expect, test } from "vitest";
import { nextPrices } from "../src";

test("a queued sale fills one place, though two waves have its price", () => {
  const waves = [2000, 2000, 2500].map((priceMinor, order) => ({
    id: `wave ${order}`,
    order,
    priceMinor,
    endsAt: null,
    quantityLimit: 2,
  }));
  const type = { waves, currentWave: { ...waves[0], left: 2 } };
  const after = (sold) => nextPrices(type, Array(sold).fill(2000), "2027-06-11T20:00:00.000Z", 3);
  expect([after(2), after(3)]).toEqual([
    [2000, 2000, 2500],
    [2000, 2500, 2500],
  ]);
});
