import { StyleSheet } from "react-native";
import { space } from "@/theme";

export const styles = StyleSheet.create({ refused: { padding: space.md } });
