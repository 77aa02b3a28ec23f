import { type Event, ROLE_NAMES } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import type { ReactElement } from "react";
import { removeMember } from "@/api/team";
import {
  Button,
  Card,
  CardList,
  Column,
  EmptyState,
  OfflineNotice,
  Row,
  Screen,
  Text,
} from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { confirm } from "@/stores/confirm";
import { getDoor, useDoorState } from "@/stores/door";
import { showToast } from "@/stores/toast";
import { formatDateTime } from "@/utils/dates";
import { joinParts } from "@/utils/words";

function SharedEvent({ event }: { event: Event }): ReactElement {
  const isOnline = useIsOnline();
  const { id: eventId, membershipId, title } = event;
  const leave = useAction(async () => {
    const isSure = await confirm({
      title: `Leave ${title}?`,
      message:
        "Its guest list leaves this phone, and only its owner can add you again. Scans still waiting here will sync.",
      confirmLabel: "Leave team",
      cancelLabel: "Stay",
      destructive: true,
    });
    if (!isSure || !membershipId) return;
    await removeMember({ eventId, id: membershipId }).catch((error: unknown) => {
      // An earlier try went through, or the owner was quicker.
      if (!failedWith(error, "not_member", "not_found")) throw error;
    });
    await getDoor().dropEvent(eventId);
    showToast("You have left the team");
  });
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinParts(formatDateTime(event, event.startsAt), ROLE_NAMES[event.role])}
          </Text>
        </Column>
        <Button
          label="Leave"
          weight="outlined"
          tone="danger"
          size="small"
          disabled={!isOnline || !membershipId}
          busy={leave.isBusy}
          onPress={leave.run}
        />
      </Row>
    </Card>
  );
}

export function LeaveTeamScreen(): ReactElement {
  const events = useDoorState((state) => state.events) ?? [];
  return (
    <Screen title="Leave a team" scroll={false}>
      <CardList
        data={events.filter(({ role }) => role !== "owner")}
        renderItem={({ item }) => <SharedEvent event={item} />}
        ListHeaderComponent={<OfflineNotice message="Leaving a team needs a connection." />}
        ListEmptyComponent={
          <EmptyState icon="people-outline" title="No events are shared with you" />
        }
      />
    </Screen>
  );
}
