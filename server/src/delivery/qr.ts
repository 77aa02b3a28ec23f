import { toBuffer } from "qrcode";

/** A PNG of the bare code, which is what a door's scanner expects. */
export function qrImage(code: string): Promise<Buffer> {
  return toBuffer(code, { scale: 8 });
}
