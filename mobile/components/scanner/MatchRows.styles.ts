import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  row: { paddingRight: space.md, backgroundColor: colors.card },
  guest: { flex: 1, paddingLeft: space.lg, paddingVertical: space.sm },
  pressed: { backgroundColor: colors.well },
  type: { flexShrink: 1 },
}));
