import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  section: { paddingTop: space.md, paddingBottom: space.sm },
});
