import { IMPORT_LIMITS } from "@event-organizer/core";
import { giveWay } from "../../db/slices";
import { ApiError } from "../../errors";
import type { Problems } from "../problems";
import type { Questions } from "../questions";
import { checkCodes } from "./codes";
import { askWhetherStatus, findColumns, headingsRead } from "./columns";
import { type Entry, entryReader, type Sale } from "./entries";
import { readSheets, type Sheet } from "./sheets";
import { REFUSAL } from "./statuses";
import { isBlank, openTable, type Table } from "./table";

export interface GuestList {
  entries: Entry[];
  /** The headings of the columns that were read. */
  columns: string[];
}

const NO_LIST: GuestList = { entries: [], columns: [] };

function chooseSheet(sheets: Sheet[], questions: Questions): Sheet | undefined {
  if (sheets.length === 1) return sheets[0];
  const options = sheets.map(({ name }) => ({ value: name, label: name }));
  const chosen = questions.ask({ id: "sheet", kind: "sheet", text: "Which sheet?", options });
  return sheets.find(({ name }) => name === chosen);
}

/** As where two exports were joined. */
function repeatsHeadings({ headings, isTyped }: Table, cells: string[]): boolean {
  return !isTyped && headings.every((heading, index) => heading === cells[index]?.trim());
}

/** Reads a file, or pasted lines, as far as it can without the answers that are still missing. */
export async function readList(
  bytes: Buffer,
  sale: Sale,
  questions: Questions,
  problems: Problems
): Promise<GuestList> {
  const sheet = chooseSheet(await readSheets(bytes), questions);
  if (!sheet) return NO_LIST;
  await giveWay();
  const table = openTable(sheet.text);
  const typeNames = sale.types.map(({ name }) => name);
  const columns = findColumns(table, typeNames, questions);
  if (questions.open.length > 0) return NO_LIST;

  const readEntry = entryReader(columns, sale, questions, problems);
  const unsuspected = new Set(columns.unread);
  const entries: Entry[] = [];
  let size = 0;
  await table.read((cells, row) => {
    if (row <= columns.headingRow || isBlank(cells)) return;
    if (table.known > 0 && repeatsHeadings(table, cells)) return;
    for (const index of unsuspected) {
      const cell = cells[index];
      if (!cell || !REFUSAL.test(cell)) continue;
      askWhetherStatus(columns, index, questions);
      unsuspected.delete(index);
    }
    const entry = readEntry(cells, row);
    if (entry) entries.push(entry);
    if ((size += entry?.count ?? 1) > IMPORT_LIMITS.rows) {
      const most = IMPORT_LIMITS.rows.toLocaleString("en");
      throw new ApiError("too_large", `A file has at most ${most} rows or tickets. Split it`);
    }
  });
  if (size === 0) throw new ApiError("invalid", "The file has headings but no guests");
  await giveWay();
  return {
    entries: await checkCodes(entries, problems),
    columns: table.isTyped ? [] : headingsRead(columns),
  };
}
