import { z } from "zod";

const MEGABYTE = 2 ** 20;

export const IMPORT_LIMITS = {
  fileBytes: 100 * MEGABYTE,
  /** What an XLSX or a zip unpacks to. */
  unpackedBytes: 300 * MEGABYTE,
  /** Rows, and also the tickets that they ask for. */
  rows: 250_000,
  columns: 1000,
  ticketsPerRow: 100,
  /** In one reply. */
  problems: 1000,
  questions: 100,
} as const;

/** For each question's `id`, the `value` of one of its options. */
export const importAnswersSchema = z.record(z.string(), z.string());
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

export const importQuestionSchema = z.object({
  id: z.string(),
  kind: z.enum(["sheet", "column", "ticketType", "status"]),
  text: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

/** Rows are counted as a spreadsheet counts them. */
export const importProblemSchema = z.object({ row: z.number(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importReportSchema = z.object({
  /** False for a preview, and while there are questions. */
  stored: z.boolean(),
  /** These three count tickets. */
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  /** Of the changed tickets, those that no longer admit. */
  closed: z.number(),
  /** Of the added tickets, those that get a code of ours. */
  newCodes: z.number(),
  /** Rows that neither add a ticket nor match one. */
  leftOut: z.number(),
  capacities: z.array(
    z.object({ ticketTypeId: z.string(), name: z.string(), from: z.number(), to: z.number() })
  ),
  /** The headings of the columns that were read. */
  columns: z.array(z.string()),
  /** Rows that cannot be used, then remarks on rows that are, then rows that do not admit. */
  problems: z.array(importProblemSchema),
  /** How many more problems there are than are listed. */
  moreProblems: z.number(),
  questions: z.array(importQuestionSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importQuerySchema = z.object({ commit: z.stringbool().default(false) });
