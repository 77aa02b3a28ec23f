import { StyleSheet } from "react-native";
import { palettes, radius } from "@/theme";

export const styles = StyleSheet.create({
  code: {
    alignSelf: "center",
    borderRadius: radius.control,
    backgroundColor: palettes.light.card,
  },
});
