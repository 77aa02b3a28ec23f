const BULLET = /^(?:[-–*•·]|\d{1,4}[.)])\s+/;
const EMAIL = /[<(]?(?<![^\s,;<>()])([^\s,;<>()@]+@[^\s,;<>()]+)[>)]?/;
/** Four digits after a plus are more than anyone brings along. */
const PHONE = /(?:\+\d{1,3}(?=[ (./-]+\d)|\+\d{4}|\(?\b\d)[\d ()./-]{5,}\d/;
const PLUS_ONES = /\(?(?:[+＋]|\bplus\b) ?([\d０-９]{1,3})(?![\p{L}\p{N}])(?: guests?\b)?\)?/iu;
const LOOSE_ENDS = /^[\s,;:|–-]+|[\s,;:|–-]+$/g;
/** What is left of a table's row when it is read as a line. */
const NOT_A_NAME = /[\t;|]|,\S|,.*,|\d{4}/;
/** As "Artists:" is, above some names. */
export const TITLE = /:$|^(?:guest ?list|gästeliste)\b/i;
/** Such as "Ana + guest" and "Bo x2". */
export const UNCLEAR_COUNT = /\+| x? ?\d{1,2}x?$/i;
const LONGEST_LINE = 600;

/** The table that lines are read into. */
export const LINE_HEADINGS = ["Name", "Email", "Phone", "Plus-ones"];

function cutOut(text: string, pattern: RegExp): [rest: string, found: string] {
  const match = pattern.exec(text);
  return match ? [text.replace(match[0], " "), match[1] ?? match[0]] : [text, ""];
}

export function splitPlusOnes(text: string): [name: string, plusOnes: string] {
  const [rest, plusOnes] = cutOut(text, PLUS_ONES);
  return [plusOnes ? rest.replace(LOOSE_ENDS, "").replace(/ +/g, " ") : text, plusOnes];
}

/** A line such as `Ana Vega +2 ana@example.com`, as a row under `LINE_HEADINGS`. */
export function readLine(line: string): string[] {
  const bare = line
    .slice(0, LONGEST_LINE)
    .replace(/^[\s,;]+|[\s,;]+$/g, "")
    .replace(/^"(.*)"$/, (_, inner: string) => inner.replaceAll('""', '"'))
    .replace(BULLET, "");
  if (TITLE.test(bare)) return [bare];
  const [withoutEmail, email] = cutOut(bare, EMAIL);
  const [withoutPhone, phone] = cutOut(withoutEmail, PHONE);
  const [name, plusOnes] = splitPlusOnes(withoutPhone);
  return [name.replace(LOOSE_ENDS, ""), email, phone, plusOnes];
}

/** Tells a typed list from a table whose headings are missing or unknown. */
export function areLines(lines: readonly string[]): boolean {
  const filled = lines.filter((line) => /[^\s,;]/.test(line)).map(readLine);
  const guests = filled.filter(([name = "", email]) => (name || email) && !NOT_A_NAME.test(name));
  return guests.length >= 0.7 * filled.length;
}
