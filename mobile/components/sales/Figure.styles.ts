import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  wide: { width: "100%" },
  half: { flexGrow: 1, flexBasis: "40%", alignSelf: "stretch" },
});
