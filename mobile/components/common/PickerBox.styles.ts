import { radius, space, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  open: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  pressed: { backgroundColor: colors.well },
  value: { flex: 1 },
}));
