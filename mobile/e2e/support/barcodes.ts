import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, type WriteInputBarcodeFormat, writeBarcode } from "zxing-wasm/writer";
import type { Print } from "./camera";

const BAR_HEIGHT = 80;

const wasm = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

/** A code as another seller prints it. */
export async function printOf(format: WriteInputBarcodeFormat, text: string): Promise<Print> {
  const { data, width, height } = (await writeBarcode(text, { format })).symbol;
  const dark = [...data].map((brightness) => Number(brightness === 0));
  const rows = height === 1 ? BAR_HEIGHT : format === "PDF417" ? 3 : 1;
  const modules = Array.from({ length: height * rows }, (_, row) => {
    const from = Math.floor(row / rows) * width;
    return dark.slice(from, from + width);
  }).flat();
  return { modules, columns: width, dot: Math.min(6, Math.floor(440 / width)) };
}
