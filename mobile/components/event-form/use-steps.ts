import type { EventInput } from "@event-organizer/core";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { ScrollView } from "react-native";
import { useAndroidBack } from "@/hooks/use-android-back";
import { getDoor } from "@/stores/door";
import { followingTheMove } from "./date-move";
import type { Saving } from "./use-save-event";
import type { EventValues, TicketTypeValues } from "./values";

export const STEPS = ["Details", "Tickets", "Poster", "Review"] as const;
export type Step = (typeof STEPS)[number];

const FIELDS: Partial<Record<Step, (keyof EventValues)[]>> = {
  Details: ["title", "venue", "startsAt", "endsAt", "timezone"],
  Tickets: ["currency", "ticketTypes"],
};

/** The first step that one of these fields is on, or else the review. */
export function stepWith(fields: readonly unknown[]): Step {
  return STEPS.find((step) => FIELDS[step]?.some((field) => fields.includes(field))) ?? "Review";
}

interface Steps {
  step: Step;
  /** "Next" was refused, and something is still wrong. */
  isBlocked: boolean;
  /** The types after following new dates. Step 2 shows only that question until it is answered. */
  moved: TicketTypeValues[] | null;
  answerMove(isFollowing: boolean): void;
  scrollRef: RefObject<ScrollView | null>;
  goTo(step: Step): void;
  /** Null where Back leaves the form. */
  back: (() => void) | null;
  next(): Promise<void>;
}

export function useSteps(
  form: UseFormReturn<EventValues, unknown, EventInput>,
  first: () => Step,
  saving: Saving
): Steps {
  const [step, setStep] = useState(first);
  const [moved, setMoved] = useState<Steps["moved"]>(null);
  const [isBlocked, setIsBlocked] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { subscribe, trigger } = form;

  // One field can mend another's error, as a new start does the end's, so the whole step is checked.
  useEffect(() => {
    if (!isBlocked) return;
    return subscribe({
      formState: { values: true },
      callback: async () => setIsBlocked(!(await trigger(FIELDS[step]))),
    });
  }, [isBlocked, step, subscribe, trigger]);

  // A refused save can replace the review with a question.
  useEffect(() => {
    if (saving.error) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [saving.error]);

  function settleMove(): void {
    const { startsAt, endsAt } = form.getValues();
    form.setValue("plannedFor", { startsAt, endsAt });
  }

  function goTo(target: Step = step): void {
    // The form closes once it is saved, and would take anything typed meanwhile with it.
    if (saving.isBusy) return;
    saving.clearError();
    const following =
      target === "Tickets" ? followingTheMove(form.getValues(), getDoor().now()) : null;
    if (target === "Tickets" && !following) settleMove();
    setMoved(following);
    form.clearErrors();
    setIsBlocked(false);
    setStep(target);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const index = STEPS.indexOf(step);
  const back = index > 0 && !saving.isBusy ? (): void => goTo(STEPS[index - 1]) : null;
  useAndroidBack(back);
  return {
    step,
    isBlocked,
    moved,
    answerMove(isFollowing) {
      if (moved && isFollowing) form.setValue("ticketTypes", moved, { shouldDirty: true });
      settleMove();
      goTo("Tickets");
    },
    scrollRef,
    goTo,
    back,
    async next() {
      if (await trigger(FIELDS[step], { shouldFocus: true })) goTo(STEPS[index + 1]);
      else setIsBlocked(true);
    },
  };
}
