const { colours } = require("@recovery/common/design/tokens");

const { version } = require("./package.json");
const { readBuildEnvironment } = require("./plugins/build-environment");
const { privacyManifest } = require("./plugins/privacy-manifest");

const APP_ID = "uk.recovery.driver";
const STATUS_BAR_ICON = "./assets/notification-icon.png";
const LOCATION_IN_USE =
  "Your location sorts jobs by distance, shows dispatch which truck is nearest, and lets the customer and dispatch follow your truck during a job.";
const LOCATION_ALWAYS =
  "During a job, the customer and dispatch can keep following your truck while you use a navigation app.";

module.exports = function configureApp() {
  const { isRelease, apiUrl, supportPhone, androidMapKey, iosMapKey } = readBuildEnvironment(process.env);
  return {
    name: "Recovery Driver",
    slug: "recovery-driver",
    scheme: "recoverydriver",
    version,
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: colours.ground,
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
      infoPlist: {
        LSApplicationQueriesSchemes: ["comgooglemaps", "waze"],
        ...(isRelease && { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } }),
      },
      privacyManifests: privacyManifest,
    },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: colours.ground },
      // A backup would carry a customer's details, and a queue to be sent twice, to another phone.
      allowBackup: false,
      permissions: ["CAMERA", "POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "VIBRATE"],
      // Only the development menu draws over other apps.
      blockedPermissions: isRelease ? ["android.permission.SYSTEM_ALERT_WINDOW"] : [],
    },
    web: { output: "single", favicon: "./assets/favicon.png" },
    experiments: { baseUrl: "/driver" },
    plugins: [
      // In one bundle, so that a browser can open any screen with no signal.
      ["expo-router", { asyncRoutes: false }],
      "expo-font",
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_IN_USE,
          locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
          locationAlwaysPermission: LOCATION_ALWAYS,
          locationFullAccuracyPermission: LOCATION_IN_USE,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: STATUS_BAR_ICON,
        },
      ],
      [
        // vision-camera has no plugin of its own, and relies on this camera text.
        "expo-image-picker",
        {
          cameraPermission: "The camera photographs vehicles at loading and delivery, and your documents.",
          photosPermission: "Choose photos of your driving licence and ID, so that dispatch can check them.",
          microphonePermission: false,
        },
      ],
      [
        "expo-notifications",
        {
          icon: STATUS_BAR_ICON,
          color: colours.blue,
          sounds: ["./assets/new_job.wav"],
          enableRemoteNotifications: false,
        },
      ],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: colours.ground },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: androidMapKey, iosGoogleMapsApiKey: iosMapKey }],
      ["./plugins/with-map-app-queries", { schemes: ["google.navigation", "waze"] }],
    ],
    extra: { apiUrl, supportPhone, hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) } },
  };
};
