import { radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.xl,
  },
  emblem: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.well,
  },
  message: { maxWidth: 320 },
  actions: { marginTop: space.md, gap: space.sm },
}));
