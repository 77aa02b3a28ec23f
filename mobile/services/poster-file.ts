import type { PickedPoster } from "./poster";

/** An address of the picture that outlasts a restart. On a phone, a file's own does. */
export async function lastingUri(uri: string): Promise<string> {
  return uri;
}

/** React Native's FormData takes the description of a file. */
export async function formPart({ uri, type }: PickedPoster): Promise<Blob> {
  return { uri, name: "poster", type } as unknown as Blob;
}
