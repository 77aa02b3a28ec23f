import { Appearance, StyleSheet, useWindowDimensions } from "react-native";
import { create } from "zustand";
import { type Colors, palettes, textGrowth } from "./tokens";

export * from "./tokens";

// The web's useColorScheme reads the media query on every render, and in Chromium a read just
// after a change swallows that change's event.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme, true));

export function useScheme(): keyof typeof palettes {
  return useSystemScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** True where things that stand side by side should go one under the other. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > textGrowth.pinned;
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
