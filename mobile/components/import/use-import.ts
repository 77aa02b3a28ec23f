import type { ImportAnswers, ImportQuestion, ImportReport } from "@event-organizer/core";
import { useState } from "react";
import { importGuests } from "@/api/guests";
import { mayHaveSucceeded } from "@/api/outcome";
import { useAction } from "@/hooks/use-action";
import { useEvent } from "@/hooks/use-event";
import { useIsMounted } from "@/hooks/use-is-mounted";
import type { GuestList } from "@/services/guest-list";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";

export interface Preview {
  list: GuestList;
  report: ImportReport;
  /** Those already answered too, so that an answer can be changed. */
  questions: ImportQuestion[];
  answers: ImportAnswers;
  /** An answer has changed since the report. */
  isOutdated: boolean;
}

interface Step {
  list: GuestList;
  commit: boolean;
  soldBefore: number;
}

export interface Import {
  preview: Preview | null;
  /** The call under way. */
  step: Step | undefined;
  /** How much of the file has been sent, from 0 to 1. */
  sent: number;
  error: Error | null;
  check(list: GuestList): void;
  commit(list: GuestList): void;
  answer(questionId: string, value: string): void;
  startOver(): void;
}

function brokenOff(error: unknown): never {
  if (!mayHaveSucceeded(error)) throw error;
  const message = "The import got no answer, and may be partly done. Import again to finish it.";
  throw new Error(`${message} Nothing is added twice.`, { cause: error });
}

export function useImport(): Import {
  const { id: eventId, sold } = useEvent();
  const isMounted = useIsMounted();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [sent, setSent] = useState(0);

  async function send({ list, commit }: Step): Promise<void> {
    const { answers = {}, questions = [] } = preview ?? {};
    setSent(0);
    const call = importGuests(eventId, { list, answers, commit, onSent: setSent });
    const report = await (commit ? call.catch(brokenOff) : call);
    const isOpen = (id: string): boolean => report.questions.some((open) => open.id === id);
    const settled = questions.filter(({ id }) => !isOpen(id));
    setPreview({
      list,
      report,
      questions: [...report.questions, ...settled],
      answers: Object.fromEntries(Object.entries(answers).filter(([id]) => !isOpen(id))),
      isOutdated: false,
    });
    if (!report.stored) return;
    void getDoor().syncNow();
    if (!isMounted()) showToast(`Imported ${list.name}`);
  }

  const action = useAction(send, { errorInline: true });
  return {
    preview,
    step: action.isBusy ? action.input : undefined,
    sent,
    error: action.error,
    check: (list) => action.run({ list, commit: false, soldBefore: sold }),
    commit: (list) => action.run({ list, commit: true, soldBefore: sold }),
    answer: (id, value) =>
      setPreview(
        (now) => now && { ...now, answers: { ...now.answers, [id]: value }, isOutdated: true }
      ),
    startOver() {
      action.clearError();
      setPreview(null);
    },
  };
}
