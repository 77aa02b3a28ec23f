import { LIMITS, type TicketType } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Button, Card, FormField, TapShield } from "@/components/common";
import { formatCount } from "@/utils/words";
import { DaysField } from "./DaysField";
import { DoorRulesFields } from "./DoorRulesFields";
import { PartHeading } from "./PartHeading";
import { blankWave, type EventValues } from "./values";
import { WaveFields } from "./WaveFields";

interface TicketTypeCardProps {
  index: number;
  /** The event's days. */
  dates: string[];
  saved: TicketType | undefined;
  onRemove?: () => void;
}

function capacityHint({ sold = 0, issued = 0 }: Partial<TicketType> = {}): string {
  if (issued === 0) return "Each ticket is for one person.";
  const closed = issued > sold ? `, and ${formatCount(issued - sold)} refunded or replaced` : "";
  return `${formatCount(sold)} sold so far${closed}. A type with tickets cannot be removed.`;
}

export function TicketTypeCard({
  index,
  dates,
  saved,
  onRemove,
}: TicketTypeCardProps): ReactElement {
  const { control } = useFormContext<EventValues>();
  const path = `ticketTypes.${index}` as const;
  const waves = useFieldArray({ control, name: `${path}.waves`, keyName: "key" });
  const title = `Ticket type ${index + 1}`;
  return (
    <Card role="group" aria-label={title}>
      <PartHeading title={title} variant="heading" onRemove={onRemove} />
      <FormField<EventValues> name={`${path}.name`} label="Name" placeholder="General admission" />
      <FormField<EventValues>
        name={`${path}.capacity`}
        label="Capacity"
        inputMode="numeric"
        hint={capacityHint(saved)}
      />
      <DaysField typeIndex={index} dates={dates} />
      <DoorRulesFields typeIndex={index} dates={dates} />
      {waves.fields.map(({ key }, waveIndex) => (
        <WaveFields
          key={key}
          typeIndex={index}
          index={waveIndex}
          onRemove={waves.fields.length > 1 ? () => waves.remove(waveIndex) : undefined}
        />
      ))}
      <Button
        label="Add price wave"
        icon="add"
        weight="plain"
        size="small"
        disabled={waves.fields.length >= LIMITS.waves}
        onPress={() =>
          waves.append(blankWave(), { focusName: `${path}.waves.${waves.fields.length}.price` })
        }
      />
      <TapShield key={waves.fields.length} />
    </Card>
  );
}
