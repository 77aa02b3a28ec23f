import { APP_SCHEME, SIGNED_IN_PATH } from "@event-organizer/core";
import type { LinkingOptions, NavigatorScreenParams } from "@react-navigation/native";
import type { StackRoutes, TabRoutes } from "./routes";

type Linked = Omit<StackRoutes, "EventHome"> & { EventHome: NavigatorScreenParams<TabRoutes> };

export const links: LinkingOptions<Linked> = {
  prefixes: [`${APP_SCHEME}://`],
  filter: (url) => !url.includes(SIGNED_IN_PATH),
  config: {
    initialRouteName: "Events",
    screens: {
      SignIn: "sign-in",
      Events: "",
      Account: "account",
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
      History: "events/:eventId/history",
      Conflicts: "events/:eventId/conflicts",
      Doors: "events/:eventId/doors",
    },
  },
};
