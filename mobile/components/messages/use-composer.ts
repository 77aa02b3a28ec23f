import {
  type Channel,
  type Event,
  type MessageInput,
  messageInputSchema,
} from "@event-organizer/core";
import { zodResolver } from "@hookform/resolvers/zod";
import type { UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { countRecipients, sendMessage } from "@/api/messages";
import { type Action, useAction } from "@/hooks/use-action";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useServerQuery } from "@/hooks/use-server-query";
import { confirm } from "@/stores/confirm";
import { showToast } from "@/stores/toast";
import { countOf } from "@/utils/words";
import { AUDIENCE_NAMES, CHANNEL_NAMES } from "./labels";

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
  available: readonly Channel[],
  onSent: () => Promise<void>
): Composer {
  const form = useForm<MessageInput>({
    defaultValues: { subject: "", body: "", audience: "all", channels: ["email"] },
    resolver: zodResolver(messageInputSchema),
  });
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
  useLeaveGuard(subject !== "" || body !== "", {
    title: "Discard your message?",
    message: "The message that you began under Messages has not been sent.",
  });

  // Kept until the server has answered, so that a retry cannot mail everyone twice.
  const id = useRef(randomUUID());

  async function submit(typed: MessageInput): Promise<void> {
    const input = { ...typed, channels, id: id.current };
    const by = channels.map((channel) => CHANNEL_NAMES[channel]).join(" and ");
    // Counted afresh, since guests may be arriving.
    const count = await countRecipients(event.id, input);
    const isSure = await confirm({
      title: `Send to ${countOf(count, "guest")}?`,
      message: `${AUDIENCE_NAMES[audience]}, by ${by}. A message cannot be taken back.`,
      confirmLabel: "Send now",
    });
    if (!isSure) return;
    const sent = await sendMessage(event.id, input);
    id.current = randomUUID();
    if (contentOf(sent) === contentOf(input)) form.reset({ ...typed, subject: "", body: "" });
    else showToast("Your first try had gone out already. The edited text was not sent.", "accent");
    await onSent();
  }

  return { form, channels, recipients, send: useAction(submit, { errorInline: true }) };
}
