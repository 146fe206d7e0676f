/** Apple's names for what the privacy page lists. */
const COLLECTED = {
  location: ["PreciseLocation", "CoarseLocation"],
  contactInfo: ["Name", "EmailAddress", "PhoneNumber", "PhysicalAddress"],
  userContent: ["PhotosorVideos", "CustomerSupport", "OtherUserContent"],
  identifiers: ["UserID", "DeviceID"],
  usageData: ["ProductInteraction"],
};

/** What React Native and Expo's modules call, with Apple's reason codes for an app's own use. */
const ACCESSED = {
  UserDefaults: "CA92.1",
  FileTimestamp: "C617.1",
  SystemBootTime: "35F9.1",
  DiskSpace: "E174.1",
};

const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: Object.values(COLLECTED)
    .flat()
    .map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
    })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

module.exports = { privacyManifest };
