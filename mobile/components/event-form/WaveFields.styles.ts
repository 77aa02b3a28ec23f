import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
});
