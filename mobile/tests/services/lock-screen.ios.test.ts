import { runInNewContext } from "node:vm";

const content = {
  eventId: "club",
  title: "Club night",
  arrived: 30,
  sold: 120,
  detail: "Today",
  endsAt: "2027-06-12T05:00:00.000Z",
};

/** Loads the app's side over expo-widgets' own JavaScript, with `native` beneath it. */
function load(native: object | null) {
  jest.resetModules();
  jest.doMock("expo", () => ({
    requireOptionalNativeModule: () => native,
    requireNativeModule(name) {
      if (!native) throw new Error(`Cannot find native module '${name}'`);
      return native;
    },
  }));
  jest.doMock("@expo/ui/swift-ui", () => ({}));
  jest.doMock("@expo/ui/swift-ui/modifiers", () => ({}));
  return require("@/services/live/lock-screen").lockScreen;
}

function activityKit() {
  const kit = { layout: "", activities: [] };
  class LiveActivityFactory {
    constructor(_name, layout) {
      kit.layout = layout;
    }
    start(props, url, staleAt) {
      const activity = {
        state: { ...JSON.parse(props), url, staleAt },
        update: async (next, at) =>
          Object.assign(activity.state, JSON.parse(next), { staleAt: at }),
        end: async (policy) => policy === "immediate" && kit.activities.pop(),
      };
      kit.activities.push(activity);
    }
    getInstances = () => kit.activities;
  }
  return { kit, lockScreen: load({ LiveActivityFactory }) };
}

test("Expo Go, which lacks the module, has no Live Activity", () => {
  expect(load(null)).toBeNull();
});

test("one activity follows the count, opens the Scanner and is removed at the end", async () => {
  const { kit, lockScreen } = activityKit();
  await lockScreen.show({ ...content, arrived: 1 });
  await lockScreen.show(content);
  expect(kit.activities.map(({ state }) => state)).toEqual([
    {
      title: "Club night",
      count: "30/120",
      share: 0.25,
      updated: expect.stringMatching(/^Today · Updated \d\d:\d\d$/),
      url: "eventorganizer://events/club/scan",
      staleAt: Date.parse(content.endsAt),
    },
  ]);
  await lockScreen.hide();
  expect(kit.activities).toEqual([]);
});

test("the layout runs apart from the app, with only the widget runtime's names", async () => {
  const { kit, lockScreen } = activityKit();
  await lockScreen.show(content);
  const element = (type, { children }) => [type, children];
  const views = ["HStack", "VStack", "Image", "ProgressView", "Spacer", "Text"];
  const modifiers = "font foregroundStyle lineLimit monospacedDigit padding progressViewStyle";
  const layout = runInNewContext(`(${kit.layout})`, {
    ...Object.fromEntries(views.map((name) => [name, name])),
    ...Object.fromEntries(modifiers.split(" ").map((name) => [name, () => name])),
    ...Object.fromEntries(["_jsx", "_jsxs"].map((name) => [name, element])),
  });
  const draw = (isStale) => layout(kit.activities[0].state, { isStale });
  expect(JSON.stringify(draw(false).banner)).toMatch(/Club night.*30\/120 in.*Updated/);
  expect(JSON.stringify(draw(true).banner)).toContain("Ended");
  expect(draw(false).compactTrailing).toEqual(["Text", "30/120"]);
});
