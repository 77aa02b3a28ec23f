import { SECOND } from "@event-organizer/core";
import { Asset } from "expo-asset";
import { keepTrying } from "./keep-trying";
import { SOUND_FILES, type SoundName } from "./sound-files";

// Web Audio rather than expo-audio: Safari plays an <audio> element only in answer to a tap, and
// a scan is not one. A context that one tap has woken plays at any time.

let context: AudioContext | null = null;
const buffers = new Map<string, AudioBuffer>();

export async function loadSounds(): Promise<void> {
  if (context) return;
  const audio = (context = new AudioContext());
  // Safari's way to sound with the ring switch off.
  if ("audioSession" in navigator)
    Object.assign(navigator.audioSession ?? {}, { type: "playback" });
  document.addEventListener("click", () => void audio.resume(), true);
  await Promise.all(
    Object.entries(SOUND_FILES).map(async ([name, file]) => {
      const { uri } = Asset.fromModule(file);
      const bytes = await keepTrying(async () => (await fetch(uri)).arrayBuffer());
      buffers.set(name, await audio.decodeAudioData(bytes));
    })
  );
}

export async function playSound(name: SoundName): Promise<void> {
  if (!context) return;
  const source = new AudioBufferSourceNode(context, { buffer: buffers.get(name) });
  source.connect(context.destination);
  source.start();
  // A sound that waited longer for the first tap would belong to some earlier guest.
  setTimeout(() => source.disconnect(), SECOND);
  await context.resume();
}
