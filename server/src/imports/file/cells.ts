import {
  decimalsOf,
  emailField,
  guestInputSchema,
  isCurrency,
  NAME_LENGTH,
  parsePrice,
} from "@event-organizer/core";
import { z } from "zod";
import type { Columns } from "./columns";
import { type Field, UNIT } from "./headings";
import { plainWords, quoted, remembered } from "./words";

/** How exports keep a spreadsheet from taking text for a number or a formula. */
const GUARDED = /^="(.*)"$|^'([=+\-@].*|\d+)$/s;
const NOTHING = /^(?:-+|–|n\/a|#n\/a|null)$/i;
const ODD_SPACE = /[\p{Cc}\p{Z}]+/gu;
const TIDY = /^(?:[!-~]+(?: |$))*$/;
const NAME_START = new RegExp(`^.{0,${NAME_LENGTH}}`, "su");
const FREE = new Set(["free", "comp", "gratis", "gratuit", "kostenlos", "frei"]);

const emailSchema = z.compile(emailField);

export function cellText(cell = ""): string {
  const text = cell.trim();
  if (text === "" || NOTHING.test(text)) return "";
  return text[0] === "=" || text[0] === "'" ? text.replace(GUARDED, "$1$2") : text;
}

/** The first of the field's columns that holds anything. */
export function firstText({ fields }: Columns, cells: string[], field: Field): string {
  for (const index of fields[field] ?? []) {
    const text = cellText(cells[index]);
    if (text) return text;
  }
  return "";
}

/** The field's best column alone, where another may mean something else. */
export function leadingText({ fields }: Columns, cells: string[], field: Field): string {
  return cellText(cells[fields[field]?.[0] ?? -1]);
}

export function readName(columns: Columns, cells: string[]): string {
  const of = (field: Field): string => firstText(columns, cells, field);
  const [whole, first, last] = [of("name"), of("firstName"), of("lastName")];
  // Beside "Vorname", "Name" is the last name.
  const isLast = !columns.fields.lastName && !whole.includes(first);
  const name =
    (isLast ? `${first} ${whole}` : whole || `${first} ${last}`).trim() ||
    of("buyerName") ||
    `${of("buyerFirstName")} ${of("buyerLastName")}`.trim();
  const start = name.length > NAME_LENGTH ? (NAME_START.exec(name)?.[0] ?? "") : name;
  return TIDY.test(start) ? start : start.normalize().replace(ODD_SPACE, " ").trim();
}

/** Undefined if it is no address. */
export function readEmail(text: string): string | undefined {
  return emailSchema.safeParse(text.replace(/^mailto:/i, "")).data;
}

/** Undefined if it is no number, or one that a spreadsheet has rounded. */
export function readPhone(text: string): string | undefined {
  if (/\de\+?\d/i.test(text) || !/\p{Nd}/u.test(text)) return undefined;
  return guestInputSchema.shape.phone.safeParse(text).data ?? undefined;
}

/** A whole number such as `2`, `+2` or `2.0`. A yes is one, and a no or a blank is none. */
export function readCount(text: string): number | undefined {
  if (/^(?:|no|false|nein|non)$/i.test(text)) return 0;
  if (/^(?:yes|true|ja|oui|x)$/i.test(text)) return 1;
  const digits = /^\+? ?(\d+)(?:[.,]0{1,2})?$/.exec(text.normalize("NFKC"))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** `minor` is null where the row names no price, or one that cannot be read. */
export interface Price {
  minor: number | null;
  fault?: string;
}

const NO_PRICE: Price = { minor: null };

/** An amount in another currency than the event's is not converted, and so cannot be read. */
export function priceReader(columns: Columns, currency: string): (cells: string[]) => Price {
  const field = columns.fields.price ? "price" : "total";
  const heading = columns.headings[columns.fields[field]?.[0] ?? -1] ?? "";
  const remark = UNIT.exec(heading)?.[1]?.trim() ?? "";
  const headingUnit = isCurrency(remark.toUpperCase()) || /^\p{Sc}$/u.test(remark) ? remark : "";

  const readerIn = remembered((unit) => {
    const isOurs = parsePrice(`${unit}1`, currency).error === undefined;
    return remembered((text): Price => {
      if (FREE.has(plainWords(text)) || /^\D{0,4}0(?:[.,]0+)?\D{0,4}$/.test(text)) {
        return { minor: 0 };
      }
      const whole = decimalsOf(currency) === 0 ? text.replace(/[.,]00?(?!\d)/, "") : text;
      const { minor } = parsePrice(whole, currency);
      if (isOurs && minor !== undefined) return { minor };
      const shown = quoted(isOurs ? text : `${text} ${unit}`);
      return { minor: null, fault: `The price ${shown} is no clear amount of ${currency}` };
    });
  });
  return (cells) => {
    const text = leadingText(columns, cells, field);
    return text ? readerIn(firstText(columns, cells, "currency") || headingUnit)(text) : NO_PRICE;
  };
}
