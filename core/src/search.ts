import { latinDigits } from "./digits";
import { LIMITS } from "./limits";
import type { GuestFilter } from "./schemas/guests";
import type { TicketStatus } from "./schemas/tickets";

const PLAIN_ASCII = /^[ -~]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose, and the marks that phone keyboards swap in. */
const SPELLINGS: Record<string, string> = {
  ø: "o",
  ł: "l",
  ß: "ss",
  ı: "i",
  đ: "d",
  ð: "d",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "’": "'",
  "‘": "'",
  ʼ: "'",
};
/** Control characters too, which become spaces. */
// oxlint-disable-next-line no-control-regex
const RESPELLED = new RegExp(`[\u0000-\u001f${Object.keys(SPELLINGS).join("")}]`, "g");
const PHONE_LIKE = /^[\d\s+().\-/\u2010-\u2015]+$/;
/** iOS wraps a copied phone number in these. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
const SHORTEST_NATIONAL_NUMBER = 7;

export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return latinDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? " ");
}

/** What a search looks through. It begins with the folded name, so it also sorts the list. */
export function searchText(name: string, email: string | null): string {
  return `${fold(name)}\t${fold(email ?? "")}`;
}

export function phoneDigits(phone: string | null): string {
  return phone ? latinDigits(phone).replace(/\D/g, "") : "";
}

/** A guest matches when `searchText` has every word, or `phoneDigits` has the digits. */
export interface SearchTerms {
  words: string[];
  digits: string | null;
}

export function searchTerms(query: string): SearchTerms {
  const folded = fold(query.slice(0, LIMITS.searchLength).replace(DIRECTION_MARKS, ""));
  const words = [...new Set(folded.split(/[\s,]+/).filter(Boolean))];
  const digits = PHONE_LIKE.test(folded) ? phoneDigits(folded) : "";
  const national = digits.replace(/^0+/, "");
  return {
    words,
    digits: (national.length >= SHORTEST_NATIONAL_NUMBER ? national : digits) || null,
  };
}

/** A guest appears under each filter that one of their tickets meets. */
export const FILTER_STATUS: Record<GuestFilter, TicketStatus | null> = {
  all: null,
  checkedIn: "used",
  notCheckedIn: "valid",
  refunded: "refunded",
};
