import { prepareZXingModule, readBarcodes, type ReaderOptions } from "zxing-wasm/reader";
import type { SeenCode, Size } from "./aim";
import type { Frame } from "./frames";
import { hasMoved, thumbnailOf } from "./motion";

export interface FrameRequest {
  frame: Frame;
  /** The preview's width over its height. It shows the middle of the frame. */
  aspect: number;
  allFormats: boolean;
}

export interface Reading {
  codes: SeenCode[];
  preview: Size;
  /** Nothing has moved for a while, and this frame was not decoded. */
  isResting: boolean;
}

type Effort = ReaderOptions & { scale: number };

const QR_ONLY: ReaderOptions["formats"] = ["QRCode"];
const ALL_FORMATS: ReaderOptions["formats"] = [
  "QRCode",
  "Code128",
  "Aztec",
  "PDF417",
  "DataMatrix",
];

/** Enough for nearly every ticket. */
const QUICK: Effort = { scale: 1, tryInvert: false, tryDownscale: false };
/** While nothing is read, every other frame gets the next of these. */
const HARDER: Effort[] = [
  // A mail app's dark mode, and a code so near that the screen's pixels show.
  { scale: 1, tryInvert: true, downscaleFactor: 2, downscaleThreshold: 200 },
  // Glare, and ink that has spread.
  { scale: 1, tryInvert: false, binarizer: "GlobalHistogram", downscaleThreshold: 200 },
  // A code that is far away.
  { scale: 1.5, tryInvert: false, tryDownscale: false },
];
const EFFORTS = HARDER.flatMap((effort) => [QUICK, effort]);
/** A change too fine to count as movement, such as the lens finding its focus, waits this long. */
const RESTING_MS = 1000;

const canvas = new OffscreenCanvas(1, 1);
const pen = canvas.getContext("2d", { willReadFrequently: true, alpha: false });
let bytes = new Uint8Array();

/** Without turning the frame into RGB, which costs more than all the rest of a resting camera. */
async function glanceAt(frame: Frame): Promise<Uint8Array | null> {
  if (frame instanceof ImageBitmap || !frame.format || !frame.visibleRect) return null;
  if (bytes.length !== frame.allocationSize()) bytes = new Uint8Array(frame.allocationSize());
  const [plane] = await frame.copyTo(bytes);
  const { width, height } = frame.visibleRect;
  const bytesPerRow = plane?.stride ?? width;
  return thumbnailOf({ bytes, width, height, bytesPerRow, bytesPerPixel: bytesPerRow / width });
}

async function decode(request: FrameRequest, { scale, ...options }: Effort): Promise<Reading> {
  if (!pen) throw new Error("This browser cannot draw off the page");
  const { frame, aspect, allFormats } = request;
  const isBitmap = frame instanceof ImageBitmap;
  const fullWidth = scale * (isBitmap ? frame.width : frame.displayWidth);
  const fullHeight = scale * (isBitmap ? frame.height : frame.displayHeight);
  const preview = {
    width: Math.min(fullWidth, fullHeight * aspect),
    height: Math.min(fullHeight, fullWidth / aspect),
  };
  // At least a square, since a code held close overflows the low preview of a small phone.
  const side = Math.min(fullWidth, fullHeight);
  const width = Math.ceil(Math.max(preview.width, side));
  const height = Math.ceil(Math.max(preview.height, side));
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const [left, top] = [Math.round((width - fullWidth) / 2), Math.round((height - fullHeight) / 2)];
  pen.drawImage(frame, left, top, fullWidth, fullHeight);

  const results = await readBarcodes(pen.getImageData(0, 0, width, height), {
    formats: allFormats ? ALL_FORMATS : QR_ONLY,
    textMode: "Plain",
    returnErrors: true,
    ...options,
  });
  const hidden = { x: (width - preview.width) / 2, y: (height - preview.height) / 2 };
  const codes = results
    // Only a QR code's three squares are sure enough a sign of a code that could not be read.
    .filter(({ isValid, format }) => isValid || format === "QRCode")
    .map(({ isValid, text, position }) => ({
      text: isValid ? text : null,
      corners: Object.values(position).map(({ x, y }) => ({ x: x - hidden.x, y: y - hidden.y })),
    }));
  return { codes, preview, isResting: false };
}

let last: { thumbnail: Uint8Array | null; reading: Reading; at: number } | null = null;
let turn = 0;
let triesLeft = 0;
let movedAt = 0;

/**
 * A picture that moves is decoded every time. Once it is still, each effort gets one more try, and
 * then the last reading stands in for decoding. An effort that has read a code keeps its turn.
 */
async function read(request: FrameRequest): Promise<Reading> {
  const thumbnail = await glanceAt(request.frame);
  const at = performance.now();
  if (!last?.thumbnail || !thumbnail || hasMoved(last.thumbnail, thumbnail)) {
    if (triesLeft === 0 && !last?.reading.codes.length) turn = 0;
    triesLeft = EFFORTS.length;
    movedAt = at;
  } else if (triesLeft === 0 && at - last.at < RESTING_MS) {
    return { ...last.reading, isResting: at - movedAt > RESTING_MS };
  }

  const reading = await decode(request, EFFORTS[turn] ?? QUICK);
  const isRead = reading.codes.length > 0 && reading.codes.every(({ text }) => text !== null);
  triesLeft = isRead ? 0 : Math.max(0, triesLeft - 1);
  if (!isRead) turn = triesLeft > 0 ? (turn + 1) % EFFORTS.length : 0;
  last = { thumbnail, reading, at };
  return reading;
}

async function answer(question: ArrayBuffer | FrameRequest): Promise<Reading | null> {
  if ("frame" in question) return read(question).finally(() => question.frame.close());
  // Left alone, the library fetches its WebAssembly from a CDN.
  await prepareZXingModule({ overrides: { wasmBinary: question }, fireImmediately: true });
  return null;
}

self.onmessage = async ({ data }: MessageEvent<ArrayBuffer | FrameRequest>) =>
  self.postMessage(await answer(data).catch((error: unknown) => new Error(String(error))));
