import { StyleSheet } from "react-native";
import { radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
}));
