import type { BrowserContext, Page } from "@playwright/test";
import QRCode from "qrcode";

/** A printed code. Its centre is given in pixels from the middle of a picture of 480 by 960. */
export interface Print {
  /** Row by row; 1 is dark. */
  modules: number[];
  columns: number;
  dot: number;
  x?: number;
  y?: number;
}

declare global {
  interface Window {
    lens: {
      prints: Print[];
      isAllowed: boolean;
      tracks: MediaStreamTrack[];
      picture?: ImageBitmap;
    };
  }
}

/** Replaces the camera with a video of a canvas, which the app decodes like any other. */
export function installCamera(context: BrowserContext, isAllowed: boolean) {
  return context.addInitScript((isAllowed) => {
    if (!navigator.mediaDevices) return;
    window.lens = { prints: [], isAllowed, tracks: [] };
    navigator.mediaDevices.getUserMedia = async () => {
      if (!window.lens.isAllowed) throw new DOMException("Permission denied", "NotAllowedError");
      const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 960 });
      const pen = canvas.getContext("2d")!;
      const stream = canvas.captureStream();
      const track = stream.getVideoTracks()[0]!;
      track.getCapabilities = () => ({ torch: true }) as MediaTrackCapabilities;
      track.applyConstraints = async () => {};
      window.lens.tracks.push(track);
      const timer = setInterval(() => {
        if (track.readyState === "ended") clearInterval(timer);
        pen.fillStyle = "#4a4f58";
        pen.fillRect(0, 0, 480, 960);
        const { picture } = window.lens;
        if (picture) pen.drawImage(picture, 240 - picture.width / 2, 480 - picture.height / 2);
        for (const { modules, columns, dot, x = 0, y = 0 } of window.lens.prints) {
          const [width, height] = [columns * dot, (modules.length / columns) * dot];
          const [left, top] = [Math.round(240 + x - width / 2), Math.round(480 + y - height / 2)];
          pen.fillStyle = "#fff";
          pen.fillRect(left - 20, top - 20, width + 40, height + 40);
          pen.fillStyle = "#000";
          modules.forEach((isDark, at) => {
            const [column, row] = [at % columns, Math.floor(at / columns)];
            if (isDark) pen.fillRect(left + column * dot, top + row * dot, dot, dot);
          });
        }
      }, 100);
      return stream;
    };
  }, isAllowed);
}

export function qrPrint(text: string, pixels = 180): Print {
  const { data, size } = QRCode.create(text).modules;
  return { modules: [...data], columns: size, dot: Math.max(2, Math.floor(pixels / size)) };
}

export function show(page: Page, prints: Print[]) {
  return page.evaluate((prints) => void (window.lens.prints = prints), prints);
}

/** Holds a QR code before the lens, or with null takes it away. */
export function holdUp(page: Page, text: string | null) {
  return show(page, text === null ? [] : [qrPrint(text)]);
}

/** Holds a screenshot before the lens, or with null takes it away. */
export function showPicture(page: Page, png: Buffer | null) {
  return page.evaluate(async (base64) => {
    const bytes = base64 && Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    window.lens.picture = bytes ? await createImageBitmap(new Blob([bytes])) : undefined;
  }, png?.toString("base64"));
}

export function isCameraOn(page: Page) {
  return page.evaluate(() => window.lens.tracks.some((track) => track.readyState === "live"));
}
