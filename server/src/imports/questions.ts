import { IMPORT_LIMITS, type ImportAnswers, type ImportQuestion } from "@event-organizer/core";

type Question<Value> = Omit<ImportQuestion, "options"> & {
  options: { value: Value; label: string }[];
};

/** Collects what a file leaves open. The caller sends the file again with the answers. */
export class Questions {
  readonly #open = new Map<string, ImportQuestion>();

  constructor(private readonly answers: ImportAnswers) {}

  /** The answer, or null when the question has yet to be put. */
  ask<Value extends string>(question: Question<Value>): Value | null {
    const chosen = question.options.find(({ value }) => value === this.answers[question.id]);
    if (chosen) return chosen.value;
    if (this.#open.size < IMPORT_LIMITS.questions && !this.#open.has(question.id)) {
      this.#open.set(question.id, question);
    }
    return null;
  }

  answerTo(id: string): string | undefined {
    return this.answers[id];
  }

  get open(): ImportQuestion[] {
    return [...this.#open.values()];
  }
}
