import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { readBuildEnvironment } from "../plugins/build-environment";

// Never dialled: a release refuses Ofcom's drama numbers, so this is libphonenumber's own example.
const EXAMPLE_NUMBER = "0121 234 5678";
const RELEASE = {
  APP_RELEASE: "1",
  API_URL: "https://recovery.example.com/",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  SUPPORT_PHONE: EXAMPLE_NUMBER,
};

async function introspect(settings) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, command, {
    cwd: path.dirname(__dirname),
    env,
  });
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, ...ios, manifest: android.manifest.manifest };
}

const nameOf = (element) => element.$["android:name"];

describe("a release build", () => {
  let release;
  beforeAll(async () => {
    release = await introspect(RELEASE);
  });

  test("iOS explains each permission, and may follow the truck and break through Focus", () => {
    const { infoPlist, entitlements } = release;
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(["location"]),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("follow your truck"),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("navigation app"),
      NSCameraUsageDescription: expect.stringContaining("vehicles"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("licence"),
      LSApplicationQueriesSchemes: ["comgooglemaps", "waze"],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      GMSApiKey: "ios-key",
    });
    expect(infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
    expect(entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
  });

  test("Android has the permissions for its location service, and can see the map apps", () => {
    const { manifest } = release;
    const kept = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
    const permissions = kept.map((element) => nameOf(element).replace("android.permission.", ""));
    expect(permissions).toEqual(
      expect.arrayContaining([
        "ACCESS_FINE_LOCATION",
        "ACCESS_BACKGROUND_LOCATION",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "RECEIVE_BOOT_COMPLETED",
        "POST_NOTIFICATIONS",
        "CAMERA",
      ]),
    );
    expect(permissions).not.toContain("RECORD_AUDIO");
    expect(permissions).not.toContain("SYSTEM_ALERT_WINDOW");

    const schemes = manifest.queries[0].intent.map(({ data }) => data[0].$["android:scheme"]);
    expect(schemes).toEqual(expect.arrayContaining(["google.navigation", "waze"]));
    const mapKey = manifest.application[0]["meta-data"].find((entry) =>
      nameOf(entry).endsWith("geo.API_KEY"),
    );
    expect(mapKey.$["android:value"]).toBe("android-key");
  });

  test("the privacy manifest lists location, contact info, user content, identifiers and usage, all linked", () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: collected } = release.config.ios.privacyManifests;
    const types = collected.map((entry) => entry.NSPrivacyCollectedDataType.replace(/^\w+DataType/, ""));
    expect(types).toEqual(
      expect.arrayContaining([
        "PreciseLocation",
        "PhoneNumber",
        "PhotosorVideos",
        "UserID",
        "ProductInteraction",
      ]),
    );
    expect(collected.filter((entry) => !entry.NSPrivacyCollectedDataTypeLinked)).toEqual([]);
    expect(NSPrivacyTracking).toBe(false);
  });

  test("the app is given its address and support number, but not the keys", () => {
    expect(release.config.extra).toMatchObject({
      apiUrl: "https://recovery.example.com",
      supportPhone: "+441212345678",
      hasMapKey: { android: true, ios: true },
    });
    expect(JSON.stringify(release.config.extra)).not.toContain("-key");
  });

  test.each([
    ["API_URL", "http://recovery.example.com"],
    ["API_URL", ""],
    ["GOOGLE_MAPS_ANDROID_KEY", ""],
    ["GOOGLE_MAPS_IOS_KEY", ""],
    ["SUPPORT_PHONE", ""],
    ["SUPPORT_PHONE", "020 7946 0000"],
    ["SUPPORT_PHONE", "ring the office"],
  ])("fails, naming the setting, when %s is '%s'", (name, value) => {
    expect(() => readBuildEnvironment({ ...RELEASE, [name]: value })).toThrow(name);
  });
});

test("any production bundle for a phone is held to a release's settings", () => {
  const production = { NODE_ENV: "production" };
  expect(() => readBuildEnvironment(production)).toThrow(/API_URL[^]*SUPPORT_PHONE/);
  expect(readBuildEnvironment({ ...production, APP_BROWSER_BUILD: "1" }).apiUrl).toBeUndefined();
});

test("a trial build needs no settings, and has no map key", async () => {
  const { config, infoPlist } = await introspect({});
  expect(config.extra).toMatchObject({
    supportPhone: "+442079460000",
    hasMapKey: { android: false, ios: false },
  });
  expect(infoPlist).not.toHaveProperty("GMSApiKey");
});
