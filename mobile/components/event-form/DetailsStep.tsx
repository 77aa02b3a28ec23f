import { isTimeZone } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { Card, FormField } from "@/components/common";
import { DateTimeField } from "@/components/date-time/DateTimeField";
import { getDoor } from "@/stores/door";
import { endAfterMove } from "./date-move";
import { type EventValues, usualEnd, usualStart } from "./values";
import { ZoneField } from "./ZoneField";

export function DetailsStep(): ReactElement {
  const { control, getValues, setFocus } = useFormContext<EventValues>();
  const start = useController({ control, name: "startsAt" });
  const end = useController({ control, name: "endsAt" });
  const timezone = useWatch({ control, name: "timezone" });
  const today = usualStart(getDoor().now(), isTimeZone(timezone) ? timezone : "UTC");

  function moveStart(wall: string): void {
    end.field.onChange(endAfterMove(getValues(), wall));
    start.field.onChange(wall);
  }

  return (
    <>
      <Card>
        <FormField<EventValues>
          name="title"
          label="Title"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("venue")}
        />
        <FormField<EventValues> name="venue" label="Venue" placeholder="Name and address" />
      </Card>
      <Card>
        <DateTimeField
          ref={start.field.ref}
          label="Starts"
          value={start.field.value}
          opensAt={today}
          error={start.fieldState.error?.message}
          onChange={moveStart}
        />
        <DateTimeField
          ref={end.field.ref}
          label="Ends"
          value={end.field.value}
          opensAt={usualEnd(start.field.value || today)}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
        <ZoneField />
      </Card>
    </>
  );
}
