import { CODE_LIMITS, isUsableCode } from "@event-organizer/core";
import { inSlices } from "../../db/slices";
import type { Problems } from "../problems";
import type { Entry } from "./entries";
import { quoted } from "./words";

/** As a spreadsheet writes a long number. Without its point or sign, 12e45 is an ordinary code. */
const EXPONENT = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
/** Or with its thousands marked, or its decimals shown. */
const FORMATTED = /^(?:[1-9]\d{0,2}([,.'’\u00a0\u202f])(?:\d{3}\1){2,}\d{3}|\d+[.,]00?)$/;
const DIGITS = /^\d+$/;
const SPREADSHEET_DIGITS = 15;
const CODES_AT_ONCE = 10_000;
const AS_EXPORTED = "Import the file as the seller exported it";

const rounded = (code: string): string =>
  `A spreadsheet has rounded or reformatted the code to ${quoted(code)}. ${AS_EXPORTED}`;

export function codeFault(code: string): string | null {
  if (EXPONENT.test(code) || FORMATTED.test(code)) return rounded(code);
  if (isUsableCode(code)) return null;
  return `The code ${quoted(code)} is not ${CODE_LIMITS.least} to ${CODE_LIMITS.most} characters long`;
}

/** One code may well end in zeros. All long ones do so only when their digits were lost. */
function roundedInFull(numbered: Entry[]): Entry[] {
  const long = numbered.filter(({ code }) => (code?.length ?? 0) > SPREADSHEET_DIGITS);
  let zeros = 0;
  for (const { code } of long) {
    const tail = code?.slice(SPREADSHEET_DIGITS) ?? "";
    if (/[1-9]/.test(tail)) return [];
    zeros += tail.length;
  }
  return zeros >= 4 ? long : [];
}

/** Most codes have one length, the others are shorter, and none begins with a zero. */
function warnOfLostZeros(numbered: Entry[], problems: Problems): void {
  if (numbered.some(({ code }) => code?.startsWith("0"))) return;
  const length = numbered.reduce((most, { code }) => Math.max(most, code?.length ?? 0), 0);
  const short = numbered.filter(({ code }) => code?.length !== length);
  if (short.length * 2 > numbered.length) return;
  for (const { row } of short) {
    problems.note(row, "The code is shorter than the others. A spreadsheet may have dropped zeros");
  }
}

const FACTS = ["name", "email", "order", "typeId", "amountMinor", "standing", "count"] as const;

/** The first row keeps a code, unless the rows disagree on whether it admits. */
async function withoutRepeats(entries: Entry[], problems: Problems): Promise<Entry[]> {
  const firsts = new Map<string, Entry>();
  const dropped = new Set<Entry>();
  const drop = (entry: Entry, message: string): void => {
    if (!dropped.has(entry)) problems.leaveOut(entry.row, message);
    dropped.add(entry);
  };
  function check(entry: Entry): void {
    if (entry.code === null) return;
    const first = firsts.get(entry.code);
    if (!first) firsts.set(entry.code, entry);
    else if (first.standing !== entry.standing) {
      drop(first, `Row ${entry.row} has the same code with another status. Remove one of them`);
      drop(entry, `Row ${first.row} has the same code with another status. Remove one of them`);
    } else if (FACTS.every((fact) => first[fact] === entry[fact])) {
      drop(entry, `It repeats row ${first.row}`);
    } else drop(entry, `Row ${first.row} has the same code, and a code admits one guest`);
  }
  await inSlices(entries, (slice) => slice.forEach(check), CODES_AT_ONCE);
  return dropped.size > 0 ? entries.filter((entry) => !dropped.has(entry)) : entries;
}

/** What only the whole column shows. Returns the entries that stand. */
export function checkCodes(entries: Entry[], problems: Problems): Promise<Entry[]> {
  const numbered = entries.filter(({ code }) => code !== null && DIGITS.test(code));
  const lost = new Set(roundedInFull(numbered));
  for (const { row, code } of lost) problems.leaveOut(row, rounded(code ?? ""));
  if (lost.size === 0) warnOfLostZeros(numbered, problems);
  return withoutRepeats(lost.size > 0 ? entries.filter((e) => !lost.has(e)) : entries, problems);
}
