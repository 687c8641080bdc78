const { firebaseFiles, hasFirebaseFiles } = require("./firebase.config");
const { version } = require("./package.json");

const { env } = process;
const bundleId = env.AWNING_BUNDLE_ID ?? "app.awning";
const BRAND_COLOR = "#7B00CC";

module.exports = {
  name: env.AWNING_APP_NAME ?? "Awning",
  slug: "awning",
  scheme: "awning",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: bundleId,
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: bundleId,
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.android : undefined,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: BRAND_COLOR },
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
  },
  plugins: [
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: BRAND_COLOR }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location sets your address, and shows your position if you deliver orders.",
        locationAlwaysAndWhenInUsePermission:
          "While you’re on duty, the store uses your location to send you the nearest deliveries.",
        locationAlwaysPermission: false,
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
    hasCrashlytics: hasFirebaseFiles,
    hasGoogleMapsKey: { ios: Boolean(env.GOOGLE_MAPS_IOS_API_KEY), android: Boolean(env.GOOGLE_MAPS_ANDROID_API_KEY) },
  },
};
