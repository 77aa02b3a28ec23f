import { MINUTE } from "@event-organizer/core";
import { Asset } from "expo-asset";
import { keepTrying } from "@/services/keep-trying";
import { useAppParts } from "@/stores/app-parts";
import type { SeenCode, Size } from "./aim";
import type { FrameRequest, Reading } from "./decoder.worker";

const WASM = Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri;
/** A download that takes longer has hung. */
const PATIENCE_MS = MINUTE;

/** The worker has one question at a time. */
function ask<Answer>(worker: Worker, question: unknown, transfer: Transferable[]): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    worker.addEventListener("message", () => clearTimeout(timer), { once: true });
    worker.onmessage = ({ data }) => (data instanceof Error ? reject(data) : resolve(data));
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error(event.message));
    };
    worker.postMessage(question, transfer);
  });
}

async function startWorker(): Promise<Worker> {
  const worker = new Worker(new URL("./decoder.worker", window.location.href));
  try {
    await ask(worker, new URL(WASM, location.href).href, []);
  } catch (error) {
    worker.terminate();
    throw error;
  }
  useAppParts.setState({ hasDecoder: true });
  return worker;
}

let decoder: Promise<Worker> | null = null;
/** A camera that has just closed may still have a frame with the worker. */
let lastRead: Promise<Reading | null> = Promise.resolve(null);

export function loadDecoder(): Promise<Worker> {
  return (decoder ??= keepTrying(startWorker));
}

/** A `VideoFrame` costs no copy, but not every browser has it. */
async function currentFrame(video: HTMLVideoElement): Promise<FrameRequest["frame"]> {
  return typeof VideoFrame === "undefined" ? createImageBitmap(video) : new VideoFrame(video);
}

/** Null where there was no frame to read. A decoder that fails is replaced. */
async function readFrame(video: HTMLVideoElement, allFormats: boolean): Promise<Reading | null> {
  const worker = await loadDecoder();
  const { clientWidth, clientHeight } = video;
  if (clientWidth * clientHeight === 0) return null;
  // A video that is starting or ending has none.
  const frame = await currentFrame(video).catch(() => null);
  if (!frame) return null;
  const request: FrameRequest = { frame, aspect: clientWidth / clientHeight, allFormats };
  try {
    return await ask<Reading>(worker, request, [frame]);
  } catch {
    worker.terminate();
    decoder = null;
    useAppParts.setState({ hasDecoder: false });
    return null;
  }
}

/** Reads each new frame of the video, as far as it is visible, until the result is called. */
export function readVideo(
  video: HTMLVideoElement,
  allFormats: boolean,
  onFrame: (codes: SeenCode[], preview: Size) => void
): () => void {
  let isReading = true;
  let [isBusy, hasNewFrame] = [false, false];

  async function catchUp(): Promise<void> {
    isBusy = true;
    while (isReading && hasNewFrame) {
      hasNewFrame = false;
      const reading = await (lastRead = lastRead.then(() => readFrame(video, allFormats)));
      if (isReading && reading) onFrame(reading.codes, reading.preview);
    }
    isBusy = false;
  }

  function onVideoFrame(): void {
    if (!isReading) return;
    video.requestVideoFrameCallback(onVideoFrame);
    hasNewFrame = true;
    if (!isBusy) void catchUp();
  }

  onVideoFrame();
  return () => {
    isReading = false;
  };
}
