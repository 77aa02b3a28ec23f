import { signalColors, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.soft.accent },
  out: { padding: space.sm, paddingTop: 0, backgroundColor: signalColors.out.ground },
  label: { justifyContent: "center", paddingHorizontal: space.lg, paddingVertical: space.xs },
  words: { flexShrink: 1 },
}));
