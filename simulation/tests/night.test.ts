import { expect, test } from "vitest";
import { simulateNight } from "../src/night";

test.each([1, 2, 3, 4, 5, 6])("the night of seed %i loses nothing and converges", async (seed) => {
  const { verdicts, ...findings } = await simulateNight(seed);
  expect(findings).toEqual({ lost: [], diverged: [] });
  expect(verdicts.length).toBeGreaterThanOrEqual(50);
});

test("a seed replays its night", async () => {
  expect(await simulateNight(9)).toEqual(await simulateNight(9));
});
