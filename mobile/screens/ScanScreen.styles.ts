import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  stage: { flexGrow: 1 },
  controls: { gap: space.sm, padding: space.sm, backgroundColor: colors.card },
}));
