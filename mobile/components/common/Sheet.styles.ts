import { cameraColors, CONTENT_WIDTH, radius, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: cameraColors.scrim },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
  },
}));
