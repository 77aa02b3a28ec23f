import { formatMoney, type TicketType } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Card, Icon, Text } from "@/components/common";
import { useStyles } from "@/components/common/ListRow.styles";
import { useHasLargeText } from "@/theme";
import { formatDate } from "@/utils/dates";
import { formatCount, joinParts } from "@/utils/words";
import { placesLeft } from "./form";

interface TypeChoiceProps {
  types: TicketType[];
  value: string;
  showsPrice: boolean;
  onChange: (id: string) => void;
}

export function TypeChoice({ types, value, showsPrice, onChange }: TypeChoiceProps): ReactElement {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <Card rows role="radiogroup" aria-label="Ticket type">
      {types.map((type) => {
        const { id, name, currentWave: wave, validDates } = type;
        const left = placesLeft(type);
        const price = showsPrice ? (
          <Text variant="strong" tone={wave ? "text" : "muted"} tabular>
            {wave ? formatMoney(wave.priceMinor, wave.currency) : "No price"}
          </Text>
        ) : null;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            {id === value ? (
              <Icon name="radio-button-on" size={22} tone="accent" />
            ) : (
              <Icon name="radio-button-off" size={22} tone="muted" />
            )}
            <View style={styles.words}>
              <Text variant="strong">{name}</Text>
              {isStacked ? price : null}
              <Text variant="caption" tone={left > 0 ? "muted" : "warning"} tabular>
                {joinParts(
                  left > 0 ? `${formatCount(left)} left` : "Sold out",
                  validDates.map(formatDate).join(", ")
                )}
              </Text>
            </View>
            {isStacked ? null : price}
          </Pressable>
        );
      })}
    </Card>
  );
}
