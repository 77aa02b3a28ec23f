export const SOUND_FILES = {
  green: require("@/assets/green.wav"),
  yellow: require("@/assets/yellow.wav"),
  out: require("@/assets/out.wav"),
  red: require("@/assets/red.wav"),
};

export type SoundName = keyof typeof SOUND_FILES;
