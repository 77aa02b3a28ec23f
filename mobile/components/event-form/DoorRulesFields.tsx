import { type Admits, parsePrice } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { Chip, Choice, Labelled, Row } from "@/components/common";
import { coversSeveralDays } from "@/components/event-summary/schedule";
import type { EventValues } from "./values";

const ADMITS: { value: Admits; label: string }[] = [
  { value: "once", label: "Once, on any one day" },
  { value: "daily", label: "Once on each day" },
];

interface DoorRulesFieldsProps {
  typeIndex: number;
  /** The event's days. */
  dates: string[];
}

export function DoorRulesFields({ typeIndex, dates }: DoorRulesFieldsProps): ReactElement {
  const { control } = useFormContext<EventValues>();
  const path = `ticketTypes.${typeIndex}` as const;
  const admits = useController({ control, name: `${path}.admits` });
  const { field: reentry } = useController({ control, name: `${path}.reentry` });
  const { field: soldAtDoor } = useController({ control, name: `${path}.soldAtDoor` });
  const [validDates, waves, currency] = useWatch({
    control,
    name: [`${path}.validDates`, `${path}.waves`, "currency"],
  });
  const isFree = waves.every(({ price }) => parsePrice(price, currency).minor === 0);
  const isSoldAtDoor = soldAtDoor.value ?? !isFree;

  return (
    <>
      {coversSeveralDays({ validDates }, dates) ? (
        <Labelled label="How often does one ticket admit?" error={admits.fieldState.error?.message}>
          <Choice
            label="Admits"
            layout="chips"
            options={ADMITS}
            value={admits.field.value}
            onChange={admits.field.onChange}
          />
        </Labelled>
      ) : null}
      <Labelled
        label="At the door"
        hint={[
          reentry.value
            ? "A guest who is scanned out can come back that day."
            : "A guest who leaves cannot come back that day.",
          isSoldAtDoor ? "Door staff can sell this type." : "Door staff cannot sell this type.",
        ].join(" ")}
      >
        <Row wrap>
          <Chip
            label="Re-entry"
            selected={reentry.value}
            onPress={() => reentry.onChange(!reentry.value)}
          />
          <Chip
            label="Sold at the door"
            selected={isSoldAtDoor}
            onPress={() => soldAtDoor.onChange(!isSoldAtDoor)}
          />
        </Row>
      </Labelled>
    </>
  );
}
