import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";

export type TabRoutes = {
  Sales: undefined;
  Guests: undefined;
  Scan: undefined;
  Messages: { about?: "dates" | "cancelled" } | undefined;
  Settings: undefined;
};

type InEvent = { eventId: string };

export type StackRoutes = {
  SignIn: undefined;
  Events: undefined;
  Account: undefined;
  LeaveTeam: undefined;
  EventForm: { editId?: string; copyFromId?: string } | undefined;
  EventHome: InEvent & (NavigatorScreenParams<TabRoutes> | { screen?: never });
  Team: InEvent;
  IssueTicket: InEvent & { guestId?: string; replacesTicketId?: string; walkUp?: boolean };
  GuestDetail: InEvent & { guestId: string };
  EditGuest: InEvent & { guestId: string };
  Import: InEvent;
  History: InEvent;
  Conflicts: InEvent;
  Doors: InEvent;
  HandOver: InEvent;
};

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

export interface TabProps<Name extends keyof TabRoutes> {
  route: RouteProp<TabRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
