import { StyleSheet } from "react-native";
import { CONTENT_WIDTH, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.card,
    borderBottomColor: colors.line,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: space.xs,
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    minHeight: 52,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  rootContent: { minHeight: 68, paddingLeft: space.lg, paddingRight: space.lg },
  words: { flex: 1 },
}));
