import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.soft.warning,
  },
}));
