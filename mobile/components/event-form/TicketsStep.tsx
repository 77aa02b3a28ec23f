import { type Event, LIMITS } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Button, Card, FormField, TapShield } from "@/components/common";
import { datesOf } from "./schema";
import { TicketTypeCard } from "./TicketTypeCard";
import { blankTicketType, type EventValues } from "./values";

export function TicketsStep({ original }: { original: Event | null }): ReactElement {
  const { control, getValues } = useFormContext<EventValues>();
  const types = useFieldArray({ control, name: "ticketTypes", keyName: "key" });
  const hasSales = original?.ticketTypes.some(({ issued }) => issued > 0);
  const dates = datesOf(getValues());
  return (
    <>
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
        const saved = original?.ticketTypes.find((type) => type.id === id);
        const isRemovable = types.fields.length > 1 && !saved?.issued;
        return (
          <TicketTypeCard
            key={key}
            index={index}
            dates={dates}
            saved={saved}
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
