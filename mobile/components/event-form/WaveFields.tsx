import { currencyField } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { Column, Divider, FormField, Row } from "@/components/common";
import { DateTimeField } from "@/components/date-time/DateTimeField";
import { PartHeading } from "./PartHeading";
import type { EventValues } from "./values";
import { styles } from "./WaveFields.styles";

interface WaveFieldsProps {
  typeIndex: number;
  index: number;
  onRemove?: () => void;
}

export function WaveFields({ typeIndex, index, onRemove }: WaveFieldsProps): ReactElement {
  const { control, getValues } = useFormContext<EventValues>();
  const path = `ticketTypes.${typeIndex}.waves.${index}` as const;
  const end = useController({ control, name: `${path}.endsAt` });
  const currency = currencyField.safeParse(useWatch({ control, name: "currency" })).data;
  const title = `Price wave ${index + 1}`;
  return (
    <Column role="group" aria-label={title}>
      <Divider />
      <PartHeading title={title} variant="strong" onRemove={onRemove} />
      <Row gap="md" style={styles.pair}>
        <FormField<EventValues>
          name={`${path}.price`}
          label={currency ? `Price (${currency})` : "Price"}
          inputMode="decimal"
          style={styles.half}
        />
        <FormField<EventValues>
          name={`${path}.quantityLimit`}
          label="Ticket limit"
          placeholder="No limit"
          inputMode="numeric"
          style={styles.half}
        />
      </Row>
      <DateTimeField
        ref={end.field.ref}
        label="Wave ends"
        value={end.field.value}
        opensAt={getValues("startsAt")}
        whenEmpty="No end"
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </Column>
  );
}
