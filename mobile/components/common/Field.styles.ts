import { radius, space, themedStyles, TOUCH_TARGET, typography } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  fixed: { backgroundColor: colors.well },
  fixedText: { color: colors.muted },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  focusedInvalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: space.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, paddingVertical: space.md, textAlignVertical: "top" },
}));
