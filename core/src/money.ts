import { decimalsOf } from "./currencies";
import { latinDigits } from "./digits";
import { LIMITS } from "./limits";

export type ParsedPrice = { minor: number; error?: never } | { minor?: never; error: string };

const CURRENCY_SIGN = /^[€$£¥₴₽₺₹₩]|[€$£¥₴₽₺₹₩]$/;
/** As in "8,-". */
const NO_CENTS = /[.,][-–]+$/;
const ARABIC_DECIMAL_MARK = "\u066b";
const WHOLE = /^\d*$/;
/** Thousands, or the Indian lakh pattern, with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;
const LONE_SEPARATOR_AND_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function splitAtDecimalMark(text: string, decimals: number): [whole: string, fraction: string] {
  const mark = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  const isRepeated = text.indexOf(text.charAt(mark)) < mark;
  if (mark < 0 || isRepeated || (decimals === 0 && GROUPED.test(text))) return [text, ""];
  return [text.slice(0, mark), text.slice(mark + 1)];
}

/** Reads a typed price as text, never through a float. */
export function parsePrice(typed: string, currency: string): ParsedPrice {
  const decimals = decimalsOf(currency);
  const text = latinDigits(typed)
    .normalize("NFKC")
    .toUpperCase()
    .replace(currency, "")
    .trim()
    .replace(CURRENCY_SIGN, (sign) => (formatMoney(0, currency).includes(sign) ? "" : sign))
    .trim()
    .replace(NO_CENTS, "")
    .replace(ARABIC_DECIMAL_MARK, ".");
  if (text === "") return { error: "Enter a price, or 0 for free" };
  if (/^[-−]/.test(text)) return { error: "A price cannot be negative" };

  const [, before, mark, after] = LONE_SEPARATOR_AND_THREE_DIGITS.exec(text) ?? [];
  if (mark && decimals > 0 && (decimals < 3 || mark === ",")) {
    const small = `${before}.${after?.slice(0, decimals)}`;
    return { error: `${text} can be read two ways. Type ${before}${after} or ${small}` };
  }

  const [whole, fraction] = splitAtDecimalMark(text, decimals);
  if (!/\d/.test(text) || !WHOLE.test(fraction) || !(WHOLE.test(whole) || GROUPED.test(whole))) {
    return { error: `Enter a number, such as ${priceText(12 * 10 ** decimals, currency)}` };
  }
  if (fraction.length > decimals) {
    return { error: `${currency} has ${decimals || "no"} decimal places` };
  }
  const minor = Number(whole.replace(/\D/g, "") + fraction.padEnd(decimals, "0"));
  return minor > LIMITS.amountMinor ? { error: "That amount is too large" } : { minor };
}

/** An amount as it goes back into a price field: `parsePrice` reads it unchanged. */
export function priceText(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  if (decimals === 0) return String(minor);
  const digits = String(minor).padStart(decimals + 1, "0");
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(currency, formatter);
  return formatter.format(minor / 10 ** decimals);
}
