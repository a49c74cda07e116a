import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { APP_SCHEME } from "@inchstones/core";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../../dev/expo";
import appConfig from "../../mobile/app.json";

let manifest, gradleProperties, infoPlist, entitlements;

beforeAll(() => {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"], {
    cwd: join(__dirname, "../../mobile"),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: "utf8",
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
  ({ infoPlist, entitlements } = ios);
});

function listUsageDescriptionKeys() {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();
}

describe("the resolved Android manifest", () => {
  test("turns backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("forbids cleartext traffic", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
  });

  test("requests only the permissions that the app uses", () => {
    const requested = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove" && !$["android:maxSdkVersion"])
      .map(({ $ }) => $["android:name"]);

    expect(requested.sort()).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ]);
  });

  test("requests storage only up to Android 9, where taking a photo needs it", () => {
    const limited = manifest["uses-permission"].filter(
      ({ $ }) => $["tools:node"] !== "remove" && $["android:maxSdkVersion"],
    );

    expect(limited).toMatchObject([
      { $: { "android:name": "android.permission.WRITE_EXTERNAL_STORAGE", "android:maxSdkVersion": "28" } },
    ]);
  });

  test("registers the link scheme", () => {
    const filters = manifest.application[0].activity[0]["intent-filter"];

    expect(filters.flatMap(({ data = [] }) => data)).toContainEqual({ $: { "android:scheme": APP_SCHEME } });
  });
});

test("Android's AsyncStorage has room for unsent work beside a full cache", () => {
  expect(gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "32",
  });
});

describe("the resolved iOS configuration", () => {
  // The App Store refuses a build that links the photo library's API without its description.
  test("has a usage description for the camera, Face ID and the photo library only", () => {
    expect(listUsageDescriptionKeys()).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("has each usage description in Spanish", () => {
    expect(Object.keys(appConfig.expo.locales.es.ios).sort()).toEqual(listUsageDescriptionKeys());
  });

  test("has no transport security exception", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test("adopts the scene life cycle, without which a build from Xcode 27 crashes at launch", () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }]);
  });

  test("has no entitlements", () => {
    expect(entitlements).toEqual({});
  });

  test("registers the link scheme", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
  });
});
