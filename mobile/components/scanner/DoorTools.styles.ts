import { radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  tools: { flexDirection: "row", gap: space.xs },
  tool: {
    flex: 1,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  pressed: { backgroundColor: colors.well },
  glyph: { flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: 24 },
}));
