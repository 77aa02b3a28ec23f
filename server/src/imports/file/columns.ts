import type { ImportQuestion } from "@event-organizer/core";
import type { Questions } from "../questions";
import { type Field, meaningsOf } from "./headings";
import type { Table } from "./table";
import { plainWords, quoted } from "./words";

export interface Columns {
  headings: string[];
  /** The rows below this one are guests. */
  headingRow: number;
  /** Each field's columns, the best first. */
  fields: Partial<Record<Field, number[]>>;
  /** The columns that no field has. */
  unread: number[];
}

const NAME_FIELDS: Field[] = ["name", "firstName", "lastName", "buyerName", "buyerLastName"];
const NONE = "none";
const CODE_SHAPE = /^(?=.*\d)[^\s@]{6,}$/;
const DATE_OR_AMOUNT = /^\d{1,4}[-/.,:]\d{1,2}(?:$|[-/.,:])/;

function valuesOf({ sample }: Table, index: number): string[] {
  return sample.map((cells) => cells[index]?.trim() ?? "").filter(Boolean);
}

/** "Guests" are names or a number of them, and "Paid" is an amount or a yes. */
function fits(field: Field, values: string[]): boolean {
  const numbers = values.filter((value) => /\d/.test(value) && !/\p{L}{4}/u.test(value));
  const isNumeric = numbers.length * 2 >= values.length;
  return isNumeric === (field === "plusOnes" || field === "total");
}

function byHeadings(table: Table): Columns["fields"] {
  const found = table.headings.flatMap((heading, index) => {
    const meanings = meaningsOf(heading);
    return meanings
      .filter(({ field }) => meanings.length === 1 || fits(field, valuesOf(table, index)))
      .map((meaning) => ({ ...meaning, index }));
  });
  const fields: Columns["fields"] = {};
  for (const { field, index } of found.sort((a, b) => a.rank - b.rank)) {
    (fields[field] ??= []).push(index);
  }
  return fields;
}

function looksLikeCodes(values: string[]): boolean {
  const codes = values.filter((value) => CODE_SHAPE.test(value) && !DATE_OR_AMOUNT.test(value));
  return new Set(codes).size > 0.7 * values.length;
}

function hasHeadings({ headings }: Table, questions: Questions): boolean | null {
  const answer = questions.ask({
    id: "column:headings",
    kind: "column",
    text: `What is the row that begins with ${quoted(headings.find(Boolean) ?? "")}?`,
    options: [
      { value: "headings", label: "Headings" },
      { value: "guest", label: "A guest" },
    ],
  });
  return answer === null ? null : answer === "headings";
}

function statusQuestion(headings: string[], index: number): ImportQuestion {
  return {
    id: `column:status:${index + 1}`,
    kind: "column",
    text: `Does ${quoted(headings[index] || `Column ${index + 1}`)} say which tickets are valid?`,
    options: [
      { value: "yes", label: "Yes" },
      { value: "no", label: "No" },
    ],
  };
}

/** For an unread column in which a row has a word such as "refunded". */
export function askWhetherStatus({ headings }: Columns, index: number, questions: Questions): void {
  questions.ask(statusQuestion(headings, index));
}

/**
 * Columns are found by their headings. Where one is missing, the user is asked only if an unread
 * column looks the part, since many lists have no code or no type.
 */
export function findColumns(table: Table, typeNames: string[], questions: Questions): Columns {
  const isHeaded = table.known > 0 || table.isTyped || hasHeadings(table, questions) !== false;
  const headings = isHeaded ? table.headings : table.headings.map(() => "");
  const fields = table.isTyped
    ? { name: [0], email: [1], phone: [2], plusOnes: [3] }
    : byHeadings({ ...table, headings });
  const read: Columns["fields"] = fields;
  const sampled = isHeaded ? table : { ...table, sample: [table.headings, ...table.sample] };
  const unread = new Set(headings.keys());
  for (const index of Object.values(read).flat()) unread.delete(index);

  function ask(field: Field, text: string, looksThePart: (values: string[]) => boolean): void {
    const options = [...unread].flatMap((index) => {
      const values = valuesOf(sampled, index);
      const label = `${headings[index] || `Column ${index + 1}`}: ${quoted(values[0] ?? "")}`;
      return values.length > 0 && looksThePart(values) ? { value: `${index + 1}`, label } : [];
    });
    if (options.length === 0) return;
    options.push({ value: NONE, label: "None" });
    const answer = questions.ask({ id: `column:${field}`, kind: "column", text, options });
    if (answer === null || answer === NONE) return;
    read[field] = [Number(answer) - 1];
    unread.delete(Number(answer) - 1);
  }

  const types = new Set(typeNames.map(plainWords));
  const areWords = (values: string[]): boolean => values.some((value) => /^[^\d@]+$/.test(value));
  if (!read.code) ask("code", "Which column holds the tickets' codes?", looksLikeCodes);
  if (!NAME_FIELDS.some((field) => read[field])) {
    ask("name", "Which column holds the names, or the first names?", areWords);
    if (read.name) ask("lastName", "Which column holds the last names?", areWords);
    if (read.lastName) [read.firstName, read.name] = [read.name, undefined];
  }
  if (!read.email) {
    ask("email", "Which column holds the guests' email addresses?", (values) =>
      values.every((value) => /^\S+@\S+\.\S+$/.test(value))
    );
  }
  if (!read.type && types.size > 1) {
    ask("type", "Which column holds the ticket types?", (values) =>
      values.some((value) => types.has(plainWords(value)))
    );
  }
  for (const index of unread) {
    if (questions.answerTo(statusQuestion(headings, index).id) !== "yes") continue;
    (read.status ??= []).push(index);
    unread.delete(index);
  }
  const headingRow = isHeaded ? table.headingRow : table.headingRow - 1;
  return { headings, headingRow, fields: read, unread: [...unread] };
}

/** The headings of the columns that are read, from left to right. */
export function headingsRead({ headings, fields }: Columns): string[] {
  const { other, code = [], type = [], price = [], total = [], ...rest } = fields;
  const used = new Set([code[0], type[0], price[0] ?? total[0], ...Object.values(rest).flat()]);
  return headings.filter((heading, index) => heading && used.has(index));
}
