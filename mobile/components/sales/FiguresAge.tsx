import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Notice, OfflineNotice, Text } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { getDoor } from "@/stores/door";
import { formatMoment } from "@/utils/dates";

interface FiguresAgeProps {
  readAt: string;
  query: UseQueryResult;
}

/** Always shown, since a link that hangs looks like one that works. */
export function FiguresAge({ readAt, query }: FiguresAgeProps): ReactElement {
  const age = `Figures from ${formatMoment(useEvent(), readAt, getDoor().now())}.`;
  if (!useIsOnline()) return <OfflineNotice message={age} />;
  return query.error ? (
    <Notice
      tone="warning"
      title={age}
      message={query.error.message}
      action={{ label: "Try again", onPress: query.refetch }}
    />
  ) : (
    <Text variant="caption" tone="muted" centered>
      {age}
    </Text>
  );
}
