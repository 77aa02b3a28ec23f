import { StyleSheet } from "react-native";
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from "@/theme";

export const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, marginHorizontal: space.lg, marginBottom: space.sm },
  count: { flexGrow: 1 },
  admit: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
