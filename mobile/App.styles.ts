import { themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.page },
}));
