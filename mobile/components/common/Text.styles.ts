import { StyleSheet } from "react-native";
import { themedStyles, typography } from "@/theme";

export const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ["tabular-nums"] },
  // A right-to-left name would otherwise jump to the far side of its row.
  leading: { textAlign: "left" },
  centered: { textAlign: "center" },
});

export const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
}));
