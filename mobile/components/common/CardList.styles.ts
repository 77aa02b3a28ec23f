import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
});
