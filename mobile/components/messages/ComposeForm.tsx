import {
  audienceSchema,
  type Channel,
  channelSchema,
  type MessageInput,
} from "@event-organizer/core";
import type { ReactElement } from "react";
import { FormProvider, useController } from "react-hook-form";
import { OutcomeUnknown } from "@/api/outcome";
import {
  Button,
  Card,
  Chip,
  Choice,
  FormField,
  Labelled,
  Notice,
  Row,
  Text,
} from "@/components/common";
import { useIsOnline } from "@/hooks/use-is-online";
import { countOf } from "@/utils/words";
import { AUDIENCE_NAMES, CHANNEL_NAMES } from "./labels";
import { UnsyncedDoorsNotice } from "./UnsyncedDoorsNotice";
import type { Composer } from "./use-composer";

const AUDIENCES = audienceSchema.options.map((value) => ({ value, label: AUDIENCE_NAMES[value] }));

function describeReach({ channels, recipients }: Composer, isOnline: boolean): string {
  if (channels.length === 0) return "Choose a channel";
  if (!isOnline) return "Recipients are counted once you are online";
  if (recipients.data === undefined) return recipients.error?.message ?? "Counting recipients";
  return recipients.data > 0
    ? countOf(recipients.data, "recipient")
    : "No one in this group can be reached that way";
}

interface ComposeFormProps {
  composer: Composer;
  available: readonly Channel[];
}

export function ComposeForm({ composer, available }: ComposeFormProps): ReactElement {
  const { form, channels, recipients, send } = composer;
  const isOnline = useIsOnline();
  const { field: audience } = useController({ control: form.control, name: "audience" });
  const missing = channelSchema.options.filter((channel) => !available.includes(channel));
  const notes = missing.map((channel) => `${CHANNEL_NAMES[channel]} is not set up on this server.`);
  if (channels.includes("telegram")) notes.push("Telegram reaches guests who have linked it.");

  const toggle = (channel: Channel): void =>
    form.setValue(
      "channels",
      available.filter((other) => channels.includes(other) !== (other === channel))
    );

  return (
    <FormProvider {...form}>
      <Card>
        <FormField<MessageInput> name="subject" label="Subject" />
        <FormField<MessageInput> name="body" label="Message" multiline />
        <Labelled label="To">
          <Choice
            label="To"
            options={AUDIENCES}
            value={audience.value}
            onChange={audience.onChange}
          />
        </Labelled>
        <Labelled label="By" hint={notes.join(" ")}>
          <Row wrap>
            {channelSchema.options.map((channel) => (
              <Chip
                key={channel}
                label={CHANNEL_NAMES[channel]}
                selected={channels.includes(channel)}
                disabled={missing.includes(channel)}
                onPress={() => toggle(channel)}
              />
            ))}
          </Row>
        </Labelled>
        {audience.value === "all" ? null : <UnsyncedDoorsNotice />}
        {send.error ? (
          <Notice
            tone={send.error instanceof OutcomeUnknown ? "warning" : "danger"}
            title={send.error.message}
            message="Sending again is safe: no one gets it twice."
          />
        ) : null}
        <Text variant="label" tabular centered role="status">
          {describeReach(composer, isOnline)}
        </Text>
        <Button
          label="Send"
          icon="send-outline"
          disabled={!isOnline || channels.length === 0 || !recipients.data}
          busy={send.isBusy}
          onPress={form.handleSubmit((message) => send.run(message))}
        />
      </Card>
    </FormProvider>
  );
}
