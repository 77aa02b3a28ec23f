import { may } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { isDeletable } from "@/api/events";
import { onServer } from "@/api/server-url";
import {
  Button,
  Card,
  Column,
  ListRow,
  Notice,
  OfflineNotice,
  Page,
  Poster,
  Text,
} from "@/components/common";
import { DetailsSummary } from "@/components/event-summary/DetailsSummary";
import { TicketsSummary } from "@/components/event-summary/TicketsSummary";
import { WarningsNotice } from "@/components/event-summary/WarningsNotice";
import { LiveRow } from "@/components/live/LiveRow";
import { useEventActions } from "@/components/settings/use-event-actions";
import { useCreationRefusal } from "@/hooks/use-creation-refusal";
import { useEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServerQuery } from "@/hooks/use-server-query";
import { canGoLive } from "@/services/live/rules";
import { getDoor } from "@/stores/door";

const UNPUBLISHED = {
  draft: { title: "This is a draft", action: "Publish" },
  cancelled: { title: "This event is cancelled", action: "Publish again" },
};

export function SettingsScreen(): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { publish, cancel, remove } = useEventActions(event);
  const { id, status, role } = event;
  const mayCreate = useCreationRefusal() === null;
  const mayDelete = may(role, "deleteEvent");
  const deletable = useServerQuery(
    ["deletable", id, event.sold > 0, event.arrived > 0],
    () => isDeletable(id),
    {
      enabled: mayDelete,
    }
  ).data;
  const unpublished = status === "draft" || status === "cancelled" ? UNPUBLISHED[status] : null;

  return (
    <Page>
      <OfflineNotice message="Changing the event needs a connection." />
      {unpublished ? (
        <Column gap="sm">
          <Notice title={unpublished.title} message="No tickets are sold or issued." />
          <WarningsNotice plan={event} original={event} />
          <Button
            label={unpublished.action}
            weight={status === "draft" ? "filled" : "outlined"}
            disabled={!isOnline}
            busy={publish.isBusy}
            onPress={publish.run}
          />
        </Column>
      ) : null}
      {event.posterUrl ? (
        <Poster uri={onServer(event.posterUrl)} aspect={event.posterAspect} maxHeight={280} />
      ) : null}
      <DetailsSummary event={event} />
      <Card rows>
        <ListRow
          icon="create-outline"
          title="Edit event"
          detail="Dates, tickets, prices and poster"
          disabled={!isOnline}
          onPress={() => navigation.navigate("EventForm", { editId: id })}
        />
        <ListRow
          icon="people-outline"
          title="Team"
          detail="Editors and door staff"
          onPress={() => navigation.navigate("Team", { eventId: id })}
        />
        {mayCreate ? (
          <ListRow
            icon="copy-outline"
            title="Copy"
            detail="Start a new event from this one"
            onPress={() => navigation.navigate("EventForm", { copyFromId: id })}
          />
        ) : null}
        {canGoLive(event, getDoor().now()) ? <LiveRow event={event} /> : null}
      </Card>
      <TicketsSummary event={event} />
      <Column gap="sm">
        {status === "published" ? (
          <Button
            label="Cancel event"
            weight="outlined"
            tone="danger"
            disabled={!isOnline}
            busy={cancel.isBusy}
            onPress={cancel.run}
          />
        ) : null}
        {mayDelete && deletable === false ? (
          <Text variant="caption" tone="muted" centered>
            An event with paid tickets or check-ins stays on record, and cannot be deleted.
          </Text>
        ) : null}
        {mayDelete && deletable ? (
          <Button
            label="Delete event"
            icon="trash-outline"
            weight="plain"
            tone="danger"
            disabled={!isOnline}
            busy={remove.isBusy}
            onPress={remove.run}
          />
        ) : null}
      </Column>
    </Page>
  );
}
