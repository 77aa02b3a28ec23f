import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  actions: { justifyContent: "center", marginTop: space.xs },
});
