import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useStyles } from "./Poster.styles";

interface PosterProps {
  uri: string;
  /** Width over height. */
  aspect: number | null;
  maxHeight?: number;
}

/** Always whole, portrait or landscape. */
export function Poster({ uri, aspect, maxHeight = 360 }: PosterProps): ReactElement {
  const aspectRatio = aspect || 1;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Poster"
      contentFit="contain"
      style={[useStyles().poster, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
    />
  );
}
