import { type ReactElement, useRef, useState } from "react";
import { Modal, type TextInput } from "react-native";
import { Card, Field, ListRow, Screen, Text } from "@/components/common";
import { searchZones, zoneLabel } from "@/utils/zones";

interface ZoneSearchProps {
  onChoose: (name: string) => void;
  onClose: () => void;
}

/** Takes the whole screen, so that the results have room above the keyboard. */
export function ZoneSearch({ onChoose, onClose }: ZoneSearchProps): ReactElement {
  const [query, setQuery] = useState("");
  const input = useRef<TextInput>(null);
  const zones = searchZones(query);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Time zone"
      onShow={() => input.current?.focus()}
      onRequestClose={onClose}
    >
      <Screen title="Time zone" onBack={onClose}>
        <Field
          ref={input}
          label="Search time zones"
          labelHidden
          icon="search-outline"
          placeholder="City or country"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        {zones.length > 0 ? (
          <Card rows>
            {zones.map(({ name, place }) => (
              <ListRow
                key={name}
                title={zoneLabel(name)}
                detail={place}
                truncate
                onPress={() => onChoose(name)}
              />
            ))}
          </Card>
        ) : (
          <Text tone="muted" centered>
            {query.trim()
              ? "No zone found. Try the country, or its capital."
              : "Where is the venue?"}
          </Text>
        )}
      </Screen>
    </Modal>
  );
}
