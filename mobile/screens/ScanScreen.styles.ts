import { cameraColors, space, themedStyles } from "@/theme";

export const useStyles = themedStyles((colors) => ({
  stage: { flex: 1 },
  camera: { flex: 1, overflow: "hidden", backgroundColor: cameraColors.ground },
  controls: {
    gap: space.xs,
    padding: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colors.card,
  },
}));
