import { StyleSheet } from "react-native";
import { cameraColors, PRESSED_OPACITY, radius, space } from "@/theme";

export const styles = StyleSheet.create({
  torch: {
    position: "absolute",
    right: space.md,
    bottom: space.md,
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: cameraColors.scrim,
  },
  on: { backgroundColor: cameraColors.ink },
  pressed: { opacity: PRESSED_OPACITY },
});
