import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Without the bytes, the decoder would fetch itself from a CDN.
const wasm = readFileSync(
  createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm")
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export async function readQr(png: Buffer) {
  const [barcode] = await readBarcodes(new Uint8Array(png), { formats: ["QRCode"] });
  return barcode?.text;
}
