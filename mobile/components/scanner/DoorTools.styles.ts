import { radius, space, themedStyles, TOUCH_TARGET } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  tools: { flexDirection: "row", gap: space.xs },
  tool: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  pressed: { backgroundColor: colors.well },
  glyph: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: 24 },
}));
