import { SECOND } from "@event-organizer/core";
import type { TicketConflicts } from "@event-organizer/door";
import { type ReactElement, useEffect } from "react";
import {
  CardList,
  Column,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  TapShield,
} from "@/components/common";
import { ConflictCard } from "@/components/door/ConflictCard";
import { UndoAfterRemoval } from "@/components/door/UndoAfterRemoval";
import { ListNotice } from "@/components/guests/ListNotice";
import { useLocalPages } from "@/hooks/use-local";
import { useScene } from "@/hooks/use-scene";
import { getDoor } from "@/stores/door";
import { showError } from "@/stores/toast";

const PAGE = 30;

export function ConflictsScreen(): ReactElement {
  const scene = useScene(5 * SECOND);
  const { id, title } = scene.event;
  const { items, error, retry, loadMore } = useLocalPages<TicketConflicts, number>(
    ["conflicts", id],
    async (door, from) => {
      const offset = from ?? 0;
      const page = await door.conflicts(id, { offset, limit: PAGE });
      return { items: page, next: page.length === PAGE ? offset + PAGE : null };
    }
  );

  // On leaving, so that the new ones stay marked while they are being read.
  useEffect(() => () => void getDoor().markConflictsSeen(id).catch(showError), [id]);

  function body(): ReactElement {
    if (error)
      return <ErrorState title="Could not read the conflicts" error={error} onRetry={retry} />;
    if (!items) return <LoadingState />;
    return (
      <CardList
        data={items}
        keyExtractor={({ ticket }) => ticket.id}
        renderItem={({ item }) => <ConflictCard scene={scene} item={item} />}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <Column>
            <ListNotice />
            <UndoAfterRemoval />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="git-compare-outline"
            title={scene.state.open?.ready ? "No conflicts" : "Waiting for the ticket list"}
            message="If two doors without signal admit the same ticket, it shows here once both have synced."
          />
        }
      />
    );
  }

  return (
    <Screen title="Conflicts" subtitle={title} scroll={false}>
      {body()}
      {/* An undo brings the next guest's Undo under the thumb. */}
      <TapShield key={items?.length} />
    </Screen>
  );
}
