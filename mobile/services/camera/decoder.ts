import { MINUTE } from "@event-organizer/core";
import { Asset } from "expo-asset";
import { keepTrying } from "@/services/keep-trying";
import { useAppParts } from "@/stores/app-parts";
import type { SeenCode, Size } from "./aim";
import type { FrameRequest, Reading } from "./decoder.worker";
import { openFrames } from "./frames";

const WASM = Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri;
/** A download that takes longer has hung. */
const PATIENCE_MS = MINUTE;

/** The worker has one question at a time. A promised one is sent when it is there. */
function ask<Answer>(worker: Worker, question: unknown, transfer: Transferable[]): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    worker.addEventListener("message", () => clearTimeout(timer), { once: true });
    worker.onmessage = ({ data }) => (data instanceof Error ? reject(data) : resolve(data));
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error(event.message));
    };
    Promise.resolve(question)
      .then((message) => worker.postMessage(message, transfer))
      .catch(reject);
  });
}

async function startWorker(): Promise<Worker> {
  const worker = new Worker(new URL("./decoder.worker", window.location.href));
  const download = new AbortController();
  // The worker could ask for it only after its own script had come.
  const wasm = fetch(WASM, { signal: download.signal }).then((response) => response.arrayBuffer());
  try {
    await ask(worker, wasm, []);
  } catch (error) {
    // The next try would join a download that has hung.
    download.abort();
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

/** A decoder that fails is replaced. */
async function readFrame(request: FrameRequest): Promise<Reading | null> {
  const worker = await loadDecoder();
  try {
    return await ask<Reading>(worker, request, [request.frame]);
  } catch {
    worker.terminate();
    decoder = null;
    useAppParts.setState({ hasDecoder: false });
    return null;
  }
}

/** Reads each new frame of the camera that the video shows, until the result is called. */
export function readVideo(
  video: HTMLVideoElement,
  track: MediaStreamTrack,
  allFormats: boolean,
  onFrame: (codes: SeenCode[], preview: Size) => void
): () => void {
  const frames = openFrames(video, track);
  let isOpen = true;
  // Not read for each frame, which would lay the page out each time.
  let aspect = 1;
  const observer = new ResizeObserver(() => {
    aspect = Math.max(1, video.clientWidth) / Math.max(1, video.clientHeight);
  });
  observer.observe(video);

  async function readAll(): Promise<void> {
    while (isOpen) {
      await loadDecoder();
      const frame = await frames.next();
      if (!frame) continue;
      lastRead = lastRead.then(() => readFrame({ frame, aspect, allFormats }));
      const reading = await lastRead;
      if (!isOpen || !reading) continue;
      frames.rest(reading.isResting);
      onFrame(reading.codes, reading.preview);
    }
  }

  void readAll();
  return () => {
    isOpen = false;
    observer.disconnect();
    frames.close();
  };
}
