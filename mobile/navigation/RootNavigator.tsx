import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useLiveDisplay } from "@/hooks/use-live-display";
import { useSaleNotifications } from "@/hooks/use-sale-notifications";
import { AccountScreen } from "@/screens/AccountScreen";
import { ConflictsScreen } from "@/screens/ConflictsScreen";
import { DoorsScreen } from "@/screens/DoorsScreen";
import { EditGuestScreen } from "@/screens/EditGuestScreen";
import { EventFormScreen } from "@/screens/EventFormScreen";
import { EventsScreen } from "@/screens/EventsScreen";
import { GuestDetailScreen } from "@/screens/GuestDetailScreen";
import { HandOverScreen } from "@/screens/HandOverScreen";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { ImportScreen } from "@/screens/ImportScreen";
import { IssueTicketScreen } from "@/screens/IssueTicketScreen";
import { LeaveTeamScreen } from "@/screens/LeaveTeamScreen";
import { SignInScreen } from "@/screens/SignInScreen";
import { TeamScreen } from "@/screens/TeamScreen";
import { useSessionStore } from "@/stores/session";
import { palettes, useScheme } from "@/theme";
import { EventScope } from "./EventScope";
import { EventTabs } from "./EventTabs";
import { links } from "./links";
import { Stack } from "./stack";
import { WhileFocused } from "./WhileFocused";

function useNavigationTheme(): Theme {
  const scheme = useScheme();
  return useMemo(() => {
    const { accent, page, card, text, line, danger } = palettes[scheme];
    return {
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { primary: accent, background: page, card, text, border: line, notification: danger },
    };
  }, [scheme]);
}

/** What runs for as long as someone is signed in, whichever screen is open. */
function Background(): null {
  useLiveDisplay();
  useSaleNotifications();
  return null;
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={links}
      documentTitle={{ enabled: false }}
    >
      {isSignedIn ? <Background /> : null}
      <Stack.Navigator
        screenLayout={({ route: { params }, children }) => (
          <WhileFocused>
            {params && "eventId" in params ? (
              <EventScope eventId={params.eventId}>{children}</EventScope>
            ) : (
              children
            )}
          </WhileFocused>
        )}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Events" component={EventsScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="LeaveTeam" component={LeaveTeamScreen} />
            <Stack.Screen name="EventForm" component={EventFormScreen} />
            <Stack.Screen name="EventHome" component={EventTabs} />
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen name="IssueTicket" component={IssueTicketScreen} />
            <Stack.Screen name="GuestDetail" component={GuestDetailScreen} />
            <Stack.Screen name="EditGuest" component={EditGuestScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Conflicts" component={ConflictsScreen} />
            <Stack.Screen name="Doors" component={DoorsScreen} />
            <Stack.Screen name="HandOver" component={HandOverScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
