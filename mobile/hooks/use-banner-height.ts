import { useWindowDimensions } from "react-native";

const HEIGHT = { short: 152, tall: 176 };
const TALL_SCREEN = 700;

/** Tall enough for any verdict, so that the camera does not move under a guest's hand. */
export function useBannerHeight(): number {
  return useWindowDimensions().height < TALL_SCREEN ? HEIGHT.short : HEIGHT.tall;
}
