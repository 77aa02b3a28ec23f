import { isTicketCode, isUsableCode, readCode } from "./code";
import { fold, spellOut } from "./fold";
import { LIMITS } from "./limits";
import { phonePatterns } from "./phone-numbers";
import type { GuestFilter } from "./schemas/guests";
import type { TicketStatus } from "./schemas/tickets";

// The server and the phones store `searchText` and `phoneDigits`. A change to either, or to the
// folding, needs a migration on both sides that computes them again.

/** Han, kana and Hangul, in which a name is written with or without a space. */
const UNSPACED = "[\u1100-\u11ff\u3005\u3040-\u30ff\u3400-\u9fff]";
const SPACE_IN_UNSPACED = new RegExp(`(${UNSPACED}) +(?=${UNSPACED})`, "g");
const JOINERS = /['`-]/g;
/** True of nearly every email address, and of many names. */
const NEEDS_ONLY_LOWERING = /^[\w .@+]*$/;
const BETWEEN_WORDS = /[\s,\u060c\u3001\u30fb\uff0c\u2010-\u2015-]+/;
/** Between the groups in which people type a long code. */
const GROUPING = /[\s-]/g;
const START_OF_CODE = /^[0-9a-f]{8,32}$/;

/** Shorter words are one slip away from too many names, and longer ones are not names. */
const NEAR_LETTERS = { least: 4, most: 24 };
const MOST_NEAR_WORDS = 4;
const SHORTEST_WITH_OTHER_VOWELS = 6;

function searchable(text: string): string {
  if (NEEDS_ONLY_LOWERING.test(text)) return text.toLowerCase();
  return fold(text).replace(JOINERS, "").replace(SPACE_IN_UNSPACED, "$1");
}

/** What a search looks through. It begins with the folded name, so it also sorts the list. */
export function searchText(name: string, email: string | null): string {
  const spelled = spellOut(name);
  return `${searchable(name)}\t${searchable(email ?? "")}${spelled ? ` ${searchable(spelled)}` : ""}`;
}

/** Each word of a query, as the spellings of it that a `searchText` may hold. */
function queryWords(query: string): string[][] {
  return [...new Set(query.split(BETWEEN_WORDS))]
    .map((word) => [word, spellOut(word) ?? ""].map(searchable).filter(Boolean))
    .filter((spellings) => spellings.length > 0);
}

/** How a database spells the parts of a condition on a guest. */
export interface ConditionWriter<Condition> {
  /** `searchText LIKE pattern ESCAPE '!'` */
  textLike(pattern: string): Condition;
  /** `phoneDigits LIKE pattern` */
  phoneLike(pattern: string): Condition;
  /** True of an empty list. */
  all(conditions: Condition[]): Condition;
  /** False of an empty list. */
  any(conditions: Condition[]): Condition;
}

function literal(text: string): string {
  return text.replace(/[!%_]/g, "!$&");
}

/** LIKE patterns for the word with this letter wrong, after a missing one, spare, or swapped. */
function slipsAt(letters: string[], at: number): string[] {
  const before = letters.slice(0, at).join("");
  const [letter = "", next = "", ...rest] = letters.slice(at);
  return [`_${next}`, `_${letter}${next}`, next, `${next}${letter}`].map(
    (slip) => before + slip + rest.join("")
  );
}

/**
 * A word of the text begins with nearly this word. The many patterns for that are tried only on rows
 * that pass a few cheap ones. A slip at the first letter leaves whole all from the third on. Any
 * other leaves the first letter, and either the letters before the middle one or those after it. A
 * long word may also have any vowels, as Mohammed has for Muhammad.
 */
function nearWord<C>({ textLike, all, any }: ConditionWriter<C>, word: string): C[] {
  const letters = Array.from(word, literal);
  if (letters.length < NEAR_LETTERS.least || letters.length > NEAR_LETTERS.most) return [];
  const has = (part: string[]): C => textLike(`%${part.join("")}%`);
  const beginsWord = (patterns: string[]): C =>
    any([...new Set(patterns)].flatMap((start) => [`${start}%`, `% ${start}%`].map(textLike)));

  const middle = Math.floor(letters.length / 2);
  const hasHalf = any([has(letters.slice(0, middle)), has(letters.slice(middle + 1))]);
  const laterSlips = letters.flatMap((_, at) => (at > 0 ? slipsAt(letters, at) : []));
  const otherVowels =
    letters.length < SHORTEST_WITH_OTHER_VOWELS
      ? []
      : [letters.join("").replace(/(?!^)[aeiouy]/g, "_")];
  return [
    all([has(letters.slice(2)), beginsWord(slipsAt(letters, 0))]),
    all([
      beginsWord(letters.slice(0, 1)),
      any([all([hasHalf, beginsWord(laterSlips)]), beginsWord(otherVowels)]),
    ]),
  ];
}

/**
 * The guests who have every word of the query in their name or email address, or its digits in their
 * phone number. With `near`, those whose names are a slip away, for when that finds no one.
 */
export function guestCondition<C>(
  { query, near = false }: { query: string; near?: boolean },
  writer: ConditionWriter<C>
): C {
  const { textLike, phoneLike, all, any } = writer;
  const typed = query.slice(0, LIMITS.searchLength);
  const hasWords = queryWords(typed).map((spellings, index) => {
    const [word = ""] = spellings;
    const isName = index < MOST_NEAR_WORDS && !/\d/.test(word);
    const hasWord = spellings.map((spelling) => textLike(`%${literal(spelling)}%`));
    return any(near && isName ? [...hasWord, ...nearWord(writer, word)] : hasWord);
  });
  const phone = phonePatterns(fold(typed));
  const hasPhone = phone ? [all([phoneLike(phone.common), any(phone.ways.map(phoneLike))])] : [];
  return any([all(hasWords), ...hasPhone]);
}

/** Whether each word of the query begins a word of the name, as `ann` does Anna but not Joanna. */
export function beginsName(query: string, name: string): boolean {
  const parts = queryWords(name).flat();
  return queryWords(query).every((spellings) =>
    spellings.some((word) => parts.some((part) => part.startsWith(word)))
  );
}

/** One of this product's codes, however it was grouped as it was typed. */
export function ungroupedCode(text: string): string | null {
  const code = readCode(text.replace(GROUPING, ""));
  return isTicketCode(code) ? code : null;
}

/** The start of a code that more tickets share is too short to find one. */
export const MOST_CODE_MATCHES = 100;

/** Both ends are included. */
export type CodeRange = [from: string, to: string];

/** The codes that a query may mean: a whole one, in either case, or the start of a hexadecimal one. */
export function codeRanges(query: string): CodeRange[] {
  const code = readCode(query);
  const ungrouped = code.replace(GROUPING, "");
  const whole = [code, ungrouped].flatMap((text) => [text, text.toUpperCase(), text.toLowerCase()]);
  const ranges = [...new Set(whole)].filter(isUsableCode).map((each): CodeRange => [each, each]);
  const start = ungrouped.toLowerCase();
  return START_OF_CODE.test(start) ? [...ranges, [start, `${start}g`]] : ranges;
}

/** A guest appears under each filter that one of their tickets meets. */
export const FILTER_STATUS: Record<GuestFilter, TicketStatus | null> = {
  all: null,
  checkedIn: "used",
  notCheckedIn: "valid",
  refunded: "refunded",
};
