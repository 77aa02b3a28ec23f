import { LIMITS } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Button, Card, FormField, TapShield } from "@/components/common";
import { formatCount } from "@/utils/words";
import { DaysField } from "./DaysField";
import { PartHeading } from "./PartHeading";
import { blankWave, type EventValues } from "./values";
import { WaveFields } from "./WaveFields";

interface TicketTypeCardProps {
  index: number;
  sold: number;
  onRemove?: () => void;
}

export function TicketTypeCard({ index, sold, onRemove }: TicketTypeCardProps): ReactElement {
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
        hint={
          sold > 0 ? `${formatCount(sold)} sold so far.` : "Each ticket admits one person, once."
        }
      />
      <DaysField typeIndex={index} />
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
