import fc from "fast-check";
import { expect, test } from "vitest";
import { currentWave, LIMITS, parsePrice, priceText } from "../src";

test.each([
  ["8,50", "EUR", 850],
  ["8.5", "EUR", 850],
  ["19.99", "EUR", 1999],
  ["2,500.00", "EUR", 250000],
  ["2.500,00", "EUR", 250000],
  ["2 500", "EUR", 250000],
  ["2\u202f500,5", "EUR", 250050],
  ["2'500.00", "CHF", 250000],
  ["1,25,000", "INR", 12500000],
  [" € 8,50 ", "EUR", 850],
  ["8 eur", "EUR", 800],
  [".5", "EUR", 50],
  ["8,-", "EUR", 800],
  ["٨٫٥٠", "EUR", 850],
  ["8.", "EUR", 800],
  ["0", "EUR", 0],
  ["2,500", "JPY", 2500],
  ["２５００", "JPY", 2500],
  ["2.500", "KWD", 2500],
  ["1500.50", "HUF", 150050],
])("%j in %s is %i", (typed, currency, minor) => {
  expect(parsePrice(typed, currency)).toEqual({ minor });
});

test.each([
  ["", "EUR", /Enter a price/],
  ["-5", "EUR", /negative/],
  ["2,500", "EUR", /two ways. Type 2500 or 2.50/],
  ["2.500", "EUR", /two ways/],
  ["2,500", "KWD", /two ways/],
  ["0.999", "EUR", /2 decimal places/],
  ["8.5", "JPY", /no decimal places/],
  ["$8", "EUR", /Enter a number/],
  ["1e3", "EUR", /Enter a number/],
  ["8 50", "EUR", /Enter a number/],
  ["1.2.3", "EUR", /Enter a number/],
  [",", "EUR", /Enter a number/],
  ["9".repeat(30), "EUR", /too large/],
])("%j in %s gets a message", (typed, currency, message) => {
  expect(parsePrice(typed, currency).error).toMatch(message);
});

test("a price survives being shown and saved again", () => {
  const amounts = fc.oneof(fc.integer({ min: 0, max: LIMITS.amountMinor }), fc.nat(2_000_000));
  fc.assert(
    fc.property(amounts, fc.constantFrom("JPY", "EUR", "KWD", "CLF"), (minor, currency) => {
      expect(parsePrice(priceText(minor, currency), currency)).toEqual({ minor });
    }),
    { seed: 1, numRuns: 500 }
  );
});

test("the current wave is the first that has reached neither limit", () => {
  const early = { endsAt: "2027-06-01T00:00:00.000Z", quantityLimit: 10, sold: 9 };
  const late = { endsAt: null, quantityLimit: 5, sold: 0 };
  const deadline = Date.parse(early.endsAt);
  expect(currentWave([early, late], deadline - 1)).toBe(early);
  expect(currentWave([early, late], deadline)).toBe(late);
  expect(currentWave([{ ...early, sold: 10 }, late], deadline - 1)).toBe(late);
  expect(currentWave([early, { ...late, sold: 5 }], deadline)).toBeNull();
});
