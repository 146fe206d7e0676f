const { isDramaNumber, readPhoneNumber } = require("@recovery/common/rules/phone-numbers");

const TRIAL_SUPPORT_PHONE = "+442079460000";
const MAP_KEYS = ["GOOGLE_MAPS_ANDROID_KEY", "GOOGLE_MAPS_IOS_KEY"];

function releaseFaults(env, supportPhone) {
  return [
    !env.API_URL?.startsWith("https://") && "API_URL must be an https:// address in a release.",
    ...MAP_KEYS.map((key) => !env[key] && `${key} must be set in a release.`),
    supportPhone && isDramaNumber(supportPhone) && "SUPPORT_PHONE must be a real number in a release.",
  ];
}

/** The settings that are built into the app. Throws, naming each one that is wrong. */
function readBuildEnvironment(env) {
  // Expo sets NODE_ENV when Gradle or Xcode bundles a release. The browser build calls whatever serves it.
  const isRelease = env.APP_RELEASE === "1" || (env.NODE_ENV === "production" && !env.APP_BROWSER_BUILD);
  const support = readPhoneNumber(env.SUPPORT_PHONE || TRIAL_SUPPORT_PHONE);
  const faults = [
    env.API_URL && !/^https?:\/\/[^\s/]+\S*$/.test(env.API_URL) && "API_URL must be an http(s):// address.",
    support.error && `SUPPORT_PHONE: ${support.error}`,
    ...(isRelease ? releaseFaults(env, support.value) : []),
  ].filter(Boolean);
  if (faults.length) throw new Error(`The app can't be built:\n${faults.join("\n")}`);

  return {
    isRelease,
    apiUrl: env.API_URL?.replace(/\/+$/, "") || undefined,
    supportPhone: support.value,
    androidMapKey: env.GOOGLE_MAPS_ANDROID_KEY || undefined,
    iosMapKey: env.GOOGLE_MAPS_IOS_KEY || undefined,
  };
}

module.exports = { readBuildEnvironment };
