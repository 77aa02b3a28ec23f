// Writes the icons and the verdicts' sounds. Run it after changing one, and commit the result.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

const at = (path) => join(import.meta.dirname, "..", path);

/** A tick inside a viewfinder's corners. */
function drawIcon(path, size, { ground, scale }) {
  const corners = [0, 90, 180, 270].map(
    (turn) => `<path transform="rotate(${turn})" d="M-29-13v-7a9 9 0 0 1 9-9h7"/>`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${size}" height="${size}">
    <g transform="scale(${scale})" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
      ${corners.join("")}<path stroke-width="7.5" d="M-14 1l10 10 19-22"/>
    </g></svg>`;
  const image = sharp(Buffer.from(svg));
  return (ground ? image.flatten({ background: ground }) : image).png().toFile(at(path));
}

const RATE = 22_050;
const FADE = 0.006 * RATE;

/** Each note is [hertz, seconds]; 0 Hz is a rest. Overtones carry a low note on a small speaker. */
function writeSound(path, notes, overtones) {
  const loudest = overtones.reduce((sum, weight) => sum + weight);
  const samples = notes.flatMap(([hertz, seconds]) => {
    const length = Math.round(seconds * RATE);
    return Array.from({ length }, (_, index) => {
      const phase = (2 * Math.PI * hertz * index) / RATE;
      const wave = overtones.reduce(
        (sum, weight, n) => sum + weight * Math.sin((n + 1) * phase),
        0
      );
      return (wave / loudest) * Math.min(1, index / FADE, (length - index) / FADE);
    });
  });
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // mono
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_000), 44 + index * 2));
  return writeFile(at(path), wav);
}

const tile = { ground: "#08698a", scale: 1 };
await mkdir(at("assets"), { recursive: true });
await Promise.all([
  drawIcon("assets/icon.png", 1024, tile),
  // Android crops an adaptive icon to a circle about two thirds as wide.
  drawIcon("assets/mark.png", 1024, { scale: 0.72 }),
  drawIcon("public/icon-192.png", 192, tile),
  drawIcon("public/icon-512.png", 512, tile),
  writeSound(
    "assets/green.wav",
    [
      [1319, 0.07],
      [1976, 0.13],
    ],
    [1, 0.2]
  ),
  writeSound(
    "assets/out.wav",
    [
      [1175, 0.07],
      [880, 0.07],
      [587, 0.14],
    ],
    [1, 0.3]
  ),
  writeSound(
    "assets/yellow.wav",
    [
      [784, 0.14],
      [0, 0.07],
      [784, 0.14],
    ],
    [1, 0.3, 0.4]
  ),
  writeSound(
    "assets/red.wav",
    [
      [311, 0.2],
      [220, 0.38],
    ],
    [1, 0.8, 0.8, 0.6, 0.5, 0.4]
  ),
]);
