import { type Event, type MessageInput, messageInputSchema } from "@event-organizer/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { inputKey, keepInput } from "@/services/kept-input";
import { confirm } from "@/stores/confirm";
import { basisOf, type Draft, isBlank, nextStep, offerFor, type Wording } from "./drafts";

export interface DraftKeeper {
  form: UseFormReturn<MessageInput>;
  read(): Draft;
  /** Makes it another message than the one that may have been sent. */
  startAnew(changes: Partial<Draft>): void;
  /** Brings it in line with the event. `isWanted`: the user came to tell guests of a change. */
  follow(event: Event, isWanted: boolean): Promise<void>;
}

export const NO_WORDS: Wording = { subject: "", body: "" };

export function draftKey(eventId: string): string {
  return inputKey("message", eventId);
}

function askToReplace({ status }: Event): Promise<boolean> {
  const change = status === "cancelled" ? "is cancelled" : "has new dates";
  return confirm({
    title: "Replace your message?",
    message: `The event ${change}, and you began your message before that. A new one can tell guests of the change.`,
    confirmLabel: "Replace it",
    cancelLabel: "Keep my text",
  });
}

function createKeeper(form: DraftKeeper["form"], event: Event, kept: Draft | null) {
  let { id = randomUUID(), basis = basisOf(event), offered = null } = kept ?? {};
  const read = (): Draft => ({ ...form.getValues(), id, basis, offered });
  const save = (): void => keepInput(draftKey(event.id), isBlank(read()) ? null : read());

  function startAnew(changes: Partial<Draft>): void {
    [id, offered] = [randomUUID(), changes.offered ?? null];
    const { subject, body, audience, channels } = { ...read(), ...changes };
    form.reset({ subject, body, audience, channels });
    save();
  }

  async function follow(latest: Event, isWanted: boolean): Promise<void> {
    const step = nextStep(read(), latest, isWanted);
    const isNews = basis !== basisOf(latest);
    basis = basisOf(latest);
    if (step === "offer" || (step === "ask" && (await askToReplace(latest)))) {
      startAnew({ ...offerFor(latest), offered: offerFor(latest), audience: "all" });
    } else if (isNews) save();
  }

  return { form, read, save, startAnew, follow };
}

/** The message's form, kept on the phone as it is typed. */
export function useDraft(event: Event, kept: Draft | null): DraftKeeper {
  const { subject = "", body = "", audience = "all", channels = ["email"] } = kept ?? {};
  const form = useForm<MessageInput>({
    defaultValues: { subject, body, audience, channels },
    resolver: zodResolver(messageInputSchema),
  });
  const [keeper] = useState(() => createKeeper(form, event, kept));
  useEffect(
    () => keeper.form.subscribe({ formState: { values: true }, callback: keeper.save }),
    [keeper]
  );
  return keeper;
}
