import { may, openDays } from "@event-organizer/core";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Header } from "@/components/common";
import { LiveStrip } from "@/components/live/LiveStrip";
import { useEvent } from "@/hooks/use-event";
import { GuestsScreen } from "@/screens/GuestsScreen";
import { MessagesScreen } from "@/screens/MessagesScreen";
import { SalesScreen } from "@/screens/SalesScreen";
import { ScanScreen } from "@/screens/ScanScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { getDoor } from "@/stores/door";
import { formatDateTime } from "@/utils/dates";
import { joinParts } from "@/utils/words";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";
import { WhileFocused } from "./WhileFocused";

const Tabs = createBottomTabNavigator<TabRoutes>();
/** On a shorter screen the camera needs the room, and the Scanner has the count anyway. */
const ROOM_FOR_STRIP = 760;

export function EventTabs(): ReactElement {
  const event = useEvent();
  const { role } = event;
  const isShort = useWindowDimensions().height < ROOM_FOR_STRIP;
  const isEventDay =
    event.status === "published" && openDays(event.days, getDoor().now()).length > 0;
  return (
    <>
      <Header
        title={event.title}
        subtitle={joinParts(formatDateTime(event, event.startsAt), event.venue)}
      />
      <Tabs.Navigator
        initialRouteName={isEventDay ? "Scan" : undefined}
        backBehavior="none"
        layout={({ state, children }) => (
          <>
            {isShort && state.routes[state.index]?.name === "Scan" ? null : (
              <LiveStrip event={event} />
            )}
            {children}
          </>
        )}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
      >
        {may(role, "seeFigures") ? <Tabs.Screen name="Sales" component={SalesScreen} /> : null}
        <Tabs.Screen name="Guests" component={GuestsScreen} />
        <Tabs.Screen name="Scan" component={ScanScreen} />
        {may(role, "message") ? <Tabs.Screen name="Messages" component={MessagesScreen} /> : null}
        {may(role, "editEvent") ? <Tabs.Screen name="Settings" component={SettingsScreen} /> : null}
      </Tabs.Navigator>
    </>
  );
}
