import fc from "fast-check";
import { expect, test } from "vitest";
import { isTicketCode, readCode } from "../src";

const CODE = "0123456789abcdef0123456789abcdef";

test.each([
  CODE,
  CODE.toUpperCase(),
  `  ${CODE}\r\n`,
  `\u0002${CODE}\u0003`,
  `\ufeff${CODE}\u00a0`,
  `]Q1${CODE}`,
  `\\000026${CODE}`,
  `]Q1\\000026${CODE}\r`,
])("reads %j as the code", (input) => {
  expect(readCode(input)).toBe(CODE);
});

test.each([CODE.slice(1), `${CODE}0`, `https://example.com/${CODE}`, `g${CODE.slice(1)}`, ""])(
  "keeps %j as it is, and it is no code",
  (input) => {
    expect(readCode(input)).toBe(input);
    expect(isTicketCode(input)).toBe(false);
  }
);

test("long text is cut to 200 whole characters", () => {
  expect(readCode("🎫".repeat(5000))).toBe("🎫".repeat(200));
});

test("any text gives something that every database can store", () => {
  const anyUnits = fc
    .array(fc.integer({ min: 0, max: 0xffff }), { maxLength: 500, size: "max" })
    .map((units) => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyUnits, (input) => {
      const code = readCode(input);
      expect(code.isWellFormed()).toBe(true);
      expect(code).not.toContain("\0");
      expect(Array.from(code).length).toBeLessThanOrEqual(200);
    }),
    { seed: 1 }
  );
});
