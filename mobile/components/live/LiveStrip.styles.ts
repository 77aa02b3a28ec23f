import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.well },
  title: { flex: 1 },
}));
