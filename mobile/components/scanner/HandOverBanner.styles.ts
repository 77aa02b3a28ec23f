import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  banner: {
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
}));
