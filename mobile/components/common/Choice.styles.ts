import { PRESSED_OPACITY, radius, space, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  segments: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: colors.well,
    borderRadius: radius.control,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accent },
  selectedLabel: { color: colors.onAccent },
  faded: { opacity: PRESSED_OPACITY },
}));
