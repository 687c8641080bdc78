const { readBrand } = require("./brand.config");
const { firebaseFiles, hasFirebaseFiles } = require("./firebase.config");
const { version } = require("./package.json");
const languages = require("./server/awning/core/data/languages.json");

const { env } = process;
const brand = readBrand(env);
const linkIntentFilter = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: brand.linkPaths.map((linkPath) => ({ scheme: "https", host: brand.linkDomain, ...linkPath })),
};

const getLocationPrompt = (language) => require(`./server/awning/locales/${language}.json`).location.permission;

module.exports = {
  name: brand.name,
  slug: "awning",
  scheme: brand.scheme,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: brand.iconPath,
  locales: Object.fromEntries(
    languages.map(({ code }) => [code, { ios: { NSLocationWhenInUseUsageDescription: getLocationPrompt(code) } }]),
  ),
  ios: {
    bundleIdentifier: brand.bundleId,
    associatedDomains: brand.linkDomain && [`applinks:${brand.linkDomain}`],
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: brand.bundleId,
    intentFilters: brand.linkDomain && [linkIntentFilter],
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.android : undefined,
    adaptiveIcon: { foregroundImage: brand.markPath, backgroundColor: brand.color },
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    ["expo-splash-screen", { image: brand.markPath, imageWidth: 240, backgroundColor: brand.color }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: getLocationPrompt("en"),
        locationAlwaysAndWhenInUsePermission:
          "While you’re on duty, the store uses your location to send you the nearest deliveries.",
        locationAlwaysPermission: false,
        // The app never asks for motion data, but the App Store requires a description for every linked framework.
        motionUsagePermission: "Motion data can improve your position while you’re on duty.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos for your store, or as proof of delivery.",
        cameraPermission: "Take photos of your items, or as proof of delivery.",
        microphonePermission: false,
      },
    ],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    // Without this, Android draws the opaque app icon as a blank square in the status bar.
    ["expo-notifications", { icon: brand.markPath, color: brand.color }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "react-native-maps",
      { iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY, androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY },
    ],
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-localization",
    "expo-web-browser",
    ...(hasFirebaseFiles ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
  ],
  extra: {
    serverUrl: env.AWNING_SERVER_URL,
    storeSlug: brand.storeSlug,
    hasCrashlytics: hasFirebaseFiles,
    hasGoogleMapsKey: { ios: Boolean(env.GOOGLE_MAPS_IOS_API_KEY), android: Boolean(env.GOOGLE_MAPS_ANDROID_API_KEY) },
  },
};
