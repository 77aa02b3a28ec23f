import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { marginTop: space.xs },
  // As tall as the badge, which comes and goes with every scan.
  state: { minHeight: 22, marginBottom: 2 },
  words: { flex: 1 },
  // Gives way after the title, so that a festival's count stays whole on a narrow phone.
  inside: { flexShrink: 1 },
});
