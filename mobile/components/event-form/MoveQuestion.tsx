import { calendar } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Card, Column, Notice, Text } from "@/components/common";
import { DATE_TIME_FORMAT, formatDate } from "@/utils/dates";
import type { TicketTypeValues } from "./values";

interface MoveQuestionProps {
  types: TicketTypeValues[];
  /** The same types, after following the event. */
  moved: TicketTypeValues[];
}

function datesIn({ validDates, waves }: TicketTypeValues): [label: string, dates: string][] {
  return [
    ["Valid on", validDates.map(formatDate).join(", ")],
    ...waves.map(({ endsAt }, index): [string, string] => [
      `Wave ${index + 1} ends`,
      endsAt && calendar(endsAt).format(DATE_TIME_FORMAT),
    ]),
  ];
}

function changesTo(type: TicketTypeValues, moved: TicketTypeValues = type): string[] {
  const after = new Map(datesIn(moved));
  return datesIn(type)
    .filter(([label, dates]) => after.get(label) !== dates)
    .map(([label, dates]) => `${label} ${after.get(label)} instead of ${dates}`);
}

export function MoveQuestion({ types, moved }: MoveQuestionProps): ReactElement {
  return (
    <>
      <Notice
        tone="warning"
        title="The event's dates have changed"
        message="These ticket days and wave ends were set for the old dates. Move them too?"
      />
      <Card>
        {types.map((type, index) => {
          const changes = changesTo(type, moved[index]);
          return changes.length > 0 ? (
            <Column key={type.id} gap="xs">
              <Text variant="strong">{type.name || `Ticket type ${index + 1}`}</Text>
              {changes.map((change) => (
                <Text key={change} variant="caption">
                  {change}
                </Text>
              ))}
            </Column>
          ) : null;
        })}
      </Card>
    </>
  );
}
