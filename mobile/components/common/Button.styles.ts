import { StyleSheet } from "react-native";
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from "@/theme";

export const styles = StyleSheet.create({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  regular: { minHeight: 50, paddingHorizontal: space.lg },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.md },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
