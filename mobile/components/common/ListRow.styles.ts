import { SHORTEST_ROW, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: SHORTEST_ROW,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.well },
  words: { flex: 1 },
}));
