import { AppState } from "react-native";
import { createLoggingDisplay } from "@/services/live/display";
import { createSystemDisplay } from "@/services/live/system-display";

const content = { eventId: "club", title: "Club", arrived: 0, sold: 90, endsAt: "later" };

function setUp() {
  jest.useFakeTimers();
  const system = { calls: [] as string[], logged: [] as string[], refuses: false };
  const display = createSystemDisplay(
    {
      async show({ title, arrived }) {
        if (system.refuses) throw new Error("Live Activities are off");
        system.calls.push(`${title} ${arrived}`);
      },
      hide: async () => void system.calls.push("hide"),
    },
    createLoggingDisplay((line) => system.logged.push(line.replace("Live display: ", "")))
  );
  return { system, display, returnToApp: AppState.addEventListener.mock.lastCall[1] };
}

test("it clears what an earlier run left, and a rush of scans ends on the last count", async () => {
  const { system, display } = setUp();
  display.start(content);
  for (let arrived = 1; arrived <= 15; arrived++) {
    await jest.advanceTimersByTimeAsync(95);
    display.update(arrived, 90);
  }
  await jest.runAllTimersAsync();
  display.end();
  display.start({ ...content, title: "Other" });
  await jest.runAllTimersAsync();
  expect(system.calls).toEqual(["hide", "Club 0", "Club 10", "Club 15", "hide", "Other 0"]);
  expect(system.logged).toEqual([]);
});

test("while the system refuses it is logged, and it appears on a return to the app", async () => {
  const { system, display, returnToApp } = setUp();
  system.refuses = true;
  display.start(content);
  await jest.runAllTimersAsync();
  display.update(1, 90);
  await jest.runAllTimersAsync();
  system.refuses = false;
  returnToApp("active");
  await jest.runAllTimersAsync();
  display.end();
  await jest.runAllTimersAsync();
  expect(system.logged).toEqual(['start "Club" at 0/90, until later', "update 1/90", "end"]);
  expect(system.calls).toEqual(["hide", "Club 1", "hide"]);
});
