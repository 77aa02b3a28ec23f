import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { PickedPoster } from "./poster";

/** The picture upright, as a JPEG of that width. */
export async function shrink(uri: string, width: number, quality: number): Promise<PickedPoster> {
  const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return {
    uri: saved.uri,
    aspect: saved.width / saved.height,
    part: { uri: saved.uri, name: "poster", type: "image/jpeg" },
  };
}
