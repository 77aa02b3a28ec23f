import type { HandOver } from "@event-organizer/door";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import {
  Column,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  Text,
} from "@/components/common";
import { MovingCode } from "@/components/door/MovingCode";
import { useEvent } from "@/hooks/use-event";
import { useIsInView } from "@/hooks/use-is-in-view";
import { getDoor } from "@/stores/door";
import { loadWords } from "@/utils/hand-over-words";
import { countOf } from "@/utils/words";

function Contents({ handOver }: { handOver: HandOver }): ReactElement {
  const isInView = useIsInView();
  if (handOver.frames.length === 0) {
    return (
      <EmptyState
        icon="qr-code-outline"
        title="Nothing to hand over"
        message="Scans and cash sales can be passed to another phone from here, with no signal."
      />
    );
  }
  return (
    <>
      {isInView ? <MovingCode handOver={handOver} /> : null}
      <Column>
        <Text variant="strong" centered testID="holds">
          {loadWords(handOver.holds)}
        </Text>
        <Text centered>
          Point the other phone's Scanner at this code until it says "Hand-over complete".
        </Text>
        <Text variant="caption" tone="muted" centered>
          If it is slow, turn this screen's brightness up. Both phones keep everything, and
          whichever gets a signal first sends it.
        </Text>
      </Column>
    </>
  );
}

export function HandOverScreen(): ReactElement {
  const event = useEvent();
  // Made once for each visit, since new frames would start the other phone's progress again.
  const { data, error, refetch } = useQuery({
    queryKey: ["local", "handOver", event.id],
    queryFn: () => getDoor().handOver(event.id),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Screen title="Hand over" subtitle={event.title}>
      {data ? (
        <Contents handOver={data} />
      ) : error ? (
        <ErrorState title="Cannot hand over" error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
      {data?.withheld ? (
        <Notice
          tone="warning"
          title={`${countOf(data.withheld, "undo")} left out`}
          message="It is sent when the person who made it next signs in on this phone."
        />
      ) : null}
    </Screen>
  );
}
