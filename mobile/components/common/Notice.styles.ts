import { StyleSheet } from "react-native";
import { radius, space } from "@/theme";

export const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: "40%", marginRight: -space.sm },
});
