import { StyleSheet } from "react-native";
import { cameraColors, PRESSED_OPACITY, space } from "@/theme";

export const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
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
