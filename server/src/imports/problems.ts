import { IMPORT_LIMITS, type ImportProblem, type ImportReport } from "@event-organizer/core";

/** What an import has to say about its rows. Past the limit, faults are listed before the rest. */
export class Problems {
  readonly #faults: ImportProblem[] = [];
  readonly #notes: ImportProblem[] = [];
  readonly #refusals: ImportProblem[] = [];
  #count = 0;
  #leftOut = 0;

  #add(list: ImportProblem[], row: number, message: string): void {
    this.#count++;
    if (list.length < IMPORT_LIMITS.problems) list.push({ row, message });
  }

  /** The row cannot be used. */
  leaveOut(row: number, message: string): void {
    this.#leftOut++;
    this.#add(this.#faults, row, `Left out. ${message}`);
  }

  /** The row is in order, and does not admit. */
  passOver(row: number, says: string): void {
    this.#leftOut++;
    this.#add(this.#refusals, row, `Left out. It has ${says}`);
  }

  /** The row is used all the same. */
  note(row: number, message: string): void {
    this.#add(this.#notes, row, message);
  }

  get summary(): Pick<ImportReport, "leftOut" | "problems" | "moreProblems"> {
    const problems = [this.#faults, this.#notes, this.#refusals]
      .flatMap((list) => list.toSorted((a, b) => a.row - b.row))
      .slice(0, IMPORT_LIMITS.problems);
    return { leftOut: this.#leftOut, problems, moreProblems: this.#count - problems.length };
  }
}
