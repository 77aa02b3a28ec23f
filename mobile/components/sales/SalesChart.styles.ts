import { StyleSheet } from "react-native";
import { typography } from "@/theme";

export const HEIGHT = 150;
/** Half a label's height, which puts each label level with its line. */
export const INSET = typography.caption.lineHeight / 2;

export const styles = StyleSheet.create({
  levels: {
    height: HEIGHT,
    alignSelf: "flex-start",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  dates: { justifyContent: "space-between" },
});
