import { may, openDays } from "@event-organizer/core";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Header } from "@/components/common";
import { LiveStrip } from "@/components/live/LiveStrip";
import { DoorStatus } from "@/components/scanner/DoorStatus";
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

function EventHeader(): ReactElement {
  const event = useEvent();
  return (
    <>
      <Header
        title={event.title}
        subtitle={joinParts(formatDateTime(event, event.startsAt), event.venue)}
      />
      <LiveStrip event={event} />
    </>
  );
}

export function EventTabs(): ReactElement {
  const event = useEvent();
  const { role } = event;
  const isEventDay =
    event.status === "published" && openDays(event.days, getDoor().now()).length > 0;
  return (
    <Tabs.Navigator
      initialRouteName={isEventDay ? "Scan" : undefined}
      backBehavior="none"
      layout={({ state, children }) => (
        <>
          {state.routes[state.index]?.name === "Scan" ? <DoorStatus /> : <EventHeader />}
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
  );
}
