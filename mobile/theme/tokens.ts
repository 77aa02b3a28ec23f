import type { TextStyle } from "react-native";

const light = {
  page: "#f2f3f5",
  card: "#ffffff",
  well: "#e9ecf0",
  line: "#d5d9df",
  text: "#111214",
  muted: "#4b5563",
  accent: "#08698a",
  onAccent: "#ffffff",
  success: "#146c36",
  warning: "#7a4a00",
  danger: "#b91c1c",
  /** Soft grounds for text of each tone. */
  soft: {
    text: "#e9ecf0",
    muted: "#e9ecf0",
    accent: "#dff1f8",
    success: "#dff5e6",
    warning: "#fdf0c8",
    danger: "#fde6e6",
  },
};

export type Colors = typeof light;

const dark: Colors = {
  page: "#111214",
  card: "#1e2022",
  well: "#2a2d31",
  line: "#383d47",
  text: "#f5f6f7",
  muted: "#a6adb8",
  accent: "#5cc3e8",
  onAccent: "#06222c",
  success: "#5fd68b",
  warning: "#f5c04a",
  danger: "#ff8f8f",
  soft: {
    text: "#2a2d31",
    muted: "#2a2d31",
    accent: "#16323d",
    success: "#17321f",
    warning: "#382c10",
    danger: "#3f2020",
  },
};

export const palettes = { light, dark };

/** The colours that text and icons may take. */
export type Tone = "text" | "muted" | "accent" | "success" | "warning" | "danger";

/** The same in both schemes. */
export const signalColors = {
  green: { ground: "#22c55e", ink: "#04210f" },
  yellow: { ground: "#facc15", ink: "#241a00" },
  red: { ground: "#c81e1e", ink: "#ffffff" },
  out: { ground: "#6d28d9", ink: "#ffffff" },
  none: { ground: "#334155", ink: "#ffffff" },
};
export type Signal = keyof typeof signalColors;

export const cameraColors = { ground: "#0b0d10", ink: "#ffffff", scrim: "#000000a6" };

/** Under a poster's clear parts, in both schemes: black art shows on it, and so does white. */
export const POSTER_GROUND = "#929292";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 14, sheet: 16, pill: 999 } as const;
export const TOUCH_TARGET = 44;
/** Lists count on no row being lower. */
export const SHORTEST_ROW = 52;
export const PRESSED_OPACITY = 0.7;
/** Keeps lines readable on a tablet or a desktop. */
export const CONTENT_WIDTH = 640;

/** The most that the system's text size may multiply a size by. */
export const textGrowth = { content: 2, title: 1.5, pinned: 1.3 } as const;

export const typography = {
  verdict: { fontSize: 36, lineHeight: 42, fontWeight: "800" },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800" },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
