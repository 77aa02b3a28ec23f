import type { Picture } from "./poster";

/** expo-image-manipulator first draws at full size, which is more than Safari allows a canvas. */
export async function shrink(
  { uri }: Omit<Picture, "aspect">,
  width: number,
  quality: number
): Promise<Picture> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const aspect = image.naturalWidth / image.naturalHeight;
  const canvas = new OffscreenCanvas(width, Math.ceil(width / aspect));
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser has no canvas to draw on");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return { uri: URL.createObjectURL(blob), aspect, type: blob.type };
}
