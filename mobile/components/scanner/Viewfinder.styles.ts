import { StyleSheet } from "react-native";
import { cameraColors, PRESSED_OPACITY, radius, space } from "@/theme";

const STROKE = 4;

export const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: cameraColors.ground,
    overflow: "hidden",
  },
  camera: { position: "absolute", inset: 0 },
  target: { position: "absolute", height: "76%", maxHeight: 240, aspectRatio: 1 },
  corner: { position: "absolute", width: 32, height: 32, borderColor: cameraColors.ink },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: radius.card,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: STROKE,
    borderRightWidth: STROKE,
    borderTopRightRadius: radius.card,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE,
    borderLeftWidth: STROKE,
    borderBottomLeftRadius: radius.card,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE,
    borderRightWidth: STROKE,
    borderBottomRightRadius: radius.card,
  },
  torch: {
    position: "absolute",
    right: space.md,
    bottom: space.md,
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: cameraColors.scrim,
  },
  torchOn: { backgroundColor: cameraColors.ink },
  pressed: { opacity: PRESSED_OPACITY },
});
