import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  host: { paddingHorizontal: space.xs, backgroundColor: colors.soft.warning },
}));
