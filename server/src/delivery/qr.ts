import { toString } from "qrcode";
import sharp from "sharp";

/** 29 modules and the quiet zone, at 8 pixels each. */
const WIDTH = 296;

/** A PNG of the bare code. sharp draws it off the event loop, where scans would wait for it. */
export async function qrImage(code: string): Promise<Buffer> {
  const svg = await toString(code, { type: "svg", width: WIDTH });
  return sharp(Buffer.from(svg)).png().toBuffer();
}
