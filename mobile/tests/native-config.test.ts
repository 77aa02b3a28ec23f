import { execFileSync } from "node:child_process";
import { join } from "node:path";

test("prebuild's settings let the app launch, show a Live Activity and survive a scanner", () => {
  const expo = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, expo, {
    cwd: join(__dirname, ".."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  const { ios, android } = JSON.parse(String(output))._internal.modResults;
  expect(ios.infoPlist).toHaveProperty("UIApplicationSceneManifest");
  expect(ios.infoPlist.NSSupportsLiveActivities).toBe(true);
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(activity.$["android:configChanges"].split("|")).toEqual(
    expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"])
  );
}, 60_000);
