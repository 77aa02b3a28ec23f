import { PRESSED_OPACITY, radius, signalColors, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  switch: { flexDirection: "row", borderRadius: radius.control, backgroundColor: colors.well },
  side: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: radius.control,
  },
  pressed: { opacity: PRESSED_OPACITY },
  in: { backgroundColor: colors.accent },
  out: { backgroundColor: signalColors.out.ground },
  inLabel: { color: colors.onAccent },
  outLabel: { color: signalColors.out.ink },
}));
