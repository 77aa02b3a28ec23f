import { StyleSheet } from "react-native";
import { palettes, radius } from "@/theme";

const SIDE = 208;

export const styles = StyleSheet.create({
  code: {
    width: SIDE,
    height: SIDE,
    alignSelf: "center",
    borderRadius: radius.control,
    backgroundColor: palettes.light.card,
  },
});
