import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import {
  beginsName,
  codeRanges,
  fold,
  guestCondition,
  phoneDigits,
  searchText,
  ungroupedCode,
} from "../src";

const sqlite = new Sqlite(":memory:");
const quoted = (text) => `'${text.replaceAll("'", "''")}'`;

function finds(query, { name = "Someone", email = null, phone = null }, near = false) {
  const condition = guestCondition(
    { query, near },
    {
      textLike: (pattern) => `text LIKE ${quoted(pattern)} ESCAPE '!'`,
      phoneLike: (pattern) => `digits LIKE ${quoted(pattern)}`,
      all: (parts) => `(${parts.join(" AND ") || "true"})`,
      any: (parts) => `(${parts.join(" OR ") || "false"})`,
    }
  );
  const statement = sqlite.prepare(`SELECT ${condition} FROM (SELECT ? AS text, ? AS digits)`);
  return statement.pluck().get(searchText(name, email), phoneDigits(phone)) === 1;
}

test.each([
  ["Özge MÜLLER", "ozge muller"],
  ["Søren Łukasz Strauß Đorđe Ælfric", "soren lukasz strauss dorde aelfric"],
  ["İpek Işık", "ipek isik"],
  ["ΝΊΚΟΣ Νίκος", "νικοσ νικοσ"],
  ["Пётр", "петр"],
  ["O’Brien O´Brien", "o'brien o'brien"],
  ["Jose\u0301", "jose"],
])("%s folds to %s", (name, folded) => {
  expect(fold(name)).toBe(folded);
});

test.each([
  ["  Vega,  ANA ", "Ana de la Vega"],
  ["oneill", "Sean O'Neill"],
  ["o’neill", "Sean ONeill"],
  ["o neill", "Sean O’Neill"],
  ["anne-marie", "Anne Marie"],
  ["anne marie", "Anne-Marie"],
  ["annemarie", "Anne‑Marie"],
  ["mueller", "Özge Müller"],
  ["oezge muller", "O\u0308zge Mu\u0308ller"],
  ["müller", "Jan Mueller"],
  ["müller", "Jan Muller"],
  ["soeren aaberg", "Søren Åberg"],
  ["aaberg", "Eva \u212bberg"],
  ["احمد", "أحمد"],
  ["محمد", "مُحَمَّد"],
  ["فاطمه", "فاطمة"],
  ["علی کریمی", "علي كريمي"],
  ["علي كريمي", "علی کریمی"],
  ["علیرضا", "علی\u200cرضا"],
  ["שרה", "שָׂרָה"],
  ["佐藤花子", "佐藤 花子"],
  ["花子\u3000佐藤", "佐藤花子"],
  ["さとう", "ｻﾄｳ ハナコ"],
  ["김민준", "김 민준"],
])("%s finds %s", (query, name) => {
  expect(finds(query, { name })).toBe(true);
});

test.each([
  ["joe", "John"],
  ["sue", "Susan"],
  ["ana", "Joan Adams"],
  ["jonathan", "Jonathon"],
  ["%", "Ana"],
  ["a_a", "Ana"],
])("%s does not find %s", (query, name) => {
  expect(finds(query, { name })).toBe(false);
});

test("an address is found with its own punctuation", () => {
  const email = "anne-marie.o'neill_1@mail-box.example";
  expect(finds(email, { email })).toBe(true);
});

test.each([
  ["900123", "+44 7700 900-123", true],
  ["07700 900123", "+44 7700 900123", true],
  ["+44 7700 900123", "07700 900123", true],
  ["+44 7700 9", "07700 900123", true],
  ["0044 7700 900123", "07700 900123", true],
  ["447700900123", "07700 900123", true],
  ["\u202a+44 7700\u2011900\u202c", "+44 7700 900123", true],
  ["0170 123", "+49 170 1234567", true],
  ["0170 123", "0049 170 1234567", true],
  ["087 12", "+353 87 123 4567", true],
  ["+44 20 7946", "+44 (0)20 7946 0958", true],
  ["020 7946", "+44 (0)20 7946 0958", true],
  ["+44 (0)20 7946", "+44 20 7946 0958", true],
  ["020 7946", "(0)20 7946 0958", true],
  ["+1 212 555", "(212) 555-0100", true],
  ["8 916 123 45 67", "+7 916 123-45-67", true],
  ["+7 916 123", "8 (916) 123-45-67", true],
  ["۰۹۱٢", "+98 912 345 6789", true],
  ["0123", "+44 7700 999123", false],
  ["0015", "+1 555 010 0001", false],
  ["+1 212 555 0100", "+1 312 555 0100", false],
  ["+44", "07700 900123", false],
])("%s against the number %s is %s", (query, phone, isFound) => {
  expect(finds(query, { phone })).toBe(isFound);
});

test.each([
  ["jonathan", "Jonathon Lee", true],
  ["phillips", "Ana Philips", true],
  ["philips ana", "Ana Phillips", true],
  ["mohammed", "Muhammad Ali", true],
  ["annemarie", "Anne Marie", true],
  ["muller", "Jan Mueller", true],
  ["иванофф", "Иванов", false],
  ["иваноф", "Иванов", true],
  ["mark", "Ana Parker", true],
  ["mark", "Ana Clarke", false],
  ["jon", "Jan", false],
  ["guest 78", "Guest 77", false],
  ["%%%%", "Anna", false],
])("%s is near %s: %s", (query, name, isNear) => {
  expect(finds(query, { name }, true)).toBe(isNear);
});

test.each(["anna", "marta", "kowalski"])("every single slip in %s is near it", (name) => {
  for (let at = 0; at < name.length; at++) {
    const [before, letter, after] = [name.slice(0, at), name[at], name.slice(at + 1)];
    const typed = [
      `${before}x${after}`,
      `${before}x${letter}${after}`,
      `${before}${after.slice(0, 1)}${letter}${after.slice(1)}`,
      ...(name.length > 4 ? [before + after] : []),
    ];
    expect(typed.filter((query) => !finds(query, { name: `Jo ${name}` }, true))).toEqual([]);
  }
});

test("the longest query makes a condition that a database takes", () => {
  const words = Array.from({ length: 40 }, (_, n) => String.fromCharCode(0x430 + n).repeat(2));
  const query = words.map((word) => `${word}abcdefghijklmnopqrstuv`).join(" ");
  expect(finds(query, {}, true)).toBe(false);
});

test("a name's start is told from its middle", () => {
  const names = ["Anna Lee", "Joanna Lee", "Lee Mary-Ann"];
  expect(names.map((name) => beginsName("ann le", name))).toEqual([true, false, true]);
});

test("a code is found in groups, in either case, and by its start", () => {
  const code = "0123456789abcdef0123456789abcdef";
  const isFound = (query, sought = code) =>
    codeRanges(query).some(([from, to]) => from <= sought && sought <= to);
  const grouped = code.toUpperCase().replace(/.{4}/g, "$& ");
  expect(ungroupedCode(grouped)).toBe(code);
  expect(ungroupedCode(code.slice(1))).toBeNull();
  expect([grouped, code.slice(0, 8), code.slice(0, 31)].map((q) => isFound(q))).toEqual([
    true,
    true,
    true,
  ]);
  expect([code.slice(0, 7), code.slice(1), ""].some((q) => isFound(q))).toBe(false);
  expect([isFound("ab-12", "AB-12"), isFound("ab-1", "AB-12")]).toEqual([true, false]);
});
