import { StyleSheet } from "react-native";
import { cameraColors, PRESSED_OPACITY, space } from "@/theme";

export const styles = StyleSheet.create({
  // Tall enough for any verdict, so that the camera does not move under a guest's hand.
  banner: {
    minHeight: 148,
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
