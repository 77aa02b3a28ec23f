import { LIMITS } from "@event-organizer/core";
import { randomUUID } from "expo-crypto";
import { launchImageLibraryAsync } from "expo-image-picker";
import { lastingUri } from "./poster-file";
import { shrink } from "./shrink";

export interface Picture {
  uri: string;
  /** Width over height, where the picker could measure it. */
  aspect: number | null;
  type: string;
}

export interface PickedPoster extends Picture {
  id: string;
}

const TYPES = ["image/jpeg", "image/png", "image/webp"];
const MEGABYTE = 1024 * 1024;
/** This much goes up in about 10 s at 400 kbit/s, inside a call's time-out. */
const SENT_AS_IT_IS = MEGABYTE / 2;
const LONGEST_EDGE = 1600;
const QUALITY = 0.7;

function refuse(cause?: unknown): never {
  throw new Error("That file is not a JPEG, PNG or WebP image. Choose another.", { cause });
}

async function pickPicture(): Promise<Picture | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" }).catch(refuse);
  const [asset] = assets ?? [];
  if (!asset) return null;

  const { uri, file, width, height, fileSize = 0, mimeType: type = "" } = asset;
  // A phone may report no size for a good picture. A browser does so only when it cannot read it.
  if (file && width === 0) refuse();
  if (fileSize > LIMITS.posterBytes) {
    throw new Error(
      `A poster is at most ${LIMITS.posterBytes / MEGABYTE} MB. Choose a smaller one.`
    );
  }
  if (width * height > LIMITS.posterMegapixels * 1e6) {
    throw new Error(
      `A poster is at most ${LIMITS.posterMegapixels} megapixels. Choose a smaller one.`
    );
  }

  // A phone hands over the original, which may be HEIC. The server does not read that.
  if (!TYPES.includes(type) || fileSize > SENT_AS_IT_IS) {
    const scale = Math.min(1, LONGEST_EDGE / Math.max(width, height));
    return shrink({ uri, type }, Math.round(width * scale) || LONGEST_EDGE, QUALITY).catch(refuse);
  }
  return { uri, aspect: width && height ? width / height : null, type };
}

/** Null when the picker is closed. Throws an error fit to show. */
export async function pickPoster(): Promise<PickedPoster | null> {
  const picture = await pickPicture();
  return picture && { ...picture, id: randomUUID(), uri: await lastingUri(picture.uri) };
}
