import { Readable } from "node:stream";
import { IMPORT_LIMITS } from "@event-organizer/core";
import Papa from "papaparse";
import { giveWay } from "../../db/slices";
import { ApiError } from "../../errors";
import { meaningsOf } from "./headings";
import { areLines, LINE_HEADINGS, readLine } from "./lines";

type TakeRow = (cells: string[], row: number) => void;

export interface Table {
  /** The first row that holds anything, if no row has a known heading. */
  headings: string[];
  /** How many fields the headings name. */
  known: number;
  /** Counted from 1, as are all rows. */
  headingRow: number;
  /** The first few rows below the headings. */
  sample: string[][];
  isTyped: boolean;
  /** Every row from the top, empty ones too. It gives way to the doors as it goes. */
  read(take: TakeRow): Promise<void>;
}

const SEPARATORS = [",", ";", "\t", "|"];
const PIECE_LENGTH = 128 * 1024;
const MOST_ROWS_ABOVE_HEADINGS = 30;
const SAMPLE_ROWS = 200;
/** A spreadsheet can save this many rows, mostly empty. */
const MOST_LINES = 2 ** 20 + 1;

export const isBlank = (cells: readonly string[]): boolean => cells.every((cell) => !cell.trim());

/** Pieces of whole lines, each line ended by a line feed alone. */
function* piecesOf(text: string): Generator<string> {
  const lineEnd = /\r\n?|\n/g;
  for (let start = 0; start < text.length;) {
    lineEnd.lastIndex = start + PIECE_LENGTH;
    const end = lineEnd.test(text) ? lineEnd.lastIndex : text.length;
    if (end - start > 2 * PIECE_LENGTH) {
      throw new ApiError("too_large", `A row has at most ${PIECE_LENGTH} characters`);
    }
    yield text.slice(start, end).replace(/\r\n?/g, "\n");
    start = end;
  }
}

function counting(take: TakeRow): (cells: string[]) => void {
  let row = 0;
  return (cells) => {
    if (++row > MOST_LINES) throw new ApiError("too_large", "The file has too many empty rows");
    take(cells, row);
  };
}

/** The parser takes a quote for text if a space stands before it, as in `1, "Fox, Sam"`. */
function unspacer(delimiter: string): (piece: string) => string {
  const spacedQuote = new RegExp(`[${delimiter}] +"(?=[^"\\s${delimiter}])`, "g");
  return (piece) => piece.replace(spacedQuote, `${delimiter}"`);
}

function readSeparated(pieces: Iterable<string>, delimiter: string, take: TakeRow): Promise<void> {
  const next = counting(take);
  let rowsRead = 0;
  let openPieces = 0;
  const strayQuote = (row: number): ApiError =>
    new ApiError("invalid", `Row ${row} has a quotation mark that is not closed. Remove it`);
  async function* slowly(): AsyncGenerator<string> {
    for (const piece of pieces) {
      await giveWay();
      yield piece;
    }
  }
  const source = Readable.from(slowly());
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: "\n",
      chunk({ data, errors: [error] }) {
        openPieces = data.length === 0 ? openPieces + 1 : 0;
        // After a stray quote, the rows up to the next one would pass for a single cell.
        if (error || openPieces > 2) throw strayQuote(rowsRead + (error?.row ?? 0) + 1);
        rowsRead += data.length;
        for (const cells of data) next(cells);
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => source.destroy());
}

function countKnown(cells: string[]): number {
  const first = cells.slice(0, IMPORT_LIMITS.columns);
  return new Set(first.flatMap((cell) => meaningsOf(cell)[0]?.field ?? [])).size;
}

const widthOf = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

/**
 * The headings are the row near the top that names the most fields. One known word is too little to
 * tell them from a guest called "Guest", so it counts only in the first row of the table's width.
 */
function separatedBy(text: string, head: string, delimiter: string): Table {
  const unspace = unspacer(delimiter);
  const rows = Papa.parse<string[]>(unspace(head), { delimiter, newline: "\n" }).data;
  const top = rows.slice(0, MOST_ROWS_ABOVE_HEADINGS);
  const firstWide = top.findIndex((cells) => widthOf(cells) > 1);
  const first = firstWide < 0 ? rows.findIndex((cells) => !isBlank(cells)) : firstWide;
  const scores = top.map(countKnown).map((known, at) => (known > 1 || at === first ? known : 0));
  const known = Math.max(0, ...scores);
  const index = known > 0 ? scores.indexOf(known) : first;
  function* pieces(): Generator<string> {
    for (const piece of piecesOf(text)) yield unspace(piece);
  }
  return {
    headings: (rows[index] ?? []).map((heading) => heading.trim()),
    known,
    headingRow: index + 1,
    sample: rows.slice(index + 1, index + SAMPLE_ROWS).filter((cells) => !isBlank(cells)),
    isTyped: false,
    read: (take) => readSeparated(pieces(), delimiter, take),
  };
}

function typedLines(text: string, headingRow: number): Table {
  async function read(take: TakeRow): Promise<void> {
    const next = counting(take);
    for (const piece of piecesOf(text)) {
      await giveWay();
      for (const line of piece.replace(/\n$/, "").split("\n")) next(readLine(line));
    }
  }
  return { headings: LINE_HEADINGS, known: 0, headingRow, sample: [], isTyped: true, read };
}

/** Finds the separator and the headings, or that the text is a typed list of names. */
export function openTable(text: string): Table {
  const [head = ""] = piecesOf(text);
  const fit = ({ known, headings }: Table): number => known + widthOf(headings) / PIECE_LENGTH;
  const table = SEPARATORS.map((separator) => separatedBy(text, head, separator)).reduce((a, b) =>
    fit(b) > fit(a) ? b : a
  );
  if (table.headings.length > IMPORT_LIMITS.columns) {
    throw new ApiError("too_large", `A file has at most ${IMPORT_LIMITS.columns} columns`);
  }
  const lines = head.split("\n", SAMPLE_ROWS);
  if (table.known === 0) return areLines(lines) ? typedLines(text, 0) : table;
  const [only, ...others] = table.headings.filter(Boolean);
  const isListOfNames = others.length === 0 && meaningsOf(only ?? "")[0]?.field === "name";
  if (!isListOfNames) return table;
  const below = lines.slice(table.headingRow);
  return areLines(below) ? typedLines(text, table.headingRow) : table;
}
