import { StyleSheet, useColorScheme } from "react-native";
import { type Colors, palettes } from "./tokens";

export * from "./tokens";

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T
): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
