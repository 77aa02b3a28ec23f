import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Picture } from "./poster";

/** As a JPEG, their clear parts could turn black. */
const MAY_BE_CLEAR = ["image/png", "image/webp"];

/** The picture upright and of that width, in a format that the server reads. */
export async function shrink(
  { uri, type }: Omit<Picture, "aspect">,
  width: number,
  quality: number
): Promise<Picture> {
  const format = MAY_BE_CLEAR.includes(type) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  const saved = await image.saveAsync({ format, compress: quality });
  return { uri: saved.uri, aspect: saved.width / saved.height, type: `image/${format}` };
}
