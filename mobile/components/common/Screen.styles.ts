import { StyleSheet } from "react-native";
import { CONTENT_WIDTH, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  fill: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  padded: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footerBar: {
    backgroundColor: colors.card,
    borderTopColor: colors.line,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
