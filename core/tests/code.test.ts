import fc from "fast-check";
import { expect, test } from "vitest";
import { isTicketCode, isUsableCode, readCode } from "../src";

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
  "keeps %j as it is, and it is no code of ours",
  (input) => {
    expect(readCode(input)).toBe(input);
    expect(isTicketCode(input)).toBe(false);
  }
);

test.each(["]Q1", "]C0", "]z0", "]zC", "]L2", "]d1", "]Q1\\000026"])(
  "a seller's code loses the prefix %s and keeps its case, zeros and spaces",
  (prefix) => expect(readCode(`${prefix}007 aB-c\r\n`)).toBe("007 aB-c")
);

test.each([
  ["abc", false],
  ["abcd", true],
  ["é".repeat(1000), true],
  ["a".repeat(1001), false],
  ["🎫".repeat(500), true],
  ["🎫".repeat(501), false],
  [`a${"🎫".repeat(5000)}`, false],
])("a code is 4 to 1,000 characters in 2,000 bytes (%#)", (text, isUsable) => {
  expect(isUsableCode(readCode(text))).toBe(isUsable);
  expect(readCode(text) === text).toBe(isUsable || text === "abc");
});

test("any text gives something that every database can store, and that reads the same again", () => {
  const anyUnits = fc
    .array(fc.integer({ min: 0, max: 0xffff }), { maxLength: 1500, size: "max" })
    .map((units) => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyUnits, (input) => {
      const code = readCode(input);
      expect(code.isWellFormed()).toBe(true);
      expect(code).not.toContain("\0");
      expect(Buffer.byteLength(code)).toBeLessThanOrEqual(2004);
      expect(readCode(code)).toBe(code);
    }),
    { seed: 1 }
  );
});
