import type { Event } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { phoneZone } from "@/utils/zones";
import { type Draft, newDraft, resumedDraft } from "./draft";
import { EventForm, type Opening } from "./EventForm";
import { blankValues, copyOf, valuesOf } from "./values";

interface ResumableFormProps {
  /** The event to edit or copy. */
  source: Event | undefined;
  isEdit: boolean;
  kept: Draft | null;
  storageKey: string;
}

const phoneEvents = (): readonly Event[] => getDoor().getState().events ?? [];

function freshDraft({ source, isEdit }: ResumableFormProps): Draft {
  if (source) return isEdit ? newDraft(source, valuesOf(source)) : newDraft(null, copyOf(source));
  const [latest] = [...phoneEvents()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
  );
  return newDraft(null, blankValues(getDoor().now(), phoneZone(), latest?.currency ?? "EUR"));
}

/** Opens the form on what the phone kept, if anything, and anew whenever its draft is replaced. */
export function ResumableForm(props: ResumableFormProps): ReactElement {
  const fresh = (): Opening => ({ draft: freshDraft(props), origin: "fresh" });
  const [turn, setTurn] = useState(0);
  const [opening, setOpening] = useState((): Opening => {
    const draft = resumedDraft(props.kept, phoneEvents());
    return draft ? { draft, origin: "kept" } : fresh();
  });

  function reopen(next: Opening): void {
    setOpening(next);
    setTurn(turn + 1);
  }

  async function startOver(): Promise<void> {
    const isSure = await confirm({
      title: "Start over?",
      message: "What you entered here is discarded.",
      confirmLabel: "Discard",
      destructive: true,
    });
    if (isSure) reopen(fresh());
  }

  return (
    <EventForm
      key={turn}
      {...opening}
      storageKey={props.storageKey}
      onJoined={(draft) => reopen({ draft, origin: "joined" })}
      onStartOver={startOver}
    />
  );
}
