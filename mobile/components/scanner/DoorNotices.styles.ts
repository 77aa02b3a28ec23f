import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  notices: { gap: space.xs, padding: space.sm, paddingBottom: 0, backgroundColor: colors.card },
}));
