import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { Notice } from "./Notice";
import { styles } from "./Poster.styles";

interface PosterProps {
  uri: string;
  /** Width over height. */
  aspect: number | null;
  maxHeight?: number;
}

/** Always whole, portrait or landscape. */
export function Poster({ uri, aspect, maxHeight = 360 }: PosterProps): ReactElement {
  const aspectRatio = aspect || 1;
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri && !isOnline) {
    return <Notice icon="image-outline" message="The poster shows once you are online." />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Poster"
      contentFit="contain"
      onError={() => setFailedUri(uri)}
      style={[styles.poster, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
    />
  );
}
