import type { Channel, Event, MessageInput } from "@event-organizer/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { countRecipients, sendMessage } from "@/api/messages";
import { findOut } from "@/api/outcome";
import { type Action, useAction } from "@/hooks/use-action";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useServerQuery } from "@/hooks/use-server-query";
import { confirm } from "@/stores/confirm";
import { showToast } from "@/stores/toast";
import { countOf } from "@/utils/words";
import { isBlank } from "./drafts";
import { AUDIENCE_NAMES, CHANNEL_NAMES } from "./labels";
import { type DraftKeeper, draftKey, NO_WORDS } from "./use-draft";

export interface Composer {
  form: UseFormReturn<MessageInput>;
  /** Those chosen that the server has set up. */
  channels: Channel[];
  recipients: UseQueryResult<number>;
  send: Action<MessageInput>;
}

const contentOf = ({ subject, body, audience, channels }: MessageInput): string =>
  JSON.stringify([subject, body, audience, [...channels].sort()]);

export function useComposer(
  event: Event,
  { form, read, startAnew }: DraftKeeper,
  available: readonly Channel[],
  onSent: () => Promise<void>
): Composer {
  const [audience, chosen, subject, body] = useWatch({
    control: form.control,
    name: ["audience", "channels", "subject", "body"],
  });
  const channels = available.filter((channel) => chosen.includes(channel));
  const recipients = useServerQuery(
    ["recipients", event.id, audience, channels],
    () => countRecipients(event.id, { audience, channels }),
    { enabled: channels.length > 0 }
  );

  async function submit(typed: MessageInput): Promise<void> {
    const begun = read();
    const input = { ...typed, channels, id: begun.id };
    const by = channels.map((channel) => CHANNEL_NAMES[channel]).join(" and ");
    // Counted afresh, since guests may be arriving.
    const count = await countRecipients(event.id, input);
    const isSure = await confirm({
      title: `Send to ${countOf(count, "guest")}?`,
      message: `${AUDIENCE_NAMES[audience]}, by ${by}. What has gone out cannot be taken back.`,
      confirmLabel: "Send now",
    });
    if (!isSure) return;
    if (read().basis !== begun.basis) {
      return showToast("The event has just changed. Read the message again first.", "accent");
    }

    const sent = await findOut(`the message “${input.subject}”`, () =>
      sendMessage(event.id, input)
    );
    const wasThisText = contentOf(sent) === contentOf(input);
    // Whatever was typed during the wait stays.
    startAnew(wasThisText && contentOf(read()) === contentOf(begun) ? NO_WORDS : {});
    if (wasThisText) showToast("The message is on its way");
    else showToast("Your first try had gone out already. The edited text was not sent.", "accent");
    await onSent();
  }

  const send = useAction(submit, { errorInline: true, notDone: "The message was not sent" });
  useLeaveGuard(
    !send.isBusy && !isBlank({ subject, body }),
    { title: "Discard your message?", message: "You began a message under Messages." },
    draftKey(event.id)
  );
  return { form, channels, recipients, send };
}
