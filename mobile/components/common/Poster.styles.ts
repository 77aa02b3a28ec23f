import { StyleSheet } from "react-native";
import { POSTER_GROUND, radius } from "@/theme";

export const styles = StyleSheet.create({
  poster: {
    width: "100%",
    alignSelf: "center",
    borderRadius: radius.control,
    backgroundColor: POSTER_GROUND,
  },
});
