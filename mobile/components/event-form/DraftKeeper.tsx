import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { keepInput } from "@/services/kept-input";
import type { Draft } from "./draft";
import type { EventValues } from "./values";

interface DraftKeeperProps extends Omit<Draft, "values"> {
  storageKey: string;
  isUnsaved: boolean;
}

/** A component of its own, so that a keystroke does not redraw the whole form. */
export function DraftKeeper({
  storageKey,
  isUnsaved,
  eventId,
  original,
  unanswered,
}: DraftKeeperProps): null {
  const { control } = useFormContext<EventValues>();
  const values = useWatch({ control });
  useEffect(() => {
    keepInput(storageKey, isUnsaved ? { eventId, original, values, unanswered } : null);
  }, [storageKey, isUnsaved, eventId, original, values, unanswered]);
  return null;
}
