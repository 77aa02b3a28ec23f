import type { PickedPoster } from "./poster";

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** A `blob:` address dies with the page, so the picture becomes a `data:` one. */
export async function lastingUri(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await blobAt(uri));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
  });
}

export function formPart({ uri }: PickedPoster): Promise<Blob> {
  return blobAt(uri);
}
