import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  panel: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  actions: { justifyContent: "center", marginTop: space.xs },
}));
