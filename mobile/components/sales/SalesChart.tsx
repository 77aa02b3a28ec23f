import type { DailyStat } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";
import { Card, Column, Row, Text } from "@/components/common";
import { textGrowth, useColors } from "@/theme";
import { formatDate } from "@/utils/dates";
import { formatCount } from "@/utils/words";
import { HEIGHT, INSET, styles } from "./SalesChart.styles";

/** An even number at or above the best day, so that the middle line is a whole number too. */
function scaleTop(best: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(Math.max(1, best))));
  return Math.max(step, Math.ceil(best / step) * step);
}

export function SalesChart({ days }: { days: DailyStat[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const top = scaleTop(Math.max(...days.map((day) => day.ticketsSold)));
  const levels = [top, top / 2, 0];
  const x = (index: number): number => INSET + (index * (width - 2 * INSET)) / (days.length - 1);
  const y = (sold: number): number => INSET + (1 - sold / top) * (HEIGHT - 2 * INSET);
  const line = days.map((day, index) => `${x(index)},${y(day.ticketsSold)}`).join(" ");
  const spoken = days.map((day) => `${formatDate(day.date)}: ${day.ticketsSold}`).join(", ");
  const axisLabel = (text: string): ReactElement => (
    <Text
      key={text}
      variant="caption"
      tone="muted"
      tabular
      maxFontSizeMultiplier={textGrowth.pinned}
    >
      {text}
    </Text>
  );

  return (
    <Card>
      <Text variant="label" tone="muted" role="heading">
        Tickets sold per day
      </Text>
      <Row accessible role="img" aria-label={`Tickets sold per day. ${spoken}`} gap="xs">
        <View style={styles.levels}>{levels.map((level) => axisLabel(formatCount(level)))}</View>
        <Column grow gap="xs" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT} opacity={width > 0 ? 1 : 0}>
            {levels.map((level) => (
              <Line
                key={level}
                x1={0}
                x2={width}
                y1={y(level)}
                y2={y(level)}
                stroke={colors.line}
              />
            ))}
            <Polygon
              points={`${x(0)},${y(0)} ${line} ${x(days.length - 1)},${y(0)}`}
              fill={colors.soft.accent}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {days.map(({ date, ticketsSold }, index) =>
              ticketsSold > 0 ? (
                <Circle key={date} cx={x(index)} cy={y(ticketsSold)} r={3} fill={colors.accent} />
              ) : null
            )}
          </Svg>
          <Row style={styles.dates}>
            {[days[0], days.at(-1)].map((day) => day && axisLabel(formatDate(day.date)))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
