import { StyleSheet } from "react-native";
import { cameraColors, PRESSED_OPACITY, space } from "@/theme";

export const styles = StyleSheet.create({
  // Until the first scan, a short screen has better uses for the room.
  yielding: { flexShrink: 100, minHeight: 76 },
  hidden: { display: "none" },
  banner: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  flash: {
    position: "absolute",
    inset: 0,
    backgroundColor: cameraColors.ink,
    opacity: 0.4,
    pointerEvents: "none",
  },
});
