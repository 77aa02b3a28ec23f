import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName, Text } from "@/components/common";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import type { TabRoutes } from "./routes";
import { useStyles } from "./TabBar.styles";

const ICONS = {
  Sales: "stats-chart",
  Guests: "people",
  Scan: "scan-circle",
  Messages: "mail",
  Settings: "settings",
} as const satisfies Record<keyof TabRoutes, IconName>;

/** The stock bar hides whenever a field has the focus, and the Scanner's always has. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  if (useIsKeyboardOpen()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = ICONS[name as keyof TabRoutes];
        const tone = isSelected ? "accent" : "muted";
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
