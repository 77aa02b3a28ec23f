import { IMPORT_LIMITS } from "@event-organizer/core";
import { getDocumentAsync } from "expo-document-picker";

export interface GuestList {
  name: string;
  /** Pasted lines, the browser's file, or the description of one that React Native's FormData takes. */
  part: string | Blob | { uri: string; name: string; type: string };
}

/**
 * Null when the picker is closed. Throws an error fit to show. Any file can be chosen, since phones
 * give a CSV one of many types and would grey out the others.
 */
export async function pickGuestList(): Promise<GuestList | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { name, uri, file, size = 0 } = asset;
  if (size > IMPORT_LIMITS.fileBytes) {
    throw new Error(`A file has at most ${IMPORT_LIMITS.fileBytes / 2 ** 20} MB. Split it.`);
  }
  return { name, part: file ?? { uri, name: "list", type: "application/octet-stream" } };
}
