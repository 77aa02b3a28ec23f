import { StyleSheet } from "react-native";
import { POSTER_GROUND, radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.well },
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.well,
    overflow: "hidden",
  },
  landscape: { width: "100%", backgroundColor: POSTER_GROUND },
  portrait: { height: "100%", backgroundColor: POSTER_GROUND },
}));
