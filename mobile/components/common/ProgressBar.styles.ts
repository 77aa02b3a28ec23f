import { radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  track: {
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
    overflow: "hidden",
  },
  bar: { height: "100%", backgroundColor: colors.accent },
}));
