import { type EventInput, formatMoney } from "@event-organizer/core";
import { Fragment, type ReactElement } from "react";
import { Card, Column, Divider, Row, Text } from "@/components/common";
import { formatDate, formatDateTime, type Venue } from "@/utils/dates";
import { countOf, formatCount, joinParts } from "@/utils/words";
import { coversSeveralDays } from "./schedule";

type Type = EventInput["ticketTypes"][number] & { sold?: number };

function describeType({ capacity, sold, validDates }: Type): string {
  return joinParts(
    sold === undefined
      ? countOf(capacity, "place")
      : `${formatCount(sold)} of ${formatCount(capacity)} sold`,
    validDates?.map(formatDate).join(", ")
  );
}

function describeDoorRules(venue: Venue, type: Type): string {
  return joinParts(
    coversSeveralDays(type, venue.days) &&
      (type.admits === "daily" ? "Admits once on each day" : "Admits once, on any one day"),
    type.reentry && "Re-entry allowed",
    type.soldAtDoor ? "Sold at the door" : "Not sold by door staff"
  );
}

function describeWave(venue: Venue, wave: Type["waves"][number], index: number): string {
  const limits = joinParts(
    !!wave.quantityLimit && `${index === 0 ? "First" : "Next"} ${formatCount(wave.quantityLimit)}`,
    wave.endsAt && `Until ${formatDateTime(venue, wave.endsAt)}`
  );
  return limits || (index === 0 ? "Price" : "After that");
}

export function TicketsSummary({
  event,
}: {
  event: Venue & { ticketTypes: Type[] };
}): ReactElement {
  return (
    <Card>
      {event.ticketTypes.map((type, position) => (
        <Fragment key={type.id}>
          {position > 0 ? <Divider /> : null}
          <Column gap="xs">
            <Text variant="strong">{type.name}</Text>
            <Text variant="caption" tone="muted">
              {describeType(type)}
            </Text>
            <Text variant="caption" tone="muted">
              {describeDoorRules(event, type)}
            </Text>
            {type.waves.map((wave, index) => (
              <Row key={wave.id} gap="md">
                <Column grow>
                  <Text variant="caption">{describeWave(event, wave, index)}</Text>
                </Column>
                <Text variant="label" tabular>
                  {formatMoney(wave.priceMinor, wave.currency)}
                </Text>
              </Row>
            ))}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
