import { calendar, DATE_FORMAT } from "@event-organizer/core";
import type { Dayjs } from "dayjs";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { IconButton, Row, Text } from "@/components/common";
import { useStyles } from "./MonthCalendar.styles";
import { dateOf, timeOf, type WallTimePickerProps } from "./wall-time";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

function weeksOf(month: Dayjs): Dayjs[][] {
  const daysBefore = (month.day() + 6) % 7;
  return Array.from({ length: Math.ceil((daysBefore + month.daysInMonth()) / 7) }, (_, week) =>
    WEEKDAYS.map((_name, weekday) => month.add(7 * week + weekday - daysBefore, "day"))
  );
}

/** Changes the date of a wall time, and keeps its time. */
export function MonthCalendar({ value, chosen, onChange }: WallTimePickerProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => calendar(value).startOf("month"));

  function renderDay(day: Dayjs): ReactElement {
    const date = day.format(DATE_FORMAT);
    if (day.month() !== month.month()) return <View key={date} style={styles.day} />;
    const isChosen = chosen && date === dateOf(value);
    return (
      <Pressable
        key={date}
        role="radio"
        aria-label={day.format("dddd D MMMM YYYY")}
        aria-checked={isChosen}
        onPress={() => onChange(`${date}T${timeOf(value)}`)}
        style={({ pressed }) => [styles.day, pressed && styles.pressed, isChosen && styles.chosen]}
      >
        <Text tabular maxFontSizeMultiplier={1.5} style={isChosen && styles.chosenLabel}>
          {day.date()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(month.subtract(1, "month"))}
        />
        <Text variant="strong" centered aria-live="polite" style={styles.column}>
          {month.format("MMMM YYYY")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(month.add(1, "month"))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeksOf(month).map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}
