import type { Message } from "@event-organizer/core";
import type { ReactElement } from "react";
import { retryMessage } from "@/api/messages";
import { Badge, Button, Card, Column, ProgressBar, Row, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { getDoor } from "@/stores/door";
import { formatMoment } from "@/utils/dates";
import { formatCount, joinParts } from "@/utils/words";
import { AUDIENCE_NAMES, CHANNEL_NAMES } from "./labels";

interface MessageCardProps {
  message: Message;
  onRetried: () => Promise<unknown>;
}

export function MessageCard({ message, onRetried }: MessageCardProps): ReactElement {
  const event = useEvent();
  const isOnline = useIsOnline();
  const retry = useAction(() => retryMessage(message).then(onRetried));
  const { subject, sentCount, failedCount, recipientCount } = message;
  const isDone = message.status === "done";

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
        <Text numberOfLines={3}>{message.body}</Text>
      </Column>
      {isDone ? null : (
        <ProgressBar label="Sending" value={sentCount + failedCount} total={recipientCount} />
      )}
      <Row wrap>
        <Badge
          label={isDone ? "Done" : "Sending"}
          tone={isDone && !failedCount ? "success" : "muted"}
        />
        {failedCount > 0 ? (
          <Badge label={`${formatCount(failedCount)} failed`} tone="danger" />
        ) : null}
        <Text variant="caption" tone="muted" tabular>
          {`Sent to ${formatCount(sentCount)} of ${formatCount(recipientCount)}`}
        </Text>
      </Row>
      {isDone && failedCount > 0 ? (
        <Button
          label="Retry the failed ones"
          icon="refresh-outline"
          weight="outlined"
          size="small"
          disabled={!isOnline}
          busy={retry.isBusy}
          onPress={retry.run}
        />
      ) : null}
    </Card>
  );
}
