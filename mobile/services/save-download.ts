import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Download } from "@/api/client";

/** Downloads a CSV file and opens the share sheet, which also offers to save it. */
export async function saveDownload({ url, headers }: Download, name: string): Promise<void> {
  // Android's other app may still be reading when the sheet closes, so the last file goes only now.
  const folder = new Directory(Paths.cache, "downloads");
  if (folder.exists) folder.delete();
  folder.create();
  const { uri } = await File.downloadFileAsync(url, new File(folder, name), { headers }).catch(
    (cause: unknown) => {
      throw new Error("The file could not be downloaded. Try again", { cause });
    }
  );
  await shareAsync(uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
