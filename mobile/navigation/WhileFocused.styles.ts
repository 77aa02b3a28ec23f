import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: "none" } });
