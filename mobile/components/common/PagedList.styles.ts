import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
