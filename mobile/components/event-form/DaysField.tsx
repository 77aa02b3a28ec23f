import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Chip, Labelled, Row } from "@/components/common";
import { dateOf } from "@/components/date-time/wall-time";
import { formatDate } from "@/utils/dates";
import { datesOf } from "./schema";
import type { EventValues } from "./values";

export function DaysField({ typeIndex }: { typeIndex: number }): ReactElement | null {
  const { control, getValues, setValue } = useFormContext<EventValues>();
  const { field, fieldState } = useController({
    control,
    name: `ticketTypes.${typeIndex}.validDates`,
  });
  const chosen = field.value;
  // A day that is no longer the event's stays on show, so that it can be turned off.
  const offered = [...new Set([...datesOf(getValues()), ...chosen])].sort();
  if (offered.length < 2) return null;

  function toggle(date: string): void {
    const { ticketTypes, startsAt } = getValues();
    if (ticketTypes.every((type) => type.validDates.length === 0)) {
      setValue("daysChosenFor", dateOf(startsAt));
    }
    field.onChange(offered.filter((day) => chosen.includes(day) !== (day === date)));
  }

  return (
    <Labelled
      label="Valid on"
      hint="On any one of these days, not on each."
      error={fieldState.error?.message}
    >
      <Row wrap>
        <Chip label="Every day" selected={chosen.length === 0} onPress={() => field.onChange([])} />
        {offered.map((date) => (
          <Chip
            key={date}
            label={formatDate(date)}
            selected={chosen.includes(date)}
            onPress={() => toggle(date)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
