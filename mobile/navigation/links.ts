import { APP_SCHEME, SIGNED_IN_PATH } from "@event-organizer/core";
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { StackRoutes, TabRoutes } from "./routes";

type Linked = Omit<StackRoutes, "EventHome"> & { EventHome: NavigatorScreenParams<TabRoutes> };

const TAB_BEHIND: Record<string, keyof TabRoutes> = {
  History: "Scan",
  Conflicts: "Scan",
  Doors: "Scan",
  HandOver: "Scan",
  IssueTicket: "Guests",
  GuestDetail: "Guests",
  EditGuest: "Guests",
  Import: "Guests",
  Team: "Settings",
};

/** After a reload or a link, Back leads to the event and only then to the list. */
const withEventBehind: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const top = state?.routes.at(-1);
  const tab = top && TAB_BEHIND[top.name];
  if (!tab) return state;
  const { eventId } = top.params as StackRoutes["History"];
  const home = { name: "EventHome", params: { eventId }, state: { routes: [{ name: tab }] } };
  return { index: 2, routes: [{ name: "Events" }, home, top] };
};

export const links: LinkingOptions<Linked> = {
  prefixes: [`${APP_SCHEME}://`],
  filter: (url) => !url.includes(SIGNED_IN_PATH),
  getStateFromPath: withEventBehind,
  config: {
    initialRouteName: "Events",
    screens: {
      SignIn: "sign-in",
      Events: "",
      Account: "account",
      LeaveTeam: "account/leave-team",
      EventForm: "event-form",
      EventHome: {
        path: "events/:eventId",
        screens: {
          Sales: "sales",
          Guests: "guests",
          Scan: "scan",
          Messages: "messages",
          Settings: "settings",
        },
      },
      Team: "events/:eventId/team",
      IssueTicket: "events/:eventId/issue",
      GuestDetail: "events/:eventId/guests/:guestId",
      EditGuest: "events/:eventId/guests/:guestId/edit",
      Import: "events/:eventId/import",
      History: "events/:eventId/history",
      Conflicts: "events/:eventId/conflicts",
      Doors: "events/:eventId/doors",
      HandOver: "events/:eventId/hand-over",
    },
  },
};
