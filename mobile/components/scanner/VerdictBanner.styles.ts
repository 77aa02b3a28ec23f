import { StyleSheet } from "react-native";
import { cameraColors, PRESSED_OPACITY, space } from "@/theme";

export const styles = StyleSheet.create({
  // Until the first scan, a short screen has better uses for the room.
  yielding: { flexShrink: 100, minHeight: 76 },
  banner: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  headline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  word: { flex: 1 },
  flash: {
    position: "absolute",
    inset: 0,
    backgroundColor: cameraColors.ink,
    pointerEvents: "none",
  },
});
