import type { BrowserContext, Page } from "@playwright/test";
import QRCode from "qrcode";

declare global {
  interface Window {
    lens: { modules: number[]; isAllowed: boolean; tracks: MediaStreamTrack[] };
  }
}

/** Replaces the camera with a video of a canvas, which the app decodes like any other. */
export function installCamera(context: BrowserContext, isAllowed: boolean) {
  return context.addInitScript((isAllowed) => {
    if (!navigator.mediaDevices) return;
    window.lens = { modules: [], isAllowed, tracks: [] };
    navigator.mediaDevices.getUserMedia = async () => {
      if (!window.lens.isAllowed) throw new DOMException("Permission denied", "NotAllowedError");
      const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 480 });
      const pen = canvas.getContext("2d")!;
      const stream = canvas.captureStream();
      const track = stream.getVideoTracks()[0]!;
      track.getSettings = () => ({ facingMode: "environment" });
      window.lens.tracks.push(track);
      const timer = setInterval(() => {
        if (track.readyState === "ended") clearInterval(timer);
        const { modules } = window.lens;
        const size = Math.sqrt(modules.length);
        const dot = Math.floor(240 / (size + 8));
        const edge = Math.round((480 - size * dot) / 2);
        pen.fillStyle = "#4a4f58";
        pen.fillRect(0, 0, 480, 480);
        pen.fillStyle = "#fff";
        if (size > 0) pen.fillRect(120, 120, 240, 240);
        pen.fillStyle = "#000";
        modules.forEach((isDark, at) => {
          if (isDark)
            pen.fillRect(edge + (at % size) * dot, edge + Math.floor(at / size) * dot, dot, dot);
        });
      }, 100);
      return stream;
    };
  }, isAllowed);
}

/** Holds a QR code before the lens, or with null takes it away. */
export function holdUp(page: Page, text: string | null) {
  const modules = text === null ? [] : [...QRCode.create(text).modules.data];
  return page.evaluate((modules) => void (window.lens.modules = modules), modules);
}

export function isCameraOn(page: Page) {
  return page.evaluate(() => window.lens.tracks.some((track) => track.readyState === "live"));
}
