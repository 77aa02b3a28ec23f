import { fold } from "@event-organizer/core";

/** Text as headings, statuses and names are compared: without case, accents or punctuation. */
export function plainWords(text: string): string {
  return fold(text)
    .replace(/[\p{P}\p{Z}\p{C}](?<!#)/gu, " ")
    .replace(/ {2,}/g, " ")
    .trim();
}

/** A table's comma-separated words. */
export function listed(words: string): string[] {
  return words.split(",").map((word) => word.trim());
}

/** A value as a message or a question shows it. */
export function quoted(value: string): string {
  return `"${value.trim().replace(/^(.{60}).+/su, "$1…")}"`;
}

/** A column holds few different types, statuses and prices, so each is read once. */
export function remembered<T>(read: (cell: string) => T): (cell: string) => T {
  const known = new Map<string, T>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell) as T;
  };
}
