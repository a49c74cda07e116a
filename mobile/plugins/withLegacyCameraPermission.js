const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

/**
 * Limits PERMISSION to Android 9 and earlier, where expo-image-picker does not open the camera without it.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== PERMISSION),
      {
        $: {
          "android:name": PERMISSION,
          "android:maxSdkVersion": "28",
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return manifestConfig;
  });
