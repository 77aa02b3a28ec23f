import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { Card, Column, Field, Labelled, ListRow, PickerBox, Text } from "@/components/common";
import { searchZones, zoneLabel } from "@/utils/zones";
import type { EventValues } from "./values";

export function ZoneField(): ReactElement {
  const { field, fieldState } = useController<EventValues, "timezone">({ name: "timezone" });
  const [query, setQuery] = useState<string | null>(null);
  const zones = searchZones(query ?? "");

  function choose(name: string): void {
    field.onChange(name);
    setQuery(null);
  }

  return (
    <Column gap="sm">
      <Labelled
        label="Time zone"
        hint={query === null ? "All times are the venue's local time." : undefined}
        error={fieldState.error?.message}
      >
        <PickerBox
          ref={field.ref}
          label="Time zone"
          icon="globe-outline"
          value={zoneLabel(field.value)}
          open={query !== null}
          invalid={fieldState.invalid}
          onPress={() => setQuery(query === null ? "" : null)}
        />
      </Labelled>
      {query === null ? null : (
        <Field
          label="Search time zones"
          labelHidden
          icon="search-outline"
          placeholder="City or country"
          autoFocus
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {zones.length > 0 ? (
        <Card rows>
          {zones.map(({ name, place }) => (
            <ListRow
              key={name}
              title={zoneLabel(name)}
              detail={place}
              truncate
              onPress={() => choose(name)}
            />
          ))}
        </Card>
      ) : null}
      {query?.trim() && zones.length === 0 ? (
        <Text variant="caption" tone="muted">
          No zone found. Try the country, or its capital.
        </Text>
      ) : null}
    </Column>
  );
}
