import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { IMPORT_LIMITS, MINUTE } from "@event-organizer/core";
import { ApiError } from "../../errors";

/** A text file, a text file in a zip, or a workbook's sheet as tab-separated text. */
export interface Sheet {
  name: string;
  text: string;
}

type Unpacked = { name: string; content: Uint8Array }[] | null;

const ZIP_SIGNATURE = Buffer.from("PK\u0003\u0004");
const UNPACK_HEAP_MB = 1024;
const SAVE_AS = 'Save it as XLSX or as "CSV UTF-8"';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError("invalid", `The file is neither XLSX nor UTF-8 text. ${SAVE_AS}`);
  }
}

/** A workbook is read in one piece, which takes seconds, so it gets a thread with limits of its own. */
async function unpack(bytes: Buffer): Promise<Unpacked> {
  const worker = new Worker(new URL("./unpack-thread.mjs", import.meta.url), {
    workerData: { bytes, mostBytes: IMPORT_LIMITS.unpackedBytes },
    resourceLimits: { maxOldGenerationSizeMb: UNPACK_HEAP_MB },
    execArgv: [],
  });
  try {
    const [unpacked] = await once(worker, "message", { signal: AbortSignal.timeout(2 * MINUTE) });
    return unpacked as Unpacked;
  } catch (error) {
    const { code } = error as { code?: unknown };
    if (code === "ERR_WORKER_OUT_OF_MEMORY" || code === "ABORT_ERR") {
      throw new ApiError("too_large", 'The workbook has too many cells. Save it as "CSV UTF-8"');
    }
    throw new ApiError("invalid", `The file is damaged or has a password. ${SAVE_AS} again`);
  } finally {
    void worker.terminate();
  }
}

/** Those that hold anything. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const isZip = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const files = isZip ? await unpack(bytes) : [{ name: "", content: bytes }];
  if (!files) {
    const megabytes = IMPORT_LIMITS.unpackedBytes / 2 ** 20;
    throw new ApiError("too_large", `The file unpacks to more than ${megabytes} MB. Split it`);
  }
  if (files.length === 0) throw new ApiError("invalid", `The file holds no table. ${SAVE_AS}`);
  const sheets = files
    .map(({ name, content }) => ({ name, text: decode(content) }))
    .filter(({ text }) => /[^\s,;]/.test(text));
  if (sheets.length === 0) throw new ApiError("invalid", "The file is empty");
  return sheets;
}
