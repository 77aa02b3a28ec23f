import { latinDigits } from "./digits";

const PHONE_LIKE = /^[\d\s+().\-/]+$/;
/** The trunk zero in `+44 (0)20…`, which is not dialled after a country code. */
const OPTIONAL_ZERO = /(\d[\s.-]*)\(0\)/;
/** No country code begins another, so the first digits tell its length. */
const COUNTRY_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
/** From this length, digits are someone's number wherever in it they stand. */
const SHORTEST_NATIONAL_NUMBER = 7;
/** More digits than this begin with a country code or a trunk prefix, such as Russia's 8. */
const LONGEST_BARE_NUMBER = 10;

/** What a search by phone number looks through. */
export function phoneDigits(phone: string | null): string {
  if (!phone) return "";
  return latinDigits(phone).replace(OPTIONAL_ZERO, "$1").replace(/\D/g, "");
}

/** `0170 123` in a number that is stored with a country code, whichever that is. */
function withCountryCode(national: string): string[] {
  if (national.length >= SHORTEST_NATIONAL_NUMBER) return [`%${national}%`];
  return ["_", "__", "___", "00_", "00__", "00___"].map((code) => `${code}${national}%`);
}

/** `+44 7700` in a number that is stored with a plus, with a trunk prefix or with neither. */
function withoutCountryCode(international: string): string[] {
  const national = international.replace(COUNTRY_CODE, "").replace(/^0/, "");
  const local = national ? ["", "0", "8"].map((trunk) => `${trunk}${national}%`) : [];
  return [`${international}%`, ...local];
}

/**
 * LIKE patterns for the `phoneDigits` of a number that a folded query may mean. Any of `ways` finds
 * it. All of them end in the digits of `common`, which alone rules out nearly every other number.
 */
export function phonePatterns(query: string): { common: string; ways: string[] } | null {
  const digits = PHONE_LIKE.test(query) ? phoneDigits(query) : "";
  if (!digits) return null;
  const ways = [`%${digits}%`];
  // A few digits from a number's end can begin with zeros too, and then mean only themselves.
  if (/^00[1-9]\d{5}/.test(digits)) ways.push(...withoutCountryCode(digits.slice(2)));
  else if (/^0[1-9]\d\d/.test(digits)) ways.push(...withCountryCode(digits.slice(1)));
  else if (query.includes("+") || digits.length > LONGEST_BARE_NUMBER) {
    ways.push(...withoutCountryCode(digits));
  }
  if (digits.length > LONGEST_BARE_NUMBER) ways.push(`%${digits.slice(-LONGEST_BARE_NUMBER)}`);
  const fewest = Math.min(...ways.map((way) => way.replace(/\D/g, "").length));
  return { common: `%${digits.slice(-fewest)}%`, ways };
}
