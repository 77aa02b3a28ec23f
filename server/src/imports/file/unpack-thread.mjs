// Opens a zip for `sheets.ts`. It is JavaScript because a thread starts without the TypeScript loader.
import { parentPort, workerData } from "node:worker_threads";
import { unzipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/universal";

const { bytes, mostBytes } = workerData;
const TEXT_FILE = /^(?!__MACOSX\/).*\.(?:csv|tsv|txt)$/i;

/** A cell keeps 15 digits, so a longer whole number is written in the way that shows its rounding. */
function parseNumber(stored) {
  const number = Number(stored);
  return Math.abs(number) < 1e15 ? String(Number(number.toPrecision(15))) : number.toExponential();
}

async function unpack() {
  const entries = [];
  unzipSync(bytes, { filter: (entry) => void entries.push(entry) });
  // No entry is unpacked beyond the size that it declares.
  const unpacked = entries.reduce(
    (sum, entry) => sum + Math.max(entry.size, entry.originalSize),
    0
  );
  if (unpacked > mostBytes) return null;

  if (!entries.some(({ name }) => name === "xl/workbook.xml")) {
    const files = unzipSync(bytes, { filter: ({ name }) => TEXT_FILE.test(name) });
    return Object.entries(files).map(([name, content]) => ({ name, content }));
  }
  const sheets = await readWorkbook(bytes, { parseNumber });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    content: new TextEncoder().encode(Papa.unparse(data, { delimiter: "\t", newline: "\n" })),
  }));
}

parentPort.postMessage(await unpack());
