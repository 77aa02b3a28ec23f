import { z } from "zod";
import { isCurrency } from "../currencies";
import { LIMITS } from "../limits";

// These read what people and other programs send. Reply schemas use plain strings and numbers,
// since the server has already cleaned what it stores.

// oxlint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;
const isStorable = (value: string): boolean => !UNSTORABLE.test(value);
const UNSTORABLE_MESSAGE = "Remove the unreadable character";

export function text(most: number): z.ZodString {
  return z
    .string("Enter text")
    .trim()
    .max(most, `Use at most ${most} characters`)
    .refine(isStorable, UNSTORABLE_MESSAGE);
}

export function requiredText(most: number, whenEmpty: string): z.ZodString {
  return text(most).min(1, whenEmpty);
}

/** Missing, null and blank all mean that there is none. */
export function optionalText<T extends z.ZodType<string, string>>(schema: T) {
  return z
    .string()
    .nullish()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable());
}

export const idField = z.string().min(1).max(64).refine(isStorable, UNSTORABLE_MESSAGE);

/** ISO 8601 also allows a time without seconds, and offsets such as +0200 and +02. */
const SHORTENED_TIME = /(T\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d):?(\d\d)?)$/;

const UTC_MILLISECONDS = /\.\d{3}Z$/;

function inFull(instant: string): string {
  if (instant.endsWith("Z") && instant.length >= "0000-00-00T00:00:00Z".length) return instant;
  return instant.replace(
    SHORTENED_TIME,
    (_, time: string, seconds = ":00", hours?: string, minutes = "00") =>
      `${time}${seconds}${hours ? `${hours}:${minutes}` : "Z"}`
  );
}

/** Any offset goes in, and UTC with milliseconds comes out, so that instants compare as text. */
export const instantField = z
  .string("Choose a date and time")
  .overwrite(inFull)
  .check(z.iso.datetime({ offset: true, abort: true, error: "Choose a date and time" }))
  .refine((value) => value >= "1970" && value < "9000", { error: "Check the year", abort: true })
  .overwrite((value) => (UTC_MILLISECONDS.test(value) ? value : new Date(value).toISOString()));

export const dateField = z.iso.date("Write the date as YYYY-MM-DD");

export const emailField = text(254)
  .toLowerCase()
  .regex(
    /^[^\s@",;:<>()[\]\\]+@[^\s@",;:<>()[\]\\.]+(?:\.[^\s@",;:<>()[\]\\.]+)+$/,
    "Enter an email address, such as name@example.com"
  );

export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, "Use a three-letter currency code, such as EUR");

export const amountField = z
  .int("Enter an amount in minor units")
  .min(0, "An amount cannot be negative")
  .max(LIMITS.amountMinor, "That amount is too large");

export const quantityField = z
  .int("Enter a whole number")
  .min(1, "Enter 1 or more")
  .max(LIMITS.quantity, "That number is too large");

/** A query's whole number, cut down to `most` rather than refused. */
export function clampedCount(least: number, most: number) {
  return z.coerce
    .number()
    .int()
    .min(least)
    .overwrite((value) => Math.min(value, most));
}

export const waitField = z.coerce
  .number()
  .min(0)
  .overwrite((seconds) => Math.min(seconds, LIMITS.waitSeconds))
  .default(0);
