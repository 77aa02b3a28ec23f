import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { Labelled, PickerBox } from "@/components/common";
import { zoneLabel } from "@/utils/zones";
import type { EventValues } from "./values";
import { ZoneSearch } from "./ZoneSearch";

export function ZoneField(): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<EventValues, "timezone">({ name: "timezone" });
  const [open, setOpen] = useState(false);

  function choose(name: string): void {
    onChange(name);
    setOpen(false);
  }

  return (
    <Labelled
      label="Time zone"
      hint="All times are the venue's local time."
      error={fieldState.error?.message}
    >
      <PickerBox
        ref={ref}
        label="Time zone"
        icon="globe-outline"
        value={zoneLabel(value)}
        open={open}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open ? <ZoneSearch onChoose={choose} onClose={() => setOpen(false)} /> : null}
    </Labelled>
  );
}
