import { LIMITS } from "@event-organizer/core";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

export interface PickedPoster {
  uri: string;
  /** Width over height, where the picker could measure it. */
  aspect: number | null;
  /** The browser's file, or the description of one that React Native's FormData takes. */
  part: Blob | { uri: string; name: string; type: string };
}

const TYPES = ["image/jpeg", "image/png", "image/webp"];
const NOT_A_POSTER = "That file is not a JPEG, PNG or WebP image. Choose another.";
const MEGABYTE = 1024 * 1024;

/** Null when the picker is closed. Throws an error fit to show. */
export async function pickPoster(): Promise<PickedPoster | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    // Without this an iPhone hands over HEIC, which the server does not read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    // Below 1, Android encodes the picture anew instead of copying a HEIC original.
    quality: 0.9,
  }).catch((cause: unknown) => {
    throw new Error(NOT_A_POSTER, { cause });
  });
  const [asset] = assets ?? [];
  if (!asset) return null;

  const { uri, file, width, height, fileSize = 0, mimeType: type = "image/jpeg" } = asset;
  // A phone may report no size for a good picture. A browser does so only when it cannot read it.
  if (file && (width === 0 || !TYPES.includes(type))) throw new Error(NOT_A_POSTER);
  if (fileSize > LIMITS.posterBytes) {
    throw new Error(
      `A poster is at most ${LIMITS.posterBytes / MEGABYTE} MB. Choose a smaller one.`
    );
  }
  return {
    uri,
    aspect: width && height ? width / height : null,
    part: file ?? { uri, name: "poster", type },
  };
}
