import { StyleSheet } from "react-native";
import { radius, space } from "@/theme";

export const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { fontWeight: "600" },
});
