import { type Action, may, openDays } from "@event-organizer/core";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import { Header, Icon, type IconName } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { getDoor } from "@/stores/door";
import { formatDateTime } from "@/utils/dates";
import { joinParts } from "@/utils/words";
import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

interface Tab {
  name: keyof TabRoutes;
  needs: Action;
  icons: [idle: IconName, selected: IconName];
  screen: ComponentType;
}

// In order: Sales (seeFigures, stats-chart), Guests, Scan, Messages (message, mail), Settings (editEvent, settings).
const TABS: Tab[] = [];

export function EventTabs(): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const tabs = TABS.filter(({ needs }) => may(event.role, needs));
  const isEventDay =
    event.status === "published" && openDays(event.days, getDoor().now()).length > 0;
  return (
    <>
      <Header
        title={event.title}
        subtitle={joinParts(formatDateTime(event, event.startsAt), event.venue)}
        onBack={navigation.goBack}
      />
      <Tabs.Navigator
        initialRouteName={isEventDay ? "Scan" : tabs[0]?.name}
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarHideOnKeyboard: true }}
      >
        {tabs.map(({ name, icons: [idle, selected], screen }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={screen}
            options={{
              tabBarAccessibilityLabel: name,
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? selected : idle} size={24} color={color} />
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </>
  );
}
