import { type ImportAnswers, type ImportReport, importReportSchema } from "@event-organizer/core";
import { bodyOf, type Caller } from "./caller";

type File = string | Uint8Array;

export function sendList(
  caller: Caller,
  event: { id: string },
  file: File,
  { commit = true, answers }: { commit?: boolean; answers?: ImportAnswers } = {}
) {
  const form = new FormData();
  form.append("file", new Blob([file as string]), "list.csv");
  if (answers) form.append("answers", JSON.stringify(answers));
  return caller.post(`/events/${event.id}/imports?commit=${commit}`, form);
}

export async function importList(...call: Parameters<typeof sendList>): Promise<ImportReport> {
  return importReportSchema.parse(await bodyOf(sendList(...call)));
}

/** A seller's list of that many tickets, with the codes T-000000 and up. */
export function numberedList(length: number, status = "valid"): string {
  const row = (_: unknown, n: number) => `T-${`${n}`.padStart(6, "0")},Guest ${n},${status}`;
  return ["Barcode,Name,Status", ...Array.from({ length }, row)].join("\n");
}
