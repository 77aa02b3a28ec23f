import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  fresh: { borderColor: colors.danger, borderWidth: 2 },
  facts: { padding: space.lg, paddingTop: space.md },
}));
