import { radius, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  poster: {
    width: "100%",
    alignSelf: "center",
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));
