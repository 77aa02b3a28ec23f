import type { EventInput } from "@event-organizer/core";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { ScrollView } from "react-native";
import { useAndroidBack } from "@/hooks/use-android-back";
import type { EventValues } from "./values";

export const STEPS = ["Details", "Tickets", "Poster", "Review"] as const;
export type Step = (typeof STEPS)[number];

const FIELDS: Partial<Record<Step, (keyof EventValues)[]>> = {
  Details: ["title", "venue", "startsAt", "endsAt", "timezone"],
  Tickets: ["currency", "ticketTypes"],
};

interface Steps {
  step: Step;
  /** "Next" was refused, and something is still wrong. */
  isBlocked: boolean;
  scrollRef: RefObject<ScrollView | null>;
  goTo(step: Step): void;
  back(): void;
  next(): Promise<void>;
}

export function useSteps(form: UseFormReturn<EventValues, unknown, EventInput>): Steps {
  const [step, setStep] = useState<Step>("Details");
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

  function goTo(target: Step = step): void {
    form.clearErrors();
    setIsBlocked(false);
    setStep(target);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const index = STEPS.indexOf(step);
  const back = (): void => goTo(STEPS[index - 1]);
  useAndroidBack(index > 0 ? back : null);
  return {
    step,
    isBlocked,
    scrollRef,
    goTo,
    back,
    async next() {
      if (await trigger(FIELDS[step], { shouldFocus: true })) goTo(STEPS[index + 1]);
      else setIsBlocked(true);
    },
  };
}
