import { expect, test } from "vitest";
import { fold, searchTerms } from "../src";

test.each([
  ["Özge MÜLLER", "ozge muller"],
  ["Søren Łukasz Strauß Đorđe Ælfric", "soren lukasz strauss dorde aelfric"],
  ["İpek Işık", "ipek isik"],
  ["ΝΊΚΟΣ Νίκος", "νικοσ νικοσ"],
  ["Пётр", "петр"],
  ["O’Brien", "o'brien"],
  ["Jose\u0301", "jose"],
])("%s folds to %s", (name, folded) => {
  expect(fold(name)).toBe(folded);
});

test.each([
  ["  Vega,  ANA ", ["vega", "ana"], null],
  ["07700 900123", ["07700", "900123"], "7700900123"],
  ["۰۹۱٢", ["0912"], "0912"],
  ["0123", ["0123"], "0123"],
  ["\u202a+44 7700\u2011900\u202c", ["+44", "7700\u2010900"], "447700900"],
  ["-", ["-"], null],
])("the query %j", (query, words, digits) => {
  expect(searchTerms(query)).toEqual({ words, digits });
});
