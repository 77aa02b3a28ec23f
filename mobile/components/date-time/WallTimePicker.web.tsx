import type { ReactElement } from "react";
import { Row, Text } from "@/components/common";
import { radius, space, TOUCH_TARGET, typography, useColors, useScheme } from "@/theme";
import { MonthCalendar } from "./MonthCalendar";
import { dateOf, timeOf, type WallTimePickerProps } from "./wall-time";

export function WallTimePicker(props: WallTimePickerProps): ReactElement {
  const { label, value, onChange } = props;
  const colors = useColors();
  return (
    <>
      <MonthCalendar {...props} />
      <Row gap="md">
        <Text variant="label">Time</Text>
        <input
          type="time"
          required
          aria-label={`${label}, time`}
          // Uncontrolled, because a half-typed time reads as empty.
          defaultValue={timeOf(value)}
          onChange={({ target }) => target.value && onChange(`${dateOf(value)}T${target.value}`)}
          style={{
            flex: 1,
            minHeight: TOUCH_TARGET,
            padding: `0 ${space.md}px`,
            font: `${typography.body.fontSize}px system-ui`,
            color: colors.text,
            colorScheme: useScheme(),
            background: colors.card,
            border: `1px solid ${colors.line}`,
            borderRadius: radius.control,
          }}
        />
      </Row>
    </>
  );
}
