import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md },
  icon: { width: 96, height: 96, borderRadius: 22, marginBottom: space.md },
  promise: { maxWidth: 280 },
});
