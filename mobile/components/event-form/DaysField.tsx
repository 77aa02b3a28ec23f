import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Chip, Labelled, Row } from "@/components/common";
import { formatDate } from "@/utils/dates";
import type { EventValues } from "./values";

interface DaysFieldProps {
  typeIndex: number;
  /** The event's days. */
  dates: string[];
}

export function DaysField({ typeIndex, dates }: DaysFieldProps): ReactElement | null {
  const { control } = useFormContext<EventValues>();
  const { field, fieldState } = useController({
    control,
    name: `ticketTypes.${typeIndex}.validDates`,
  });
  const chosen = field.value;
  // A day that is no longer the event's stays on show, so that it can be turned off.
  const offered = [...new Set([...dates, ...chosen])].sort();
  if (offered.length < 2) return null;

  const toggle = (date: string): void =>
    field.onChange(offered.filter((day) => chosen.includes(day) !== (day === date)));

  return (
    <Labelled label="Valid on" error={fieldState.error?.message}>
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
