import { radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  host: {
    position: "absolute",
    left: 0,
    right: 0,
    padding: space.xs,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: "0 6px 20px #00000040",
  },
  message: { flexShrink: 1 },
}));
