import { MINUTE } from "@event-organizer/core";
import { createLoggingDisplay } from "@/services/live/display";
import { runLiveDisplay } from "@/services/live/run";
import { wipeUserCache, writeCached } from "@/services/user-cache";
import { restoreLive, startLive, stopLive, useLiveStore } from "@/stores/live";
import { festival } from "../support/festival";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

const FRIDAY = "2027-07-09T15:00:00.000Z";
const THURSDAY = "2027-07-08T15:00:00.000Z";
const started = (count: string) =>
  `start "Summer festival" at ${count}, until 2027-07-12T02:00:00.000Z`;
const counted = (arrived: number, sold = 4) => ({
  open: { eventId: "festival", ready: true, arrived, sold, today: null, inside: null },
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

test("on a festival's day it counts that day, and who is inside", async () => {
  const { calls, change } = await launch(FRIDAY);
  const open = { ...counted(9, 20).open, today: { admitted: 3, valid: 12 } };
  await change({ open: { ...open, inside: 3 } });
  await change({ open: { ...open, inside: 2 } });
  expect(calls).toEqual([started("3/12"), "update 3/12"]);
  expect(useLiveStore.getState().shown.detail).toBe("Today · 2 inside");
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
  startLive(festival(), THURSDAY);
  await change({ events });
  expect(calls).toEqual([started("0/4"), "end"]);
});

test("stopped by hand, it stays off after more scans and a restart", async () => {
  const first = await launch(FRIDAY);
  await first.change(counted(1));
  stopLive(festival());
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

test("a new scan on this phone takes it from another event, and other scans do not", async () => {
  const scans = [{ scannedAt: "2027-07-09T14:00:00.000Z" }];
  const other = festival({ id: "other", title: "Other", sold: 9 });
  const { calls, change } = await launch(FRIDAY, scans);
  await change({ events: [festival({ sold: 4 }), other] });
  calls.length = 0;
  startLive(other, FRIDAY);
  await change(counted(1));
  expect(calls).toEqual(["end", expect.stringContaining('start "Other" at 0/9')]);

  scans[0] = { scannedAt: "2027-07-09T15:00:01.000Z" };
  await change(counted(2));
  expect(calls.slice(2)).toEqual(["end", started("2/4")]);
});

describe("when the event's dates change", () => {
  const nextWeek = { startsAt: "2027-07-16T12:00:00.000Z", endsAt: "2027-07-17T00:00:00.000Z" };
  const postponed = { events: [festival(nextWeek)] };

  test("it takes a later end, and ends when the event is no longer today", async () => {
    const { calls, change } = await launch(FRIDAY);
    await change(counted(1));
    await change({ events: [festival({ endsAt: "2027-07-12T03:00:00.000Z" })] });
    await change(postponed);
    const later = 'start "Summer festival" at 1/4, until 2027-07-12T05:00:00.000Z';
    expect(calls).toEqual([started("1/4"), "end", later, "end"]);
  });

  test("a stop on the old date does not hold on the new one", async () => {
    const { calls, change } = await launch(FRIDAY);
    stopLive(festival());
    await change(postponed);
    jest.setSystemTime(new Date(nextWeek.startsAt));
    await change(counted(1));
    expect(calls).toEqual(['start "Summer festival" at 1/4, until 2027-07-17T02:00:00.000Z']);
  });
});

test("a choice that 0.1.0 stored still holds", async () => {
  await writeCached("live-display", { eventId: "festival", stopped: [] });
  expect((await launch(THURSDAY)).calls).toEqual([started("0/4")]);
});
