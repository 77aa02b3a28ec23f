import { StyleSheet } from "react-native";
import { radius, space } from "@/theme";

export const styles = StyleSheet.create({
  word: { flexGrow: 1, flexShrink: 1 },
  wordBesideType: { flexShrink: 0 },
  type: {
    flexShrink: 1,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  longType: { lineHeight: 21 },
  note: { flex: 1 },
});
