import { type Event, LIMITS } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Button, Card, FormField, TapShield } from "@/components/common";
import { MoveDaysOffer } from "./MoveDaysOffer";
import { TicketTypeCard } from "./TicketTypeCard";
import { blankTicketType, type EventValues } from "./values";

export function TicketsStep({ original }: { original: Event | null }): ReactElement {
  const { control } = useFormContext<EventValues>();
  const types = useFieldArray({ control, name: "ticketTypes", keyName: "key" });
  const hasSales = (original?.sold ?? 0) > 0;
  return (
    <>
      <MoveDaysOffer />
      <Card>
        <FormField<EventValues>
          name="currency"
          label="Currency"
          hint={
            hasSales
              ? "It cannot change once tickets are sold."
              : "For all prices, such as EUR, USD or GBP."
          }
          readOnly={hasSales}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {types.fields.map(({ key, id }, index) => {
        const sold = original?.ticketTypes.find((type) => type.id === id)?.sold ?? 0;
        const isRemovable = types.fields.length > 1 && sold === 0;
        return (
          <TicketTypeCard
            key={key}
            index={index}
            sold={sold}
            onRemove={isRemovable ? () => types.remove(index) : undefined}
          />
        );
      })}
      <Button
        label="Add ticket type"
        icon="add"
        weight="outlined"
        disabled={types.fields.length >= LIMITS.ticketTypes}
        onPress={() =>
          types.append(blankTicketType(), { focusName: `ticketTypes.${types.fields.length}.name` })
        }
      />
      <TapShield key={types.fields.length} />
    </>
  );
}
