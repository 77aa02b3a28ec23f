import { IMPORT_LIMITS, readCode } from "@event-organizer/core";
import type { Problems } from "../problems";
import type { Questions } from "../questions";
import {
  firstText,
  leadingText,
  priceReader,
  readCount,
  readEmail,
  readName,
  readPhone,
} from "./cells";
import { codeFault } from "./codes";
import type { Columns } from "./columns";
import { splitPlusOnes, TITLE, UNCLEAR_COUNT } from "./lines";
import { type Standing, statusReader } from "./statuses";
import { plainWords, quoted, remembered } from "./words";

/** A row of the file, understood. Null is what the row does not say. */
export interface Entry {
  row: number;
  name: string | null;
  email: string | null;
  phone: string | null;
  order: string | null;
  /** The seller's code, which the row's first ticket carries. */
  code: string | null;
  /** Null where the row has a code and does not admit. */
  typeId: string | null;
  /** The row's tickets. The first `bought` share the amount, and the rest are plus-ones. */
  count: number;
  bought: number;
  amountMinor: number | null;
  /** It names a price above zero, or one that cannot be read. */
  isPriced: boolean;
  standing: Standing;
  /** The status in words. */
  says: string;
}

export interface Sale {
  currency: string;
  types: { id: string; name: string }[];
}

const LEAVE_OUT = "";
const TOTAL = /^(?:(?:grand |sub)?totals?|summe|gesamt)[\s\d:]*$/i;

/** Gives a type's id, `LEAVE_OUT`, or null until the question is answered. */
function typeReader({ types }: Sale, questions: Questions): (cell: string) => string | null {
  const options = types.map(({ id, name }) => ({ value: id, label: name }));
  options.push({ value: LEAVE_OUT, label: "Leave out" });
  const named = types.map(({ id, name }) => ({ id, words: plainWords(name) }));
  return remembered((cell) => {
    const words = plainWords(cell);
    const [match, another] = cell ? named.filter((type) => type.words === words) : named;
    if (match && !another) return match.id;
    const text = cell ? `Which type is ${quoted(cell)}?` : "Which type are rows that name none?";
    return questions.ask({ id: `ticketType:${words}`, kind: "ticketType", text, options });
  });
}

/** The returned function gives null for a row that is left out, or that waits for an answer. */
export function entryReader(
  columns: Columns,
  sale: Sale,
  questions: Questions,
  problems: Problems
): (cells: string[], row: number) => Entry | null {
  const statusOf = statusReader(columns, questions);
  const typeOf = typeReader(sale, questions);
  const priceOf = priceReader(columns, sale.currency);
  const countOf = remembered(readCount);

  function readContact(cells: string[], row: number, field: "email" | "phone"): string | null {
    const text = firstText(columns, cells, field);
    if (!text) return null;
    const contact = field === "email" ? readEmail(text) : readPhone(text);
    if (!contact)
      problems.note(row, `The ${field} ${quoted(text)} cannot be read, and is not kept`);
    return contact ?? null;
  }

  return (cells, row) => {
    const leaveOut = (message: string): null => (problems.leaveOut(row, message), null);
    if (cells.slice(columns.headings.length).some((cell) => cell.trim())) {
      return leaveOut("It has more cells than there are headings. Put quotes around its commas");
    }
    const written = readName(columns, cells);
    const label = cells.find((cell) => cell.trim())?.trim() ?? "";
    if (TOTAL.test(label) && (!written || written === label)) return leaveOut("It is a total");

    const code = readCode(leadingText(columns, cells, "code")) || null;
    const fault = code && codeFault(code);
    if (fault) return leaveOut(fault);
    if (!code && TITLE.test(written)) return leaveOut("It is a title");
    const plusCell = firstText(columns, cells, "plusOnes");
    const [name, plusText] = code || plusCell ? [written, plusCell] : splitPlusOnes(written);
    if (!code && UNCLEAR_COUNT.test(name)) {
      problems.note(row, `${quoted(name)} is taken as a name. Write plus-ones as in "Ana +2"`);
    }
    const email = readContact(cells, row, "email");
    if (!code && !email && !/\p{L}/u.test(name)) return leaveOut("It has no name, email or code");

    const quantityText = firstText(columns, cells, "quantity") || "1";
    const [quantity, plusOnes] = [countOf(quantityText), countOf(plusText)];
    if (!code && !quantity)
      return leaveOut(`The quantity ${quoted(quantityText)} is not 1 or more`);
    if (code && quantity !== 1) {
      problems.note(row, `The quantity is ${quoted(quantityText)}, but its code admits one guest`);
    }
    if (plusOnes === undefined) {
      problems.note(row, `The plus-ones ${quoted(plusText)} are no number, so none are added`);
    }
    const bought = code ? 1 : (quantity ?? 1);
    const count = bought + (plusOnes ?? 0);
    if (count > IMPORT_LIMITS.ticketsPerRow) {
      return leaveOut(`A row has at most ${IMPORT_LIMITS.ticketsPerRow} tickets`);
    }

    const { standing, says } = statusOf(cells);
    const typeName = leadingText(columns, cells, "type");
    const needsType = !code || standing === "admits" || standing === null;
    const typeId = needsType ? typeOf(typeName) : null;
    if (standing === null || (needsType && typeId === null)) return null;
    if (typeId === LEAVE_OUT) {
      problems.passOver(row, typeName ? `the type ${quoted(typeName)}` : "no type");
      return null;
    }

    const price = priceOf(cells);
    if (price.fault && standing === "admits")
      problems.note(row, `${price.fault}, and is not counted`);
    return {
      row,
      name: name || null,
      email,
      phone: readContact(cells, row, "phone"),
      order: firstText(columns, cells, "order") || null,
      code,
      typeId,
      count,
      bought,
      amountMinor: price.minor && price.minor * (columns.fields.price ? bought : 1),
      isPriced: !!price.minor || !!price.fault,
      standing,
      says,
    };
  };
}
