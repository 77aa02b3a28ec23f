import { StyleSheet } from "react-native";
import { themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderTopColor: colors.line,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: { flex: 1, maxWidth: 200, minHeight: 54, alignItems: "center", justifyContent: "center" },
  pressed: { backgroundColor: colors.well },
}));
