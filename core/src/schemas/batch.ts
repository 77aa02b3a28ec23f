import { z } from "zod";
import { LIMITS } from "../limits";

export interface MalformedItem {
  malformed: true;
  id: string | null;
  message: string;
}

export function isMalformed(item: object): item is MalformedItem {
  return "malformed" in item;
}

/** The first problem, with the field that has it. */
export function describeIssues({ issues: [issue] }: z.ZodError): string {
  const field = issue?.path.join(".");
  return field ? `${field}: ${issue?.message}` : (issue?.message ?? "Invalid input");
}

/** One bad item must not block the rest, so it is kept, under its id, to be rejected alone. */
export function batchOf<T extends z.ZodType>(item: T, idKey: string) {
  const malformed = z.unknown().transform((raw): MalformedItem => {
    const { error } = item.safeParse(raw);
    const id = z.string().safeParse(Object(raw)[idKey]).data ?? null;
    return { malformed: true, id, message: error ? describeIssues(error) : "" };
  });
  return z.array(z.union([item, malformed])).max(LIMITS.batchItems);
}
