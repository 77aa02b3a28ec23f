import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  figures: { flex: 1 },
  counts: { rowGap: 0 },
}));
