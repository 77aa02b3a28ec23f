import { radius, space, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  // Reaches into its card's padding, so that seven full targets fit a small phone.
  calendar: { marginHorizontal: -space.sm },
  week: { flexDirection: "row" },
  column: { flex: 1 },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.well },
  chosen: { backgroundColor: colors.accent },
  chosenLabel: { color: colors.onAccent, fontWeight: "700" },
}));
