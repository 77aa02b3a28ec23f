import { PRESSED_OPACITY, space, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  box: { flexGrow: 0, maxHeight: "50%", backgroundColor: colors.soft.warning },
  open: { maxHeight: "100%" },
  notices: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1 },
  message: { marginBottom: space.xs },
}));
