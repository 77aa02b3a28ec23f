import { space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  panel: { position: "absolute", inset: 0, backgroundColor: colors.page },
  nothing: { padding: space.lg },
}));
