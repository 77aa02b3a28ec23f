import type { Message } from "@event-organizer/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { listUnreached } from "@/api/messages";
import { Button, Column, QueryState, Text } from "@/components/common";
import { joinParts } from "@/utils/words";
import { CHANNEL_NAMES } from "./labels";

export function UnreachedList({ message }: { message: Message }): ReactElement {
  const { id, status, failedCount } = message;
  const query = useInfiniteQuery({
    queryKey: ["unreached", id, status, failedCount],
    queryFn: ({ pageParam }) => listUnreached(message, pageParam),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    placeholderData: (earlier) => earlier,
  });
  if (!query.data) return <QueryState query={query} what="who was not reached" />;

  return (
    <Column gap="sm">
      {query.data.pages
        .flatMap(({ unreached }) => unreached)
        .map(({ name, channel, address, reason }) => (
          <Column key={address} gap="xs">
            <Text variant="label" selectable>
              {joinParts(name, channel === "email" ? address : CHANNEL_NAMES[channel])}
            </Text>
            <Text variant="caption" tone="muted">
              {reason}
            </Text>
          </Column>
        ))}
      {query.hasNextPage ? (
        <Button
          label="Show more"
          weight="plain"
          size="small"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      ) : null}
    </Column>
  );
}
