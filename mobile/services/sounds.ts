import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { SOUND_FILES, type SoundName } from "./sound-files";

const players = new Map<string, AudioPlayer>();

/** Ahead of the first scan, so that its sound is not late. */
export async function loadSounds(): Promise<void> {
  if (players.size > 0) return;
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    players.set(name, createAudioPlayer(file, { keepAudioSessionActive: true }));
  }
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

export async function playSound(name: SoundName): Promise<void> {
  const player = players.get(name);
  await player?.seekTo(0);
  player?.play();
}
