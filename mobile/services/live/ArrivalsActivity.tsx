import { HStack, Image, ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  font,
  foregroundStyle,
  lineLimit,
  monospacedDigit,
  padding,
  progressViewStyle,
} from "@expo/ui/swift-ui/modifiers";
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from "expo-widgets";

export interface ArrivalsProps {
  title: string;
  count: string;
  /** From 0 to 1. */
  share: number;
  updated: string;
}

/** Runs in the widget's own runtime, so it can use nothing of the app's but its arguments. */
function Arrivals(props: ArrivalsProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  "widget";
  const icon = <Image systemName="person.2.fill" size={16} />;
  const summary = (
    <VStack alignment="leading" spacing={8} modifiers={[padding({ all: 16 })]}>
      <HStack spacing={8}>
        {icon}
        <Text modifiers={[font({ weight: "semibold" }), lineLimit(1)]}>{props.title}</Text>
        <Spacer />
        <Text modifiers={[font({ size: 20, weight: "bold" }), monospacedDigit()]}>
          {`${props.count} in`}
        </Text>
      </HStack>
      <ProgressView value={props.share} />
      <Text
        modifiers={[
          font({ size: 13 }),
          foregroundStyle({ type: "hierarchical", style: "secondary" }),
        ]}
      >
        {environment.isStale ? "Ended" : props.updated}
      </Text>
    </VStack>
  );
  return {
    banner: summary,
    expandedBottom: summary,
    compactLeading: icon,
    compactTrailing: <Text modifiers={[monospacedDigit()]}>{props.count}</Text>,
    minimal: <ProgressView value={props.share} modifiers={[progressViewStyle("circular")]} />,
  };
}

export const arrivalsActivity = createLiveActivity("Arrivals", Arrivals);
