import "./support/devices";
import { eventDays, HOUR, packTicket, toInstant } from "@event-organizer/core";
import { ApiFailure, createDoorApi } from "@event-organizer/door";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { useCameraPermissions } from "expo-camera";
import { AccessibilityInfo, Linking, Platform, Vibration } from "react-native";
import { queryClient } from "@/api/query-client";
import { App } from "@/App";
import { secretStore } from "@/services/secret-store";
import { getDoor } from "@/stores/door";
import { ticketWith } from "./support/scene";

// The browser tests never load the modules that only a phone has. This runs them, once as iOS and
// once as Android.

jest.mock("@event-organizer/door", () => ({
  ...jest.requireActual("@event-organizer/door"),
  createDoorApi: jest.fn(),
}));
jest.mock("@/hooks/use-sale-notifications", () => ({ useSaleNotifications() {} }));
jest.mock("@/hooks/use-live-display", () => ({ useLiveDisplay() {} }));

const PATIENT = { timeout: 30_000 };
const code = "0123456789abcdef0123456789abcdef";
const schedule = {
  startsAt: toInstant(Date.now() - HOUR),
  endsAt: toInstant(Date.now() + 9 * HOUR),
  timezone: "Europe/Berlin",
};
const event = {
  ...schedule,
  id: "club",
  title: "Club night",
  status: "published",
  role: "door",
  sold: 1,
  arrived: 0,
  capacity: 5,
  days: eventDays(schedule),
  ticketTypes: [{ id: "pass", name: "Pass", validDates: [] }],
};
const ticket = ticketWith({
  id: "t",
  code,
  guestId: "g",
  guestEmail: null,
  guestPhone: null,
  source: "online",
  closedAt: null,
});

/** A server that sends the list once, and is then out of reach. */
function serveOnce() {
  const outOfReach = () => Promise.reject(new ApiFailure("unreachable", "No signal"));
  const page = {
    event,
    tickets: [packTicket(ticket)],
    entries: [],
    isNewList: true,
    more: false,
    reset: false,
    arrived: 0,
    tags: "1",
    total: 1,
    cursor: "1",
    doors: [],
  };
  createDoorApi.mockReturnValue({
    listEvents: async () => [event],
    readFeed: async (_, { since }) =>
      since ? outOfReach() : { ...page, serverTime: toInstant(Date.now()) },
    sendScans: outOfReach,
  });
}

afterEach(async () => {
  await getDoor().stop();
  queryClient.clear();
});

test("a phone opens from its keychain, scans, buzzes and speaks", async () => {
  const user = {
    id: "kim",
    authSubject: "kim",
    displayName: "Kim",
    email: null,
    pushDeviceIds: [],
  };
  await secretStore.setItem("session", JSON.stringify({ accessToken: "token", user }));
  useCameraPermissions.mockReturnValue([{ status: "granted", granted: true }, jest.fn()]);
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  const cancel = jest.spyOn(Vibration, "cancel").mockImplementation(() => {});
  serveOnce();

  // Android mounts the app again without restarting its runtime.
  const first = render(<App />);
  await screen.findByText("Club night", {}, PATIENT);
  const door = getDoor();
  first.unmount();

  render(<App />);
  fireEvent.press(await screen.findByText("Club night", {}, PATIENT));
  await screen.findByText("Ready to scan", {}, PATIENT);
  expect(getDoor()).toBe(door);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true })
  );

  const camera = screen.UNSAFE_getByType("CameraView");
  for (let frame = 0; frame < 30; frame++) fireEvent(camera, "barcodeScanned", { data: code });
  await screen.findByText("1 pending", {}, PATIENT);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["Valid. Özge Müller. Pass"],
  ]);

  // A hardware scanner's CR and LF both arrive while the native field still holds the code.
  const field = screen.getByLabelText("Name, phone or ticket code");
  fireEvent.changeText(field, code);
  fireEvent(field, "submitEditing", { nativeEvent: { text: code } });
  fireEvent(field, "submitEditing", { nativeEvent: { text: code } });
  await screen.findByText("Already used", {}, PATIENT);
  expect(await door.history(event.id)).toHaveLength(2);
  expect(vibrate.mock.calls).toEqual(
    Platform.select({
      ios: [[[0]], [[0, 500]]],
      android: [[[0, 80, 100]], [[0, 160, 100, 160, 100]]],
    })
  );
  expect(cancel).toHaveBeenCalledTimes(2);

  useCameraPermissions.mockReturnValue([{ status: "denied", canAskAgain: false }, jest.fn()]);
  fireEvent.press(screen.getByRole("tab", { name: "Guests" }));
  await screen.findByTestId("guest-row", {}, PATIENT);
  fireEvent.press(screen.getByRole("tab", { name: "Scan" }));
  fireEvent.press(await screen.findByText("Open settings", {}, PATIENT));
  expect(Linking.openSettings).toHaveBeenCalled();
}, 180_000);
