import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";

const wasm = Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri;
const overrides = { locateFile: () => wasm };

/** Left alone, expo-camera fetches its decoder from a CDN and reads nothing offline. */
export function installQrDecoder(): void {
  prepareZXingModule({ overrides });
  Object.assign(globalThis, { BarcodeDetector });
}
