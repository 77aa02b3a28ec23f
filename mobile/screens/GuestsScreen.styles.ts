import { StyleSheet } from "react-native";
import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  controls: {
    gap: space.sm,
    padding: space.sm,
    borderBottomColor: colors.line,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  search: { flex: 1 },
}));
