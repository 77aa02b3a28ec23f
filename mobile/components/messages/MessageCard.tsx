import type { Message } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { steerMessage } from "@/api/messages";
import { findOut } from "@/api/outcome";
import { Badge, Button, Card, Column, ProgressBar, Row, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { formatMoment } from "@/utils/dates";
import { formatCount, joinParts } from "@/utils/words";
import { AUDIENCE_NAMES, CHANNEL_NAMES } from "./labels";
import { UnreachedList } from "./UnreachedList";

const STEERING = { retry: "retrying", stop: "stopping" } as const;

const askToStop = (): Promise<boolean> =>
  confirm({
    title: "Stop sending?",
    message: "Guests who have not got it yet will not get it, unless you send it to them later.",
    confirmLabel: "Stop sending",
    cancelLabel: "Go on",
    destructive: true,
  });

function stateOf({ status, stoppedAt }: Message, isPaused: boolean): string {
  if (status === "done") return stoppedAt ? "Stopped" : "Done";
  if (stoppedAt) return "Stopping";
  return isPaused ? "Waiting" : "Sending";
}

interface MessageCardProps {
  message: Message;
  /** One of its channels is. */
  isPaused: boolean;
  onChanged: () => Promise<unknown>;
}

export function MessageCard({ message, isPaused, onChanged }: MessageCardProps): ReactElement {
  const event = useEvent();
  const isOnline = useIsOnline();
  const [showsUnreached, setShowsUnreached] = useState(false);
  const { subject, sentCount, failedCount, recipientCount, stoppedAt } = message;
  const isDone = message.status === "done";

  const steer = useAction(async (way: keyof typeof STEERING) => {
    if (way === "stop" && !(await askToStop())) return;
    await findOut(`${STEERING[way]} “${subject}”`, () => steerMessage(message, way));
    await onChanged();
  });
  const steering = {
    weight: "outlined",
    size: "small",
    disabled: !isOnline,
    busy: steer.isBusy,
  } as const;

  return (
    <Card role="group" aria-label={subject}>
      <Column gap="xs">
        <Text variant="strong">{subject}</Text>
        <Text variant="caption" tone="muted">
          {joinParts(
            formatMoment(event, message.createdAt, getDoor().now()),
            AUDIENCE_NAMES[message.audience],
            message.channels.map((channel) => CHANNEL_NAMES[channel]).join(", ")
          )}
        </Text>
        <Text selectable>{message.body}</Text>
      </Column>
      {isDone ? null : (
        <ProgressBar label="Sending" value={sentCount + failedCount} total={recipientCount} />
      )}
      <Row wrap>
        <Badge
          label={stateOf(message, isPaused)}
          tone={isDone && !failedCount ? "success" : "muted"}
        />
        {failedCount > 0 ? (
          <Badge
            label={`${formatCount(failedCount)} ${stoppedAt ? "not reached" : "failed"}`}
            tone="danger"
          />
        ) : null}
        <Text variant="caption" tone="muted" tabular>
          {`Sent to ${formatCount(sentCount)} of ${formatCount(recipientCount)}`}
        </Text>
      </Row>
      {isDone || stoppedAt ? null : (
        <Button
          {...steering}
          label="Stop sending"
          tone="danger"
          onPress={() => steer.run("stop")}
        />
      )}
      {isDone && failedCount > 0 ? (
        <Button
          {...steering}
          label={stoppedAt ? "Send to the rest" : "Retry the failed ones"}
          icon="refresh-outline"
          onPress={() => steer.run("retry")}
        />
      ) : null}
      {failedCount > 0 ? (
        <Button
          label={showsUnreached ? "Hide who was not reached" : "Show who was not reached"}
          weight="plain"
          size="small"
          onPress={() => setShowsUnreached(!showsUnreached)}
        />
      ) : null}
      {failedCount > 0 && showsUnreached ? <UnreachedList message={message} /> : null}
    </Card>
  );
}
