import { MINUTE } from "@event-organizer/core";
import { createLoggingDisplay } from "@/services/live/display";
import { runLiveDisplay } from "@/services/live/run";
import { wipeUserCache } from "@/services/user-cache";
import { restoreLive, startLive, stopLive } from "@/stores/live";
import { festival } from "../support/festival";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

const FRIDAY = "2027-07-09T15:00:00.000Z";
const THURSDAY = "2027-07-08T15:00:00.000Z";
const started = (count: string) =>
  `start "Summer festival" at ${count}, until 2027-07-12T02:00:00.000Z`;
const counted = (arrived: number, sold = 4) => ({
  open: { eventId: "festival", ready: true, arrived, sold },
});

let stop = () => {};

async function launch(now: string, scans: { scannedAt: string }[] = []) {
  jest.setSystemTime(new Date(now));
  const calls: string[] = [];
  let state = { events: [festival({ sold: 4 })], link: "online", queues: [], ...counted(0) };
  let notify = () => {};
  const door = {
    getState: () => state,
    now: () => new Date().toISOString(),
    history: async () => scans,
    subscribe(listener: () => void) {
      notify = listener;
      return () => (notify = () => {});
    },
  };
  async function change(changes: object) {
    state = { ...state, ...changes };
    notify();
    await jest.advanceTimersByTimeAsync(0);
  }
  stop();
  await restoreLive();
  const display = createLoggingDisplay((line) => calls.push(line.replace("Live display: ", "")));
  stop = runLiveDisplay(door as never, display);
  await change({});
  return { calls, change };
}

beforeEach(() => {
  jest.useFakeTimers();
  return wipeUserCache();
});
afterEach(() => stop());

test("it starts at the first scan, and follows check-ins, undos and refunds once each", async () => {
  const { calls, change } = await launch(FRIDAY);
  expect(calls).toEqual([]);
  for (const count of [counted(1), counted(2), counted(2), counted(1), counted(1, 3)]) {
    await change(count);
  }
  expect(calls).toEqual([started("1/4"), "update 2/4", "update 1/4", "update 1/3"]);
});

test("a refused scan starts it too, but not a trial on the day before", async () => {
  expect((await launch(THURSDAY, [{ scannedAt: THURSDAY }])).calls).toEqual([]);
  expect((await launch(FRIDAY, [{ scannedAt: THURSDAY }])).calls).toEqual([]);
  expect((await launch(FRIDAY, [{ scannedAt: FRIDAY }])).calls).toEqual([started("0/4")]);
});

test("it ends two hours after the event", async () => {
  const { calls, change } = await launch("2027-07-12T01:58:00.000Z");
  await change(counted(1));
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(calls).toEqual([started("1/4")]);
  await jest.advanceTimersByTimeAsync(MINUTE);
  await change(counted(2));
  expect(calls).toEqual([started("1/4"), "end"]);
});

test.each([
  ["cancelled", [festival({ status: "cancelled" })]],
  ["no longer the user's", []],
])("started by hand, it ends when the event is %s", async (_name, events) => {
  const { calls, change } = await launch(THURSDAY);
  startLive("festival");
  await change({ events });
  expect(calls).toEqual([started("0/4"), "end"]);
});

test("stopped by hand, it stays off after more scans and a restart", async () => {
  const first = await launch(FRIDAY);
  await first.change(counted(1));
  stopLive("festival");
  await first.change(counted(2));
  expect(first.calls).toEqual([started("1/4"), "end"]);
  const second = await launch(FRIDAY);
  await second.change(counted(3));
  expect(second.calls).toEqual([]);
});

test("leaving the event offline keeps the phone's count until the server has caught up", async () => {
  const { calls, change } = await launch(FRIDAY);
  await change({ ...counted(2), link: "offline" });
  await change({ open: null });
  await change({ link: "online", events: [festival({ sold: 4, arrived: 3 })] });
  expect(calls).toEqual([started("2/4"), "update 3/4"]);
});
