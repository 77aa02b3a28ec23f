import type { ReactElement } from "react";
import { useSessionStore } from "@/stores/session";
import { EventScope } from "./EventScope";
import { EventTabs } from "./EventTabs";
import { Stack } from "./stack";

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return (
    <Stack.Navigator
      screenLayout={({ route: { params }, children }) =>
        params && "eventId" in params ? (
          <EventScope eventId={params.eventId}>{children}</EventScope>
        ) : (
          children
        )
      }
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="EventHome" component={EventTabs} />
        </>
      ) : null}
    </Stack.Navigator>
  );
}
