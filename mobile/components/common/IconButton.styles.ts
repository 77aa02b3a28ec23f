import { PRESSED_OPACITY, radius, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: colors.accent },
  pressed: { backgroundColor: colors.well, opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
}));
