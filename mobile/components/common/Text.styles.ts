import { StyleSheet } from "react-native";
import { typography } from "@/theme";

export const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ["tabular-nums"] },
  // A right-to-left name would otherwise jump to the far side of its row.
  leading: { textAlign: "left" },
  centered: { textAlign: "center" },
});
