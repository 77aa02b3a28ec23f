import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.lg } });
