import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Card, Column, Icon, type IconName, Row, Text } from "@/components/common";
import type { Venue } from "@/utils/dates";
import { zoneLabel } from "@/utils/zones";
import { formatSchedule } from "./schedule";

type Details = Venue & Pick<Event, "title" | "venue" | "startsAt" | "endsAt">;

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md">
      <Icon name={icon} tone="muted" />
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}

export function DetailsSummary({ event }: { event: Details }): ReactElement {
  return (
    <Card>
      <Text variant="heading">{event.title}</Text>
      <Fact icon="calendar-outline" text={formatSchedule(event, "\n")} />
      <Fact icon="globe-outline" text={zoneLabel(event.timezone)} />
      {event.venue ? <Fact icon="location-outline" text={event.venue} /> : null}
    </Card>
  );
}
