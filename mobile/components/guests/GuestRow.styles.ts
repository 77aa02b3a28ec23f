import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  amount: { minWidth: 64 },
  struck: { textDecorationLine: "line-through" },
});
