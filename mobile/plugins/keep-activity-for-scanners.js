const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Some Bluetooth scanners also count as a navigation device. Unless the activity says that it
 * handles that change, Android restarts it each time the scanner connects or falls asleep.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set([...activity["android:configChanges"].split("|"), "navigation"]);
    activity["android:configChanges"] = [...handled].join("|");
    return mod;
  });
